import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function PanelSection({
  title,
  isInitiallyOpen,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <details className="panel-section" open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}

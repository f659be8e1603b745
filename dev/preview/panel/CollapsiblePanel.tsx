import { useState, type ReactElement, type ReactNode } from 'react';

/** Always open in a wide window, where previewPage.css hides the button. */
export function CollapsiblePanel({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <button className="panel-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Close' : 'Panel'}
      </button>
      <aside className="panel">{children}</aside>
    </>
  );
}

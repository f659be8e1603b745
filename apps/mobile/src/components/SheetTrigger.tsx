import type { ReactElement } from 'react';

import { useStateUntilBlur } from '../hooks/useStateUntilBlur';

interface SheetTriggerProps {
  renderTrigger: (openSheet: () => void) => ReactElement;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** Pairs a control with the modal sheet that it opens. */
export function SheetTrigger({ renderTrigger, renderSheet }: SheetTriggerProps): ReactElement {
  const [isOpen, setIsOpen] = useStateUntilBlur(false);

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

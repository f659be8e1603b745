import { useState, type ReactElement } from 'react';

interface SheetTriggerProps {
  renderTrigger: (openSheet: () => void) => ReactElement;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** Pairs a control with the modal sheet that it opens. */
export function SheetTrigger({ renderTrigger, renderSheet }: SheetTriggerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

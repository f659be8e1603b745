import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { SheetHandle } from '../../components/ui/SheetHandle';
import { Touchable } from '../../components/ui/Touchable';

export const SHEET_INDEXES = { collapsed: 0, middle: 1, expanded: 2 };

/** The sheet's handle as a button. Its content scrolls only when expanded, and screen readers cannot drag. */
export function SheetToggle(): ReactElement {
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function toggleSheet(): void {
    const isExpanded = Math.round(animatedIndex.get()) === SHEET_INDEXES.expanded;
    snapToIndex(isExpanded ? SHEET_INDEXES.middle : SHEET_INDEXES.expanded);
  }

  return (
    <Touchable aria-label="Expand or collapse the sheet" onPress={toggleSheet}>
      <SheetHandle />
    </Touchable>
  );
}

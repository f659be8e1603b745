import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { SummaryPanel, type SummaryPanelProps } from './SummaryPanel';
import { TileRow } from './TileRow';

interface TargetDetailProps extends PropsWithChildren<SummaryPanelProps> {
  tiles: ReactNode;
  onClose: () => void;
}

/** The layout of a detail in the sheet: the summary, the action tiles, then cards. */
export function TargetDetail({
  tiles,
  children,
  ...summaryProps
}: TargetDetailProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(summaryProps.onClose);

  return (
    // Touches in a modal sheet bubble to this view, which would use the first to hide the keyboard.
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
        <SummaryPanel {...summaryProps} />
        <TileRow>{tiles}</TileRow>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

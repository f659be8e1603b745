import BottomSheet from '@gorhom/bottom-sheet';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '../../theme/MotionProvider';
import { SHEET_SPRING } from '../../theme/tokens';
import { TargetMap, type TargetMapProps } from '../map/TargetMap';
import { SheetBackground } from './SheetBackground';
import { SHEET_INDEXES, SheetToggle } from './SheetToggle';
import { useTabBarHeight } from './useTabBarHeight';

// A pin stands above its coordinates, so the camera centres them lower.
const PIN_HEADROOM = 36;
const TITLE_HEIGHT = 66;
const MIN_LIST_HEIGHT = 400;
const NO_ANIMATION = { duration: 0 };

interface MapSheetLayoutProps extends PropsWithChildren<
  Omit<TargetMapProps, 'padding' | 'viewport'>
> {
  /** Stays at the bottom of the screen at each height of the sheet. */
  bottomBar?: ReactNode;
}

/** The one map, with `children` in a sheet of three heights above it. */
export function MapSheetLayout({
  bottomBar,
  children,
  ...mapProps
}: MapSheetLayoutProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isMotionReduced = useIsMotionReduced();
  const sheetRef = useRef<BottomSheet>(null);
  const [sheetIndex, setSheetIndex] = useState(SHEET_INDEXES.middle);

  const collapsedHeight = useTabBarHeight() + TITLE_HEIGHT;
  const middleHeight = Math.round(
    mapProps.selectedId ? height * 0.645 : Math.max(height * 0.56, MIN_LIST_HEIGHT),
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, middleHeight, '100%'],
    [collapsedHeight, middleHeight],
  );
  const bottom = sheetIndex === SHEET_INDEXES.collapsed ? collapsedHeight : middleHeight;
  const padding = useMemo(() => ({ top: top + PIN_HEADROOM, bottom }), [top, bottom]);

  useEffect(
    () => sheetRef.current?.snapToIndex(SHEET_INDEXES.middle),
    [mapProps.listKey, mapProps.selectedId],
  );

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <TargetMap
        {...mapProps}
        padding={padding}
        viewport={{ width, height: height - padding.top - padding.bottom }}
      />
      <BottomSheet
        ref={sheetRef}
        index={SHEET_INDEXES.middle}
        snapPoints={snapPoints}
        topInset={top + 4}
        enableDynamicSizing={false}
        animateOnMount={false}
        animationConfigs={isMotionReduced ? NO_ANIMATION : SHEET_SPRING}
        // By default the sheet is one accessibility element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={SheetToggle}
        backgroundComponent={SheetBackground}
        onChange={setSheetIndex}
      >
        {children}
      </BottomSheet>
      {bottomBar}
    </View>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { IconButton } from './ui/IconButton';
import { Rings } from './ui/Rings';

interface HeroScreenProps extends PropsWithChildren {
  hero: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
}

/** A navy header above a form. The header collapses to make room for the keyboard. */
export function HeroScreen({ hero, footer, onBack, children }: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const heroHeight = useWindowDimensions().height * (useIsShortScreen() ? 0.36 : 0.425);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <StatusBar style="light" />
      <View
        className="items-center justify-center overflow-hidden rounded-b-sheet bg-navy px-5 pb-4"
        style={{ paddingTop: insets.top, minHeight: isKeyboardVisible ? 0 : heroHeight }}
      >
        <Rings radii={[75, 135, 195, 255]} centerY="44%" />
        {isKeyboardVisible ? <View className="h-10" /> : hero}
        {onBack && (
          <View className="absolute left-3" style={{ top: insets.top + 4 }}>
            <IconButton variant="navy" icon="chevron-back" label="Back" onPress={onBack} />
          </View>
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="grow"
      >
        <View
          className="w-full max-w-xl grow justify-between gap-4 self-center px-5 pt-7"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="gap-4">{children}</View>
          <View className="gap-1">{footer}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

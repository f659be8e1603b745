import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full navy screen. Its content scrolls only when large text makes it too tall. */
export function NavyScreen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-navy" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View
          className="w-full max-w-xl grow justify-between gap-3 self-center px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

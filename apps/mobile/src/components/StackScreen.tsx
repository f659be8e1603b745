import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionNotice } from './ConnectionNotice';
import { IconButton } from './ui/IconButton';
import { Typography } from './ui/Typography';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a pushed screen: a header, scrolling content and an optional footer. */
export function StackScreen({
  title,
  description,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + 12;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top }}
    >
      <View className="w-full max-w-xl flex-1 self-center">
        <View className="flex-row items-center py-1 pl-1 pr-4">
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          <Typography role="heading" variant="title" numberOfLines={1} className="flex-1">
            {title}
          </Typography>
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View
            className="grow gap-4 px-4 pt-1"
            style={{ paddingBottom: footer ? 16 : paddingBottom }}
          >
            <ConnectionNotice />
            {description !== undefined && (
              <Typography variant="detail" color="muted" className="px-1">
                {description}
              </Typography>
            )}
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View className="gap-2.5 px-4 pt-2" style={{ paddingBottom }}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

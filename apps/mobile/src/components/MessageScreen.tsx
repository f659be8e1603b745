import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredMessage } from './ui/CenteredMessage';
import type { MessageViewProps } from './ui/MessageView';

/** A screen that holds nothing but one message. It depends on no service or navigator. */
export function MessageScreen(messageProps: MessageViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4">
        <CenteredMessage {...messageProps} />
      </ScrollView>
    </View>
  );
}

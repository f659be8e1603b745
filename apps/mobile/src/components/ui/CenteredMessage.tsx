import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MessageView, type MessageViewProps } from './MessageView';

/** A `MessageView` in the middle of a screen's spare height. */
export function CenteredMessage(messageProps: MessageViewProps): ReactElement {
  return (
    <View className="grow justify-center pb-16">
      <MessageView {...messageProps} />
    </View>
  );
}

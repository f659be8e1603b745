import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationProps } from './Illustration';
import { Typography } from './Typography';

export interface MessageViewProps extends Omit<IllustrationProps, 'size'> {
  title: string;
  description: string;
  action?: ButtonProps;
}

/** The illustrated view for an empty list, a failure or a missing permission. */
export function MessageView({
  title,
  description,
  action,
  ...illustrationProps
}: MessageViewProps): ReactElement {
  const isShortScreen = useIsShortScreen();

  return (
    <View className="px-5">
      <Illustration {...illustrationProps} size={isShortScreen ? 88 : 128} />
      <Typography role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Typography>
      <Typography variant="detail" color="muted" className="mb-4 mt-1.5 px-3 text-center">
        {description}
      </Typography>
      {action && <Button {...action} />}
    </View>
  );
}

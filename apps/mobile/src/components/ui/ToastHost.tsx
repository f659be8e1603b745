import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { FLOATING_SHADOW } from '../../theme/tokens';
import { Icon } from './Icon';
import { Typography } from './Typography';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';

  return (
    <View
      aria-hidden={!isVisible}
      className="max-w-[92%] flex-row items-center gap-2.5 rounded-panel border border-navy-border bg-navy py-3 pl-3 pr-4"
      style={FLOATING_SHADOW}
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full ${isError ? 'bg-danger-button' : 'bg-success-button'}`}
      >
        <Icon name={isError ? 'alert' : 'checkmark'} size={16} color="white" />
      </View>
      <Typography variant="detailMedium" color="white" className="shrink">
        {text1}
      </Typography>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}

import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps extends PropsWithChildren {
  /** Called for Android's back button. */
  onRequestClose: () => void;
}

/** Covers everything, an open modal sheet included. iOS refuses to present a second modal. */
export function WindowOverlay({ onRequestClose, children }: WindowOverlayProps): ReactElement {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

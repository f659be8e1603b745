import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { FailureNotice } from './FailureNotice';
import { ModalSurface } from './ModalSurface';
import { TitleBlock } from './TitleBlock';

export interface ModalSheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** The main action comes first. The dismiss button follows them. */
  actions?: ButtonProps[];
  error?: Error | null;
  dismissLabel?: string;
  /** Replaces `onClose` for the dismiss button, as in a second step that goes back. */
  onDismissPress?: () => void;
  /** Closing by a gesture then asks first. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}

/** The bottom sheet for a form or a confirmation. It is open for as long as it is mounted. */
export function ModalSheet({
  hasUnsavedChanges = false,
  onClose,
  ...contentProps
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Closing would not cancel a running request, only hide its result.
  const isPending = contentProps.actions?.some((action) => action.isPending) ?? false;

  function handleCloseRequest(): void {
    if (isPending) {
      return;
    }
    if (hasUnsavedChanges) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      onClose();
    }
  }

  const content: typeof contentProps = isConfirmingDiscard
    ? getDiscardPrompt(onClose, () => setIsConfirmingDiscard(false))
    : contentProps;

  return (
    <ModalSurface onRequestClose={handleCloseRequest}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <View className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 12 }}>
          <TitleBlock title={content.title} description={content.description} />
          {content.children}
          <FailureNotice error={content.error ?? null} />
          <View className="mt-1 gap-2.5">
            {content.actions?.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              variant="secondary"
              label={content.dismissLabel ?? 'Cancel'}
              isDisabled={isPending}
              onPress={content.onDismissPress ?? onClose}
            />
          </View>
        </View>
      </ScrollView>
    </ModalSurface>
  );
}

export function getDiscardPrompt(
  onDiscard: () => void,
  onKeepEditing: () => void,
): Omit<ModalSheetProps, 'onClose'> {
  return {
    title: 'Discard your changes?',
    description: "What you entered hasn't been saved.",
    actions: [{ label: 'Discard', variant: 'danger', onPress: onDiscard }],
    dismissLabel: 'Keep editing',
    onDismissPress: onKeepEditing,
  };
}

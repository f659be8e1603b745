import type { PropsWithChildren, ReactElement } from 'react';
import * as z from 'zod';

import { Notice } from '../../components/ui/Notice';
import { useLocalAuthentication } from '../../hooks/platform/useLocalAuthentication';
import { areNamesEquivalent } from '../../lib/names';
import { TextPromptSheet } from './TextPromptSheet';

interface IrreversibleActionSheetProps extends PropsWithChildren {
  title: string;
  description: string;
  /** The user must type this to go on. */
  expectedText: string;
  actionLabel: string;
  status: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for typed text, then for the passcode or a biometric. Without either, it asks once more. */
export function IrreversibleActionSheet({
  expectedText,
  actionLabel,
  status,
  onConfirm,
  children,
  ...sheetProps
}: IrreversibleActionSheetProps): ReactElement {
  const authentication = useLocalAuthentication();
  const isLastConfirmation = authentication.data === 'notEnrolled';
  const schema = z
    .string()
    .refine(
      (text) => areNamesEquivalent(text, expectedText),
      `That doesn't match “${expectedText}”.`,
    );

  function authenticateUser(): void {
    authentication.mutate(sheetProps.title, {
      onSuccess: (result) => result === 'success' && onConfirm(),
    });
  }

  return (
    <TextPromptSheet
      {...sheetProps}
      field={{
        label: `Type “${expectedText}” to confirm`,
        schema,
        autoFocus: false,
        autoCorrect: false,
        autoCapitalize: 'none',
      }}
      submitLabel={isLastConfirmation ? `${actionLabel} now` : actionLabel}
      submitVariant="danger"
      status={{
        isPending: status.isPending || authentication.isPending,
        error: authentication.error ?? status.error,
      }}
      onSubmit={isLastConfirmation ? onConfirm : authenticateUser}
    >
      {isLastConfirmation ? (
        <Notice
          tone="warning"
          icon="warning-outline"
          text="This device has no passcode or biometric check, so this is your last confirmation. It can't be undone."
        />
      ) : (
        children
      )}
    </TextPromptSheet>
  );
}

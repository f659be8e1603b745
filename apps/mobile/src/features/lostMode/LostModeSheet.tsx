import type { LostMode, LostModeChange } from '@nearhand/core';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import type { ButtonProps } from '../../components/ui/Button';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { usePlatform, useViewer } from '../../context/serviceContexts';
import { useSendCommand } from '../../hooks/commands/useCommands';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LostModeFields } from './LostModeFields';
import { createLostModeSchema, type LostModeValues } from './lostModeForm';
import { LostModePreview } from './LostModePreview';

export interface LostModeSheetProps extends PropsWithChildren {
  target: { id: string; name: string; lostMode: LostMode | null };
  /** Says what lost mode does on this target. `children` add to it in the confirmation. */
  effect: string;
  onClose: () => void;
}

export function LostModeSheet({
  target,
  effect,
  children,
  onClose,
}: LostModeSheetProps): ReactElement {
  const { lostMode } = target;
  const contactPhone = useViewer().cache.getResource('user')?.contactPhone;
  const form = useSchemaForm(createLostModeSchema(usePlatform().deviceInfo.regionCode), {
    message: lostMode?.message ?? '',
    contact: lostMode?.contact ?? contactPhone ?? '',
  });
  const [validValues, setValidValues] = useState<LostModeValues | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const sendCommand = useSendCommand();
  const sheetProps = {
    description: effect,
    error: sendCommand.error,
    hasUnsavedChanges: form.formState.isDirty,
    onClose,
  };
  const submitForm = form.handleSubmit((values) => setValidValues(values));

  function sendLostMode(change: LostModeChange): void {
    sendCommand.mutate(
      { targetId: target.id, type: 'lost', lostMode: change },
      { onSuccess: onClose },
    );
  }

  if (validValues) {
    const label = lostMode ? 'Update message' : 'Turn on lost mode';
    return (
      <ModalSheet
        {...sheetProps}
        title={`${label}?`}
        dismissLabel="Back"
        onDismissPress={() => setValidValues(null)}
        actions={[
          {
            label,
            isPending: sendCommand.isPending,
            onPress: () => sendLostMode({ ...validValues, enabled: true }),
          },
        ]}
      >
        <LostModePreview {...validValues} />
        {children}
      </ModalSheet>
    );
  }

  const continueAction = { label: 'Continue', onPress: submitForm };
  const turnOffAction: ButtonProps = {
    label: 'Turn off lost mode',
    variant: 'secondary',
    onPress: () => sendLostMode({ enabled: false }),
  };

  return (
    <ModalSheet
      {...sheetProps}
      title={lostMode ? `${target.name} is marked as lost` : `Mark ${target.name} as lost`}
      actions={lostMode ? [continueAction, turnOffAction] : [continueAction]}
    >
      {!isKeyboardVisible && <LostModePreview {...form.watch()} />}
      <LostModeFields form={form} onSubmit={submitForm} />
    </ModalSheet>
  );
}

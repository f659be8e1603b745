import type { RequestInput } from '@nearhand/client';
import type { Route, RouteResponse } from '@nearhand/core';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ModalSheet } from './ui/ModalSheet';

export interface ConfirmationProps<Data, Variables> {
  title: string;
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: UseMutationResult<Data, Error, Variables>;
  variables: Variables;
}

export type RouteConfirmation<R extends Route> = ConfirmationProps<
  RouteResponse<R>,
  RequestInput<R>
>;

interface ConfirmationSheetProps<Data, Variables> extends ConfirmationProps<Data, Variables> {
  onClose: () => void;
}

/** Runs `mutation` on confirmation. It closes on success, and shows a failure in place. */
export function ConfirmationSheet<Data, Variables>({
  title,
  description,
  confirmLabel,
  isDestructive = true,
  mutation,
  variables,
  onClose,
}: ConfirmationSheetProps<Data, Variables>): ReactElement {
  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      description={description}
      error={mutation.error}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          isPending: mutation.isPending,
          onPress: () => mutation.mutate(variables, { onSuccess: closeSheet }),
        },
      ]}
      onClose={closeSheet}
    />
  );
}

import { useState, type ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { RevocableRow } from '../components/RevocableRow';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { CenteredMessage } from '../components/ui/CenteredMessage';
import { RowGroup } from '../components/ui/RowGroup';
import { EMAIL_FIELD } from '../features/forms/promptFields';
import { TextPromptSheet } from '../features/forms/TextPromptSheet';
import { useCreateBlock, useDeleteBlock } from '../hooks/account/useAccountMutations';
import { useResource } from '../hooks/useResource';

const BLOCK_EFFECT =
  "A blocked address can't send you invitations or share items with you, and isn't told.";

export function BlockedAddressesScreen(): ReactElement {
  const query = useResource('blocks');
  const createBlock = useCreateBlock();
  const deleteBlock = useDeleteBlock();
  const [isBlocking, setIsBlocking] = useState(false);
  const blocks = query.data;

  function closeSheet(): void {
    createBlock.reset();
    setIsBlocking(false);
  }

  return (
    <StackScreen
      title="Blocked addresses"
      footer={blocks && <Button label="Block an address" onPress={() => setIsBlocking(true)} />}
    >
      {!blocks && <QueryFallback queries={[query]} />}
      {blocks?.length === 0 && (
        <CenteredMessage icon="ban" title="Nobody is blocked" description={BLOCK_EFFECT} />
      )}
      {blocks && blocks.length > 0 && (
        <RowGroup footnote={BLOCK_EFFECT}>
          {blocks.map(({ id, email }) => (
            <RevocableRow
              key={id}
              icon="ban-outline"
              tone="neutral"
              title={email}
              actionLabel="Unblock"
              confirmation={{
                title: 'Unblock this address?',
                description: `${email} will be able to invite you again.`,
                confirmLabel: 'Unblock',
                isDestructive: false,
                mutation: deleteBlock,
                variables: { params: { id } },
              }}
            />
          ))}
        </RowGroup>
      )}
      {isBlocking && (
        <TextPromptSheet
          title="Block an address"
          description="Location sharing between you ends too, and they lose access to your items."
          field={EMAIL_FIELD}
          submitLabel="Block"
          status={createBlock}
          onSubmit={(email) => createBlock.mutate({ body: { email } }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}

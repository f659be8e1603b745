import type { KeyRequest } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner } from '../../components/ui/Spinner';
import { Typography } from '../../components/ui/Typography';
import { useApprovalCode, useDeleteKeyRequest } from '../../hooks/keys/useKeyRequests';
import { getErrorMessage } from '../../lib/errors';
import { splitIntoGroups } from '../../lib/format';
import { WatchButton } from './WatchButton';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

interface WatchApprovalPageProps {
  keyRequest: KeyRequest;
  onBack: () => void;
}

export function WatchApprovalPage({ keyRequest, onBack }: WatchApprovalPageProps): ReactElement {
  const approvalCode = useApprovalCode(keyRequest.publicKey);
  const cancellation = useDeleteKeyRequest();

  return (
    <WatchPage
      title="Unlock"
      description="Approve this code in your phone's Items tab."
      onBack={onBack}
    >
      <View
        accessible
        className="flex-row flex-wrap justify-center rounded-sheet bg-navy-inset px-3 py-2"
      >
        {approvalCode === undefined ? (
          <Spinner color="white" />
        ) : (
          splitIntoGroups(approvalCode).map((group, index) => (
            <Typography
              key={index}
              variant="bodyMedium"
              color="white"
              maxFontSizeMultiplier={1.15}
              className="w-1/2 text-center"
            >
              {group}
            </Typography>
          ))
        )}
      </View>
      {cancellation.error && <WatchText isWarning text={getErrorMessage(cancellation.error)} />}
      <WatchButton
        icon="close"
        label="Cancel"
        isPending={cancellation.isPending}
        onPress={() => cancellation.mutate({ params: { id: keyRequest.id } })}
      />
    </WatchPage>
  );
}

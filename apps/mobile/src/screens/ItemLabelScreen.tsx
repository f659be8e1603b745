import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useAccount } from '../context/serviceContexts';
import { renderLabelHtml } from '../features/items/itemLabel';
import { LabelPreview } from '../features/items/LabelPreview';
import { usePrintDocument, useShareDocument } from '../hooks/platform/useSharing';
import { useResource } from '../hooks/useResource';
import { getFinderUrl } from '../lib/tagCode';
import type { ScreenProps } from '../navigation/routeParams';

export function ItemLabelScreen({ route }: ScreenProps<'ItemLabel'>): ReactElement {
  const { transport } = useAccount();
  const item = useResource('items').data?.find(({ id }) => id === route.params.itemId);
  const printDocument = usePrintDocument();
  const shareDocument = useShareDocument();
  if (!item) {
    return <UnavailableScreen title="QR label" />;
  }

  const finderUrl = getFinderUrl(transport.baseUrl, item.beaconId);
  const footer = (
    <>
      <FailureNotice error={printDocument.error ?? shareDocument.error} />
      <Button
        icon="print-outline"
        label="Print"
        isPending={printDocument.isPending}
        onPress={() => printDocument.mutate(renderLabelHtml(finderUrl))}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Share as PDF"
        isPending={shareDocument.isPending}
        onPress={() => shareDocument.mutate(renderLabelHtml(finderUrl))}
      />
    </>
  );

  return (
    <StackScreen
      title="QR label"
      description={`Stick this on ${item.name}. While it's in lost mode, anyone who scans it sees your message and how to reach you.`}
      footer={footer}
    >
      <View className="grow justify-center">
        <LabelPreview finderUrl={finderUrl} />
      </View>
    </StackScreen>
  );
}

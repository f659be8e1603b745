import type { LocationShare } from '@nearhand/core';
import type { ReactElement } from 'react';

import { ChipButton } from '../../components/ui/ChipButton';
import { showErrorToast } from '../../components/ui/toasts';
import { useDeleteLocationShare } from '../../hooks/people/usePeopleMutations';
import { usePendingShares } from '../../hooks/people/useSharingState';
import { useResource } from '../../hooks/useResource';
import { useStateUntilBlur } from '../../hooks/useStateUntilBlur';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListBanner } from '../targets/ListBanner';
import { InvitationSheet } from './InvitationSheet';

export function InvitationBanners(): ReactElement {
  const navigation = useAppNavigation();
  const { incoming, outgoing } = usePendingShares();
  const familyInvitations = useResource('family').data?.invitations ?? [];
  const cancellation = useDeleteLocationShare();
  // The sheet outlives its invitation, which leaves the list as soon as it is accepted.
  const [openShare, setOpenShare] = useStateUntilBlur<LocationShare | null>(null);

  return (
    <>
      {familyInvitations.map(({ id, organiserName }) => (
        <ListBanner
          key={id}
          isTitleTruncated
          icon="home-outline"
          title={organiserName}
          subtitle="Invited you to their family"
          onPress={() => navigation.navigate('Family')}
        />
      ))}
      {incoming.map((share) => (
        <ListBanner
          key={share.id}
          isTitleTruncated
          icon="person-add-outline"
          title={share.fromName}
          subtitle="Wants to share their location"
          onPress={() => setOpenShare(share)}
        />
      ))}
      {outgoing.map(({ id, toEmail }) => (
        <ListBanner
          key={id}
          isTitleTruncated
          icon="mail-outline"
          tone="neutral"
          title={toEmail}
          subtitle="Invited"
          trailing={
            <ChipButton
              label="Cancel"
              accessibilityLabel={`Cancel: ${toEmail}`}
              isPending={cancellation.isPending && cancellation.variables.params.id === id}
              onPress={() => cancellation.mutate({ params: { id } }, { onError: showErrorToast })}
            />
          }
        />
      ))}
      {openShare && <InvitationSheet share={openShare} onClose={() => setOpenShare(null)} />}
    </>
  );
}

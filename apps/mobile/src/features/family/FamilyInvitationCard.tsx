import type { IncomingFamilyInvitation } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { NavyPanel } from '../../components/ui/NavyPanel';
import { Typography } from '../../components/ui/Typography';
import {
  useAcceptFamilyInvitation,
  useDeleteFamilyInvitation,
} from '../../hooks/people/useFamilyMutations';

export function FamilyInvitationCard({
  invitation,
}: {
  invitation: IncomingFamilyInvitation;
}): ReactElement {
  const acceptance = useAcceptFamilyInvitation();
  const refusal = useDeleteFamilyInvitation();
  const params = { id: invitation.id };

  return (
    <NavyPanel>
      <View>
        <Typography
          role="heading"
          variant="title"
          color="white"
        >{`Join ${invitation.organiserName}'s family?`}</Typography>
        <Typography variant="detail" color="navyCaption">
          {invitation.organiserEmail}
        </Typography>
      </View>
      <Typography variant="detail" color="navyText">
        {`You'll share your location and your devices' locations both ways with ${invitation.memberNames.join(', ')}, and with anyone who joins later. Family members can also ring your devices and mark them as lost.`}
      </Typography>
      <FailureNotice error={acceptance.error ?? refusal.error} />
      <Button
        label="Join and share location"
        isPending={acceptance.isPending}
        onPress={() => acceptance.mutate({ params })}
      />
      <Button
        variant="navy"
        label="Decline"
        isPending={refusal.isPending}
        onPress={() => refusal.mutate({ params })}
      />
    </NavyPanel>
  );
}

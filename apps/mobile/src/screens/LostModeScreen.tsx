import { getContactUrl, isEmailAddress } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NavyScreen } from '../components/NavyScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { Icon } from '../components/ui/Icon';
import { Typography } from '../components/ui/Typography';
import { useAccount } from '../context/serviceContexts';
import { SignalDisc } from '../features/finder/SignalDisc';
import { EndLostModeSheet } from '../features/lostMode/EndLostModeSheet';
import type { LostModeValues } from '../features/lostMode/lostModeForm';
import { useOpenUrl } from '../hooks/platform/useLinks';
import { useLocalAuthentication } from '../hooks/platform/useLocalAuthentication';
import { useRequestCode } from '../hooks/session/useSession';

const LONG_MESSAGE_LENGTH = 80;

/** All that a lost device shows. */
export function LostModeScreen({ message, contact }: LostModeValues): ReactElement {
  const { email, adapters } = useAccount();
  const { kind } = adapters.deviceInfo;
  const openUrl = useOpenUrl();
  const authentication = useLocalAuthentication();
  const requestCode = useRequestCode();

  function startUnlock(): void {
    authentication.mutate('Turn off lost mode', {
      onSuccess: (result) => result !== 'cancelled' && requestCode.mutate(email),
    });
  }

  return (
    <NavyScreen>
      <SignalDisc level={2}>
        <Icon name="lock-closed" size={48} color="white" />
      </SignalDisc>
      <View className="gap-2 pb-4">
        <Typography
          variant="sectionLabel"
          color="navyCaption"
          className="text-center"
        >{`This ${kind} is lost`}</Typography>
        <Typography
          role="heading"
          variant={message.length > LONG_MESSAGE_LENGTH ? 'heading' : 'title'}
          color="white"
          className="text-center"
        >
          {message || 'Please return it to its owner.'}
        </Typography>
        <Typography variant="heading" color="navyCaption" className="text-center">
          {contact}
        </Typography>
      </View>
      <FailureNotice error={openUrl.error ?? authentication.error ?? requestCode.error} />
      {contact !== '' && (
        <Button
          icon={isEmailAddress(contact) ? 'mail' : 'call'}
          label={isEmailAddress(contact) ? 'E-mail the owner' : 'Call the owner'}
          onPress={() => openUrl.mutate(getContactUrl(contact))}
        />
      )}
      <Button
        variant="navy"
        label="I'm the owner"
        isPending={authentication.isPending || requestCode.isPending}
        onPress={startUnlock}
      />
      {requestCode.isSuccess && <EndLostModeSheet onClose={requestCode.reset} />}
    </NavyScreen>
  );
}

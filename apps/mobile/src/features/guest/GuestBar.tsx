import { GUEST_SESSION_TTL_MS } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetTrigger } from '../../components/SheetTrigger';
import { ChipButton } from '../../components/ui/ChipButton';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { Typography } from '../../components/ui/Typography';
import { useNowMs } from '../../context/ClockProvider';
import { useAppServices } from '../../context/serviceContexts';
import { useGuest } from '../../hooks/session/useSession';
import { useQueuedRequests } from '../../hooks/useOutbox';
import { formatDuration } from '../../lib/format';
import { BottomBar } from '../home/BottomBar';

export function GuestBar(): ReactElement | null {
  const { signOut } = useAppServices().guestSession;
  const guest = useGuest();
  const nowMs = useNowMs();
  const hasUnsentRequests = useQueuedRequests().length > 0;
  if (guest === null) {
    return null;
  }

  return (
    <BottomBar>
      <View className="flex-1 flex-row items-center gap-3 pl-5 pr-4 pt-1">
        <View className="flex-1">
          <Typography
            variant="detailMedium"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >{`Guest: ${guest.email}`}</Typography>
          <Typography
            variant="caption"
            maxFontSizeMultiplier={1.3}
            color="muted"
          >{`Signs out in ${formatDuration(Math.min(guest.expiresAtMs - nowMs, GUEST_SESSION_TTL_MS))}`}</Typography>
        </View>
        <SheetTrigger
          renderTrigger={(openSheet) => (
            <ChipButton label="Sign out" onPress={hasUnsentRequests ? openSheet : signOut} />
          )}
          renderSheet={(closeSheet) => (
            <ModalSheet
              title="A request is not sent yet"
              description="This phone keeps nothing for a guest, so signing out now drops it."
              actions={[{ label: 'Sign out anyway', variant: 'danger', onPress: signOut }]}
              dismissLabel="Wait"
              onClose={closeSheet}
            />
          )}
        />
      </View>
    </BottomBar>
  );
}

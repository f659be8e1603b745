import { useEffect, type ReactElement } from 'react';

import { showToast } from '../components/ui/toasts';
import { useAppServices } from '../context/serviceContexts';
import { GuestNavigator } from '../navigation/GuestNavigator';
import type { GuestServices } from '../services/session/guestService';
import { ViewerProvider } from './ViewerProvider';

function showExpiryToast({ outbox }: GuestServices): void {
  if (outbox.store.getState().requests.length > 0) {
    showToast("Your guest session ended. Your request wasn't sent.", 'error');
  } else {
    showToast('Your guest session ended.');
  }
}

export function GuestRoot({ guest }: { guest: GuestServices }): ReactElement {
  const { guestSession } = useAppServices();
  useEffect(() => guestSession.watchExpiry(showExpiryToast), [guestSession]);

  return (
    <ViewerProvider viewer={guest}>
      <GuestNavigator />
    </ViewerProvider>
  );
}

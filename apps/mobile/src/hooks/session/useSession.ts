import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount, useAppServices } from '../../context/serviceContexts';
import type { GuestServices } from '../../services/session/guestService';
import type { SessionState } from '../../services/session/sessionLifecycle';
import type { Mutation } from '../useRouteMutation';

export function useSessionState(): SessionState {
  return useStore(useAppServices().session.store);
}

export function useGuest(): GuestServices | null {
  return useStore(useAppServices().guestSession.store, ({ guest }) => guest);
}

/** Takes the e-mail address. */
export function useRequestCode(): Mutation<string> {
  return useMutation({ mutationFn: useAppServices().session.requestCode });
}

/** Takes the code that was sent to `email`. */
export function useSignIn(email: string, isGuest: boolean): Mutation<string> {
  const { session, guestSession } = useAppServices();
  return useMutation({
    mutationFn: (code) => (isGuest ? guestSession : session).signIn(email, code),
  });
}

/** Takes the code that was sent to the account's address. */
export function useEndLostMode(): Mutation<string> {
  const { session } = useAppServices();
  const account = useAccount();
  return useMutation({ mutationFn: (code) => session.endLostMode(account, code) });
}

export function useSignOut(): Mutation {
  const { session } = useAppServices();
  const account = useAccount();
  return useMutation({ mutationFn: () => session.signOut(account) });
}

export function useDeleteAccount(): Mutation {
  const { session } = useAppServices();
  const account = useAccount();
  return useMutation({ mutationFn: () => session.deleteAccount(account) });
}

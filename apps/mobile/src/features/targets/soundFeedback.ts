import { showErrorToast, showToast } from '../../components/ui/toasts';

/** Mutation callbacks for a sound that this phone plays over Bluetooth. */
export const SOUND_FEEDBACK = {
  onSuccess: (): void => showToast('Playing sound'),
  onError: showErrorToast,
};

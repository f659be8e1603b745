import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { LocalAuthenticationAdapter } from '../device';

const CANCEL_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'app_cancel', 'system_cancel'];

export const localAuthenticationAdapter: LocalAuthenticationAdapter = {
  authenticateUser: async (promptMessage) => {
    // `isEnrolledAsync` ignores a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'notEnrolled';
    }

    const result = await authenticateAsync({ promptMessage });
    if (result.success) {
      return 'success';
    }
    return CANCEL_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};

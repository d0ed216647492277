import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { BiometricService } from '../services/services';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const nativeBiometrics: BiometricService = {
  async authenticateUser(promptMessage) {
    // isEnrolledAsync is false on a phone with only a passcode, where authentication still works.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_passcode';

    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};

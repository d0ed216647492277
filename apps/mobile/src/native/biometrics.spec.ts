import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { nativeBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

describe('nativeBiometrics', () => {
  it('returns no_passcode on a phone without a screen lock', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await nativeBiometrics.authenticateUser('prompt')).toBe('no_passcode');
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_available' }, 'failed'],
  ])('maps %j on a passcode-only phone to %s', async (result, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue(result);

    expect(await nativeBiometrics.authenticateUser('prompt')).toBe(expectedResult);
  });
});

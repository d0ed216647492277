import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { nativeSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('nativeSecureStorage', () => {
  it('excludes an item from backups', async () => {
    await nativeSecureStorage.setItem('key', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'this-device-only',
    });
  });

  it('rejects while the keychain is locked instead of returning null', async () => {
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(nativeSecureStorage.getItem('key')).rejects.toThrow(
      'User interaction is not allowed',
    );
  });
});

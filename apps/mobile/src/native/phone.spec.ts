import { Linking, Share } from 'react-native';
import { nativePhone } from './phone';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

describe('nativePhone', () => {
  it('takes random bytes from getRandomValues', () => {
    expect([...nativePhone.getRandomBytes(2)]).toEqual([7, 7]);
  });

  it('resolves when the share sheet is dismissed', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await expect(nativePhone.shareText('text')).resolves.toBeUndefined();
  });

  it('rejects when no app can open the URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

    await expect(nativePhone.openUrl('tel:5550100')).rejects.toThrow('No activity found');
  });
});

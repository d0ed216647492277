import { getRandomValues } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';
import type { PhoneService } from '../services/services';

export const nativePhone: PhoneService = {
  // Since iOS 16, the device name of every iPhone is "iPhone".
  getPhoneName: () => modelName ?? undefined,
  getLanguageTag: () => getLocales()[0].languageTag,
  // expo-crypto's getRandomBytes can fall back to Math.random; getRandomValues cannot.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
};

import '@expo/metro-runtime';
import { systemClock } from '@casita/contracts';
import { App } from '@casita/mobile/app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { choosePhotosFromLibrary } from './src/choose-photos';
import { createFakeServices } from './src/create-fake-services';
import { PushOverlay } from './src/push-overlay';

// The dev server runs on the computer that serves this bundle.
const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;

const services = createFakeServices({
  apiUrl: `http://${devHost}:${process.env.EXPO_PUBLIC_PHONE_NETWORK_PORT}`,
  phoneLinkUrl: `ws://${devHost}:${process.env.EXPO_PUBLIC_PHONE_LINK_PORT}`,
  clock: systemClock,
  languageTag: getLocales()[0].languageTag,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  choosePhotos: choosePhotosFromLibrary,
  // Unencrypted, so that a session survives a reload of the browser preview.
  secureStorage: AsyncStorage,
});

function DevApp(): ReactNode {
  return (
    <>
      <App services={services} />
      <PushOverlay pushService={services.push} />
    </>
  );
}

registerRootComponent(DevApp);

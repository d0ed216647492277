import type { ImagePickerService, PhoneService, Services } from '@casita/mobile/services';
import {
  DEFAULT_PHONE_CONDITIONS,
  PHONE_EVENTS_PATH,
  type PhoneConditions,
  phoneEventSchema,
} from '@casita/simulators/phone-protocol';
import { createStore, type StoreApi } from 'zustand';
import { FakeBleTransport } from './fake-ble-transport';
import { FakePushService } from './fake-push-service';

interface FakeServiceOptions extends Pick<Services, 'apiUrl' | 'clock' | 'secureStorage'> {
  phoneLinkUrl: string;
  languageTag: string;
  getRandomBytes: PhoneService['getRandomBytes'];
  /** Resolves to data URIs, which also serve as the photo keys. */
  choosePhotos: ImagePickerService['pickPhotos'];
}

export interface FakeServices extends Services {
  push: FakePushService;
  conditionsStore: StoreApi<PhoneConditions>;
  closePhoneLink(): void;
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { apiUrl, clock, secureStorage, phoneLinkUrl, getRandomBytes } = options;
  const conditionsStore = createStore(() => DEFAULT_PHONE_CONDITIONS);
  const push = new FakePushService(`simulated-${getRandomBytes(8).join('-')}`, conditionsStore);

  const phoneLink = new WebSocket(phoneLinkUrl + PHONE_EVENTS_PATH);
  phoneLink.onmessage = ({ data }) => {
    const event = phoneEventSchema.parse(JSON.parse(data));
    if (event.type === 'push') push.deliverPush(event.push);
    else conditionsStore.setState(event.changes);
  };

  // A system screen is only announced: the dev entry must never dial an emergency number.
  const announceSystemScreen = async (title: string, message: string): Promise<void> =>
    push.showNotification({ title, message });

  return {
    apiUrl,
    clock,
    secureStorage,
    push,
    conditionsStore,
    closePhoneLink: () => phoneLink.close(),
    bleTransport: new FakeBleTransport(phoneLinkUrl, clock, conditionsStore),
    biometrics: {
      authenticateUser: async () =>
        conditionsStore.getState().hasPasscode ? 'success' : 'no_passcode',
    },
    crashReporter: { recordCrash: () => {} },
    network: {
      onChange: (callback) =>
        conditionsStore.subscribe(({ hasNetwork }, previous) => {
          if (hasNetwork !== previous.hasNetwork) callback(hasNetwork);
        }),
    },
    imagePicker: {
      pickPhotos: options.choosePhotos,
      getPhotoUri: (dataUri) => dataUri,
      readPhoto: async (dataUri) => (await fetch(dataUri)).blob(),
      deletePhoto: () => {},
      deleteAllPhotos: () => {},
    },
    phone: {
      getPhoneName: () => 'Simulated phone',
      getLanguageTag: () => options.languageTag,
      getRandomBytes,
      openSettings: () =>
        announceSystemScreen('System settings', 'Change permissions in the property console.'),
      openUrl: (url) => announceSystemScreen('Opened URL', url),
      shareText: (text) => announceSystemScreen('Share sheet', text),
    },
  };
}

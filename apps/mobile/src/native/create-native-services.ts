import { systemClock } from '@casita/contracts';
import type { Services } from '../services/services';
import { getApiUrl } from './api-url';
import { nativeBiometrics } from './biometrics';
import { NativeBleTransport } from './ble-transport';
import { createCrashReporter } from './crash-reporter';
import { nativeImagePicker } from './image-picker';
import { createNetworkMonitor } from './network-monitor';
import { nativePhone } from './phone';
import { NativePushService } from './push-service';
import { nativeSecureStorage } from './secure-storage';

export function createNativeServices(): Services {
  return {
    apiUrl: getApiUrl(),
    biometrics: nativeBiometrics,
    bleTransport: new NativeBleTransport(systemClock),
    clock: systemClock,
    crashReporter: createCrashReporter(),
    imagePicker: nativeImagePicker,
    network: createNetworkMonitor(),
    phone: nativePhone,
    push: new NativePushService(nativePhone),
    secureStorage: nativeSecureStorage,
  };
}

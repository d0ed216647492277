import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services/services';

/** `getCrashlytics` also installs the handler for uncaught errors. It throws without a Firebase app. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : undefined;
  return {
    recordCrash(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
  };
}

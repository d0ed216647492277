import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

describe('createCrashReporter', () => {
  it('records a crash', () => {
    getApps.mockReturnValue([{}]);

    createCrashReporter().recordCrash(new Error('crash'));

    expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('crash'));
  });

  it('does not call Crashlytics without a Firebase app', () => {
    getApps.mockReturnValue([]);

    createCrashReporter().recordCrash(new Error('crash'));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});

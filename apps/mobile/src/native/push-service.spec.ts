import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NativePushService } from './push-service';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { NONE: 'none', HIGH: 'high', MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 'public' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createService = () => new NativePushService({ getLanguageTag: () => 'es-MX' });
const createResponse = (data: unknown) => ({
  notification: { request: { identifier: 'id-1', content: { data } } },
});

describe('requestPermission', () => {
  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  });

  it('reports a denied permission', async () => {
    expect(await createService().requestPermission()).toEqual({
      isGranted: false,
      allowsCriticalAlerts: false,
    });
  });

  it('prompts once per launch', async () => {
    const service = createService();
    await service.requestPermission();

    await service.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('prompts again after an error', async () => {
    const service = createService();
    Notifications.requestPermissionsAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(service.requestPermission()).rejects.toThrow('No activity');

    await service.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(2);
  });

  if (Platform.OS === 'android') {
    it("creates the alarm channel at maximum importance, in the phone's language", async () => {
      await createService().requestPermission();

      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        'alarms',
        expect.objectContaining({ importance: 'max', name: 'Alarmas de humo, CO y fugas' }),
      );
    });

    it('reports a blocked alarm channel as denied', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
      Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 'none' });

      expect((await createService().requestPermission()).isGranted).toBe(false);
    });
  }
});

describe('getToken', () => {
  it("returns the operating system's token", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'device-token' });

    expect(await createService().getToken()).toEqual({
      token: 'device-token',
      platform: Platform.OS,
    });
  });

  it('rejects when the system has no push service', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(createService().getToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });
});

describe('onOpen', () => {
  it('delivers a launching tap once although it arrives twice', () => {
    const response = createResponse({ eventId: 'event-1' });
    const callback = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    createService().onOpen(callback);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(callback.mock.calls).toEqual([[{ eventId: 'event-1' }]]);
  });

  it('delivers an empty target for invalid data', () => {
    const callback = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      createResponse({ eventId: '../settings' }),
    );

    createService().onOpen(callback);

    expect(callback).toHaveBeenCalledWith({});
  });
});

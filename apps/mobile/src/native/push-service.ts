import { type PushChannel, type PushTarget, pushTargetSchema } from '@casita/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocale } from '../i18n/locale';
import type {
  PhoneService,
  PushPermission,
  PushService,
  PushToken,
  Unsubscribe,
} from '../services/services';

function parseTarget(notification: Notifications.Notification): PushTarget {
  return pushTargetSchema.safeParse(notification.request.content.data).data ?? {};
}

async function createAndroidChannels(languageTag: string): Promise<void> {
  const { getText } = createLocale('system', languageTag);
  const channels: Record<PushChannel, Notifications.NotificationChannelInput> = {
    alarms: {
      name: getText('push.alarmChannel'),
      importance: Notifications.AndroidImportance.MAX,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      // The alarm stream sounds even when the ringer is silenced.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      vibrationPattern: [0, 800, 300, 800, 300, 800],
      bypassDnd: true,
    },
    updates: {
      name: getText('push.updateChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    },
  };
  for (const [channelId, channel] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

/** Uses the operating system's own device token. It never contacts Expo's push service. */
export class NativePushService implements PushService {
  private initialPrompt: Promise<void> | undefined;
  private readonly openedNotificationIds = new Set<string>();

  constructor(private readonly phone: PhoneService) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async requestPermission(): Promise<PushPermission> {
    this.initialPrompt ??= this.promptForPermission().catch((error: unknown) => {
      this.initialPrompt = undefined;
      throw error;
    });
    await this.initialPrompt;
    const { granted, ios } = await Notifications.getPermissionsAsync();
    return {
      isGranted: granted && !(await this.isAlarmChannelBlocked()),
      allowsCriticalAlerts: ios?.allowsCriticalAlerts === true,
    };
  }

  async getToken(): Promise<PushToken> {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  }

  onReceive(callback: (target: PushTarget) => void): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      callback(parseTarget(notification)),
    );
    return () => subscription.remove();
  }

  onOpen(callback: (target: PushTarget) => void): Unsubscribe {
    // A tap that launches the app can arrive both as an event and as the last response.
    const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
      if (this.openedNotificationIds.has(notification.request.identifier)) return;
      this.openedNotificationIds.add(notification.request.identifier);
      callback(parseTarget(notification));
      Notifications.clearLastNotificationResponse();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  private async promptForPermission(): Promise<void> {
    // Android shows its prompt only after a channel exists.
    if (Platform.OS === 'android') await createAndroidChannels(this.phone.getLanguageTag());
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // iOS prompts only for options that it has not asked about, such as newly entitled critical alerts.
    if (Platform.OS === 'android' && (granted || !canAskAgain)) return;
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
    });
  }

  private async isAlarmChannelBlocked(): Promise<boolean> {
    if (Platform.OS !== 'android') return false;
    const channel = await Notifications.getNotificationChannelAsync('alarms' satisfies PushChannel);
    return channel?.importance === Notifications.AndroidImportance.NONE;
  }
}

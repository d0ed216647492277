import type { PushTarget, SensorKind } from '@casita/contracts';
import type { UnlockNotice } from '../lock-activity/lock-activity.table';

/** What a notification says. It is rendered per phone when it is sent. */
export type NotificationContent =
  | {
      type: 'sensor_alert';
      kind: SensorKind;
      deviceName: string;
      isTest: boolean;
      isReminder: boolean;
    }
  | { type: 'door_unlock'; notice: UnlockNotice; deviceName: string; guestName: string | null }
  | { type: 'ticket_reply'; subject: string; body: string }
  | { type: 'sensor_offline' | 'low_battery'; deviceName: string }
  | { type: 'low_temperature'; deviceName: string; currentC: number }
  | { type: 'hub_offline' | 'hub_recovered' | 'test_alert' };

export interface Notification {
  content: NotificationContent;
  target: PushTarget;
  occurredAt: number;
  /** A phone holds at most one undelivered notification per key. */
  collapseKey?: string;
}

export function isAlarm(content: NotificationContent): boolean {
  return (
    content.type === 'test_alert' || (content.type === 'sensor_alert' && content.kind !== 'contact')
  );
}

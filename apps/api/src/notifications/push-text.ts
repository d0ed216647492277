import { type Language, type TemperatureUnit, toDisplayTemperature } from '@casita/contracts';
import type { NotificationContent } from './notification-content';
import { PUSH_TRANSLATIONS, type PushText, type PushTranslations } from './push-translations';

const LATE_THRESHOLD_MS = 60_000;
// APNs and FCM limit a payload to 4 KB, and a character takes up to 4 bytes.
const MAX_REPLY_PREVIEW_LENGTH = 240;

export interface TextPreferences {
  language: Language;
  timezone: string;
  tempUnit: TemperatureUnit;
}

function truncateText(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= MAX_REPLY_PREVIEW_LENGTH) return text;
  return `${codePoints.slice(0, MAX_REPLY_PREVIEW_LENGTH).join('')}…`;
}

function renderContent(
  content: NotificationContent,
  translations: PushTranslations,
  tempUnit: TemperatureUnit,
): PushText {
  switch (content.type) {
    case 'sensor_alert': {
      const { title, message } = translations.sensorAlert[content.kind](content.deviceName);
      const reminderPrefix = content.isReminder ? translations.reminderPrefix : '';
      const testSuffix = content.isTest ? translations.selfTestSuffix : '';
      return { title: `${reminderPrefix}${title}${testSuffix}`, message };
    }
    case 'door_unlock':
      return translations.doorUnlock[content.notice](content.deviceName, content.guestName ?? '');
    case 'ticket_reply':
      return {
        title: translations.formatReplyTitle(content.subject),
        message: truncateText(content.body),
      };
    case 'sensor_offline':
      return translations.formatSensorOffline(content.deviceName);
    case 'low_battery':
      return translations.formatLowBattery(content.deviceName);
    case 'low_temperature':
      return translations.formatLowTemperature(
        content.deviceName,
        `${toDisplayTemperature(content.currentC, tempUnit)} °${tempUnit}`,
      );
    case 'hub_offline':
      return translations.hubOffline;
    case 'hub_recovered':
      return translations.hubRecovered;
    case 'test_alert':
      return translations.testAlert;
  }
}

/** A notification that is sent late states when its event happened, in the unit's timezone. */
export function renderPushText(
  { content, occurredAt }: { content: NotificationContent; occurredAt: number },
  { language, timezone, tempUnit }: TextPreferences,
  now: number,
): PushText {
  const translations = PUSH_TRANSLATIONS[language];
  const text = renderContent(content, translations, tempUnit);
  if (now - occurredAt <= LATE_THRESHOLD_MS) return text;

  const time = new Date(occurredAt).toLocaleString(translations.dateLocale, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: timezone,
  });
  return { title: text.title, message: `${time} · ${text.message}` };
}

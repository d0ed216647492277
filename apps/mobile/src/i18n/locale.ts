import { type Language, type LocalePreference, resolveLanguage } from '@casita/contracts';
import { I18n } from 'i18n-js';
import { createMoment } from './create-moment';
import en from './locales/en.json';
import es from './locales/es.json';

const NO_BREAK_SPACE = '\u00A0';

const REGIONAL_FORMATS: Record<Language, { momentLocale: string; numberLocale: string }> = {
  en: { momentLocale: 'en', numberLocale: 'en-US' },
  es: { momentLocale: 'es-us', numberLocale: 'es-419' },
};

type DottedKeys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string }
    ? Key
    : `${Key}.${DottedKeys<Tree[Key]>}`;
}[keyof Tree & string];

/** A key of `locales/en.json`, such as `home.empty`. The compiler rejects any other. */
export type TextKey = DottedKeys<typeof en>;

type Time = number | string;

/** Text and formats in one language. Times are shown in the unit's timezone. */
export interface Locale {
  timezone: string | undefined;
  getText(key: TextKey, values?: Record<string, string | number>): string;
  /** Translates a server or client error code. An unknown code gets a general message. */
  getErrorText(errorCode: string): string;
  formatNumber(value: number): string;
  formatPercent(percent: number): string;
  formatDate(time: Time): string;
  formatDateTime(time: Time): string;
  formatTime(time: Time): string;
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay(time: Time, nowMs: number): string;
  formatDayAndTime(time: Time, nowMs: number): string;
  formatTimeAgo(time: Time, nowMs: number): string;
}

const i18n = new I18n({ en, es } satisfies Record<Language, typeof en>);

export function createLocale(
  preference: LocalePreference,
  systemLanguageTag: string,
  timezone?: string,
): Locale {
  const language = resolveLanguage(preference, systemLanguageTag);
  const { momentLocale, numberLocale } = REGIONAL_FORMATS[language];
  // The phone's region decides the decimal separator when its language is the one shown.
  const numberFormat = new Intl.NumberFormat(
    systemLanguageTag.startsWith(`${language}-`) ? systemLanguageTag : numberLocale,
  );
  const toMoment = (time: Time): ReturnType<typeof createMoment> =>
    createMoment(time, timezone).locale(momentLocale);

  const locale: Locale = {
    timezone,
    getText: (key, values) => i18n.t(key, { ...values, locale: language }),
    getErrorText: (errorCode) =>
      i18n.t(`errors.${errorCode}`, {
        locale: language,
        defaultValue: locale.getText('errors.unknown'),
      }),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => locale.getText('common.percent', { percent }),
    formatDate: (time) => toMoment(time).format('ll'),
    formatDateTime: (time) => `${locale.formatDate(time)}, ${locale.formatTime(time)}`,
    formatTime: (time) => toMoment(time).format('LT').replace(' ', NO_BREAK_SPACE),
    formatDay: (time, nowMs) =>
      toMoment(time).calendar(toMoment(nowMs), {
        lastDay: `[${locale.getText('common.yesterday')}]`,
        sameDay: `[${locale.getText('common.today')}]`,
        nextDay: `[${locale.getText('common.tomorrow')}]`,
        lastWeek: 'll',
        nextWeek: 'll',
        sameElse: 'll',
      }),
    formatDayAndTime: (time, nowMs) =>
      `${locale.formatDay(time, nowMs)}, ${locale.formatTime(time)}`,
    // The server's clock can be ahead of the phone's, and a report is never in the future.
    formatTimeAgo: (time, nowMs) => toMoment(Math.min(new Date(time).getTime(), nowMs)).from(nowMs),
  };
  return locale;
}

/** Joins the parts of a subtitle, omitting those that are not text. */
export function joinDetails(...parts: Array<string | false | null | undefined>): string {
  return parts.filter(Boolean).join(' · ');
}

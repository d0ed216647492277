import { z } from 'zod';
import { timestampSchema } from './fields';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const displayPreferencesSchema = z.object({
  locale: z.enum(['system', 'en', 'es']),
  theme: z.enum(['auto', 'system', 'light', 'dark']),
  tempUnit: z.enum(['F', 'C']),
});
export type DisplayPreferences = z.infer<typeof displayPreferencesSchema>;
export type LocalePreference = DisplayPreferences['locale'];
export type ThemePreference = DisplayPreferences['theme'];
export type TemperatureUnit = DisplayPreferences['tempUnit'];

export const DEFAULT_DISPLAY_PREFERENCES: DisplayPreferences = {
  locale: 'system',
  theme: 'auto',
  tempUnit: 'F',
};

const notificationPreferencesSchema = z.object({
  contact: z.boolean(),
  flood: z.boolean(),
  smoke: z.boolean(),
  co: z.boolean(),
});

export const residentSchema = displayPreferencesSchema.extend({
  id: z.string(),
  authUserId: z.string(),
  email: z.string(),
  displayName: z.string(),
  unitId: z.string(),
  moveInAt: timestampSchema,
  notifications: notificationPreferencesSchema,
  createdAt: timestampSchema,
});
export type Resident = z.infer<typeof residentSchema>;

export const preferencesRequestSchema = displayPreferencesSchema
  .extend({ notifications: notificationPreferencesSchema.partial() })
  .partial();
export type PreferencesRequest = z.infer<typeof preferencesRequestSchema>;

/** `systemLanguageTag` is a BCP 47 tag. An unsupported language resolves to English. */
export function resolveLanguage(locale: LocalePreference, systemLanguageTag: string): Language {
  if (locale !== 'system') return locale;
  const [primarySubtag] = systemLanguageTag.toLowerCase().split(/[-_]/);
  return languageSchema.options.find((language) => language === primarySubtag) ?? 'en';
}

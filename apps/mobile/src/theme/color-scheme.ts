import type { ThemePreference } from '@casita/contracts';
import type { ColorScheme } from '@casita/ui';
import { createMoment } from '../i18n/create-moment';

const DARK_START_HOUR = 19;
const DARK_END_HOUR = 7;

export function resolveColorScheme(
  theme: ThemePreference,
  systemScheme: ColorScheme,
  nowMs: number,
  timezone: string | undefined,
): ColorScheme {
  if (theme === 'system') return systemScheme;
  if (theme !== 'auto') return theme;

  const hour = createMoment(nowMs, timezone).hour();
  return hour >= DARK_START_HOUR || hour < DARK_END_HOUR ? 'dark' : 'light';
}

import { DAY_MS, HOUR_MS } from '@casita/contracts';
import { createMoment } from '../i18n/create-moment';

const TOMORROW_START_HOUR = 8;

export const GUEST_STARTS = ['now', 'tomorrow'] as const;
export type GuestStart = (typeof GUEST_STARTS)[number];

export const GUEST_DURATIONS = ['fourHours', 'oneDay', 'threeDays', 'sevenDays'] as const;
export type GuestDuration = (typeof GUEST_DURATIONS)[number];

const DURATIONS_MS: Record<GuestDuration, number> = {
  fourHours: 4 * HOUR_MS,
  oneDay: DAY_MS,
  threeDays: 3 * DAY_MS,
  sevenDays: 7 * DAY_MS,
};

/** "Tomorrow" starts at 08:00 in `timezone`, so that a 4-hour PIN is not spent during the night. */
export function getGuestWindow(
  { start, duration }: { start: GuestStart; duration: GuestDuration },
  nowMs: number,
  timezone: string | undefined,
): { startMs: number; endMs: number } {
  const tomorrow = createMoment(nowMs, timezone)
    .add(1, 'day')
    .startOf('day')
    .hour(TOMORROW_START_HOUR);
  const startMs = start === 'now' ? nowMs : tomorrow.valueOf();
  return { startMs, endMs: startMs + DURATIONS_MS[duration] };
}

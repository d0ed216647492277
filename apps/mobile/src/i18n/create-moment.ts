import moment from 'moment';
import 'moment/locale/es-us';
import 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { Moment } from 'moment-timezone';

/** Importing a locale changes moment's global one, so call `locale()` before formatting. */
export function createMoment(time: number | string, timezone: string | undefined): Moment {
  return timezone ? moment(time).tz(timezone) : moment(time);
}

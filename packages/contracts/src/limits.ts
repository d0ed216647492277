import { DAY_MS, SECOND_MS } from './clock';

export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTOS_PER_MESSAGE = 3;
export const MAX_MESSAGE_LENGTH = 2000;
export const MIN_SUBJECT_LENGTH = 3;
export const MAX_SUBJECT_LENGTH = 80;
export const MAX_GUEST_NAME_LENGTH = 40;
export const MAX_GUEST_PINS_PER_RESIDENT = 5;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 100;
export const LOW_BATTERY_PCT = 15;

export const COMMAND_TIMEOUT_MS = 15 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const TICKET_REOPEN_WINDOW_MS = 7 * DAY_MS;

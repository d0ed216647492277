import type { Query } from '@tanstack/react-query';

/** The `snapshot` queries are refetched together by `ResidentClient`. */
export const queryKeys = {
  snapshot: ['snapshot'],
  resident: ['snapshot', 'resident'],
  unit: ['snapshot', 'unit'],
  devices: ['snapshot', 'devices'],
  alerts: ['snapshot', 'alerts'],
  lastSyncedAt: ['snapshot', 'lastSyncedAt'],
  tickets: ['tickets'],
  sessions: ['sessions'],
  // Each of these is followed by an id.
  ticketMessages: ['ticketMessages'],
  sensorEvent: ['sensorEvent'],
  sensorHistory: ['sensorHistory'],
  lockActivity: ['lockActivity'],
  guestPins: ['guestPins'],
} as const;

const PERSISTED_KEY_ROOTS: unknown[] = [
  ...queryKeys.snapshot,
  ...queryKeys.tickets,
  ...queryKeys.ticketMessages,
];

/** Includes a query whose last refetch failed, since that is when its data is needed most. */
export function isPersistedQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_KEY_ROOTS.includes(queryKey[0]);
}

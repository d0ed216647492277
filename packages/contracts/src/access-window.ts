export interface AccessWindow {
  validFrom: string | number;
  validTo: string | number;
}

export type AccessStatus = 'upcoming' | 'active' | 'expired';

/** Both bounds are inclusive, and each is an ISO 8601 string or epoch milliseconds. */
export function getAccessStatus(window: AccessWindow, nowMs: number): AccessStatus {
  if (nowMs < new Date(window.validFrom).getTime()) return 'upcoming';
  return nowMs <= new Date(window.validTo).getTime() ? 'active' : 'expired';
}

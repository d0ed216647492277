import { z } from 'zod';
import type { LockOperation, PinSlotStatus } from '../hub.types';
import type { StatePayload } from './payload-schemas';

const usersSchema = z.record(z.string().regex(/^\d{1,5}$/), z.object({ status: z.string() }));

function toSlotStatus(status: string): PinSlotStatus {
  return status === 'available' || status === 'enabled' || status === 'disabled'
    ? status
    : 'unsupported';
}

export function parsePinSlots(
  payload: StatePayload,
): Array<{ slot: number; status: PinSlotStatus }> {
  if (payload.users === undefined) return [];

  const users = usersSchema.safeParse(payload.users).data ?? {};
  return Object.entries(users).map(([slot, { status }]) => ({
    slot: Number(slot),
    status: toSlotStatus(status),
  }));
}

/** Returns null unless `action` names a completed movement, such as `unlock` or `manual_lock`. */
export function parseLockOperation(payload: StatePayload): LockOperation | null {
  const match =
    typeof payload.action === 'string' && /^(?:(\w{1,32})_)?(lock|unlock)$/.exec(payload.action);
  if (!match) return null;

  const [, actionPrefix, direction] = match;
  const action = direction === 'lock' ? 'lock' : 'unlock';
  if (actionPrefix === 'auto' || actionPrefix === 'schedule') return { action, trigger: 'unknown' };

  switch (payload.action_source_name ?? actionPrefix) {
    case 'keypad':
    case 'password':
    case 'one_touch':
      return {
        action,
        trigger: 'keypad',
        slot: typeof payload.action_user === 'number' ? payload.action_user : null,
      };
    case 'rf':
    case 'zigbee':
      return { action, trigger: 'hub' };
    case 'manual':
    case 'key':
      return { action, trigger: 'manual' };
    case 'rfid':
    case 'fingerprint':
      return { action, trigger: 'other_credential' };
    default:
      return { action, trigger: 'unknown' };
  }
}

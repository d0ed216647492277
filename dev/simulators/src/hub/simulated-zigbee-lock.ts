import type { LockAction } from '@casita/contracts';
import { z } from 'zod';
import type { LocalBroker } from './simulated-device';
import { SimulatedZigbeeDevice, type ZigbeePayload } from './simulated-zigbee-device';
import { LOCK_DEFINITION } from './zigbee-definitions';

const pinRequestSchema = z.object({ user: z.number(), pin_code: z.string().nullish() });

export class SimulatedZigbeeLock extends SimulatedZigbeeDevice {
  isJammed = false;
  /** A real lock rejects a PIN write without any error. */
  rejectsPinWrites = false;
  readonly pinsBySlot = new Map<number, string>();

  constructor(broker: LocalBroker, hardwareId: string, name: string) {
    super(broker, hardwareId, name, LOCK_DEFINITION, {
      state: 'LOCK',
      lock_state: 'locked',
      battery: 64,
    });
  }

  /** Returns true when the lock accepts `pin`. */
  enterPin(pin: string): boolean {
    const slot = [...this.pinsBySlot].find(([, storedPin]) => storedPin === pin)?.[0];
    if (slot === undefined) {
      this.publishPayload({
        action: 'unlock_failure_invalid_pin_or_id',
        action_source_name: 'keypad',
      });
      return false;
    }
    this.moveBolt('unlock', { action: 'unlock', action_source_name: 'keypad', action_user: slot });
    return true;
  }

  operateManually(action: LockAction): void {
    this.moveBolt(action, { action: `manual_${action}`, action_source_name: 'manual' });
  }

  protected override readProperty(property: string, argument: unknown): void {
    if (property === 'pin_code') {
      const { user } = pinRequestSchema.parse(argument);
      this.publishPayload({
        users: { [user]: { status: this.pinsBySlot.has(user) ? 'enabled' : 'available' } },
      });
    } else {
      super.readProperty(property === 'state' ? 'lock_state' : property, argument);
    }
  }

  protected override writeProperty(property: string, value: unknown): void {
    if (property === 'state') {
      const action = value === 'LOCK' ? 'lock' : 'unlock';
      this.moveBolt(action, { action, action_source_name: 'rf' });
      return;
    }
    const { user, pin_code: pin } = pinRequestSchema.parse(value);
    if (this.rejectsPinWrites) return;
    if (!pin) this.pinsBySlot.delete(user);
    else if (![...this.pinsBySlot.values()].includes(pin)) this.pinsBySlot.set(user, pin);
  }

  private moveBolt(action: LockAction, operation: ZigbeePayload): void {
    if (this.isJammed) {
      this.reportValues({ state: 'UNLOCK', lock_state: 'not_fully_locked' });
      return;
    }
    this.reportValues({ state: action.toUpperCase(), lock_state: `${action}ed` });
    this.publishPayload(operation);
  }
}

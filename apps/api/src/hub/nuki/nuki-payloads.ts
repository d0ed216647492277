import { isJamError, toBoltState } from '@casita/nuki';
import type { CommandResultReport, DeviceReading, LockOperation } from '../hub.types';
import { InvalidMessageError } from '../protocol-adapter';

const UNLOCK_ACTIONS = [1, 3, 4, 5];
const LOCK_ACTIONS = [2, 6];
const Trigger = { bluetooth: 0, manual: 1, button: 2, autoUnlock: 3, autoLock: 6, mqtt: 172 };

type NukiReport =
  | { type: 'availability'; isAvailable: boolean }
  | { type: 'reading'; reading: DeviceReading }
  | { type: 'commandResult'; outcome: CommandResultReport['outcome'] }
  | { type: 'operation'; operation: LockOperation };

function parseInteger(text: string, maxValue: number): number {
  if (!/^\d{1,10}$/.test(text) || Number(text) > maxValue) {
    throw new InvalidMessageError(`payload must hold integers from 0 to ${maxValue}`);
  }
  return Number(text);
}

function parseBoolean(text: string): boolean {
  if (text !== 'true' && text !== 'false')
    throw new InvalidMessageError('payload must be true or false');
  return text === 'true';
}

function parseCommandResponse(payload: string): CommandResultReport['outcome'] {
  const code = parseInteger(payload, 255);
  if (code === 0) return 'success';
  return isJamError(code) ? 'jammed' : 'refused';
}

function parseLockActionEvent(payload: string): LockOperation | null {
  const [actionCode, trigger, authorizationId, codeId] = payload
    .split(',', 4)
    .map((field) => parseInteger(field.trim(), 0xffff_ffff));
  if (actionCode === undefined || authorizationId === undefined || codeId === undefined) {
    throw new InvalidMessageError('payload must be action,trigger,authorizationId,codeId,detail');
  }
  if (!UNLOCK_ACTIONS.includes(actionCode) && !LOCK_ACTIONS.includes(actionCode)) return null;

  const action = LOCK_ACTIONS.includes(actionCode) ? 'lock' : 'unlock';
  // The property programs the keypad, so codeId is not one of our slots.
  if (codeId !== 0) return { action, trigger: 'keypad', slot: null };
  switch (trigger) {
    case Trigger.bluetooth:
    case Trigger.autoUnlock:
      return { action, trigger: 'bluetooth', authorizationId };
    case Trigger.manual:
    case Trigger.button:
      return { action, trigger: 'manual' };
    case Trigger.mqtt:
      return { action, trigger: 'hub' };
    case Trigger.autoLock:
      return { action, trigger: 'unknown' };
    default:
      return { action, trigger: 'other_credential' };
  }
}

/** Returns null for a topic that Casita does not use. */
export function parseNukiReport(topicName: string, payload: string): NukiReport | null {
  switch (topicName) {
    case 'connected':
      return { type: 'availability', isAvailable: parseBoolean(payload) };
    case 'state':
      return { type: 'reading', reading: toBoltState(parseInteger(payload, 255)) };
    case 'batteryChargeState':
      return { type: 'reading', reading: { batteryPct: parseInteger(payload, 100) } };
    case 'batteryCritical':
      return { type: 'reading', reading: { batteryLow: parseBoolean(payload) } };
    case 'commandResponse':
      return { type: 'commandResult', outcome: parseCommandResponse(payload) };
    case 'lockActionEvent': {
      const operation = parseLockActionEvent(payload);
      return operation && { type: 'operation', operation };
    }
    default:
      return null;
  }
}

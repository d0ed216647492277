import { type DeviceChange, roundToStep } from '@casita/contracts';
import { ApiError } from '../common/api-error';
import type { DeviceRow } from '../devices/devices.table';
import type { DeviceReading, FieldWrite } from '../hub/hub.types';
import type { CommandPlan } from './commands.table';
import { planThermostatCommand } from './thermostat-plan';

function createPlan(change: DeviceChange, ...writes: FieldWrite[]): CommandPlan {
  return { change, writes, expectedValues: writes };
}

/** Throws 400 when the device cannot perform `change`. `replaced` is its open command, if any. */
export function planCommand(
  { profile, reading }: DeviceRow,
  change: DeviceChange,
  replaced: CommandPlan | undefined,
): CommandPlan {
  if (change.action === 'set_thermostat' && profile.type === 'thermostat') {
    return planThermostatCommand(profile, reading, change.payload, replaced);
  }
  if (change.action === 'set_power' && ['switch', 'outlet', 'dimmer'].includes(profile.type)) {
    return createPlan(change, { field: 'on', value: change.payload.on });
  }
  if (change.action === 'set_level' && profile.type === 'dimmer') {
    const { levelPct } = change.payload;
    // Level 0 only switches off, so the dimmer keeps the level to restore.
    if (levelPct === 0) return createPlan(change, { field: 'on', value: false });
    return createPlan(change, { field: 'on', value: true }, { field: 'levelPct', value: levelPct });
  }
  if (change.action === 'set_lock' && profile.type === 'lock') {
    return createPlan(change, {
      field: 'lockState',
      value: change.payload.locked ? 'locked' : 'unlocked',
    });
  }
  throw new ApiError(
    'validation_failed',
    `action: ${change.action} is not valid for a ${profile.type}`,
  );
}

/**
 * True when `reportedFields` includes an expected field and the device now holds every expected
 * value. A device does not report a field that the command left unchanged.
 */
export function isPlanConfirmed(
  { expectedValues }: CommandPlan,
  { profile, reading }: DeviceRow,
  reportedFields: DeviceReading,
): boolean {
  const step = profile.type === 'thermostat' ? profile.targetStepC : 1;
  const holdsValue = ({ field, value }: FieldWrite): boolean => {
    const reportedValue = reading[field];
    return (
      (typeof reportedValue === 'number' ? roundToStep(reportedValue, step) : reportedValue) ===
      value
    );
  };
  return (
    expectedValues.some(({ field }) => field in reportedFields) && expectedValues.every(holdsValue)
  );
}

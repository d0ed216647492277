import {
  clampTarget,
  roundToStep,
  TARGET_STEP_C,
  type ThermostatMode,
  type ThermostatPayload,
} from '@casita/contracts';
import { ApiError } from '../common/api-error';
import { getAutoOffset, getModeRange, getReportedTarget } from '../devices/thermostat-state';
import type { DeviceReading, FieldWrite, ThermostatProfile } from '../hub/hub.types';
import type { CommandPlan } from './commands.table';

const MIN_SETPOINT_GAP_C = 3;

function validateTarget(
  profile: ThermostatProfile,
  mode: ThermostatMode | null,
  targetC: number,
): void {
  const { minTargetC, maxTargetC } = getModeRange(profile, mode);
  const roundedC = roundToStep(targetC, TARGET_STEP_C);
  if (roundedC < minTargetC || roundedC > maxTargetC) {
    throw new ApiError(
      'validation_failed',
      `payload.targetC: must be between ${minTargetC} and ${maxTargetC}, received ${targetC}`,
    );
  }
}

function validateRequest(
  profile: ThermostatProfile,
  mode: ThermostatMode | null,
  request: ThermostatPayload,
): void {
  if (request.mode && !profile.supportedModes.includes(request.mode)) {
    throw new ApiError(
      'validation_failed',
      `payload.mode: must be one of [${profile.supportedModes.join(', ')}], received ${request.mode}`,
    );
  }
  if (request.targetC === undefined) return;

  validateTarget(profile, mode, request.targetC);
  const isSetpointAmbiguous =
    mode === null && profile.dualSetpointLimits !== null && profile.supportedModes.length > 0;
  if (isSetpointAmbiguous || (mode === 'off' && !request.mode)) {
    throw new ApiError(
      'validation_failed',
      `payload.mode: is required with targetC while the mode is ${mode}`,
    );
  }
}

/** Ordered so that the two setpoints never cross between the first write and the second. */
function planTargetWrites(
  profile: ThermostatProfile,
  reading: DeviceReading,
  mode: ThermostatMode | null,
  targetC: number,
): FieldWrite[] {
  if (profile.dualSetpointLimits && mode === 'cool')
    return [{ field: 'coolSetpointC', value: targetC }];
  if (!profile.dualSetpointLimits || mode !== 'auto')
    return [{ field: 'heatSetpointC', value: targetC }];

  const heatSetpointC = targetC - getAutoOffset(profile);
  const heatWrite: FieldWrite = { field: 'heatSetpointC', value: heatSetpointC };
  const coolWrite: FieldWrite = { field: 'coolSetpointC', value: targetC + getAutoOffset(profile) };
  const raisesHeatSetpoint = heatSetpointC > (reading.heatSetpointC ?? heatSetpointC);
  return raisesHeatSetpoint ? [coolWrite, heatWrite] : [heatWrite, coolWrite];
}

/** In Heat and Cool, moves the unused setpoint out of the device's deadband. */
function planDeadbandWrites(
  { dualSetpointLimits }: ThermostatProfile,
  { heatSetpointC, coolSetpointC }: DeviceReading,
  mode: ThermostatMode | null,
  targetC: number,
): FieldWrite[] {
  if (dualSetpointLimits && mode === 'heat' && coolSetpointC !== undefined) {
    const minCoolC = Math.min(targetC + MIN_SETPOINT_GAP_C, dualSetpointLimits.maxCoolC);
    if (coolSetpointC < minCoolC) return [{ field: 'coolSetpointC', value: minCoolC }];
  }
  if (dualSetpointLimits && mode === 'cool' && heatSetpointC !== undefined) {
    const maxHeatC = Math.max(targetC - MIN_SETPOINT_GAP_C, dualSetpointLimits.minHeatC);
    if (heatSetpointC > maxHeatC) return [{ field: 'heatSetpointC', value: maxHeatC }];
  }
  return [];
}

/** Returns the closest setpoints that the device can hold, with or without `unconfirmedWrites`. */
function getInnermostSetpoints(
  reading: DeviceReading,
  unconfirmedWrites: FieldWrite[],
): DeviceReading {
  let { heatSetpointC, coolSetpointC } = reading;
  for (const { field, value } of unconfirmedWrites) {
    if (field === 'heatSetpointC') heatSetpointC = Math.max(value, heatSetpointC ?? value);
    if (field === 'coolSetpointC') coolSetpointC = Math.min(value, coolSetpointC ?? value);
  }
  return { heatSetpointC, coolSetpointC };
}

/** `request` inherits the fields that it omits from `replaced`, the device's unconfirmed command. */
export function planThermostatCommand(
  profile: ThermostatProfile,
  reading: DeviceReading,
  request: ThermostatPayload,
  replaced: CommandPlan | undefined,
): CommandPlan {
  const inherited = replaced?.change.action === 'set_thermostat' ? replaced.change.payload : {};
  const requestedMode = request.mode ?? inherited.mode;
  const mode = requestedMode ?? reading.mode ?? null;
  validateRequest(profile, mode, request);

  // Entering Auto centers the two setpoints on the current target.
  const entersDualAuto =
    profile.dualSetpointLimits !== null && mode === 'auto' && reading.mode !== 'auto';
  const defaultTargetC = entersDualAuto ? getReportedTarget(profile, reading) : null;
  const unroundedTargetC = request.targetC ?? inherited.targetC ?? defaultTargetC;
  const modeWrites: FieldWrite[] = requestedMode ? [{ field: 'mode', value: requestedMode }] : [];
  if (unroundedTargetC === null || mode === 'off') {
    return {
      change: { action: 'set_thermostat', payload: { mode: requestedMode } },
      writes: modeWrites,
      expectedValues: modeWrites,
    };
  }

  const targetC = clampTarget(unroundedTargetC, getModeRange(profile, mode));
  const targetWrites = planTargetWrites(profile, reading, mode, targetC);
  const setpoints = getInnermostSetpoints(reading, replaced?.writes ?? []);
  return {
    change: { action: 'set_thermostat', payload: { mode: requestedMode, targetC } },
    writes: [
      ...modeWrites,
      ...planDeadbandWrites(profile, setpoints, mode, targetC),
      ...targetWrites,
    ],
    expectedValues: [...modeWrites, ...targetWrites],
  };
}

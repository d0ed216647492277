import type { TargetRange, ThermostatMode } from '@casita/contracts';
import type { DeviceReading, ThermostatProfile } from '../hub/hub.types';

const MIN_AUTO_OFFSET_C = 1.5;

/** The distance of each setpoint from the target in Auto mode, as a multiple of the step. */
export function getAutoOffset({ dualSetpointLimits, targetStepC }: ThermostatProfile): number {
  return dualSetpointLimits ? Math.ceil(MIN_AUTO_OFFSET_C / targetStepC) * targetStepC : 0;
}

export function getModeRange(profile: ThermostatProfile, mode: ThermostatMode | null): TargetRange {
  const insetC = mode === 'auto' ? getAutoOffset(profile) : 0;
  return {
    minTargetC: profile.minTargetC + insetC,
    maxTargetC: profile.maxTargetC - insetC,
    targetStepC: profile.targetStepC,
  };
}

export function getReportedTarget(
  profile: ThermostatProfile,
  { mode, heatSetpointC, coolSetpointC }: DeviceReading,
): number | null {
  if (profile.dualSetpointLimits && mode === 'cool') return coolSetpointC ?? null;
  if (profile.dualSetpointLimits && mode === 'auto') {
    if (heatSetpointC === undefined || coolSetpointC === undefined) return null;
    return (heatSetpointC + coolSetpointC) / 2;
  }
  return heatSetpointC ?? null;
}

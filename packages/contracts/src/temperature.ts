import type { ThermostatMode, ThermostatState } from './devices';
import type { TemperatureUnit } from './residents';

export const MIN_TARGET_C = 10;
export const MAX_TARGET_C = 32;
export const TARGET_STEP_C = 0.5;

const DISPLAY_STEP: Record<TemperatureUnit, number> = { C: TARGET_STEP_C, F: 1 };

export type TargetRange = Pick<ThermostatState, 'minTargetC' | 'maxTargetC' | 'targetStepC'>;

export function roundToStep(value: number, step: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value / step) * step + 0;
}

export function toDisplayTemperature(celsius: number, unit: TemperatureUnit): number {
  return roundToStep(unit === 'F' ? (celsius * 9) / 5 + 32 : celsius, DISPLAY_STEP[unit]);
}

function toCelsius(displayValue: number, unit: TemperatureUnit): number {
  return unit === 'F' ? ((displayValue - 32) * 5) / 9 : displayValue;
}

/** Returns the value nearest to `celsius` that the device can hold. */
export function clampTarget(celsius: number, range: TargetRange): number {
  const roundedC = roundToStep(celsius, range.targetStepC);
  return Math.min(Math.max(roundedC, range.minTargetC), range.maxTargetC);
}

/** Returns the range that applies once the thermostat is in `mode`. */
export function getTargetRange(state: ThermostatState, mode: ThermostatMode | null): TargetRange {
  const currentInsetC = state.mode === 'auto' ? state.autoRangeInsetC : 0;
  const nextInsetC = mode === 'auto' ? state.autoRangeInsetC : 0;
  return {
    minTargetC: state.minTargetC - currentInsetC + nextInsetC,
    maxTargetC: state.maxTargetC + currentInsetC - nextInsetC,
    targetStepC: state.targetStepC,
  };
}

/**
 * Returns the next target, in °C, that the device can hold and that displays as a different value
 * in `unit`. Returns null when `range` has no further value in `direction`.
 */
export function stepTarget(
  targetC: number,
  direction: 1 | -1,
  unit: TemperatureUnit,
  range: TargetRange,
): number | null {
  const startValue = toDisplayTemperature(targetC, unit);
  const hasMoved = (celsius: number): boolean =>
    (toDisplayTemperature(celsius, unit) - startValue) * direction > 0;

  if (!hasMoved(direction === 1 ? range.maxTargetC : range.minTargetC)) return null;

  let displayValue = startValue;
  let candidateC: number;
  do {
    displayValue += direction * DISPLAY_STEP[unit];
    candidateC = clampTarget(toCelsius(displayValue, unit), range);
  } while (!hasMoved(candidateC));
  return candidateC;
}

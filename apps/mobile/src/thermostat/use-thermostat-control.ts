import { useClient, useDeviceCommand } from '@casita/client';
import {
  clampTarget,
  getTargetRange,
  stepTarget,
  type ThermostatDevice,
  type ThermostatMode,
  type ThermostatPayload,
  toDisplayTemperature,
} from '@casita/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLocale } from '../i18n/locale-context';
import { useDisplayPreferences } from '../settings/use-display-preferences';

const DEBOUNCE_MS = 1500;
const NO_VALUE_TEXT = '—';

export interface ThermostatControl {
  mode: ThermostatMode | null;
  currentText: string;
  targetText: string;
  /** For screen readers, such as "Heat to 70°". */
  targetLabel: string;
  /** The position of the target in its range, from 0 to 1. Null without a target. */
  targetFraction: number | null;
  canControl: boolean;
  canStep(direction: 1 | -1): boolean;
  requestStep(direction: 1 | -1): void;
  requestMode(mode: ThermostatMode): void;
}

/** Combines the reported values with the pending ones, in the resident's temperature unit. */
export function useThermostatControl(thermostat: ThermostatDevice): ThermostatControl {
  const { getText, formatNumber } = useLocale();
  const { tempUnit } = useDisplayPreferences();
  const { commands } = useClient();
  const { pendingChange, canControl, requestChange } = useDeviceCommand(thermostat);
  // The cleanup runs when the screen loses focus.
  useFocusEffect(useCallback(() => () => commands.flushDebouncedChanges(), [commands]));

  const pending = pendingChange?.action === 'set_thermostat' ? pendingChange.payload : {};
  const mode = pending.mode ?? thermostat.state.mode;
  const targetC = mode === 'off' ? null : (pending.targetC ?? thermostat.state.targetC);
  const range = getTargetRange(thermostat.state, mode);

  function formatTemperature(celsius: number | null): string {
    return celsius === null
      ? NO_VALUE_TEXT
      : `${formatNumber(toDisplayTemperature(celsius, tempUnit))}°`;
  }
  function findNextTarget(direction: 1 | -1): number | null {
    // A thermostat that has not reported its target yet is stepped from the room temperature.
    const startC = targetC ?? thermostat.state.currentC;
    return startC === null || mode === 'off'
      ? null
      : stepTarget(startC, direction, tempUnit, range);
  }
  function requestPayload(payload: ThermostatPayload): void {
    requestChange({ action: 'set_thermostat', payload }, DEBOUNCE_MS);
  }

  return {
    mode,
    currentText: formatTemperature(thermostat.state.currentC),
    targetText: formatTemperature(targetC),
    targetLabel: `${getText(`thermostat.captions.${mode ?? 'unknown'}`)} ${formatTemperature(targetC)}`,
    targetFraction:
      targetC === null
        ? null
        : (clampTarget(targetC, range) - range.minTargetC) / (range.maxTargetC - range.minTargetC),
    canControl,
    canStep: (direction) => canControl && findNextTarget(direction) !== null,
    requestStep(direction) {
      const nextTargetC = findNextTarget(direction);
      if (nextTargetC === null) return;
      requestPayload({ targetC: nextTargetC });
      AccessibilityInfo.announceForAccessibility(formatTemperature(nextTargetC));
    },
    requestMode(nextMode) {
      const nextRange = getTargetRange(thermostat.state, nextMode);
      if (pending.targetC === undefined) requestPayload({ mode: nextMode });
      else requestPayload({ mode: nextMode, targetC: clampTarget(pending.targetC, nextRange) });
    },
  };
}

import {
  MAX_TARGET_C,
  MIN_TARGET_C,
  TARGET_STEP_C,
  type TargetRange,
  type ThermostatMode,
  thermostatModeSchema,
} from '@casita/contracts';
import type { NodeEndpoint } from '../hub.table';
import {
  bindFeature,
  bindFeatureByName,
  findSettableFeature,
  type PublishedFeature,
} from './exposes';
import type { Expose, Feature } from './payload-schemas';

function findSetpoint(
  features: Feature[],
  direction: 'heating' | 'cooling',
): PublishedFeature | undefined {
  return (
    findSettableFeature(features, `occupied_${direction}_setpoint`) ??
    findSettableFeature(features, `current_${direction}_setpoint`)
  );
}

function listSupportedModes(features: Feature[]): ThermostatMode[] {
  const values = findSettableFeature(features, 'system_mode')?.values ?? [];
  const modes = thermostatModeSchema.options.filter((mode) => values.includes(mode));
  // On a model that cannot cool, "auto" selects a schedule.
  return modes.includes('cool') ? modes : modes.filter((mode) => mode !== 'auto');
}

/** Returns the targets that every setpoint can hold, within Casita's own range. */
function intersectRanges(setpoints: Feature[]): TargetRange {
  const deviceStepC = Math.max(
    TARGET_STEP_C,
    ...setpoints.map(({ value_step }) => value_step ?? 0),
  );
  const minC = Math.max(
    MIN_TARGET_C,
    ...setpoints.map(({ value_min }) => value_min ?? MIN_TARGET_C),
  );
  const maxC = Math.min(
    MAX_TARGET_C,
    ...setpoints.map(({ value_max }) => value_max ?? MAX_TARGET_C),
  );
  const targetStepC = Math.ceil(deviceStepC / TARGET_STEP_C) * TARGET_STEP_C;
  return {
    minTargetC: Math.ceil(minC / targetStepC) * targetStepC,
    maxTargetC: Math.floor(maxC / targetStepC) * targetStepC,
    targetStepC,
  };
}

export function discoverThermostat({ features }: Expose, deviceExposes: Expose[]): NodeEndpoint[] {
  const setpoints = [findSetpoint(features, 'heating'), findSetpoint(features, 'cooling')].filter(
    (setpoint) => setpoint !== undefined,
  );
  const [primarySetpoint, coolSetpoint] = setpoints;
  const range = intersectRanges(setpoints);
  if (!primarySetpoint || range.minTargetC >= range.maxTargetC) return [];

  const dualSetpointLimits = coolSetpoint
    ? {
        minHeatC: primarySetpoint.value_min ?? MIN_TARGET_C,
        maxCoolC: coolSetpoint.value_max ?? MAX_TARGET_C,
      }
    : null;
  return [
    {
      key: primarySetpoint.property,
      profile: {
        type: 'thermostat',
        supportedModes: listSupportedModes(features),
        dualSetpointLimits,
        ...range,
      },
      bindings: {
        mode: bindFeatureByName(features, 'system_mode'),
        heatSetpointC: bindFeature(primarySetpoint),
        coolSetpointC: coolSetpoint && bindFeature(coolSetpoint),
        currentC: bindFeatureByName(features, 'local_temperature'),
        humidityPct: bindFeatureByName(deviceExposes, 'humidity'),
      },
    },
  ];
}

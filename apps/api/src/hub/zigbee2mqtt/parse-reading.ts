import type { ThermostatMode } from '@casita/contracts';
import type { NodeEndpoint } from '../hub.table';
import type { DeviceProfile, DeviceReading } from '../hub.types';
import type { StatePayload } from './payload-schemas';
import { DEFAULT_MAX_BRIGHTNESS, type PropertyBinding } from './property-bindings';

// Zigbee encodes "invalid temperature" as -327.68 °C.
const MIN_PLAUSIBLE_C = -50;
const MAX_PLAUSIBLE_C = 100;

const BOLT_STATE_BY_VALUE = new Map<unknown, DeviceReading>([
  ['locked', { lockState: 'locked', jammed: false }],
  ['unlocked', { lockState: 'unlocked', jammed: false }],
  ['not_fully_locked', { lockState: 'unknown', jammed: true }],
]);

const MODE_BY_VALUE = new Map<unknown, ThermostatMode | null>([
  ['off', 'off'],
  ['cool', 'cool'],
  ['heat', 'heat'],
  ['emergency_heating', 'heat'],
  ['auto', 'auto'],
  ['fan_only', null],
  ['dry', null],
  ['sleep', null],
  ['precooling', null],
]);

function isNumberInRange(value: unknown, minValue: number, maxValue: number): value is number {
  return typeof value === 'number' && value >= minValue && value <= maxValue;
}

function parseMode(value: unknown, profile: DeviceProfile): DeviceReading | undefined {
  const mode = MODE_BY_VALUE.get(value);
  if (mode === undefined || profile.type !== 'thermostat') return undefined;

  const isScheduleMode = mode === 'auto' && !profile.supportedModes.includes('auto');
  return { mode: isScheduleMode ? null : mode };
}

/** Returns undefined for a value that the field cannot have. */
function parseField(
  field: string,
  value: unknown,
  binding: PropertyBinding,
  profile: DeviceProfile,
): DeviceReading | undefined {
  switch (field) {
    case 'lockState':
      return BOLT_STATE_BY_VALUE.get(value);
    case 'mode':
      return parseMode(value, profile);
    case 'heatSetpointC':
    case 'coolSetpointC':
    case 'currentC':
      return isNumberInRange(value, MIN_PLAUSIBLE_C, MAX_PLAUSIBLE_C)
        ? { [field]: value }
        : undefined;
    case 'humidityPct':
    case 'batteryPct':
      return isNumberInRange(value, 0, 100) ? { [field]: Math.round(value) } : undefined;
    case 'levelPct': {
      const maxValue = binding.maxValue ?? DEFAULT_MAX_BRIGHTNESS;
      // Some dimmers report full brightness as 255 although they declare a maximum of 254.
      if (!isNumberInRange(value, 0, maxValue + 1)) return undefined;
      return { levelPct: Math.min(100, Math.max(1, Math.round((value / maxValue) * 100))) };
    }
    default:
      if (binding.trueValues?.some((candidate) => candidate === value)) return { [field]: true };
      if (binding.falseValues?.some((candidate) => candidate === value)) return { [field]: false };
      return undefined;
  }
}

interface ParsedReading {
  reading: DeviceReading;
  invalidProperties: string[];
}

/** Extracts the endpoint's fields. One invalid value never discards the others, such as an alarm. */
export function parseReading(
  { bindings, profile }: NodeEndpoint,
  payload: StatePayload,
): ParsedReading {
  const reading: DeviceReading = {};
  const invalidProperties: string[] = [];
  for (const [field, binding] of Object.entries(bindings)) {
    const value = binding && payload[binding.property];
    if (value === undefined || value === null) continue;

    const parsedField = parseField(field, value, binding, profile);
    if (parsedField) Object.assign(reading, parsedField);
    else invalidProperties.push(binding.property);
  }
  if (reading.isAlert !== undefined) reading.isTest = payload.test === true;
  return { reading, invalidProperties };
}

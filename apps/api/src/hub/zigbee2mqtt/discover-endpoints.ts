import type { HazardKind } from '@casita/contracts';
import type { NodeEndpoint } from '../hub.table';
import { discoverThermostat } from './discover-thermostat';
import {
  bindBinaryFeature,
  bindFeature,
  bindFeatureByName,
  findFeature,
  findSettableFeature,
  isPublished,
} from './exposes';
import type { DeviceDefinition, Expose } from './payload-schemas';
import type { PropertyBindings } from './property-bindings';

const HAZARD_KIND_BY_NAME = new Map<string | undefined, HazardKind>([
  ['water_leak', 'flood'],
  ['smoke', 'smoke'],
  ['carbon_monoxide', 'co'],
]);
const OUTLET_DESCRIPTION_PATTERN = /\b(plug|outlet|socket|power strip)s?\b/i;
const DETECTOR_DESCRIPTION_PATTERN = /\b(smoke|monoxide|co|water leak(age)?)\b/i;

function discoverSensor(expose: Expose): NodeEndpoint[] {
  if (expose.type !== 'binary' || !isPublished(expose)) return [];

  const key = expose.property;
  const hazardKind = HAZARD_KIND_BY_NAME.get(expose.name);
  if (hazardKind) {
    const isAlert = bindBinaryFeature(expose);
    return [{ key, profile: { type: 'sensor', sensorKind: hazardKind }, bindings: { isAlert } }];
  }
  // A gate reports its two end positions as "closed" and "open"; only the first means closed.
  if (expose.name !== 'contact' || expose.property === 'open') return [];

  // A true contact means closed on every model, whatever its value_on declares.
  const isAlert = { ...bindFeature(expose), trueValues: [false, 'OFF'], falseValues: [true, 'ON'] };
  return [{ key, profile: { type: 'sensor', sensorKind: 'contact' }, bindings: { isAlert } }];
}

function discoverLock({ features }: Expose, deviceExposes: Expose[]): NodeEndpoint[] {
  const state = findSettableFeature(features, 'state');
  const lockState = findFeature(features, 'lock_state');
  if (!state || !lockState || state.property === 'child_lock') return [];

  return [
    {
      key: lockState.property,
      profile: {
        type: 'lock',
        supportsPinProgramming: deviceExposes.some((expose) => expose.name === 'pin_code'),
        supportsBluetooth: false,
        requiresSerialCommands: false,
      },
      bindings: {
        lockState: {
          ...bindBinaryFeature(state),
          property: lockState.property,
          commandProperty: state.property,
        },
      },
    },
  ];
}

function discoverPowerEndpoint({ type, features }: Expose, description: string): NodeEndpoint[] {
  const state = findSettableFeature(features, 'state');
  if (!state || !/^state(_|$)/.test(state.property)) return [];

  const key = state.property;
  const on = bindBinaryFeature(state);
  const brightness = findSettableFeature(features, 'brightness');
  if (brightness) {
    const levelPct = { ...bindFeature(brightness), maxValue: brightness.value_max || undefined };
    return [{ key, profile: { type: 'dimmer' }, bindings: { on, levelPct } }];
  }
  const isOutlet = type === 'switch' && OUTLET_DESCRIPTION_PATTERN.test(description);
  return [{ key, profile: { type: isOutlet ? 'outlet' : 'switch' }, bindings: { on } }];
}

function bindBattery(exposes: Expose[]): PropertyBindings {
  const batteryPct = bindFeatureByName(exposes, 'battery');
  const lowFlag = findFeature(exposes, 'battery_low');
  if (lowFlag) return { batteryPct, batteryLow: bindBinaryFeature(lowFlag) };

  const level = findFeature(exposes, 'battery_state');
  const batteryLow = level && {
    ...bindFeature(level),
    trueValues: ['low'],
    falseValues: ['medium', 'middle', 'high'],
  };
  return { batteryPct, batteryLow };
}

function isHazardEndpoint({ profile }: NodeEndpoint): boolean {
  return profile.type === 'sensor' && profile.sensorKind !== 'contact';
}

/** Maps a Zigbee2MQTT definition to app devices from its `exposes` alone. */
export function discoverEndpoints({ exposes, description }: DeviceDefinition): NodeEndpoint[] {
  const filterExposes = (...types: string[]): Expose[] =>
    exposes.filter((expose) => types.includes(expose.type));

  const thermostats = filterExposes('climate').flatMap((expose) =>
    discoverThermostat(expose, exposes),
  );
  const locks = filterExposes('lock').flatMap((expose) => discoverLock(expose, exposes));
  const sensors = exposes.flatMap(discoverSensor);

  // The switch or light of a thermostat, lock or detector is its relay, siren or status LED.
  const hasInternalSwitches =
    thermostats.length + locks.length > 0 || sensors.some(isHazardEndpoint);
  const powerEndpoints = hasInternalSwitches
    ? []
    : filterExposes('light', 'switch').flatMap((expose) =>
        discoverPowerEndpoint(expose, description),
      );

  const battery = bindBattery(exposes);
  const endpointsByKey = new Map<string, NodeEndpoint>();
  for (const endpoint of [...thermostats, ...locks, ...powerEndpoints, ...sensors]) {
    if (endpointsByKey.has(endpoint.key)) continue;
    endpointsByKey.set(endpoint.key, {
      ...endpoint,
      bindings: { ...endpoint.bindings, ...battery },
    });
  }
  return [...endpointsByKey.values()];
}

export function isUnsupportedDetector(
  definition: DeviceDefinition,
  endpoints: NodeEndpoint[],
): boolean {
  return (
    DETECTOR_DESCRIPTION_PATTERN.test(definition.description) && !endpoints.some(isHazardEndpoint)
  );
}

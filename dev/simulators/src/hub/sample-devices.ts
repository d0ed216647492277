import { randomBytes } from 'node:crypto';
import type { HubSimulator } from './hub-simulator';
import { SimulatedNukiLock } from './simulated-nuki-lock';
import type { SimulatedZigbeeDevice } from './simulated-zigbee-device';
import { SimulatedZigbeeLock } from './simulated-zigbee-lock';
import {
  createSensorDefinition,
  createThermostatDefinition,
  DIMMER_DEFINITION,
  OUTLET_DEFINITION,
  SWITCH_DEFINITION,
} from './zigbee-definitions';

type ZigbeeDeviceKey =
  'thermostat' | 'dimmer' | 'lightSwitch' | 'outlet' | 'contact' | 'flood' | 'smoke' | 'co';

export type SampleDevices = Record<ZigbeeDeviceKey, SimulatedZigbeeDevice> & {
  nukiLock: SimulatedNukiLock;
  zigbeeLock: SimulatedZigbeeLock;
};

export function addSampleDevices(hub: HubSimulator): SampleDevices {
  const addSensor = (name: string, property: string, normalValue: boolean): SimulatedZigbeeDevice =>
    hub.addZigbeeDevice(name, createSensorDefinition(property), {
      [property]: normalValue,
      battery: 90,
    });
  const nukiId = randomBytes(4).toString('hex').toUpperCase();

  return {
    thermostat: hub.addZigbeeDevice('Thermostat', createThermostatDefinition(), {
      system_mode: 'cool',
      occupied_heating_setpoint: 20,
      occupied_cooling_setpoint: 24,
      local_temperature: 22,
      humidity: 41,
    }),
    nukiLock: hub.addDevice(new SimulatedNukiLock(hub, nukiId, 'Front door')),
    zigbeeLock: hub.addDevice(new SimulatedZigbeeLock(hub, hub.createIeeeAddress(), 'Patio door')),
    dimmer: hub.addZigbeeDevice('Living room', DIMMER_DEFINITION, {
      state: 'OFF',
      brightness: 203,
    }),
    lightSwitch: hub.addZigbeeDevice('Kitchen', SWITCH_DEFINITION, { state: 'ON' }),
    outlet: hub.addZigbeeDevice('Coffee maker', OUTLET_DEFINITION, { state: 'OFF' }),
    contact: addSensor('Bedroom window', 'contact', true),
    flood: addSensor('Under the sink', 'water_leak', false),
    smoke: addSensor('Hallway', 'smoke', false),
    co: addSensor('Furnace closet', 'carbon_monoxide', false),
  };
}

// Definitions in the shape of Zigbee2MQTT's bridge/devices, for models that do not exist.

export interface Expose {
  type: string;
  name?: string;
  property?: string;
  /** Bits: 1 published, 2 settable, 4 gettable. */
  access?: number;
  features?: Expose[];
  [attribute: string]: unknown;
}

export interface ZigbeeDefinition {
  model: string;
  description: string;
  exposes: Expose[];
}

export function createFeature(
  type: string,
  name: string,
  access: number,
  attributes: object = {},
): Expose {
  return { type, name, property: name, access, ...attributes };
}

const battery = createFeature('numeric', 'battery', 1);
const powerState = createFeature('binary', 'state', 7, { value_on: 'ON', value_off: 'OFF' });

function createFlag(name: string): Expose {
  return createFeature('binary', name, 1, { value_on: true, value_off: false });
}

export interface ThermostatOptions {
  setpoints?: string[];
  modes?: string[];
  minC?: number;
  maxC?: number;
  stepC?: number;
}

export function createThermostatDefinition({
  setpoints = ['occupied_heating_setpoint', 'occupied_cooling_setpoint'],
  modes = ['off', 'heat', 'cool', 'auto'],
  minC = 5,
  maxC = 37,
  stepC = 0.5,
}: ThermostatOptions = {}): ZigbeeDefinition {
  const range = { value_min: minC, value_max: maxC, value_step: stepC };
  const features = [
    ...setpoints.map((name) => createFeature('numeric', name, 7, range)),
    createFeature('numeric', 'local_temperature', 5),
    createFeature('enum', 'system_mode', 7, { values: modes }),
  ];
  return {
    model: 'SIM-THERMOSTAT',
    description: 'Thermostat',
    exposes: [{ type: 'climate', features }, createFeature('numeric', 'humidity', 5)],
  };
}

export function createSensorDefinition(...properties: string[]): ZigbeeDefinition {
  return {
    model: 'SIM-SENSOR',
    description: 'Sensor',
    exposes: [...properties.map(createFlag), battery, createFlag('battery_low')],
  };
}

export const DIMMER_DEFINITION: ZigbeeDefinition = {
  model: 'SIM-DIMMER',
  description: 'In-wall dimmer',
  exposes: [
    {
      type: 'light',
      features: [
        powerState,
        createFeature('numeric', 'brightness', 7, { value_min: 0, value_max: 254 }),
      ],
    },
  ],
};

export const SWITCH_DEFINITION: ZigbeeDefinition = {
  model: 'SIM-SWITCH',
  description: 'In-wall switch',
  exposes: [{ type: 'switch', features: [powerState] }],
};

export const OUTLET_DEFINITION: ZigbeeDefinition = {
  ...SWITCH_DEFINITION,
  model: 'SIM-PLUG',
  description: 'Smart plug',
};

export const LOCK_DEFINITION: ZigbeeDefinition = {
  model: 'SIM-DEADBOLT',
  description: 'Keypad deadbolt',
  exposes: [
    {
      type: 'lock',
      features: [
        createFeature('binary', 'state', 7, { value_on: 'LOCK', value_off: 'UNLOCK' }),
        createFeature('enum', 'lock_state', 1, {
          values: ['not_fully_locked', 'locked', 'unlocked'],
        }),
      ],
    },
    createFeature('composite', 'pin_code', 7),
    battery,
  ],
};

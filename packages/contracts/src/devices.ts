import { z } from 'zod';
import { timestampSchema } from './fields';
import { sensorKindSchema } from './sensors';

export const deviceTypeSchema = z.enum([
  'thermostat',
  'lock',
  'switch',
  'dimmer',
  'outlet',
  'sensor',
]);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const thermostatModeSchema = z.enum(['cool', 'heat', 'auto', 'off']);
export type ThermostatMode = z.infer<typeof thermostatModeSchema>;

export const lockStateSchema = z.enum(['locked', 'unlocked', 'unknown']);
export type LockState = z.infer<typeof lockStateSchema>;

const baseDeviceSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  name: z.string(),
  online: z.boolean(),
  batteryPct: z.number().nullable(),
  batteryLow: z.boolean(),
  lastUpdateAt: timestampSchema.nullable(),
  /** Increases with every stored change, which excludes `online` during a broker outage. */
  stateVersion: z.number(),
});

// `state` holds reported values only. A value that the device has never reported is null.
const thermostatSchema = baseDeviceSchema.extend({
  type: z.literal('thermostat'),
  state: z.object({
    mode: thermostatModeSchema.nullable(),
    targetC: z.number().nullable(),
    currentC: z.number().nullable(),
    humidityPct: z.number().nullable(),
    supportedModes: z.array(thermostatModeSchema),
    /** `minTargetC` and `maxTargetC` apply to the reported `mode`. */
    minTargetC: z.number(),
    maxTargetC: z.number(),
    targetStepC: z.number(),
    /** How much narrower the range is at each end in Auto mode. */
    autoRangeInsetC: z.number(),
    pending: z.boolean(),
  }),
});

const switchSchema = baseDeviceSchema.extend({
  type: z.enum(['switch', 'outlet']),
  state: z.object({ on: z.boolean().nullable(), pending: z.boolean() }),
});

const dimmerSchema = baseDeviceSchema.extend({
  type: z.literal('dimmer'),
  state: z.object({
    on: z.boolean().nullable(),
    levelPct: z.number().nullable(),
    pending: z.boolean(),
  }),
});

const lockSchema = baseDeviceSchema.extend({
  type: z.literal('lock'),
  state: z.object({
    lockState: lockStateSchema,
    jammed: z.boolean(),
    /** When the lock last reported `lockState`. */
    reportedAt: timestampSchema.nullable(),
    pending: z.boolean(),
  }),
});

const sensorSchema = baseDeviceSchema.extend({
  type: z.literal('sensor'),
  state: z.object({ kind: sensorKindSchema, state: z.enum(['normal', 'alert']).nullable() }),
});

export const deviceSchema = z.discriminatedUnion('type', [
  thermostatSchema,
  switchSchema,
  dimmerSchema,
  lockSchema,
  sensorSchema,
]);
export type Device = z.infer<typeof deviceSchema>;
export type ThermostatDevice = z.infer<typeof thermostatSchema>;
export type ThermostatState = ThermostatDevice['state'];
export type PowerDevice = z.infer<typeof switchSchema> | z.infer<typeof dimmerSchema>;
export type LockDevice = z.infer<typeof lockSchema>;
export type SensorDevice = z.infer<typeof sensorSchema>;

import { z } from 'zod';
import { timestampSchema } from './fields';

export const sensorKindSchema = z.enum(['contact', 'flood', 'smoke', 'co']);
export type SensorKind = z.infer<typeof sensorKindSchema>;
export type HazardKind = Exclude<SensorKind, 'contact'>;

const sensorValueSchema = z.enum(['open', 'closed', 'wet', 'dry', 'alarm', 'clear']);
export type SensorValue = z.infer<typeof sensorValueSchema>;

export const SENSOR_VALUES: Record<SensorKind, { alert: SensorValue; normal: SensorValue }> = {
  contact: { alert: 'open', normal: 'closed' },
  flood: { alert: 'wet', normal: 'dry' },
  smoke: { alert: 'alarm', normal: 'clear' },
  co: { alert: 'alarm', normal: 'clear' },
};

export const sensorEventSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  kind: sensorKindSchema,
  value: sensorValueSchema,
  /** The detector marked the report as a self-test. */
  isTest: z.boolean(),
  occurredAt: timestampSchema,
  acknowledgedAt: timestampSchema.nullable(),
});
export type SensorEvent = z.infer<typeof sensorEventSchema>;

/** True for the alert values of smoke, CO and flood sensors. */
export function isHazardValue(value: SensorValue): boolean {
  return value === 'alarm' || value === 'wet';
}

export function isAlertValue(value: SensorValue): boolean {
  return value === 'open' || isHazardValue(value);
}

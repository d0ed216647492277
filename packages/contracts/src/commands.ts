import { z } from 'zod';
import { thermostatModeSchema } from './devices';
import { idSchema, timestampSchema } from './fields';

const thermostatPayloadSchema = z
  .object({ mode: thermostatModeSchema.optional(), targetC: z.number().optional() })
  .refine(
    (payload) => payload.mode !== undefined || payload.targetC !== undefined,
    'at least one of mode and targetC is required',
  );
export type ThermostatPayload = z.infer<typeof thermostatPayloadSchema>;

const deviceChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('set_thermostat'), payload: thermostatPayloadSchema }),
  z.object({ action: z.literal('set_power'), payload: z.object({ on: z.boolean() }) }),
  z.object({
    action: z.literal('set_level'),
    payload: z.object({ levelPct: z.number().int().min(0).max(100) }),
  }),
  z.object({ action: z.literal('set_lock'), payload: z.object({ locked: z.boolean() }) }),
]);
/** An action and its payload. */
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const commandRequestSchema = z.object({ id: idSchema }).and(deviceChangeSchema);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const commandSchema = z
  .object({
    id: z.string(),
    deviceId: z.string(),
    status: z.enum(['queued', 'sent', 'confirmed', 'failed', 'timeout']),
    failureReason: z.enum(['superseded', 'refused', 'jammed']).optional(),
    createdAt: timestampSchema,
  })
  .and(deviceChangeSchema);
export type Command = z.infer<typeof commandSchema>;
export type CommandStatus = Command['status'];
export type CommandFailureReason = NonNullable<Command['failureReason']>;

export function isCommandOpen(status: CommandStatus): boolean {
  return status === 'queued' || status === 'sent';
}

/** `next` replaces `unconfirmed`, except that a thermostat change inherits the fields it omits. */
export function mergeDeviceChanges(
  unconfirmed: DeviceChange | undefined,
  next: DeviceChange,
): DeviceChange {
  if (unconfirmed?.action !== 'set_thermostat' || next.action !== 'set_thermostat') return next;
  return { action: next.action, payload: { ...unconfirmed.payload, ...next.payload } };
}

import { z } from 'zod';
import { commandSchema } from './commands';
import { deviceSchema } from './devices';
import { idSchema } from './fields';
import { sensorEventSchema } from './sensors';
import { messageRequestSchema, ticketMessageSchema, ticketSchema } from './tickets';
import { unitSchema } from './units';

export const REALTIME_PATH = '/realtime';
export const CLOSE_CODE_INVALID_SESSION = 4401;
export const CLOSE_CODE_WRONG_UNIT = 4403;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), unitId: idSchema, token: z.string() }),
  messageRequestSchema.extend({ type: z.literal('ticket.send') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const invalidatedResourceSchema = z.enum([
  'me',
  'sessions',
  'devices',
  'lock_access',
  'lock_activity',
]);
export type InvalidatedResource = z.infer<typeof invalidatedResourceSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('device.state'), device: deviceSchema }),
  z.object({ type: z.literal('command.update'), command: commandSchema }),
  z.object({ type: z.literal('sensor.event'), event: sensorEventSchema }),
  z.object({ type: z.literal('ticket.message'), message: ticketMessageSchema }),
  z.object({ type: z.literal('ticket.update'), ticket: ticketSchema }),
  z.object({ type: z.literal('unit.update'), unit: unitSchema }),
  z.object({ type: z.literal('invalidate'), resource: invalidatedResourceSchema }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string().optional(),
    messageId: z.string().optional(),
  }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

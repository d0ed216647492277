import { z } from 'zod';
import { idSchema } from './fields';

export const pushTokenRequestSchema = z.object({
  token: z.string().trim().min(1).max(4096),
  platform: z.enum(['ios', 'android']),
  systemLanguage: z.string().trim().min(1).max(64),
  allowsCriticalAlerts: z.boolean().optional(),
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
export type PushPlatform = PushTokenRequest['platform'];

/** Android notification channel ids. The app creates the channels and the server addresses them. */
export type PushChannel = 'alarms' | 'updates';

/** The screen that a tap on a push opens. With no field set, it opens Home. */
export const pushTargetSchema = z.object({
  eventId: idSchema.optional(),
  /** Tells the app, before it has fetched `eventId`, that the event needs no emergency advice. */
  isContactEvent: z.boolean().optional(),
  ticketId: idSchema.optional(),
  lockId: idSchema.optional(),
  sensorId: idSchema.optional(),
  thermostatId: idSchema.optional(),
});
export type PushTarget = z.infer<typeof pushTargetSchema>;

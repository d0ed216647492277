import { pushTargetSchema } from '@casita/contracts';
import { z } from 'zod';

// The WebSocket paths between the dev server and the dev entry of the app.
export const PHONE_EVENTS_PATH = '/events';
/** Takes `?name=<advertised name>`. Each binary message is one characteristic value. */
export const PHONE_BLUETOOTH_PATH = '/bluetooth';

export const phoneConditionsSchema = z.object({
  hasNetwork: z.boolean(),
  isBluetoothOn: z.boolean(),
  isBluetoothPermitted: z.boolean(),
  isNearDoor: z.boolean(),
  isPushPermitted: z.boolean(),
  hasPasscode: z.boolean(),
});
export type PhoneConditions = z.infer<typeof phoneConditionsSchema>;

export const DEFAULT_PHONE_CONDITIONS: PhoneConditions = {
  hasNetwork: true,
  isBluetoothOn: true,
  isBluetoothPermitted: true,
  isNearDoor: true,
  isPushPermitted: true,
  hasPasscode: true,
};

const phonePushSchema = z.object({
  token: z.string(),
  title: z.string(),
  message: z.string(),
  target: pushTargetSchema,
});
export type PhonePush = z.infer<typeof phonePushSchema>;

export const phoneEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('conditions'), changes: phoneConditionsSchema.partial() }),
  z.object({ type: z.literal('push'), push: phonePushSchema }),
]);
export type PhoneEvent = z.infer<typeof phoneEventSchema>;

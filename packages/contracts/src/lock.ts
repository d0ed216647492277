import { z } from 'zod';
import { createSingleLineSchema, timestampSchema } from './fields';
import { MAX_GUEST_NAME_LENGTH } from './limits';

export const pinStatusSchema = z.enum(['pending', 'active', 'failed', 'external']);
export type PinStatus = z.infer<typeof pinStatusSchema>;

export const accessWindowSchema = z
  .object({ validFrom: timestampSchema, validTo: timestampSchema })
  .refine((window) => Date.parse(window.validFrom) < Date.parse(window.validTo), {
    path: ['validTo'],
    message: 'must be later than validFrom',
  });

const bleCredentialSchema = z.object({
  nukiId: z.string(),
  authorizationId: z.number(),
  sharedKey: z.string(),
});
export type BleCredential = z.infer<typeof bleCredentialSchema>;

export const lockAccessSchema = z.object({
  deviceId: z.string(),
  validFrom: timestampSchema,
  validTo: timestampSchema,
  pin: z.string().nullable(),
  pinStatus: pinStatusSchema,
  bleCapable: z.boolean(),
  bleCredential: bleCredentialSchema.nullable(),
});
export type LockAccess = z.infer<typeof lockAccessSchema>;

export const guestNameSchema = createSingleLineSchema(1, MAX_GUEST_NAME_LENGTH);

export const guestPinRequestSchema = accessWindowSchema.safeExtend({ guestName: guestNameSchema });
export type GuestPinRequest = z.infer<typeof guestPinRequestSchema>;

export const guestPinSchema = z.object({
  id: z.string(),
  guestName: z.string(),
  pin: z.string(),
  pinStatus: pinStatusSchema,
  validFrom: timestampSchema,
  validTo: timestampSchema,
});
export type GuestPin = z.infer<typeof guestPinSchema>;

export const lockActivitySchema = z.object({
  id: z.string(),
  action: z.enum(['lock', 'unlock']),
  source: z.enum(['app', 'bluetooth', 'keypad', 'manual', 'unknown']),
  actorName: z.string().nullable(),
  occurredAt: timestampSchema,
});
export type LockActivity = z.infer<typeof lockActivitySchema>;
export type LockAction = LockActivity['action'];

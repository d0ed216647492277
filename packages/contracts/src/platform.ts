import { z } from 'zod';
import { commandSchema } from './commands';
import { deviceTypeSchema } from './devices';
import {
  createSingleLineSchema,
  emailSchema,
  idSchema,
  removeSeparators,
  timestampSchema,
} from './fields';
import { accessWindowSchema, pinStatusSchema } from './lock';
import { languageSchema } from './residents';
import { sensorEventSchema, sensorKindSchema } from './sensors';
import { messageBodySchema, ticketSchema, ticketStatusSchema } from './tickets';
import { unitSchema } from './units';

const nameSchema = createSingleLineSchema(1, 80);
const phoneSchema = createSingleLineSchema(3, 40).regex(/\d/, 'must contain digits');

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts UTC offsets, which do not follow daylight saving time.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

export const propertyRequestSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  email: emailSchema,
  emergencyPhone: phoneSchema,
});
export type PropertyRequest = z.infer<typeof propertyRequestSchema>;

export const propertySchema = propertyRequestSchema.extend({ id: z.string() });
export type Property = z.infer<typeof propertySchema>;

export const unitRequestSchema = z.object({
  propertyId: idSchema,
  label: nameSchema,
  timezone: z.string().trim().max(64).refine(isTimezone, 'must be an IANA timezone name'),
});
export type UnitRequest = z.infer<typeof unitRequestSchema>;

const pendingRevocationSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  residentId: z.string(),
  /** `lock`: the API retries until the lock confirms. `property`: the property must confirm. */
  confirmedBy: z.enum(['lock', 'property']),
  authorizationId: z.number().nullable(),
  revokedAt: timestampSchema,
});
export type PendingRevocation = z.infer<typeof pendingRevocationSchema>;

export const lockGrantSummarySchema = z.object({
  deviceId: z.string(),
  validFrom: timestampSchema,
  validTo: timestampSchema,
  pinStatus: pinStatusSchema,
});
export type LockGrantSummary = z.infer<typeof lockGrantSummarySchema>;

/** Omits `state` and `lastUpdateAt`, which would reveal when a resident uses the door. */
export const platformDeviceSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  type: deviceTypeSchema,
  name: z.string(),
  model: z.string(),
  discoveryId: z.string(),
  hardwareId: z.string(),
  online: z.boolean(),
  batteryPct: z.number().nullable(),
});
export type PlatformDevice = z.infer<typeof platformDeviceSchema>;

export const platformUnitSchema = unitSchema.extend({
  residents: z.array(
    z.object({
      id: z.string(),
      email: z.string(),
      displayName: z.string(),
      moveInAt: timestampSchema,
      /** The least complete status among `lockAccess`, or null without a grant. */
      pinStatus: pinStatusSchema.nullable(),
      lockAccess: z.array(lockGrantSummarySchema),
    }),
  ),
  devices: z.array(platformDeviceSchema),
  hubConfigErrors: z.array(z.string()),
  /** Smoke, CO or leak detectors on the hub whose alarm the API cannot read. */
  unsupportedDetectors: z.array(z.object({ hardwareId: z.string(), model: z.string() })),
  pendingRevocations: z.array(pendingRevocationSchema),
});
export type PlatformUnit = z.infer<typeof platformUnitSchema>;

export const discoveredDeviceSchema = z.object({
  discoveryId: z.string(),
  hardwareId: z.string(),
  model: z.string(),
  type: deviceTypeSchema,
  sensorKind: sensorKindSchema.optional(),
});
export type DiscoveredDevice = z.infer<typeof discoveredDeviceSchema>;

export const deviceAssignmentRequestSchema = z.object({
  discoveryId: z.string().trim().min(1).max(256),
  name: nameSchema,
  type: deviceTypeSchema.optional(),
});
export type DeviceAssignmentRequest = z.infer<typeof deviceAssignmentRequestSchema>;

export const deviceRenameRequestSchema = z.object({ name: nameSchema });
export type DeviceRenameRequest = z.infer<typeof deviceRenameRequestSchema>;

export const lockGrantRequestSchema = accessWindowSchema.safeExtend({
  pin: z
    .string()
    .overwrite(removeSeparators)
    .regex(/^\d{4,8}$/, 'must be a string of 4 to 8 digits'),
  bleCredential: z
    .object({
      authorizationId: z.uint32(),
      sharedKey: z
        .string()
        .overwrite(removeSeparators)
        .regex(/^[0-9a-fA-F]{64}$/, 'must be 64 hexadecimal characters'),
    })
    .nullish(),
});
export type LockGrantRequest = z.infer<typeof lockGrantRequestSchema>;

export const invitedLockGrantSchema = lockGrantRequestSchema.safeExtend({ deviceId: idSchema });
export type InvitedLockGrant = z.infer<typeof invitedLockGrantSchema>;

export const invitationRequestSchema = z.object({
  unitId: idSchema,
  email: emailSchema,
  displayName: nameSchema,
  language: languageSchema.nullish(),
  expiresAt: timestampSchema.nullish(),
  moveInAt: timestampSchema.nullish(),
  lockAccess: z.array(invitedLockGrantSchema).max(20).nullish(),
});
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const invitationSummarySchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'accepted', 'expired', 'revoked']),
  expiresAt: timestampSchema,
});
export type InvitationSummary = z.infer<typeof invitationSummarySchema>;

export const platformAlertSchema = sensorEventSchema.extend({ unitId: z.string() });
export type PlatformAlert = z.infer<typeof platformAlertSchema>;

export const platformTicketSchema = ticketSchema.extend({
  unitId: z.string(),
  residentName: z.string(),
  device: platformDeviceSchema.extend({ lastFailedCommand: commandSchema.nullable() }).nullable(),
});
export type PlatformTicket = z.infer<typeof platformTicketSchema>;

export const agentMessageRequestSchema = z.object({ body: messageBodySchema });
export type AgentMessageRequest = z.infer<typeof agentMessageRequestSchema>;

export const ticketStatusRequestSchema = z.object({ status: ticketStatusSchema });
export type TicketStatusRequest = z.infer<typeof ticketStatusRequestSchema>;

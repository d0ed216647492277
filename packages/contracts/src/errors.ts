import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  photo_unknown: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  unit_assignment_ended: 403,
  lock_access_inactive: 403,
  not_found: 404,
  invitation_unknown: 404,
  conflict: 409,
  device_offline: 409,
  hub_misconfigured: 409,
  guest_pin_limit_reached: 409,
  guest_pins_unsupported: 409,
  push_token_missing: 409,
  ticket_closed: 409,
  reopen_window_expired: 409,
  invitation_expired: 410,
  invitation_used: 410,
  invitation_revoked: 410,
  payload_too_large: 413,
  photo_too_large: 413,
  photo_type_unsupported: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 502,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorResponseSchema = z.object({
  statusCode: z.number(),
  // Not an enum: an installed app must still parse a code that a later server adds.
  code: z.string(),
  message: z.string(),
  requestId: z.string(),
  propertyContact: z.object({ email: z.string(), phone: z.string().optional() }).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

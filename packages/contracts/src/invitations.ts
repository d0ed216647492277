import { z } from 'zod';
import { removeSeparators } from './fields';

export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

/** Applies Crockford base32 decoding rules: case-insensitive, O is 0, and I and L are 1. */
function normalizeInvitationCode(code: string): string {
  return removeSeparators(code).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
}

export function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const invitationCodeSchema = z.string().overwrite(normalizeInvitationCode).min(1).max(64);

export const invitationCodeRequestSchema = z.object({ code: invitationCodeSchema });
export type InvitationCodeRequest = z.infer<typeof invitationCodeRequestSchema>;

export const invitationPreviewSchema = z.object({
  propertyName: z.string(),
  unitLabel: z.string(),
  maskedEmail: z.string(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

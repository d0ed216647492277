import { z } from 'zod';
import { createSingleLineSchema, emailSchema, removeSeparators, timestampSchema } from './fields';
import { invitationCodeSchema } from './invitations';
import { residentSchema } from './residents';

export const SIGN_IN_CODE_LENGTH = 8;

export const signInCodeSchema = z
  .string()
  .overwrite(removeSeparators)
  .regex(/^\d{8}$/, 'must be 8 digits');

export const signInCodeRequestSchema = z.object({ email: emailSchema });
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    phoneName: createSingleLineSchema(0, 256).optional(),
    invitationCode: invitationCodeSchema.optional(),
    signInCode: signInCodeSchema.optional(),
  })
  .refine((request) => Boolean(request.invitationCode) !== Boolean(request.signInCode), {
    path: ['signInCode'],
    message: 'exactly one of invitationCode and signInCode is required',
  });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({ token: z.string(), resident: residentSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const sessionSummarySchema = z.object({
  id: z.string(),
  phoneName: z.string().nullable(),
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

import { z } from 'zod';
import { timestampSchema } from './fields';

export const unitSchema = z.object({
  id: z.string(),
  propertyName: z.string(),
  label: z.string(),
  timezone: z.string(),
  hubOnline: z.boolean(),
  lastSeenAt: timestampSchema.nullable(),
  propertyContact: z.object({ phone: z.string(), email: z.string(), emergencyPhone: z.string() }),
});
export type Unit = z.infer<typeof unitSchema>;

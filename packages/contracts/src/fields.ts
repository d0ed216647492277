import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from './limits';

/** Safe in a URL path, a file name and an MQTT topic level. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,64}$/, 'must be 1 to 64 characters of A-Z, a-z, 0-9, _ and -');

/** Also accepts a space before the time and an offset without a colon, as many languages print them. */
export const timestampSchema = z
  .string()
  .overwrite((text) =>
    text
      .trim()
      .replace(' ', 'T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .check(z.iso.datetime({ offset: true }));

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, ''))
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** Collapses whitespace and control characters, so the value is safe in a header or push title. */
export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' '))
    .normalize()
    .trim()
    .min(minLength)
    .max(maxLength);
}

/** Removes the whitespace, dashes and invisible marks that typing or pasting adds to a code. */
export function removeSeparators(code: string): string {
  return code.normalize('NFKC').replace(/[\s\u200B-\u2015\u202A-\u202E\u2060\u2212-]/g, '');
}

export const pageQuerySchema = z.object({
  before: z
    .union([idSchema, z.literal('')])
    .optional()
    .transform((id) => id || undefined),
  limit: z.preprocess(
    (value) => (value === '' ? undefined : value),
    z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

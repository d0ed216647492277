import { z } from 'zod';
import { InvalidMessageError } from '../protocol-adapter';

const MAX_DEVICES_PER_HUB = 2000;

const binaryValueSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .optional()
  .catch(undefined);
const optionalNumberSchema = z.number().optional().catch(undefined);

const featureSchema = z.object({
  type: z.string(),
  name: z.string().optional(),
  property: z.string().max(128).optional(),
  access: z.number().default(0),
  values: z.array(z.unknown()).optional(),
  value_on: binaryValueSchema,
  value_off: binaryValueSchema,
  value_min: optionalNumberSchema,
  value_max: optionalNumberSchema,
  value_step: optionalNumberSchema,
});
export type Feature = z.infer<typeof featureSchema>;

/** Omits invalid items, so that one unreadable setting does not disable a detector. */
function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

const exposeSchema = featureSchema.extend({
  features: createLenientArraySchema(featureSchema).default([]),
});
export type Expose = z.infer<typeof exposeSchema>;

const definitionSchema = z.object({
  model: z.string().max(128),
  description: z.string().default(''),
  exposes: createLenientArraySchema(exposeSchema),
});
export type DeviceDefinition = z.infer<typeof definitionSchema>;

export const deviceListSchema = z
  .array(
    z.object({
      // The address becomes a level of a command topic.
      ieee_address: z.string().regex(/^\w{1,64}$/),
      friendly_name: z.string().min(1).max(256),
      disabled: z.boolean().nullish(),
      // One unreadable definition must not hide the hub's other devices.
      definition: definitionSchema.nullish().catch(null),
    }),
  )
  .max(MAX_DEVICES_PER_HUB);

export const onlineStateSchema = z.object({ state: z.enum(['online', 'offline']) });

export const logLineSchema = z.object({ level: z.string(), message: z.string() });

export type StatePayload = Record<string, unknown>;

export const statePayloadSchema = z.custom<StatePayload>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  'must be a JSON object',
);

export function parsePayload<Output>(schema: z.ZodType<Output>, payload: string): Output {
  let json: unknown;
  try {
    json = JSON.parse(payload);
  } catch {
    // The SyntaxError quotes part of the payload, so it is not kept as the cause.
    throw new InvalidMessageError('payload is not valid JSON');
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new InvalidMessageError(
    `${['payload', ...(issue?.path ?? [])].join('.')}: ${issue?.message}`,
  );
}

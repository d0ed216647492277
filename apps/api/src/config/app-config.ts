import { z } from 'zod';

const secretSchema = z.string().min(32, 'must have at least 32 characters');

/** Returns the address of a mailbox, which is either `address` or `Name <address>`. */
export function extractMailAddress(mailbox: string): string {
  return mailbox.match(/<([^<>]+)>$/)?.[1] ?? mailbox;
}

function createUrlSchema(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be a URL with one of the schemes ${protocols.join(', ')}`,
  });
}

const baseUrlSchema = createUrlSchema('http', 'https').transform((url) => url.replace(/\/+$/, ''));

const configSchema = z.object({
  PUBLIC_URL: baseUrlSchema,
  DATA_DIRECTORY: z.string(),
  SESSION_SECRET: secretSchema,
  PLATFORM_API_KEY: secretSchema,
  ENCRYPTION_KEY: z
    .base64()
    .refine((key) => Buffer.from(key, 'base64').length === 32, 'must be 32 bytes in base64'),
  MQTT_URL: createUrlSchema('mqtt', 'mqtts'),
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: z
    .string()
    .refine(
      (mailbox) => /^[^\s@]+@[^\s@]+$/.test(extractMailAddress(mailbox)),
      'must be "address" or "Name <address>"',
    ),
  PUSH_GATEWAY_URL: baseUrlSchema,
  IOS_BUNDLE_ID: z.string().regex(/^[A-Za-z0-9.-]+$/, 'must be a bundle identifier'),
  TRUST_PROXY: z.string().regex(/^\d+$/, 'must be the number of proxies').transform(Number),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']))
    .default('info'),
});
export type AppConfig = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each invalid variable and never includes its value. */
export function parseConfig(environment: Record<string, string | undefined>): AppConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${variables[name] === undefined ? 'is required' : issue.message}`;
  });
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}

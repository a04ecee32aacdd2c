import path from 'node:path';

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const BROWSER_BUILD_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../../mobile/dist'
);

const countSchema = z.coerce.number().int().positive();

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'expected a redis:// URL' })
    .optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: listSchema,
  WEB_DIRECTORY: z.string().default(BROWSER_BUILD_DIRECTORY),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  FIX_RATE_LIMIT_PER_SECOND: countSchema.default(1000),
  REQUEST_RATE_LIMIT_PER_MINUTE: countSchema.default(6000),
  SIGN_IN_RATE_LIMIT_PER_MINUTE: countSchema.default(300),
  IOS_APP_IDS: listSchema,
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
});

export type ServerConfig = Readonly<z.infer<typeof settingsSchema>>;

/** Injection token of {@link ServerConfig}. */
export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

/** A start-up failure whose message tells the operator which setting to change. */
export class ConfigError extends Error {}

function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv
): Settings {
  const values = pickBy(environment, Boolean);
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values
      ? `${name} is invalid: ${issue.message}.`
      : `${name} is required.`;
  });
  throw new ConfigError(messages.join('\n'));
}

export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseSettings(settingsSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment)
    .DATABASE_URL;
}

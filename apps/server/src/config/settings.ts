import { z } from 'zod';
import { platformFields } from '../auth/platform/settings';
import { billingFields } from '../billing/settings';
import { languageModelSchema } from './language-model';
import { address, readEnv, type Env } from './read-env';
import { tlsSchema } from './transport';

function wholeNumber(min: number, max: number, fallback: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error).default(fallback);
}

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

/** Catches what is short, monotonous, one piece repeated, or left over from a template. */
function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= 32 &&
    new Set(secret).size >= 10 &&
    !/^(.+?)\1+$/.test(secret) &&
    !/(change|replace).?(me|this)/i.test(secret)
  );
}

const origin = z.union(
  [z.literal('*'), z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)],
  'must list origins like https://app.example.com, or be *',
);

/** Callers from the internet cannot have these addresses, so whoever has one is a proxy. */
const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum([...PRIVATE_RANGES, 'none'])],
  'must list addresses or ranges like 10.0.0.0/8, or be none',
);

export const settingsSchema = languageModelSchema.safeExtend({
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535, 3000),
  TRUST_PROXY: listOf(proxy)
    .transform((ranges) => ranges.filter((range) => range !== 'none'))
    .default(PRIVATE_RANGES),
  CORS_ORIGINS: listOf(origin).default([]),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  REQUESTS_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER, 1200),
  CODES_PER_CALLER_HOURLY: wholeNumber(1, Number.MAX_SAFE_INTEGER, 60),
  AUTH_SECRET: z
    .string()
    .refine(isStrongSecret, 'is too weak: use the output of `openssl rand -base64 32`'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/forelook'),
  DATABASE_TLS: tlsSchema,
  DATABASE_POOL_SIZE: wholeNumber(2, 500, 10),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
  SMTP_TLS: tlsSchema,
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email('must be an email address'),
  OPERATOR_ADDRESS: z.string().optional(),
  ...billingFields,
  ...platformFields,
});
export type Settings = z.infer<typeof settingsSchema>;

export const loadSettings = (env: Env): Settings => readEnv(settingsSchema, env);

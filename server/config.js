import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from './errors.js';

const DEFAULT_WEB_DIR = fileURLToPath(new URL('../dist/web', import.meta.url));
const LOG_LEVELS = ['silent', 'error', 'warn', 'info'];

function wholeNumber(min, max) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .pipe(z.coerce.number().min(min, message).max(max, message));
}

const address = (scheme, example) => z.string().regex(scheme, `must be an address like ${example}`);

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyAddress = (text) => proxySchema.safeParse(text.trim()).success;

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/name').optional(),
  JWT_SECRET: z.string().optional(),
  CATALOGUE_DIR: z.string().optional(),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z.string().default('Recipe Grocery <no-reply@recipe-grocery.invalid>'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isProxyAddress),
      'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  WEB_DIR: z.string().default(DEFAULT_WEB_DIR),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of: ${LOG_LEVELS.join(', ')}`).default('warn'),
});

/** The server's settings, from environment variables. An empty variable counts as unset. */
export function readConfig(env = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given);
  // Values stay out of the message, since some hold passwords.
  if (error) {
    throw new StartupError(
      error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    jwtSecret: data.JWT_SECRET,
    catalogueDir: data.CATALOGUE_DIR && path.resolve(data.CATALOGUE_DIR),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustProxy: data.TRUST_PROXY ?? false,
    webDir: path.resolve(data.WEB_DIR),
    logLevel: data.LOG_LEVEL,
  };
}

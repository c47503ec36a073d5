import { resolve } from 'node:path';
import { z } from 'zod';

const PORT_RULE = 'must be a whole number from 0 to 65535';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const commaSeparated = z.string().transform((text) => text.split(/\s*,\s*/).filter(Boolean));

const origin = z
  .url({
    protocol: /^https?$/,
    error: 'must list origins, such as https://tryouts.example.org, with commas between',
  })
  .transform((address) => new URL(address).origin);

const variables = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RULE))
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  MONGODB_URI: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
    .optional(),
  MONGOD_PATH: z.string().optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an email address')
    .default('Youth Sports Tryout <no-reply@localhost>'),
  CORS_ORIGINS: commaSeparated.pipe(z.array(origin)).default([]),
  // A count, never "true": trusting every hop would let a caller choose their own address.
  TRUST_PROXY: z
    .string()
    .regex(/^\d$/, 'must be the number of proxies in front of the server, such as 1')
    .transform(Number)
    .default(0),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/, error: 'must be the DSN from Sentry' }).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export const SETTING_NAMES = Object.keys(variables.shape);

export interface Settings {
  port: number;
  host: string;
  /** An absolute path. */
  dataDir: string;
  mongoUri?: string;
  mongodPath?: string;
  smtpUrl?: string;
  mailFrom: string;
  corsOrigins: string[];
  /** How many proxies stand between a caller and this server. */
  trustProxy: number;
  tokenSecret?: string;
  sentryDsn?: string;
  logLevel: (typeof LOG_LEVELS)[number];
}

/** An empty variable counts as unset. Errors name the variable, never its value: some are secret. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new Error([...new Set(faults)].join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    mongoUri: data.MONGODB_URI,
    mongodPath: data.MONGOD_PATH,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    corsOrigins: data.CORS_ORIGINS,
    trustProxy: data.TRUST_PROXY,
    tokenSecret: data.TOKEN_SECRET,
    sentryDsn: data.SENTRY_DSN,
    logLevel: data.LOG_LEVEL,
  };
}

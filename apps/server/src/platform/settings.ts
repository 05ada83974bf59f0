import { resolve } from 'node:path';
import { z } from 'zod';

const list = z.string().transform((value) => value.split(',').map((item) => item.trim()));

const port = { error: 'must be a whole number from 0 to 65535' };
const origin = { error: 'must be an address without a path, such as https://network.example.org' };
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
  error: 'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
});

const environment = z
  .object({
    PORT: z.coerce.number(port).int(port).min(0, port).max(65535, port).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, ...origin })
      .regex(/^\w+:\/\/[^/?#]+\/?$/, origin)
      .optional(),
    DATA_DIR: z.string().default('data'),
    BACKUP_DIR: z.string().optional(),
    DATABASE_URL: z
      .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host/database' })
      .optional(),
    SENTRY_DSN: z.url().optional(),
    AUTH_REDIRECTS: list.pipe(z.array(z.url())).default([]),
    SUPPORT_CONTACT: z.string().optional(),
    TRUSTED_PROXIES: list.pipe(z.array(proxy)).default([]),
    LIMIT_SCALE: z.coerce.number().positive().default(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: resolve(env.DATA_DIR),
    /** Archives, and the ledger of deleted members. */
    backupDir: env.BACKUP_DIR ? resolve(env.BACKUP_DIR) : resolve(env.DATA_DIR, 'backups'),
    databaseUrl: env.DATABASE_URL,
    sentryDsn: env.SENTRY_DSN,
    /** Sign-in redirects beyond the app's own two. */
    authRedirects: env.AUTH_REDIRECTS,
    supportContact: env.SUPPORT_CONTACT,
    /** Addresses whose X-Forwarded-For is believed. */
    trustedProxies: env.TRUSTED_PROXIES,
    /** Multiplies every rate limit. */
    limitScale: env.LIMIT_SCALE,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environment>;

/** Reads the settings, or throws a message that names each wrong one. An empty value counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error([...new Set(problems)].join('\n'));
}

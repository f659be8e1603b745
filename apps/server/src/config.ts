import * as z from 'zod';

export const DEFAULT_RATE_LIMITS = {
  // Counted in each process, by IP address and route.
  signInRequestsPerMinute: 300,
  networkRequestsPerMinute: 1200,
  finderRequestsPerMinute: 60,
  // Counted in the database, by e-mail address.
  codesPerIpPerQuarterHour: 5,
  codesPerIpPerDay: 10,
  codesPerDay: 30,
  // Counted in the database, by sender.
  invitationsPerHour: 30,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface AppConfig {
  publicUrl: string;
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header is accepted. */
  trustedProxies: string[];
  rateLimits: RateLimits;
}

export interface ServerConfig extends AppConfig {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  logLevel: string;
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Must be an IP address or a CIDR range.',
});

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required.').regex(/^postgres(ql)?:\/\//, 'Must be a postgres:// URL.'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL.' }),
  MAIL_FROM: z.string('Required.').includes('@', 'Must contain an e-mail address.'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Must be an http:// or https:// URL.' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Throws an error that lists every missing or invalid variable. An empty variable is unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  }

  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL.replace(/\/$/, ''),
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}

import { z } from 'zod';

/** Admits a class of 60 behind one address, each requesting the hourly maximum of 5 codes. */
export const DEFAULT_CODE_RATE_LIMIT_PER_IP_PER_HOUR = 300;

const positiveIntegerSchema = z.coerce.number().int().min(1).max(2_000_000_000);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(?:ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an email address'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^(?:http|https)$/, error: 'expected an http:// or https:// URL' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SEARCH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
  CODE_RATE_LIMIT_PER_IP_PER_HOUR: positiveIntegerSchema.default(
    DEFAULT_CODE_RATE_LIMIT_PER_IP_PER_HOUR,
  ),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  LIBREOFFICE_PATH: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** The settings that request handlers read. */
export interface AppConfig {
  authSecret: string;
  /** Base of the URLs in responses. If undefined, it is the origin of each request. */
  publicUrl: string | undefined;
  searchRateLimitPerMinute: number;
  codeRateLimitPerIpPerHour: number;
  /** Number of reverse proxies that append to X-Forwarded-For. With 0 the header is ignored. */
  trustedProxyCount: number;
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: NodeJS.ProcessEnv) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

/** Reads the server's settings. Throws an error that names every invalid variable. */
export function loadConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    searchRateLimitPerMinute: variables.SEARCH_RATE_LIMIT_PER_MINUTE,
    codeRateLimitPerIpPerHour: variables.CODE_RATE_LIMIT_PER_IP_PER_HOUR,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    libreOfficePath: variables.LIBREOFFICE_PATH,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Reads the only setting that the database commands need. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

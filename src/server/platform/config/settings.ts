import { z } from 'zod';
import { phoneField } from '@shared/api/fields';

function urlWith(protocol: RegExp, example: string): z.ZodType<string> {
  return z
    .string()
    .refine((value) => protocol.test(value) && URL.canParse(value), `must be like ${example}`);
}

const dataKey = z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64');

const ownPage = urlWith(/^https:\/\//, 'https://agence.example/page').optional();

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be like postgres://user@host/database'),
  HOST: z.string(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  PUBLIC_URL: urlWith(/^https?:\/\//, 'https://jalon.example').transform((url) =>
    url.replace(/\/$/, ''),
  ),
  SMTP_URL: urlWith(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: z.string().regex(/^[^\r\n]+@[^\r\n]+$/, 'must hold an e-mail address'),
  SUPPORT_EMAIL: z.email('must be an e-mail address'),
  FILES_DIR: z.string(),
  DATA_KEY: dataKey,
  /** Keys that `DATA_KEY` has replaced, between commas. They only read. */
  OLD_DATA_KEYS: z
    .string()
    .transform((keys) => keys.split(',').map((key) => key.trim()))
    .pipe(z.array(dataKey))
    .default([]),
  AGENCY_NAME: z.string().optional(),
  /** Where a candidate's requests go, and those of a worker who has no branch. */
  AGENCY_EMAIL: z.email('must be an e-mail address').optional(),
  AGENCY_PHONE: z
    .string()
    .refine((value) => phoneField.safeParse(value).success, 'must be a phone number')
    .optional(),
  AGENCY_ADDRESS: z.string().optional(),
  /** These three complete the legal notice. */
  AGENCY_REGISTRATION: z.string().optional(),
  AGENCY_DIRECTOR: z.string().optional(),
  HOSTING_PROVIDER: z.string().optional(),
  /** The agency's own pages, to which Jalon's then lead. */
  PRIVACY_URL: ownPage,
  LEGAL_URL: ownPage,
  DELETE_ACCOUNT_URL: ownPage,
  /** How long sick notes and accident reports are kept. */
  HEALTH_RETENTION_YEARS: z.coerce.number().int().min(1).max(50).default(5),
  /** Off, for an agency that learns what is new from the event feed. */
  BRANCH_MAIL: z.enum(['on', 'off'], 'must be on or off').default('on'),
  /** The scheme that the app was built with, by which a link in a mail opens it. */
  APP_SCHEME: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*$/, 'must be like jalon')
    .default('jalon'),
  /** Where a link in a mail leads someone who does not have the app yet. */
  APP_STORE_URL: urlWith(/^https:\/\//, 'https://apps.apple.com/app/id123').optional(),
  PLAY_STORE_URL: urlWith(
    /^https:\/\//,
    'https://play.google.com/store/apps/details?id=fr.jalon',
  ).optional(),
  /** An older app is asked to update. */
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+(\.\d+){0,2}$/, 'must be like 1.4.0')
    .optional(),
  /** How many proxies stand in front, and so how much of X-Forwarded-For is believed. */
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** The longest that a request's statement may take. Every other wait for the database follows from it. */
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(10),
  SMTP_CONNECTIONS: z.coerce.number().int().min(3).default(32),
  /** Keeps the rest of a mail server's quota for codes. */
  SMTP_NOTICES_PER_MINUTE: z.coerce.number().int().min(1).optional(),
  /** From one address. A mobile carrier puts hundreds of subscribers behind each of its own. */
  PUBLIC_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws one error that names every missing or bad setting, and never shows a value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  const faults = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  // The server speaks plain HTTP, so with https there is a proxy, whose address would pass for every caller's.
  if (given.PUBLIC_URL?.startsWith('https:') && !given.TRUSTED_PROXIES) {
    faults.push(
      'TRUSTED_PROXIES is not set: with an https PUBLIC_URL, give the number of proxies in front',
    );
  }
  if (!result.success || faults.length > 0) throw new Error(faults.join('\n'));
  return result.data;
}

import { z } from 'zod';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an https:// address' });
const wholeNumber = z.coerce.number('must be a whole number').int('must be a whole number').min(0);
const fingerprintList = z
  .string()
  .transform((list) => list.toUpperCase().split(/[\s,]+/))
  .pipe(
    z.array(
      z
        .string()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, such as AB:CD:…'),
    ),
  );

const settingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: 'must be a mysql:// address', abort: true })
    .refine((url) => new URL(url).pathname.length > 1, "must end with the database's name"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the address that sign-in codes come from'),
  AUTH_SECRET: z.string('must be at least 32 random characters').min(32),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')),
  PORT: wholeNumber.max(65535).default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: wholeNumber.default(0),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// address' })
    .optional(),
  SMS_GATEWAY_URL: webAddress.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintList.optional(),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** A blank setting counts as unset, as compose files and `.env` templates leave them. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(trimmed));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new SettingsError(['Settings are missing or wrong.', ...problems].join('\n  '));
}

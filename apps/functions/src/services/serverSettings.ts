import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

// A secret that was piped from a command ends with a line feed.
const textSchema = z.string('is missing').trim().min(1, 'is missing');
const domainSchema = textSchema
  .toLowerCase()
  .pipe(z.string().regex(z.regexes.domain, 'is not a domain name'));
const httpsUrlSchema = textSchema.pipe(z.url({ protocol: /^https$/, error: 'is not an https:// URL' }));
const relayUrlSchema = textSchema
  .pipe(z.url({ protocol: /^smtps?$/, hostname: /./, error: 'is not an smtp:// or smtps:// URL' }))
  .pipe(z.string().refine((url) => new URL(url).port !== '25', 'names port 25, which Google Cloud blocks'));

const settingSchemas = {
  REGION: textSchema,
  SERVICE_DOMAIN: domainSchema,
  MAIL_HOST: domainSchema,
  S3_BUCKET_URL: httpsUrlSchema,
  S3_REGION: textSchema,
  APNS_TOPIC: textSchema,
};

const secretSchemas = {
  INBOUND_MAIL_SECRET: textSchema.pipe(
    z.string().min(MIN_SECRET_LENGTH, `is shorter than ${MIN_SECRET_LENGTH} characters`),
  ),
  SMTP_RELAY_URL: relayUrlSchema,
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
  PUSH_GATEWAY_URL: httpsUrlSchema,
};

const serverSettingsSchema = z.object({ ...settingSchemas, ...secretSchemas });

export const SETTING_NAMES = Object.keys(settingSchemas);
export const SECRET_NAMES = Object.keys(secretSchemas);

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** The error names every invalid setting, and no value. */
export function parseServerSettings(environment: Record<string, string | undefined>): ServerSettings {
  const { data, error } = serverSettingsSchema.safeParse(environment);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`The server's settings are invalid; see docs/deployment.md\n${problems.join('\n')}`);
}

import { z } from 'zod';
import { emailAddressSchema } from '../emailAddress';
import { limits } from '../limits';

const DISPLAY_NAME_MAX_LENGTH = 80;
const DNS_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;

/** Names go into mail headers and lists, where a line break or a direction override would mislead. */
function createNameSchema(maxLength: number): z.ZodString {
  const lengthMessage = `Enter a name of 1 to ${maxLength} characters`;
  return z
    .string()
    .trim()
    .refine((name) => name.length > 0 && Array.from(name).length <= maxLength, lengthMessage)
    .regex(/^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u, 'Remove line breaks and hidden characters');
}

export const displayNameSchema = createNameSchema(DISPLAY_NAME_MAX_LENGTH);

/** The part of a member's address before the @. */
export const localPartSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(64, 'Use at most 64 characters')
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/, 'Use letters and digits, with dots or hyphens between them');

const subdomainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^(?=.{3,40}$)[a-z0-9]+(-[a-z0-9]+)*$/, 'Use 3 to 40 letters and digits, with hyphens between them');

function isDomainName(domain: string): boolean {
  const labels = domain.split('.');
  return (
    domain.length <= 180 &&
    labels.length >= 2 &&
    labels.every((label) => DNS_LABEL_PATTERN.test(label)) &&
    !/\.\d+$/.test(domain)
  );
}

const DOMAIN_MESSAGE = 'Enter a domain such as example.com';
const domainTextSchema = z.string().trim().toLowerCase();

export const mailDomainSchema = domainTextSchema.refine(isDomainName, DOMAIN_MESSAGE);

export const loginCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${limits.loginCodeLength}}$`), `Enter the ${limits.loginCodeLength}-digit code`);

export const signInFormSchema = z.object({ loginEmail: emailAddressSchema });
export const loginCodeFormSchema = z.object({ code: loginCodeSchema });

export const workspaceFormSchema = z.object({
  name: createNameSchema(limits.workspaceNameLength),
  subdomain: subdomainSchema,
  /** Empty for none. It stays unproven until an admin publishes its ownership record. */
  customDomain: domainTextSchema.refine((domain) => domain === '' || isDomainName(domain), DOMAIN_MESSAGE),
  displayName: displayNameSchema,
  localPart: localPartSchema,
  loginEmail: emailAddressSchema,
});

export const currentPassphraseSchema = z.string().min(1, 'Enter your passphrase');

export const newPassphraseSchema = z
  .string()
  .refine(
    (passphrase) => Array.from(passphrase.normalize('NFKC')).length >= limits.passphraseMinLength,
    `Use at least ${limits.passphraseMinLength} characters`,
  );

/** Add fields with `safeExtend`, which keeps the comparison. */
export const newPassphraseFormSchema = z
  .object({ passphrase: newPassphraseSchema, confirmation: z.string() })
  .refine(({ passphrase, confirmation }) => passphrase.normalize('NFKC') === confirmation.normalize('NFKC'), {
    path: ['confirmation'],
    message: 'The passphrases do not match',
  });

export const passphraseFormSchema = z.object({ passphrase: currentPassphraseSchema });

export type WorkspaceForm = z.infer<typeof workspaceFormSchema>;

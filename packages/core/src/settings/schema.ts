import { z } from 'zod';
import { recordSchema } from '../sync/document';
import { deviceSchema } from '../workspace/schema';

const SIGNATURE_MAX_LENGTH = 2000;

export const preferencesSchema = z.object({
  /** Plain text. */
  signature: z.string().max(SIGNATURE_MAX_LENGTH, `Use at most ${SIGNATURE_MAX_LENGTH} characters`),
  notifyMail: z.boolean(),
  notifyChat: z.boolean(),
  notifyReminders: z.boolean(),
});

/** `settings/{memberId}`. It exists only after the member's first change. */
export const settingsRecordSchema = recordSchema.extend(preferencesSchema.shape);

export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  signature: '',
  notifyMail: true,
  notifyChat: true,
  notifyReminders: true,
};

export const securityEventSchema = z.object({
  kind: z.enum([
    'device-verified',
    'passphrase-changed',
    'recovery-code-created',
    'recovery-code-used',
    'login-address-changed',
    'key-reset-requested',
    'key-reset-approved',
    'keys-reset',
  ]),
  /** Whose account it concerns. Admins also learn of another member's key reset. */
  memberId: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
});

/** `securityAlerts/{id}`. Written only by the server, so an attacker's device cannot withdraw one. */
export const securityAlertSchema = recordSchema.extend({
  ...securityEventSchema.shape,
  createdAt: z.number(),
  /** The reader's other devices at the time, which are the ones that show it. */
  audienceDeviceIds: z.array(z.string()),
});

export const deviceSummarySchema = deviceSchema
  .pick({ name: true, platform: true, createdAt: true, lastSeenAt: true })
  .extend({ id: z.string() });

export type DeviceSummary = z.infer<typeof deviceSummarySchema>;
export type SecurityEvent = z.infer<typeof securityEventSchema>;
export type SecurityAlert = z.infer<typeof securityAlertSchema>;

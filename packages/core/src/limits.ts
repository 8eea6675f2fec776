export const KB = 2 ** 10;
export const MB = 2 ** 20;
export const GB = 2 ** 30;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Enforced by the client and the server. */
export const limits = {
  attachmentBytesPerMessage: 25 * MB,
  inboundMessageBytes: 36 * MB,
  inboundPartCount: 1000,
  inboundPartDepth: 50,
  recipientsPerMessage: 100,
  outsideRecipientsPerHour: 500,
  scheduledSendMs: 30 * DAY_MS,
  fileBytes: 2 * GB,
  chunkBytes: 8 * MB,
  defaultQuotaBytes: 15 * GB,
  trashRetentionMs: 30 * DAY_MS,
  tombstoneRetentionMs: 90 * DAY_MS,
  chatMessageLength: 10_000,
  groupMemberCount: 100,
  noteBytes: 500 * KB,
  importFileBytes: 25 * MB,
  importRecordCount: 25_000,
  workspaceNameLength: 60,
  passphraseMinLength: 12,
  passphraseAttemptsPerHour: 10,
  loginCodeLength: 6,
  loginCodeLifetimeMs: 10 * MINUTE_MS,
  loginCodeAttempts: 5,
  loginCodesPerHour: 5,
  loginCodesPerDay: 20,
  pendingDeviceLifetimeMs: DAY_MS,
  approvedKeyResetDelayMs: DAY_MS,
  unapprovedKeyResetDelayMs: 7 * DAY_MS,
} as const;

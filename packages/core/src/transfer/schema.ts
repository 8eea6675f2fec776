import { z } from 'zod';
import { recordSchema } from '../sync/document';

export const MAX_SOURCE_NAME_LENGTH = 320;

const skipReasonSchema = z.enum(['too-large', 'unreadable', 'deleted', 'folder-unreadable']);

export const importReportSchema = z.object({
  /** From 0 to 1. */
  progress: z.number(),
  importedCount: z.int(),
  /** Messages that the mailbox has, or had until the member deleted them. */
  duplicateCount: z.int(),
  /** `examples` holds the first few subjects, or folder names. */
  skipped: z.array(z.object({ reason: skipReasonSchema, count: z.int(), examples: z.array(z.string()) })),
});

/** `mailImports/{ownerId}_{...}`, written only by the server. `uploading` exists only on the device. */
export const mailImportSchema = recordSchema.extend({
  ...importReportSchema.shape,
  sourceKind: z.enum(['imap', 'file']),
  /** The IMAP user or the file name. */
  sourceName: z.string(),
  /** The uploaded file. */
  blobId: z.string().nullable(),
  status: z.enum(['uploading', 'running', 'done', 'failed', 'cancelled']),
  /** An `ErrorCode`: why the status is `failed`, or `imap-throttled` while a running import waits. */
  errorCode: z.string().nullable(),
  startedAt: z.number(),
});

/** TLS is required with both: implicit on port 993, or by STARTTLS on port 143. */
export const imapAccountSchema = z.object({
  host: z
    .string()
    .trim()
    .toLowerCase()
    .max(253, 'This name is too long')
    .regex(z.regexes.domain, 'Enter a server name, such as imap.example.com'),
  security: z.enum(['tls', 'starttls']),
  user: z
    .string()
    .trim()
    .min(1, 'Enter your username')
    .max(MAX_SOURCE_NAME_LENGTH, 'This username is too long'),
  password: z.string().min(1, 'Enter your app password').max(1000, 'This password is too long'),
});

export type SkipReason = z.infer<typeof skipReasonSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
export type MailImport = z.infer<typeof mailImportSchema>;
export type ImapAccount = z.infer<typeof imapAccountSchema>;

export const EMPTY_REPORT: ImportReport = { progress: 0, importedCount: 0, duplicateCount: 0, skipped: [] };

export function getImportPath(importId: string): string {
  return `mailImports/${importId}`;
}

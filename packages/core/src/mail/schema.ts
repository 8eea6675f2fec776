import { z } from 'zod';
import { attachmentSchema } from '../blobs/schema';
import { blobReferenceSchema } from '../crypto/blob';
import { KB, SECOND_MS } from '../limits';
import { recordSchema } from '../sync/document';

export const MAIL_FOLDERS = ['inbox', 'snoozed', 'sent', 'drafts', 'archive', 'spam', 'trash'] as const;
export const UNDO_SEND_MS = 10 * SECOND_MS;
/** Of the JSON of a draft's content. */
export const MAX_DRAFT_BYTES = 500 * KB;

/** The record kinds in the associated data of a message's two encrypted items. */
export const SUMMARY_KIND = 'mailSummary';
export const BODY_KIND = 'mailBody';

const phishWarningSchema = z.object({
  /**
   * `name`: a member's or contact's name at another domain. `domain`: a look-alike of the workspace's
   * domain. `addressInName`: the display name holds another address. `ownDomain`: the workspace's own
   * domain without authentication.
   */
  kind: z.enum(['name', 'domain', 'addressInName', 'ownDomain']),
  /** The address that the sender is likely to be taken for. */
  expectedAddress: z.string(),
  expectedName: z.string().nullable(),
  memberId: z.string().nullable(),
  contactId: z.string().nullable(),
});

/** `contentId` is set only for an image that the body shows. */
const mailAttachmentSchema = attachmentSchema.extend({ contentId: z.string().nullable() });

export const mailBodySchema = z.object({
  bodyHtml: z.string(),
  attachments: z.array(mailAttachmentSchema),
  /** The Message-IDs of the earlier messages of the thread, oldest first. */
  references: z.array(z.string()),
  replyTo: z.array(z.string()),
  unsubscribe: z
    .object({ webUrl: z.string().nullable(), mailtoUrl: z.string().nullable(), isOneClick: z.boolean() })
    .nullable(),
  /** The text/calendar part. */
  calendar: z.object({ method: z.string(), text: z.string() }).nullable(),
});

/** The plaintext of `mailBodies/{messageId}`: the body, or a blob of it when that is too large. */
export const storedBodySchema = z.union([mailBodySchema, z.object({ bodyBlob: blobReferenceSchema })]);

export const draftContentSchema = z.object({
  /** The address to send as. Empty for the member's main address. */
  fromAddr: z.string().default(''),
  bodyHtml: z.string(),
  attachments: z.array(mailAttachmentSchema),
  references: z.array(z.string()),
  /** The quoted message is added when sending, so that an autosave does not upload it again. */
  quote: z
    .object({ messageId: z.string(), kind: z.enum(['reply', 'forward']), heading: z.string() })
    .nullable(),
});

/** The plaintext of a message's `cipherBody`: what a list needs. */
export const mailSummarySchema = z.object({
  snippet: z.string(),
  attachmentCount: z.int(),
  firstAttachmentName: z.string().nullable(),
  /** The author encrypted it to members only, and did not give the server its key. */
  isEndToEndEncrypted: z.boolean(),
  /** Stays while the message is queued, so that cancelling gives the draft back. */
  draft: draftContentSchema.nullable(),
});

/** The fields that a draft's document lacks. */
const optionalFieldsSchema = z.object({
  fromAddr: z.string().default(''),
  fromName: z.string().default(''),
  /** The Message-ID without angle brackets. */
  providerMessageId: z.string().default(''),
  authVerdict: z.enum(['pass', 'fail', 'none']).default('none'),
  /** DMARC passed, by one mechanism or both, or the sender is a member. */
  isAuthenticated: z.boolean().default(false),
  phishFlag: z.boolean().default(false),
  phishWarning: phishWarningSchema.nullable().default(null),
  /** The member's address that a received message was sent to, with its `+tag`. Empty when unknown. */
  deliveredTo: z.string().default(''),
  /** May name labels that were deleted since. */
  labelIds: z.array(z.string()).default([]),
  /** When a message in the folder `snoozed` returns to the inbox. */
  snoozedUntil: z.number().nullable().default(null),
  /** When it last returned. Lists sort it by this time. */
  snoozeEndedAt: z.number().nullable().default(null),
  /** When a queued message is sent. */
  sendAt: z.number().nullable().default(null),
  /** Who has not received a failed message. */
  failedRecipients: z.array(z.object({ address: z.string(), isPermanent: z.boolean() })).default([]),
});

export const MAIL_FIELD_DEFAULTS = optionalFieldsSchema.parse({});

/** `mailMessages/{ownerId}_{...}`. */
export const mailDocumentSchema = recordSchema.extend({
  folder: z.enum(MAIL_FOLDERS),
  status: z.enum(['draft', 'queued', 'sent', 'failed', 'received']),
  threadId: z.string(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  /** Only in the sender's own copy. */
  bcc: z.array(z.string()),
  subject: z.string(),
  receivedAt: z.number(),
  read: z.boolean(),
  starred: z.boolean(),
  /** The member who encrypted it, or `SERVER_AUTHOR_ID`. */
  authorId: z.string(),
  ...optionalFieldsSchema.shape,
});

/** `mailImageSenders/{id}`: remote images load without asking in this address's authenticated mail. */
export const imageSenderSchema = recordSchema.extend({ address: z.string() });

export type MailDocument = z.infer<typeof mailDocumentSchema>;
export type MailSummary = z.infer<typeof mailSummarySchema>;
export type MailBody = z.infer<typeof mailBodySchema>;
export type StoredBody = z.infer<typeof storedBodySchema>;
export type MailAttachment = z.infer<typeof mailAttachmentSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;
export type PhishWarning = z.infer<typeof phishWarningSchema>;
export type ImageSender = z.infer<typeof imageSenderSchema>;
export type MailFolder = MailDocument['folder'];
export type AuthVerdict = MailDocument['authVerdict'];
export type FailedRecipient = MailDocument['failedRecipients'][number];

/** A message on the device. Its body is read separately. */
export type MailMessage = MailDocument & MailSummary & { authorKeyId: string };

export function hasSenderWarning({
  authVerdict,
  phishFlag,
}: Pick<MailDocument, 'authVerdict' | 'phishFlag'>): boolean {
  return authVerdict === 'fail' || phishFlag;
}

export function getMessagePath(messageId: string): string {
  return `mailMessages/${messageId}`;
}

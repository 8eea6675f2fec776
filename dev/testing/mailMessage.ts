import { MAIL_FIELD_DEFAULTS, type MailMessage } from '@waxwing/core/mail/schema';

/** A decrypted, read and authenticated message in Maya's inbox. */
export function buildMailMessage(fields: Partial<MailMessage> = {}): MailMessage {
  const id = fields.id ?? 'maya_message';
  return {
    ...MAIL_FIELD_DEFAULTS,
    id,
    ownerId: 'maya',
    readerIds: ['maya'],
    updatedAt: 0,
    threadId: 'thread',
    folder: 'inbox',
    status: 'received',
    fromAddr: 'amir@khan.example',
    fromName: 'Amir Khan',
    to: ['maya@alder.waxwing.test'],
    cc: [],
    bcc: [],
    subject: 'Board pack',
    snippet: 'Draft two is ready',
    receivedAt: 1000,
    read: true,
    starred: false,
    providerMessageId: `${id}@khan.example`,
    authorId: 'server',
    authorKeyId: 'ephemeral',
    authVerdict: 'pass',
    isAuthenticated: true,
    isEndToEndEncrypted: false,
    attachmentCount: 0,
    firstAttachmentName: null,
    draft: null,
    ...fields,
  };
}

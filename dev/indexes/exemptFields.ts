const ENCRYPTED_ITEM_FIELDS = ['cipherBody', 'wrappedKeys'];
const CHAT_ITEM_FIELDS = ['cipherBody', 'ciphertexts'];

/**
 * Large text, maps and long arrays that no query reads. Firestore indexes each map key and array element,
 * bills for the entries, and refuses a document with more than 40,000 of them.
 */
export const exemptFieldsByCollection: Record<string, string[]> = {
  blobs: ['receivedChunkIndexes'],
  chatGroupEvents: CHAT_ITEM_FIELDS,
  chatMessages: CHAT_ITEM_FIELDS,
  chatReactions: CHAT_ITEM_FIELDS,
  contacts: ['notes'],
  eventDeliveries: ['publishedEvent', 'unsentMails', 'replyStamps'],
  events: [
    'description',
    'overrides',
    'excludedStartAts',
    'additionalStartAts',
    'responses',
    'invitees',
    'attendees',
  ],
  files: ENCRYPTED_ITEM_FIELDS,
  keyPins: ENCRYPTED_ITEM_FIELDS,
  mailBodies: [...ENCRYPTED_ITEM_FIELDS, 'fieldTimes'],
  mailImportJobs: ['source'],
  mailMessages: [...ENCRYPTED_ITEM_FIELDS, 'subject', 'to', 'cc', 'bcc'],
  mailOutbox: ['mail', 'headers', 'bodyKey'],
  notes: ENCRYPTED_ITEM_FIELDS,
  rateLimits: ['usedAt'],
  storageUsage: ['usedBytesByMember'],
};

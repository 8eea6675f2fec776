const ENCRYPTED_ITEM_FIELDS = ['cipherBody', 'wrappedKeys'];
const CHAT_ITEM_FIELDS = ['cipherBody', 'ciphertexts'];
/** An index on a field that only grows limits its collection to about 500 writes a second. */
const SEQUENTIAL_FIELDS = ['syncedAt', 'updatedAt'];

/**
 * Large text, maps and long arrays that need no index of their own. Firestore indexes each map key and
 * array element, bills for the entries, and refuses a document with over 40,000.
 */
export const exemptFieldsByCollection: Record<string, string[]> = {
  blobs: ['receivedChunkIndexes'],
  chatGroupEvents: CHAT_ITEM_FIELDS,
  chatMessages: [...CHAT_ITEM_FIELDS, ...SEQUENTIAL_FIELDS, 'sentAt'],
  chatReceipts: SEQUENTIAL_FIELDS,
  chatStates: SEQUENTIAL_FIELDS,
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
  mailBodies: [...ENCRYPTED_ITEM_FIELDS, ...SEQUENTIAL_FIELDS, 'fieldTimes'],
  mailImportJobs: ['source'],
  mailMessages: [...ENCRYPTED_ITEM_FIELDS, ...SEQUENTIAL_FIELDS, 'receivedAt', 'subject', 'to', 'cc', 'bcc'],
  mailOutbox: ['mail', 'headers', 'bodyKey'],
  notes: ENCRYPTED_ITEM_FIELDS,
  rateLimits: ['usedAt'],
  storageUsage: ['usedBytesByMember'],
};

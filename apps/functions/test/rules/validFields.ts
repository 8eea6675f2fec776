import { OWNER_ID } from '@waxwing/dev/testing/rulesTest';

// Fields that the rules accept from the owner.

export const ENCRYPTED = { cipherBody: 'AA==', wrappedKeys: {} };

export const DRAFT = {
  ...ENCRYPTED,
  status: 'draft',
  folder: 'drafts',
  threadId: 'thread',
  authorId: OWNER_ID,
  to: [],
  cc: [],
  bcc: [],
  subject: '',
  receivedAt: 1,
  read: true,
  starred: false,
};

export const FILE = {
  ...ENCRYPTED,
  kind: 'file',
  parentId: null,
  sizeBytes: 10,
  blobId: 'blob-1',
  trashedAt: null,
  sharedWith: [],
  authorId: OWNER_ID,
  needsReencryption: false,
};

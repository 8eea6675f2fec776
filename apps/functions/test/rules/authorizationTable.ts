import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@waxwing/core/errors';
import type { OperationAccess } from '@waxwing/core/operationContract';
import type { OperationInput, OperationName } from '@waxwing/core/operations';
import { TASK_DEFAULTS } from '@waxwing/core/tasks/schema';
import { FAKE_IMAP_ACCOUNT } from '@waxwing/dev/fakes/imapServer';
import type { SharedContent } from '@waxwing/dev/testing/sharedContent';

/** What exists in the workspace that the callers have no right to. */
export interface Target extends SharedContent {
  memberId: string;
  deviceId: string;
  email: string;
  invitedMemberId: string;
  /** The pending device that asked to reset the keys of `memberId`. */
  resetDeviceId: string;
  mailId: string;
  aliasId: string;
}

interface AuthorizationRow<Name extends OperationName = OperationName> {
  /** Written out, so that a change of the contract's access fails the test. */
  access: OperationAccess;
  /** Valid input that names the target's documents wherever the operation takes an id. */
  buildInput: (target: Target) => OperationInput<Name>;
  /** The outcome for an admin of another workspace. With `ok` it acts on their own, or on nothing. */
  outsiderOutcome: ErrorCode | 'ok';
}

const noInput = (): Record<string, never> => ({});
const verifier = Buffer.alloc(32).toString('base64');
const keyLock = { verifier, encryptedPrivateKey: 'AQ==' };
const lock = {
  ...keyLock,
  keySalt: { salt: Buffer.alloc(16).toString('base64'), N: 2 ** 17, r: 8 as const, p: 1 },
};
const newKeys = { publicKey: verifier, lock };
const encryptedItem = { cipherBody: 'AQ==', wrappedKeys: {} };
const profile = { displayName: 'Lena', localPart: 'lena', loginEmail: 'lena@outside.example' };
const workspaceForm = { ...profile, name: 'Birch', subdomain: 'birch', customDomain: '' };
const codeProof = { code: '000000', device: { id: randomUUID(), name: '', platform: '' } };
const byMemberId = ({ memberId }: Target): { memberId: string } => ({ memberId });
const byImportId = ({ memberId }: Target): { importId: string } => ({ importId: `${memberId}_import` });
const byEventId = ({ eventId }: Target): { eventId: string } => ({ eventId });

type Row<Name extends OperationName> = [
  access: OperationAccess,
  outsiderOutcome: AuthorizationRow['outsiderOutcome'],
  buildInput: AuthorizationRow<Name>['buildInput'],
];

const rows: { [Name in OperationName]?: Row<Name> } = {
  getServerTime: ['member', 'ok', noInput],

  getServiceDomain: ['public', 'ok', noInput],
  requestWorkspaceCode: ['public', 'ok', () => workspaceForm],
  createWorkspace: [
    'public',
    'code-expired',
    () => ({ ...workspaceForm, ...codeProof, loginEmail: 'no-code@outside.example' }),
  ],
  requestLoginCode: ['public', 'ok', () => ({ loginEmail: 'nobody@outside.example' })],
  verifyLoginCode: [
    'public',
    'code-expired',
    () => ({ ...codeProof, loginEmail: 'no-code@outside.example' }),
  ],
  checkDeviceRevoked: ['public', 'ok', ({ deviceId }) => ({ deviceId })],
  finishSignOut: ['public', 'no-access', ({ deviceId }) => ({ deviceId, signOutToken: randomUUID() })],
  getKeySalt: ['pending', 'ok', noInput],
  setUpKeys: ['pending', 'keys-already-set-up', () => newKeys],
  verifyDevice: [
    'pending',
    'passphrase-incorrect',
    ({ deviceId }) => ({ secret: 'passphrase', verifier, previousDeviceId: deviceId }),
  ],
  getKeyReset: ['pending', 'ok', noInput],
  requestKeyReset: ['pending', 'invalid-input', noInput],
  completeKeyReset: ['pending', 'key-reset-not-ready', () => newKeys],
  signOutDevice: ['pending', 'ok', noInput],

  getAccountSecurity: ['member', 'ok', noInput],
  setDisplayName: ['member', 'ok', () => ({ displayName: 'Outsider', editedAt: Date.now() })],
  listDevices: ['member', 'ok', noInput],
  revokeDevice: ['member', 'not-found', ({ deviceId }) => ({ deviceId })],
  requestPassphraseCode: ['member', 'ok', noInput],
  setPassphrase: [
    'member',
    'passphrase-incorrect',
    () => ({ lock, proof: { secret: 'passphrase', verifier } }),
  ],
  setRecoveryCode: ['member', 'passphrase-incorrect', () => ({ verifier, lock: keyLock })],
  requestLoginAddressCode: [
    'member',
    'passphrase-incorrect',
    () => ({ verifier, loginEmail: profile.loginEmail }),
  ],
  changeLoginAddress: [
    'member',
    'passphrase-incorrect',
    () => ({ verifier, loginEmail: profile.loginEmail, code: '000000', requestId: randomUUID() }),
  ],
  cancelKeyReset: ['member', 'ok', noInput],
  deleteAccount: ['member', 'passphrase-incorrect', () => ({ verifier })],

  inviteMember: ['admin', 'invalid-input', ({ memberId }) => ({ ...profile, role: 'admin', memberId })],
  resendInvitation: ['admin', 'not-found', ({ invitedMemberId }) => ({ memberId: invitedMemberId })],
  cancelInvitation: ['admin', 'not-found', ({ invitedMemberId }) => ({ memberId: invitedMemberId })],
  setMemberRole: ['admin', 'not-found', ({ memberId }) => ({ memberId, role: 'admin' })],
  removeMember: ['admin', 'not-found', byMemberId],
  eraseRemovedMember: ['admin', 'not-found', byMemberId],
  listMemberAccounts: ['admin', 'ok', noInput],
  listMemberDevices: ['admin', 'not-found', byMemberId],
  revokeMemberDevice: ['admin', 'not-found', ({ memberId, deviceId }) => ({ memberId, deviceId })],
  approveKeyReset: [
    'admin',
    'not-found',
    ({ memberId, resetDeviceId }) => ({ memberId, deviceId: resetDeviceId }),
  ],
  declineKeyReset: ['admin', 'not-found', byMemberId],
  setMailDomain: ['admin', 'domain-not-allowed', ({ email }) => ({ domain: email.replace(/.*@/, '') })],
  checkMailDomain: ['admin', 'ok', noInput],
  listAuditEntries: ['admin', 'ok', () => ({ afterId: null })],

  reserveBlob: ['member', 'no-access', ({ blobId }) => ({ blobId, sizeBytes: 15, replacedBlobId: blobId })],
  holdBlobs: [
    'member',
    'no-access',
    ({ blobId }) => ({ holder: `files/${randomUUID()}`, blobIds: [blobId] }),
  ],
  releaseBlobs: ['member', 'no-access', ({ fileId }) => ({ holder: `files/${fileId}` })],

  sendMail: [
    'member',
    'not-found',
    ({ mailId, blobId }) => ({
      messageId: mailId,
      sendId: randomUUID(),
      sendAt: 0,
      envelope: { to: ['amir@outside.example'], cc: [], bcc: [], subject: '', references: [] },
      summary: encryptedItem,
      body: encryptedItem,
      bodyKey: verifier,
      attachmentBlobIds: [blobId],
      bodyBlobId: null,
    }),
  ],
  cancelMail: ['member', 'ok', ({ mailId }) => ({ messageId: mailId })],
  deleteMail: ['member', 'ok', ({ mailId }) => ({ messageIds: [mailId] })],
  endSnoozes: ['member', 'ok', () => ({ endAt: 0 })],
  saveMailAlias: [
    'admin',
    'not-found',
    ({ aliasId, memberId }) => ({
      aliasId,
      alias: { kind: 'alias', localPart: 'info', groupName: '', memberIds: [memberId] },
    }),
  ],
  deleteMailAlias: ['admin', 'not-found', ({ aliasId }) => ({ aliasId })],
  recheckMailSender: ['member', 'ok', () => ({ address: 'amir@outside.example' })],

  registerPushToken: ['member', 'ok', () => ({ token: 'outsider-token' })],
  createDirectConversation: ['member', 'not-found', byMemberId],
  changeGroup: [
    'member',
    'not-in-conversation',
    ({ groupId }) => ({
      conversationId: groupId,
      clientId: randomUUID(),
      sequence: 2,
      change: { kind: 'renamed', title: 'Renamed' },
      cipherBody: 'AQ==',
      ciphertexts: {},
    }),
  ],
  acknowledgeChatMessages: [
    'member',
    'ok',
    ({ groupId, chatMessageId }) => ({
      conversationId: groupId,
      status: 'read',
      messageIds: [chatMessageId],
      until: 1,
    }),
  ],
  setConversationMuted: [
    'member',
    'not-in-conversation',
    ({ groupId }) => ({ conversationId: groupId, isMuted: true, editedAt: Date.now() }),
  ],

  publishEvent: ['member', 'no-access', byEventId],
  respondToEvent: [
    'member',
    'ok',
    ({ eventId }) => ({ eventId, response: 'accepted', requestId: randomUUID(), editedAt: Date.now() }),
  ],
  setInviteeReminder: ['member', 'ok', ({ eventId }) => ({ eventId, reminderMin: 5, editedAt: Date.now() })],
  leaveEvent: ['member', 'ok', byEventId],

  createTask: [
    'member',
    'no-access',
    ({ listId }) => ({
      taskId: randomUUID(),
      fields: { ...TASK_DEFAULTS, listId, title: 'Added', source: null, createdAt: 1 },
      editedAt: Date.now(),
    }),
  ],
  updateTask: [
    'member',
    'no-access',
    ({ taskId }) => ({ taskId, fields: { title: 'Changed' }, editedAt: Date.now() }),
  ],
  deleteTask: ['member', 'no-access', ({ taskId }) => ({ taskId })],
  shareTaskList: [
    'member',
    'no-access',
    ({ listId, memberId }) => ({ listId, addedIds: [], removedIds: [memberId] }),
  ],
  deleteTaskList: ['member', 'no-access', ({ listId }) => ({ listId })],

  rewriteFile: [
    'member',
    'no-access',
    ({ fileId, blobId }) => ({
      ...encryptedItem,
      fileId,
      blobId,
      baseRevision: 2,
      parentId: null,
      sharedWith: [],
    }),
  ],
  unshareFile: ['member', 'no-access', ({ fileId, memberId }) => ({ fileId, memberId })],
  deleteFile: ['member', 'no-access', ({ fileId }) => ({ fileId })],

  searchMail: [
    'member',
    'ok',
    () => ({ query: { phrases: [], senders: [], recipients: [], startAt: 0, endAt: null }, cursor: null }),
  ],
  startImapImport: [
    'member',
    'no-access',
    (target) => ({ ...byImportId(target), account: FAKE_IMAP_ACCOUNT }),
  ],
  startFileImport: [
    'member',
    'no-access',
    (target) => ({
      ...byImportId(target),
      fileName: '',
      folderName: '',
      blob: { blobId: target.blobId, key: '', sizeBytes: 1 },
    }),
  ],
  cancelMailImport: ['member', 'no-access', byImportId],
};

export const authorizationTable = Object.entries(rows).map(
  ([name, [access, outsiderOutcome, buildInput]]): AuthorizationRow & { name: OperationName } => ({
    name: name as OperationName,
    access,
    outsiderOutcome,
    buildInput,
  }),
);

import { randomUUID } from 'node:crypto';
import type { InvitationForm } from '@waxwing/core/admin/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/core/limits';
import { getSubjects, resetBackend, waitForStatus } from '@waxwing/dev/testing/accountSteps';
import { startDirectCaller, type DirectCaller } from '@waxwing/dev/testing/directCaller';
import { findDocumentsMentioning } from '@waxwing/dev/testing/firestoreDump';
import { receiveMail, waitForMailStatus, writeDraft } from '@waxwing/dev/testing/mail';
import { createSharedContent, type SharedContent } from '@waxwing/dev/testing/sharedContent';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import {
  addMember,
  createTestWorkspace,
  startPendingDevice,
  TEST_PASSPHRASE,
} from '@waxwing/dev/testing/testWorkspace';
import { filesFeature } from '@waxwing/functions/files/feature';
import { doc, getDocFromServer } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

let maya: MemberDevice;
let dana: MemberDevice;

async function createTeam(): Promise<void> {
  await resetBackend(backend);
  [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] })).devices;
}

function buildInvitation(fields: Partial<InvitationForm> = {}): InvitationForm {
  const localPart = `lena-${randomUUID().slice(0, 8)}`;
  return {
    displayName: 'Lena Moreau',
    localPart,
    loginEmail: `${localPart}@moreau.example`,
    role: 'member',
    ...fields,
  };
}

async function loadField(documentPath: string, fieldName: string): Promise<unknown> {
  return (await backend.firestore.doc(documentPath).get()).get(fieldName);
}

describe('invitations', () => {
  beforeAll(createTeam);

  it('mails a link that opens sign-in', async () => {
    await maya.session.admin.inviteMember(buildInvitation({ loginEmail: 'Lena@Link.example' }));

    expect(backend.smtpSink.getMessagesTo('lena@link.example')[0]?.parsed.text).toContain(
      'waxwing://sign-in?loginEmail=lena%40link.example',
    );
  });

  it('refuses an address that is taken', async () => {
    await expect(
      maya.session.admin.inviteMember(buildInvitation({ localPart: 'Dana' })),
    ).rejects.toMatchObject({ code: 'address-taken' });
  });

  it('refuses the login address of a member', async () => {
    const { loginEmail } = dana.account;

    await expect(maya.session.admin.inviteMember(buildInvitation({ loginEmail }))).rejects.toMatchObject({
      code: 'already-invited',
    });
  });

  it('keeps the member when the mail fails, so that it can be resent', async () => {
    const invitation = buildInvitation();
    const memberId = randomUUID();
    backend.smtpSink.failTemporarily(1);
    await expect(maya.session.admin.inviteMember(invitation, memberId)).rejects.toMatchObject({
      code: 'invitation-not-delivered',
    });

    await maya.session.api.callOperation('resendInvitation', { memberId });

    expect(getSubjects(backend, invitation.loginEmail)).toEqual(['Join Alder Works on Waxwing']);
  });

  it('signs out an invitee whose invitation is cancelled', async () => {
    const invitation = buildInvitation();
    const memberId = await maya.session.admin.inviteMember(invitation);
    const device = await startPendingDevice(backend, invitation.loginEmail);

    await maya.session.admin.cancelInvitation(memberId);

    expect(await waitForStatus(device, 'signedOut')).toMatchObject({ reason: 'revoked' });
  });

  it('frees the addresses of a cancelled invitation', async () => {
    const invitation = buildInvitation();
    await maya.session.admin.cancelInvitation(await maya.session.admin.inviteMember(invitation));

    const memberId = await maya.session.admin.inviteMember(invitation);

    expect(maya.session.members.get(memberId)?.status).toBe('invited');
  });

  it('does not remove someone who joined before the cancellation', async () => {
    await expect(maya.session.admin.cancelInvitation(dana.account.memberId)).rejects.toMatchObject({
      code: 'invitation-accepted',
    });
  });

  it('does not stop the invitee from creating a workspace of their own', async () => {
    await maya.session.admin.inviteMember(buildInvitation({ loginEmail: 'lena@moreau-studio.example' }));
    await createTestWorkspace(backend, {
      name: 'Moreau Studio',
      subdomain: 'moreau-studio',
      members: ['Lena Moreau'],
    });

    const { client } = await startPendingDevice(backend, 'lena@moreau-studio.example');

    expect(client.store.getState()).toMatchObject({ workspaceName: 'Moreau Studio' });
  });
});

describe('the last admin', () => {
  beforeAll(async () => {
    await createTeam();
    // An invited admin may never join, and so does not count.
    await maya.session.admin.inviteMember(buildInvitation({ role: 'admin' }));
  });

  it.each([
    ['be demoted', () => maya.session.admin.setMemberRole(maya.account.memberId, 'member')],
    ['be removed', () => maya.session.admin.removeMember(maya.account.memberId)],
    ['delete their account', () => maya.client.credentials.deleteAccount(TEST_PASSPHRASE)],
  ])('cannot %s', async (_title, request) => {
    await expect(request()).rejects.toMatchObject({ code: 'last-admin' });
  });

  it('remains when two admins demote each other at once', async () => {
    await maya.session.admin.setMemberRole(dana.account.memberId, 'admin');

    const results = await Promise.allSettled([
      maya.session.admin.setMemberRole(dana.account.memberId, 'member'),
      dana.session.admin.setMemberRole(maya.account.memberId, 'member'),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('the audit log', () => {
  beforeAll(createTeam);

  it('lists who did what, newest first', async () => {
    const { admin, api } = maya.session;
    const { deviceId, memberId } = dana.session.identity;
    await admin.setMemberRole(memberId, 'admin');
    await api.callOperation('revokeMemberDevice', { memberId, deviceId });

    const { entries } = await api.callOperation('listAuditEntries', { afterId: null });

    expect(entries.slice(0, 4)).toMatchObject([
      { kind: 'device-revoked', actorId: maya.account.memberId, subject: memberId },
      { kind: 'member-promoted', actorId: maya.account.memberId, subject: memberId },
      { kind: 'member-joined', actorId: memberId },
      { kind: 'member-invited', subject: memberId },
    ]);
  });

  it('continues after an entry', async () => {
    const { api } = maya.session;
    const [newest, ...older] = (await api.callOperation('listAuditEntries', { afterId: null })).entries;

    expect(await api.callOperation('listAuditEntries', { afterId: newest?.id ?? null })).toEqual({
      entries: older,
      hasMore: false,
    });
  });
});

describe('a removed member, after a cleanup job that crashed half-way', () => {
  let content: SharedContent;
  let oldToken: DirectCaller;

  beforeAll(async () => {
    await createTeam();
    content = await createSharedContent(dana, maya);
    const draft = await writeDraft(dana, { to: ['amir@scheduled.example'], subject: 'Later' });
    await dana.session.mail.outbox.send(draft, { sendAt: Date.now() + HOUR_MS });
    await dana.waitUntilReplayed();
    await waitForMailStatus(dana, draft.id, 'queued');
    oldToken = await startDirectCaller(backend, dana.session.identity);

    vi.spyOn(filesFeature, 'removeMember').mockRejectedValueOnce(new Error('The instance crashed'));
    await maya.session.admin.removeMember(dana.account.memberId);
    await backend.advanceTime(MINUTE_MS);
    backend.clock.offsetMs = 0;
  });

  it('has their device erased', async () => {
    expect(await waitForStatus(dana, 'signedOut')).toMatchObject({ reason: 'revoked' });
  });

  it('has their refresh tokens revoked', async () => {
    const { tokensValidAfterTime = '', metadata } = await backend.services.auth.getUser(
      dana.account.memberId,
    );

    expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(Date.parse(metadata.creationTime));
  });

  it('reads no document with an ID token from before', async () => {
    const paths = Object.keys(await findDocumentsMentioning(backend.firestore, dana.account.workspaceId));

    const results = await Promise.allSettled(
      paths.map((path) => getDocFromServer(doc(oldToken.firestore, path))),
    );

    const readablePaths = paths.filter((_path, index) => results[index]?.status === 'fulfilled');
    expect(readablePaths).toEqual([expect.stringMatching(/^devices\//)]);
  });

  it('reads no blob with an ID token from before', async () => {
    const response = await fetch(`${backend.functionsUrl}/handleBlobRequest/${content.blobId}/0`, {
      headers: oldToken.headers,
    });

    expect([401, 403]).toContain(response.status);
  });

  it('is removed from their groups', async () => {
    expect(await loadField(`conversations/${content.groupId}`, 'memberIds')).toEqual([maya.account.memberId]);
  });

  it('is unassigned from their tasks', async () => {
    expect(await loadField(`tasks/${content.taskId}`, 'assigneeId')).toBeNull();
  });

  it('leaves their task list to a remaining reader', async () => {
    expect(await loadField(`taskLists/${content.listId}`, 'ownerId')).toBe(maya.account.memberId);
  });

  it('leaves their file to a remaining reader, who gives it a new key', async () => {
    const loadBlobId = (): Promise<unknown> => loadField(`files/${content.fileId}`, 'blobId');

    await expect.poll(loadBlobId).not.toBe(content.blobId);

    expect(await loadField(`files/${content.fileId}`, 'readerIds')).toEqual([maya.account.memberId]);
  });

  it('receives no mail', async () => {
    await expect(
      backend.deliverMail({ from: 'amir@outside.example', to: dana.account.email, text: 'Hello' }),
    ).rejects.toThrow(/55\d/);
  });

  it('sends no scheduled mail', async () => {
    await backend.advanceTime(2 * HOUR_MS);

    expect(getSubjects(backend, 'amir@scheduled.example')).toEqual([]);
  });

  it('can have their remaining data erased', async () => {
    await maya.session.api.callOperation('eraseRemovedMember', { memberId: dana.account.memberId });
    await backend.jobs.runDueJobs();

    expect(
      (await backend.firestore.collection('mailMessages').where('ownerId', '==', dana.account.memberId).get())
        .size,
    ).toBe(0);
  });
});

describe('a cleanup whose job was never scheduled', () => {
  it('is resumed by the daily purge', async () => {
    await createTeam();
    const listId = await dana.session.tasks.createList('Launch');
    await dana.session.tasks.shareList(listId, [maya.account.memberId]);
    await dana.waitUntilReplayed();
    vi.spyOn(backend.jobs, 'scheduleJob').mockRejectedValueOnce(new Error('The queue is unavailable'));
    await expect(maya.session.admin.removeMember(dana.account.memberId)).rejects.toMatchObject({
      code: 'internal',
    });

    await backend.purgeExpiredData();
    await backend.jobs.runDueJobs();

    expect(await loadField(`taskLists/${listId}`, 'ownerId')).toBe(maya.account.memberId);
  });
});

describe('a deleted account', () => {
  let content: SharedContent;

  beforeAll(async () => {
    await createTeam();
    content = await createSharedContent(dana, maya);
    await receiveMail(backend, dana, { from: 'amir@outside.example', subject: 'Private subject' });
    await dana.client.credentials.deleteAccount(TEST_PASSPHRASE);
    await backend.jobs.runDueJobs();
  });

  it('needs the passphrase', async () => {
    await expect(maya.client.credentials.deleteAccount('not the passphrase')).rejects.toMatchObject({
      code: 'passphrase-incorrect',
    });
  });

  it('is signed out', () => {
    expect(dana.client.store.getState()).toMatchObject({ status: 'signedOut' });
  });

  it('leaves neither its mail nor its addresses on the server', async () => {
    for (const text of ['Private subject', dana.account.loginEmail, dana.account.email]) {
      expect(await findDocumentsMentioning(backend.firestore, text)).toEqual({});
    }
  });

  it('has its chat messages removed from the others’ devices', async () => {
    await expect.poll(() => maya.session.chat.messages.get(content.chatMessageId)).toBeUndefined();
  });

  it('leaves what it shared', async () => {
    for (const path of [
      `files/${content.fileId}`,
      `tasks/${content.taskId}`,
      `conversations/${content.groupId}`,
    ]) {
      expect(await loadField(path, 'deletedAt'), path).toBeNull();
    }
  });
});

describe('the workspace of a deleted last member', () => {
  beforeAll(async () => {
    await resetBackend(backend);
    [maya] = (await createTestWorkspace(backend, { subdomain: 'closing' })).devices;
    dana = await addMember(maya, 'Dana Whitfield');
    await createSharedContent(maya, dana);
    await maya.session.admin.removeMember(dana.account.memberId);
    await maya.session.admin.inviteMember(buildInvitation());
    await maya.client.credentials.deleteAccount(TEST_PASSPHRASE);
    await backend.advanceTime(DAY_MS);
    await backend.purgeExpiredData();
  });

  it('leaves only the revoked devices and the reserved subdomain', async () => {
    const documents = await findDocumentsMentioning(backend.firestore, maya.account.workspaceId);

    const remainingPaths = Object.keys(documents).filter((path) => documents[path]?.status !== 'revoked');
    expect(remainingPaths).toEqual(['mailDomains/closing.waxwing.example']);
  });

  it('frees the login address for a new workspace', async () => {
    const form = {
      name: 'Next',
      subdomain: 'next',
      customDomain: '',
      displayName: 'Maya',
      localPart: 'maya',
      loginEmail: maya.account.loginEmail,
    };
    await maya.client.requestWorkspaceCode(form);

    await maya.client.createWorkspace(form, (await backend.getLoginCodes(form.loginEmail)).at(-1) ?? '');

    expect(maya.client.store.getState()).toMatchObject({ status: 'needsKeySetup', workspaceName: 'Next' });
  });
});

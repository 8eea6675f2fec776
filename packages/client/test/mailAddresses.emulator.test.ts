import { randomUUID } from 'node:crypto';
import { proveDomain } from '@waxwing/dev/testing/customDomain';
import { sendMail, waitForMail, writeDraft } from '@waxwing/dev/testing/mail';
import { createAlias } from '@waxwing/dev/testing/mailAliases';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, describe, expect, it } from 'vitest';

const AMIR = 'amir@khan.example';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const [maya, dana, yuki] = (
  await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield', 'Yuki Sato'] })
).devices;
const billing = await createAlias(maya, { localPart: 'billing', members: [dana] });
const info = await createAlias(maya, { localPart: 'info', members: [dana, yuki], groupName: 'Alder Works' });

function deliverTo(to: string, subject: string): Promise<unknown> {
  return backend.deliverMail({ from: AMIR, to, subject, text: 'Hello' });
}

async function replyToOutside(device: MemberDevice, address: string): Promise<unknown> {
  const subject = randomUUID();
  await deliverTo(address, subject);
  const original = await waitForMail(device, subject);
  await sendMail(device, await device.session.mail.drafts.createReply(original.id, 'replyAll', 'today'));
  const { parsed, recipients } = await waitUntil(() =>
    backend.smtpSink.messages.find((mail) => mail.parsed.subject === `Re: ${subject}`),
  );
  return { from: parsed.from, recipients };
}

async function removeNewMember(
  name: string,
  prepare?: (member: MemberDevice) => Promise<unknown>,
): Promise<string> {
  const member = await addMember(maya, name);
  await prepare?.(member);
  await member.stop();
  await maya.session.admin.removeMember(member.account.memberId);
  await backend.jobs.runDueJobs();
  return member.account.email;
}

describe('receiving', () => {
  it('delivers mail to a +tag address and records the tag', async () => {
    const address = maya.account.email.replace('@', '+shop@');

    await deliverTo(address, 'Tagged');

    expect((await waitForMail(maya, 'Tagged')).deliveredTo).toBe(address);
  });

  it('refuses a tag on an unknown address', () =>
    expect(deliverTo(info.address.replace('info', 'nobody+info'), 'Unknown')).rejects.toMatchObject({
      responseCode: 550,
    }));

  it('delivers a group’s mail to each of its members', async () => {
    await deliverTo(info.address, 'For the group');

    const copies = await Promise.all([dana, yuki].map((device) => waitForMail(device, 'For the group')));

    expect(copies.map(({ deliveredTo }) => deliveredTo)).toEqual([info.address, info.address]);
  });

  it('encrypts a member’s mail to an alias end to end', async () => {
    await sendMail(maya, { to: [billing.address], subject: 'To the alias' });

    expect((await waitForMail(dana, 'To the alias')).isEndToEndEncrypted).toBe(true);
  });

  it('does not mark a member’s mail to a group as end-to-end encrypted', async () => {
    await sendMail(maya, { to: [info.address], subject: 'To the group' });

    expect((await waitForMail(yuki, 'To the group')).isEndToEndEncrypted).toBe(false);
  });
});

describe('replying', () => {
  it.each([
    ['an alias', billing.address, 'Dana Whitfield'],
    ['a group', info.address, 'Alder Works'],
    ['a tag', dana.account.email.replace('@', '+shop@'), 'Dana Whitfield'],
  ])('answers mail to %s from that address, and only to the sender', async (_name, address, name) => {
    expect(await replyToOutside(dana, address)).toEqual({ from: { address, name }, recipients: [AMIR] });
  });
});

describe('sending as another address', () => {
  it('is refused on the device for a group that one is not in', async () => {
    const draft = await writeDraft(maya, { fromAddr: info.address, to: [AMIR] });

    await expect(maya.session.mail.outbox.send(draft)).rejects.toMatchObject({
      code: 'mail-sender-not-allowed',
    });
  });

  it.each([
    ['a group that one is not in', info.address],
    ['another member', dana.account.email],
    ['an outside address', AMIR],
  ])('is refused by the server for %s', async (_name, fromAddr) => {
    const draft = await writeDraft(maya, { to: [AMIR] });
    await maya.session.mail.drafts.save(draft);
    await maya.waitUntilReplayed();
    const item = { cipherBody: 'AQ==', wrappedKeys: {} };

    const request = maya.session.api.callOperation('sendMail', {
      messageId: draft.id,
      sendId: randomUUID(),
      sendAt: 0,
      envelope: { ...draft, fromAddr },
      summary: item,
      body: item,
      bodyKey: 'AQ==',
      attachmentBlobIds: [],
      bodyBlobId: null,
    });

    await expect(request).rejects.toMatchObject({ code: 'mail-sender-not-allowed' });
  });
});

describe('an admin', () => {
  it.each(['dana', 'info'])('cannot take the address %s@, which is in use', (localPart) =>
    expect(createAlias(maya, { localPart, members: [maya] })).rejects.toMatchObject({
      code: 'address-taken',
    }),
  );

  it('cannot route an address to a member of another workspace', async () => {
    const [outsider] = (await createTestWorkspace(backend)).devices;
    await outsider.stop();

    await expect(createAlias(maya, { localPart: 'leak', members: [outsider] })).rejects.toMatchObject({
      code: 'mail-recipient-unavailable',
    });
  });

  it('ends delivery by deleting an alias', async () => {
    const { aliasId, address } = await createAlias(maya, { localPart: 'press', members: [dana] });

    await maya.session.mail.aliases.remove(aliasId);

    await expect(deliverTo(address, 'Deleted')).rejects.toMatchObject({ responseCode: 550 });
  });

  it('gives a removed member’s address to someone else', async () => {
    const address = await removeNewMember('Lena Moreau');
    await createAlias(maya, { localPart: 'lena', members: [dana] });

    await deliverTo(address, 'For Lena');

    expect((await waitForMail(dana, 'For Lena')).deliveredTo).toBe(address);
  });

  it('removes a removed member from their groups', async () => {
    await removeNewMember('Omar Aziz', (omar) =>
      createAlias(maya, { localPart: 'sales', members: [omar, dana], groupName: 'Sales' }),
    );

    await expect
      .poll(() => maya.session.mail.aliases.findByAddress(info.address.replace('info', 'sales'))?.memberIds)
      .toEqual([dana.account.memberId]);
  });

  it('keeps aliases when the workspace gets its own domain', async () => {
    const [admin] = (await createTestWorkspace(backend)).devices;
    await createAlias(admin, { localPart: 'hello', members: [admin] });
    await proveDomain(admin, backend.dns, 'elm.example');

    await deliverTo('hello@elm.example', 'New domain');

    expect((await waitForMail(admin, 'New domain')).folder).toBe('inbox');
  });
});

import { randomUUID } from 'node:crypto';

import { limits, MB } from '@waxwing/core/limits';
import type { OperationInput } from '@waxwing/core/operations';
import {
  loadOutboxEntry,
  sendMail,
  waitForMail,
  waitForMailStatus,
  writeDraft,
} from '@waxwing/dev/testing/mail';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import type { MemberDevice } from '@waxwing/dev/testing/testDevice';
import { addDevice, addMember, createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { mailFeature } from '@waxwing/functions/mail/feature';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const AMIR = 'amir@northwind.example';

const backend = await startTestBackend();
const [maya, dana] = (await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] }))
  .devices;
afterAll(() => backend.stop());

describe('drafts', () => {
  let secondDevice: MemberDevice;
  beforeAll(async () => {
    secondDevice = await addDevice(dana);
  });

  it('open with every field on another device, attachments included', async () => {
    const file = await dana.createLocalFile('notes.txt', Buffer.from('Notes'));
    const attachments = await dana.session.mail.drafts.uploadAttachments({ attachments: [] }, [file]);
    const draft = await writeDraft(dana, {
      to: [AMIR],
      bcc: ['half-typed'],
      subject: 'Shared',
      bodyHtml: '<p>Hi</p>',
      attachments,
    });
    await dana.session.mail.drafts.save(draft);
    await waitForMail(secondDevice, 'Shared');

    const opened = await secondDevice.session.mail.drafts.open(draft.id);

    expect(opened).toEqual(draft);
    const contents = await Promise.all(
      opened.attachments.map(({ blob }) => secondDevice.session.blobs.downloadBytes(blob)),
    );
    expect(contents.map((bytes) => Buffer.from(bytes).toString())).toEqual(['Notes']);
  });

  it('keep an offline edit as a new draft when another device sent the original', async () => {
    const draft = await writeDraft(dana, { to: [AMIR], subject: 'Raced' });
    await dana.session.mail.drafts.save(draft);
    await waitForMail(secondDevice, 'Raced');
    secondDevice.goOffline();
    await secondDevice.session.mail.drafts.save({ ...draft, subject: 'Raced, edited' });
    await sendMail(dana, draft);

    secondDevice.goOnline();

    expect(await waitForMail(dana, 'Raced, edited')).toMatchObject({ status: 'draft' });
  });

  it('start with the signature, as text', async () => {
    await maya.session.settings.update({ signature: 'Maya <Design>' });

    expect((await maya.session.mail.drafts.create()).bodyHtml).toBe(
      '<p></p><p></p><p>Maya &lt;Design&gt;</p>',
    );
  });

  it('refuse attachments over 25 MB in total', async () => {
    const file = await dana.createLocalFile('big.bin', new Uint8Array(25 * MB + 1));

    const uploading = dana.session.mail.drafts.uploadAttachments({ attachments: [] }, [file]);

    await expect(uploading).rejects.toMatchObject({ code: 'mail-attachments-too-large' });
  });
});

describe('a retry with a corrected address', () => {
  async function retryWithCorrection(subject: string, correctedAddress: string): Promise<string[][]> {
    const refusedAddress = 'typo@northwind.example';
    backend.smtpSink.refusedRecipients.add(refusedAddress);
    const { id } = await sendMail(dana, { to: [AMIR], bcc: [refusedAddress], subject });
    await dana.session.mail.outbox.retry(id, new Map([[refusedAddress, correctedAddress]]));
    await waitForMailStatus(dana, id, 'sent');
    return backend.smtpSink.messages
      .filter(({ parsed }) => parsed.subject === subject)
      .map(({ recipients }) => recipients);
  }

  it('goes to that address alone', async () => {
    expect(await retryWithCorrection('Typo', 'lena@northwind.example')).toEqual([
      [AMIR],
      ['lena@northwind.example'],
    ]);
  });

  it('sends nothing when that address already has the message', async () => {
    expect(await retryWithCorrection('Named twice', AMIR)).toEqual([[AMIR]]);
  });
});

describe('the server, given a draft to send,', () => {
  function buildRequest(messageId: string, to: string[]): OperationInput<'sendMail'> {
    const item = { cipherBody: 'AA==', wrappedKeys: {} };
    return {
      messageId,
      sendId: randomUUID(),
      sendAt: Date.now() + limits.scheduledSendMs / 2,
      envelope: { to, cc: [], bcc: [], subject: '', references: [] },
      summary: item,
      body: item,
      bodyKey: 'AA==',
      attachmentBlobIds: [],
      bodyBlobId: null,
    };
  }

  async function saveDraft(device: MemberDevice): Promise<string> {
    const draft = await writeDraft(device, {});
    await device.session.mail.drafts.save(draft);
    await device.waitUntilReplayed();
    return draft.id;
  }

  it('does not let a member send another member’s draft', async () => {
    const request = buildRequest(await saveDraft(maya), [AMIR]);

    await expect(dana.session.api.callOperation('sendMail', request)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('refuses more than 500 outside recipients in an hour', async () => {
    const device = await addMember(maya, 'Busy Sender');
    const to = Array.from({ length: 100 }, (_, index) => `reader${index}@list.example`);
    const sendDraft = async (): Promise<unknown> =>
      device.session.api.callOperation('sendMail', buildRequest(await saveDraft(device), to));
    for (let messageCount = 0; messageCount < 5; messageCount++) await sendDraft();

    await expect(sendDraft()).rejects.toMatchObject({ code: 'mail-hourly-limit' });
  });

  it('cancels the scheduled mail of a member who is removed', async () => {
    const device = await addMember(maya, 'Leaving Member');
    const messageId = await saveDraft(device);
    await device.session.api.callOperation('sendMail', buildRequest(messageId, [AMIR]));

    await mailFeature.removeMember?.(backend.services, device.account);

    expect(await loadOutboxEntry(backend, messageId)).toMatchObject({ state: 'ended' });
  });
});

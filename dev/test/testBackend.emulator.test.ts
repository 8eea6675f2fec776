import { afterAll, describe, expect, it } from 'vitest';

import { startTestBackend } from '../testing/testBackend';

const backend = await startTestBackend();
afterAll(() => backend.stop());

const message = {
  from: 'maya@alder.waxwing.example',
  to: ['ines@northwind.example'],
  raw: new TextEncoder().encode('Subject: Quote\r\n\r\nAttached.'),
};

describe('startTestBackend', () => {
  it('isolates its documents from those of another backend', async () => {
    const otherBackend = await startTestBackend();
    await otherBackend.firestore.doc('workspaces/w1').set({ name: 'Other' });

    const snapshot = await backend.firestore.doc('workspaces/w1').get();

    await otherBackend.stop();
    expect(snapshot.exists).toBe(false);
  });

  it('captures what the mail transport sends', async () => {
    await backend.services.mailTransport.sendMessage(message);

    expect(backend.smtpSink.getMessagesTo('ines@northwind.example')[0]?.parsed.subject).toBe('Quote');
  });

  it('refuses a recipient in refusedRecipients', async () => {
    backend.smtpSink.refusedRecipients.add('gone@northwind.example');

    const result = await backend.services.mailTransport.sendMessage({
      ...message,
      to: ['gone@northwind.example'],
    });

    expect(result.refused).toEqual([{ address: 'gone@northwind.example', isPermanent: true }]);
  });

  it('runs each retry of a job while time advances', async () => {
    await backend.jobs.scheduleJob({ name: 'unknownJob', payload: {} }, backend.clock.now());

    await backend.advanceTime(45_000);

    expect(backend.jobs.getPendingJobs()).toMatchObject([{ name: 'unknownJob', attemptCount: 3 }]);
  });
});

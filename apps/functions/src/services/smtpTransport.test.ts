import { SmtpReplyError, startSmtpServer } from '@waxwing/dev/smtp/smtpServer';
import { afterAll, describe, expect, it } from 'vitest';
import { createSmtpTransport, isTlsRequired } from './smtpTransport';

// The relay answers with the code that a recipient's local part, or the message, consists of.
function replyWithCode(text: string): void {
  const [responseCode] = /^\d{3}/.exec(text) ?? [];
  if (responseCode) throw new SmtpReplyError(Number(responseCode), 'Refused');
}

const relay = await startSmtpServer({
  checkRecipient: replyWithCode,
  handleMessage: async ({ raw }) => replyWithCode(raw.toString()),
});
afterAll(() => relay.stop());

const transport = createSmtpTransport(`smtp://127.0.0.1:${relay.port}`);

function sendTo(to: string[], content = 'Subject: Hello'): ReturnType<typeof transport.sendMessage> {
  return transport.sendMessage({ from: 'maya@alder.example', to, raw: Buffer.from(`${content}\r\n`) });
}

describe('the SMTP transport', () => {
  it('reports each recipient', async () => {
    expect(await sendTo(['amir@outside.example', '550@outside.example', '452@outside.example'])).toEqual({
      accepted: ['amir@outside.example'],
      refused: [
        { address: '550@outside.example', isPermanent: true },
        { address: '452@outside.example', isPermanent: false },
      ],
    });
  });

  it("reports the relay's demand for a login as temporary", async () => {
    expect(await sendTo(['530@outside.example'])).toEqual({
      accepted: [],
      refused: [{ address: '530@outside.example', isPermanent: false }],
    });
  });

  it('resolves when every recipient is refused', async () => {
    expect(await sendTo(['550@outside.example'])).toEqual({
      accepted: [],
      refused: [{ address: '550@outside.example', isPermanent: true }],
    });
  });

  it('reports a refused address as it was given, although SMTP quotes it', async () => {
    expect((await sendTo(['550..typo@outside.example'])).refused).toEqual([
      { address: '550..typo@outside.example', isPermanent: true },
    ]);
  });

  it('reports an address that SMTP cannot express as permanently refused', async () => {
    expect((await sendTo(['.typo@outside.example'])).refused).toEqual([
      { address: '.typo@outside.example', isPermanent: true },
    ]);
  });

  it('reports a permanently refused message as refused for everyone', async () => {
    expect(await sendTo(['amir@outside.example'], '554')).toEqual({
      accepted: [],
      refused: [{ address: 'amir@outside.example', isPermanent: true }],
    });
  });

  it('rejects when the relay defers the message', async () => {
    await expect(sendTo(['amir@outside.example'], '451')).rejects.toMatchObject({ responseCode: 451 });
  });

  it.each([
    ['smtp://user:secret@relay.example:587', true],
    ['smtp://localhost.relay.example', true],
    ['smtp://localhost:25', false],
  ])('for %s sets requireTLS to %s', (relayUrl, expected) => {
    expect(isTlsRequired(relayUrl)).toBe(expected);
  });
});

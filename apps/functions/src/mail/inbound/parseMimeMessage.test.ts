import { describe, expect, it } from 'vitest';
import { parseMimeMessage } from './parseMimeMessage';

function buildMessage(headers: string[], body: string): Buffer {
  return Buffer.from(['From: amir@khan.example', ...headers, '', body].join('\r\n'), 'latin1');
}

function buildMultipart(partCount: number): Buffer {
  const part = '--b\r\nContent-Type: application/pdf\r\n\r\nA\r\n';
  return buildMessage(['Content-Type: multipart/mixed; boundary=b'], `${part.repeat(partCount)}--b--`);
}

describe('parseMimeMessage', () => {
  it.each([
    ['bytes that are not mail', Buffer.from([0, 1, 2, 255])],
    [
      'a multipart body without its boundary',
      buildMessage(['Content-Type: multipart/mixed; boundary=b'], 'Lost text'),
    ],
    ['headers of several megabytes', buildMessage([`X-Padding: ${'a'.repeat(3_000_000)}`], 'Hi')],
    [
      'HTML nested deeper than 1,000',
      buildMessage(['Content-Type: text/html'], `Hi${'<div>'.repeat(1001)}Lost text`),
    ],
    ['more than 100 attachments', buildMultipart(101)],
  ])('attaches the source of %s', async (_name, raw) => {
    const { attachments } = await parseMimeMessage(raw);

    expect(attachments.map(({ name, content }) => [name, content.length])).toEqual([
      ['Original message.eml', raw.length],
    ]);
  });

  it('attaches no source to HTML with 2,000 sibling elements', async () => {
    const raw = buildMessage(['Content-Type: text/html'], '<p>Hi<br><img alt=Logo>'.repeat(2000));

    expect((await parseMimeMessage(raw)).attachments).toEqual([]);
  });

  it('shows the text when the HTML alternative is empty', async () => {
    const raw = buildMessage(
      ['Content-Type: multipart/alternative; boundary=b'],
      '--b\r\nContent-Type: text/plain\r\n\r\nThe code is 42\r\n--b\r\nContent-Type: text/html\r\n\r\n<html> </html>\r\n--b--',
    );

    expect((await parseMimeMessage(raw)).body.bodyHtml).toContain('The code is 42');
  });

  it('lists a PDF that the body refers to as an image', async () => {
    const raw = buildMessage(
      ['Content-Type: multipart/related; boundary=b'],
      '--b\r\nContent-Type: text/html\r\n\r\n<img src="cid:scan">\r\n--b\r\nContent-Type: application/pdf\r\nContent-ID: <scan>\r\n\r\nA\r\n--b--',
    );

    expect((await parseMimeMessage(raw)).attachments).toMatchObject([
      { mime: 'application/pdf', contentId: null },
    ]);
  });

  it('refuses more than 1,000 parts', async () => {
    await expect(parseMimeMessage(buildMultipart(1001))).rejects.toMatchObject({ status: 413 });
  });

  it('refuses parts nested deeper than 50', async () => {
    const levels = Array.from(
      { length: 60 },
      (_, depth) => `--b${depth}\r\nContent-Type: multipart/mixed; boundary=b${depth + 1}\r\n\r\n`,
    );
    const raw = buildMessage(['Content-Type: multipart/mixed; boundary=b0'], levels.join(''));

    await expect(parseMimeMessage(raw)).rejects.toMatchObject({ status: 413 });
  });

  it('decodes an unencoded subject with the body’s charset', async () => {
    const raw = buildMessage(['Subject: \xc4\xe0', 'Content-Type: text/plain; charset=windows-1251'], 'Hi');

    expect((await parseMimeMessage(raw)).subject).toBe('Да');
  });

  it('removes a direction override from a file name', async () => {
    const raw = buildMessage(
      ["Content-Disposition: attachment; filename*=utf-8''invoice%E2%80%AEfdp.exe"],
      'A',
    );

    expect((await parseMimeMessage(raw)).attachments[0]?.name).toBe('invoicefdp.exe');
  });

  it('reads a one-click unsubscribe URL', async () => {
    const headers = [
      'List-Unsubscribe: <mailto:leave@x.example>, <https://x.example/u>',
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ];

    expect((await parseMimeMessage(buildMessage(headers, 'Hi'))).body.unsubscribe).toEqual({
      webUrl: 'https://x.example/u',
      mailtoUrl: 'mailto:leave@x.example',
      isOneClick: true,
    });
  });

  it('gives two routes of one message the same fingerprint', async () => {
    const [first, second] = await Promise.all(
      ['mx1', 'mx2'].map((host) =>
        parseMimeMessage(buildMessage([`Received: by ${host}`, 'Message-ID: <a@x>'], 'Hi')),
      ),
    );

    expect(first?.fingerprint).toBe(second?.fingerprint);
  });

  it('gives another text under the same Message-ID another fingerprint', async () => {
    const [first, second] = await Promise.all(
      ['Hi', 'Bye'].map((text) => parseMimeMessage(buildMessage(['Message-ID: <a@x>'], text))),
    );

    expect(first?.fingerprint).not.toBe(second?.fingerprint);
  });
});

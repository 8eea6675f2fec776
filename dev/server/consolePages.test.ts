import PostalMime from 'postal-mime';
import { describe, expect, it } from 'vitest';

import type { CapturedMail } from '../smtp/smtpSink';
import { renderSentMailPage } from './consolePages';

async function buildMail(subject: string, text: string): Promise<CapturedMail> {
  const raw = Buffer.from(`Subject: ${subject}\r\n\r\n${text}`);
  const envelope = { sender: 'a@alder.example', recipients: ['b@northwind.example'] };
  return {
    ...envelope,
    clientIp: '127.0.0.1',
    heloName: 'test',
    raw,
    parsed: await PostalMime.parse(raw),
    receivedAt: 0,
  };
}

describe('renderSentMailPage', () => {
  it('highlights a login code', async () => {
    const page = renderSentMailPage([await buildMail('Your code', 'Enter 482913 to sign in.')]);

    expect(page).toContain('<div class="code">482913</div>');
  });

  it('shows markup in a message as text', async () => {
    const page = renderSentMailPage([await buildMail('<b>Subject</b>', '<b>Body</b>')]);

    expect(page).not.toContain('<b>');
  });
});

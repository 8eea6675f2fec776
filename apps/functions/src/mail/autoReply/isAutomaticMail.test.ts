import { describe, expect, it } from 'vitest';
import { isAutomaticMail } from './isAutomaticMail';

const AMIR = 'amir@khan.example';

describe('isAutomaticMail', () => {
  it.each([
    ['auto-submitted', 'auto-replied'],
    ['auto-submitted', 'Auto-Generated; owner=x'],
    ['precedence', 'Bulk'],
    ['list-id', '<news.khan.example>'],
    ['list-unsubscribe', '<mailto:leave@khan.example>'],
    ['x-auto-response-suppress', 'DR, OOF'],
    ['content-type', 'multipart/report; report-type=delivery-status'],
  ])('recognizes the header %s: %s', (key, value) => {
    expect(isAutomaticMail(AMIR, { fromAddr: AMIR, headers: [{ key, value }] })).toBe(true);
  });

  it.each([
    '',
    'MAILER-DAEMON@x.example',
    'owner-news@x.example',
    'news-request@x.example',
    'no-reply@x.example',
    'news-bounces+a=b@x.example',
  ])('recognizes the envelope sender "%s"', (sender) => {
    expect(isAutomaticMail(sender, { fromAddr: AMIR, headers: [] })).toBe(true);
  });

  it('is false for Auto-Submitted: no', () => {
    expect(isAutomaticMail(AMIR, { fromAddr: AMIR, headers: [{ key: 'auto-submitted', value: 'no' }] })).toBe(
      false,
    );
  });
});

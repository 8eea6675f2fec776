import type { MailDocument } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { describe, expect, it } from 'vitest';
import { createRecordMap } from '../sync/recordMap';
import { getCorrespondentIndex, getRecentMail } from './recentMail';

const ADDRESS = 'amir@example.test';

function getRecentIds(messages: (Partial<MailDocument> & { id: string })[]): string[] {
  const source = createRecordMap<MailDocument>();
  source.setRecords(
    messages.map((fields) => [fields.id, buildMailMessage({ fromAddr: ADDRESS, ...fields })]),
  );
  return getRecentMail(getCorrespondentIndex(source), [ADDRESS]).map(({ id }) => id);
}

describe('getRecentMail', () => {
  it('returns the latest sent or received message of each thread, newest first', () => {
    const recentIds = getRecentIds([
      { id: 'question', receivedAt: 1 },
      { id: 'other', threadId: 'other', receivedAt: 2 },
      { id: 'reply', status: 'sent', fromAddr: 'maya@alder.example', to: [ADDRESS], receivedAt: 3 },
    ]);

    expect(recentIds).toEqual(['reply', 'other']);
  });

  it('leaves out a message whose sender is not verified', () => {
    expect(getRecentIds([{ id: 'forged', authVerdict: 'fail' }])).toEqual([]);
  });
});

import type { MailMessage } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { describe, expect, it } from 'vitest';
import { createRecordMap } from '../sync/recordMap';
import { createThreadIndex, type MailThread } from './threadIndex';

interface Mailbox {
  putMessages(...messages: Partial<MailMessage>[]): void;
  getList(key: string): readonly MailThread[];
}

function createMailbox(): Mailbox {
  const messages = createRecordMap<MailMessage>();
  const { lists } = createThreadIndex(messages);
  return {
    putMessages: (...fields) =>
      messages.setRecords(fields.map(buildMailMessage).map((message) => [message.id, message])),
    getList: lists.getGroup,
  };
}

describe('createThreadIndex', () => {
  it('lists threads by their newest message', () => {
    const { putMessages, getList } = createMailbox();

    putMessages(
      { id: 'a', threadId: 'old', receivedAt: 1 },
      { id: 'b', threadId: 'new', receivedAt: 2 },
      { id: 'c', threadId: 'old', receivedAt: 3 },
    );

    expect(getList('inbox/all').map(({ threadId }) => threadId)).toEqual(['old', 'new']);
  });

  it('counts the user’s reply', () => {
    const { putMessages, getList } = createMailbox();

    putMessages({ id: 'a' }, { id: 'b', folder: 'sent', status: 'sent' });

    expect(getList('inbox/all')[0]?.messageCount).toBe(2);
  });

  it('does not count a message in Trash', () => {
    const { putMessages, getList } = createMailbox();

    putMessages({ id: 'a' }, { id: 'b', folder: 'trash' });

    expect(getList('inbox/all')[0]?.messageCount).toBe(1);
  });

  it('removes a thread from the folder that its last message left', () => {
    const { putMessages, getList } = createMailbox();
    putMessages({ id: 'a', read: false });

    putMessages({ id: 'a', read: false, folder: 'archive' });

    expect([getList('inbox/unread').length, getList('archive/unread').length]).toEqual([0, 1]);
  });

  it('keeps the other threads’ summaries when one message changes', () => {
    const { putMessages, getList } = createMailbox();
    putMessages(
      { id: 'a', threadId: 'changed', receivedAt: 1 },
      { id: 'b', threadId: 'other', receivedAt: 2 },
    );
    const [other] = getList('inbox/all');

    putMessages({ id: 'a', threadId: 'changed', receivedAt: 1, starred: true });

    expect(getList('inbox/all')[0]).toBe(other);
  });

  it('lists a label’s threads across folders, without Trash', () => {
    const { putMessages, getList } = createMailbox();

    putMessages(
      { id: 'a', threadId: 'inbox', receivedAt: 1, labelIds: ['tax'] },
      { id: 'b', threadId: 'archived', receivedAt: 2, labelIds: ['tax'], folder: 'archive' },
      { id: 'c', threadId: 'deleted', labelIds: ['tax'], folder: 'trash' },
    );

    expect(getList('label/tax/all').map(({ threadId }) => threadId)).toEqual(['archived', 'inbox']);
  });

  it('removes a thread from a label’s list with its last labelled message', () => {
    const { putMessages, getList } = createMailbox();
    putMessages({ id: 'a', labelIds: ['tax'] }, { id: 'b' });

    putMessages({ id: 'a', labelIds: [] });

    expect(getList('label/tax/all')).toEqual([]);
  });

  it('lists a thread that returned from snooze by that time', () => {
    const { putMessages, getList } = createMailbox();

    putMessages(
      { id: 'a', threadId: 'returned', receivedAt: 1, snoozeEndedAt: 3 },
      { id: 'b', threadId: 'new', receivedAt: 2 },
    );

    expect(getList('inbox/all').map(({ threadId }) => threadId)).toEqual(['returned', 'new']);
  });

  it('warns of a forged message anywhere in the thread', () => {
    const { putMessages, getList } = createMailbox();

    putMessages({ id: 'a', receivedAt: 1, authVerdict: 'fail' }, { id: 'b', receivedAt: 2 });

    expect(getList('inbox/all')[0]?.hasWarning).toBe(true);
  });
});

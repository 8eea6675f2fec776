import type { MailMessage } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { waitForState } from '../async';
import type { Collection } from '../sync/collection';
import { createRecordMap } from '../sync/recordMap';
import { createMailActions } from './mailActions';
import type { MailContext } from './mailContext';
import { createThreadIndex } from './threadIndex';

const SELECTION = { folder: 'inbox', threadIds: ['thread'] } as const;

/** The newer message of one thread has loaded. `finishLoading` adds the older one. */
function createLoadingMailbox() {
  const records = createRecordMap<MailMessage>();
  const status = createStore(() => ({ isLoaded: false }));
  const storeMessages = (messages: MailMessage[]): void =>
    records.setRecords(messages.map((message) => [message.id, message]));
  const messages = {
    ...records,
    status,
    waitUntilLoaded: () => waitForState(status, ({ isLoaded }) => isLoaded),
    buildUpdate: (id: string, fields: object) => ({ ...records.get(id), ...fields }),
  } as unknown as Collection<MailMessage>;
  const context = {
    sync: { defineAction: () => undefined, commit: storeMessages },
  } as unknown as MailContext;
  const actions = createMailActions(context, messages, createThreadIndex(records));
  storeMessages([buildMailMessage({ id: 'newer', receivedAt: 2 })]);
  return {
    actions,
    getFolders: () => records.getAll().map(({ folder }) => folder),
    finishLoading() {
      storeMessages([buildMailMessage({ id: 'older', receivedAt: 1 })]);
      status.setState({ isLoaded: true });
    },
  };
}

describe('archiving a thread while the mailbox loads', () => {
  it('moves its loaded messages at once', () => {
    const { actions, getFolders } = createLoadingMailbox();

    void actions.moveThreads(SELECTION, 'archive');

    expect(getFolders()).toEqual(['archive']);
  });

  it('moves its other messages once they have loaded', async () => {
    const { actions, getFolders, finishLoading } = createLoadingMailbox();
    const move = actions.moveThreads(SELECTION, 'archive');

    finishLoading();
    await move;

    expect(getFolders()).toEqual(['archive', 'archive']);
  });

  it('is undone for all of them', async () => {
    const { actions, getFolders, finishLoading } = createLoadingMailbox();
    const move = actions.moveThreads(SELECTION, 'archive');
    finishLoading();

    await (await move).undo();

    expect(getFolders()).toEqual(['inbox', 'inbox']);
  });
});

import type { MailMessage } from '@waxwing/core/mail/schema';
import { buildMailMessage } from '@waxwing/dev/testing/mailMessage';
import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import type { Collection } from '../sync/collection';
import { createRecordMap } from '../sync/recordMap';
import { createMailActions } from './mailActions';
import type { MailContext } from './mailContext';
import { createMailEditor } from './mailEditor';
import { createThreadIndex } from './threadIndex';

const SELECTION = { folder: 'inbox', threadIds: ['thread'] } as const;

type RecordEntry = [id: string, message: MailMessage | undefined];

/** The newer message of one thread has loaded, and the load never ends. */
function createLoadingMailbox(fields: Partial<MailMessage> = {}) {
  const records = createRecordMap<MailMessage>();
  const storedIds = new Set<string>();
  const backgroundTasks: Promise<unknown>[] = [];
  const messages = {
    ...records,
    status: createStore(() => ({ isLoaded: false })),
    getConfirmed: (id: string) => (storedIds.has(id) ? records.get(id) : undefined),
    waitForRecord: async (id: string) => records.get(id),
    buildUpdate: (id: string, flags: object) => [id, { ...records.get(id), ...flags }],
    buildDelete: (id: string) => [id, undefined],
  } as unknown as Collection<MailMessage>;
  const context = {
    sync: {
      commit: records.setRecords,
      defineAction: () => (_payload: unknown, options: { changes: RecordEntry[] }) =>
        records.setRecords(options.changes),
    },
    runInBackground: (_taskName: string, task: () => Promise<unknown>) => backgroundTasks.push(task()),
  } as unknown as MailContext;
  const index = createThreadIndex(records);

  async function addMessage(id: string, receivedAt: number): Promise<void> {
    records.setRecords([[id, buildMailMessage({ ...fields, id, receivedAt })]]);
    await Promise.all(backgroundTasks);
  }

  function loadMessage(id: string, receivedAt: number): Promise<void> {
    storedIds.add(id);
    return addMessage(id, receivedAt);
  }

  void loadMessage('newer', 2);
  return {
    actions: createMailActions(context, messages, index, createMailEditor(context, messages, index)),
    getValues: (name: keyof MailMessage) => records.getAll().map((message) => message[name]),
    loadOlderMessage: () => loadMessage('older', 1),
    writeReply: () => addMessage('reply', 3),
  };
}

describe('while the mailbox loads', () => {
  it('archives the loaded messages of a thread', async () => {
    const { actions, getValues } = createLoadingMailbox();

    await actions.moveThreads(SELECTION, 'archive');

    expect(getValues('folder')).toEqual(['archive']);
  });

  it('archives another message of the thread as it loads', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox();
    await actions.moveThreads(SELECTION, 'archive');

    await loadOlderMessage();

    expect(getValues('folder')).toEqual(['archive', 'archive']);
  });

  it('leaves a message that was written after the edit', async () => {
    const { actions, getValues, writeReply } = createLoadingMailbox();
    await actions.moveThreads(SELECTION, 'trash');

    await writeReply();

    expect(getValues('folder')).toEqual(['trash', 'inbox']);
  });

  it('undoes a move for a message that has loaded since', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox();
    const { undo } = await actions.moveThreads(SELECTION, 'archive');
    await loadOlderMessage();

    await undo();

    expect(getValues('folder')).toEqual(['inbox', 'inbox']);
  });

  it('leaves a message that loads after the undo', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox();
    await (await actions.moveThreads(SELECTION, 'archive')).undo();

    await loadOlderMessage();

    expect(getValues('folder')).toEqual(['inbox', 'inbox']);
  });

  it('applies successive edits to a loading message in order', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox();
    await actions.moveThreads(SELECTION, 'archive');
    await actions.moveThreads({ ...SELECTION, folder: 'archive' }, 'spam');

    await loadOlderMessage();

    expect(getValues('folder')).toEqual(['spam', 'spam']);
  });

  it('stars only the newest message', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox();
    await actions.setThreadsStarred(SELECTION, true);

    await loadOlderMessage();

    expect(getValues('starred')).toEqual([true, false]);
  });

  it('labels a thread', async () => {
    const { actions, getValues } = createLoadingMailbox();

    await actions.setThreadsLabel(SELECTION, 'clients', true);

    expect(getValues('labelIds')).toEqual([['clients']]);
  });

  it('deletes a thread permanently', async () => {
    const { actions, getValues } = createLoadingMailbox({ folder: 'trash' });

    await actions.deleteThreads({ ...SELECTION, folder: 'trash' });

    expect(getValues('id')).toEqual([]);
  });

  it('empties Trash of a message that loads afterwards', async () => {
    const { actions, getValues, loadOlderMessage } = createLoadingMailbox({ folder: 'trash' });
    await actions.emptyFolder('trash');

    await loadOlderMessage();

    expect(getValues('id')).toEqual([]);
  });
});

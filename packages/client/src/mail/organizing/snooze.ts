import { SECOND_MS } from '@waxwing/core/limits';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { assertSchedulable } from '@waxwing/core/mail/sendLimits';
import { getSnoozeEndings } from '@waxwing/core/mail/snooze';
import { z } from 'zod';
import type { Collection } from '../../sync/collection';
import type { Change } from '../../sync/mutation';
import type { MoveResult } from '../mailActions';
import type { MailContext } from '../mailContext';
import type { MailEditor, ThreadSelection } from '../mailEditor';
import { getFolderMessages, type ThreadIndex } from '../threadIndex';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;

export interface Snooze {
  /** Moves the received messages to Snoozed until `snoozedUntil`. Throws `mail-schedule-too-far`. */
  snoozeThreads(selection: ThreadSelection, snoozedUntil: number): Promise<MoveResult>;
  /** Returns what is due to the inbox. The server does the same, but an offline device would not see it. */
  endDueSnoozes(): Promise<void>;
}

export function createSnooze(
  { api, sync, connection, runInBackground, onStop }: MailContext,
  messages: Collection<MailMessage>,
  index: ThreadIndex,
  { editThreads }: MailEditor,
): Snooze {
  // An action instead of a write, so that a late replay cannot undo what another device did since.
  const enqueueEnd = sync.defineAction('endSnoozes', z.number(), (endAt) =>
    api.callOperation('endSnoozes', { endAt }),
  );

  async function endDueSnoozes(): Promise<void> {
    await messages.waitUntilLoaded();
    const endings = getSnoozeEndings(getFolderMessages(index, 'snoozed'), connection.getServerTime());
    if (endings.length === 0) return;
    const changes = endings.map(({ id, fields }) => messages.buildUpdate(id, fields));
    await enqueueEnd(0, { description: 'Snoozed mail', changes });
  }

  async function snoozeMessages(targets: readonly MailMessage[], snoozedUntil: number): Promise<void> {
    const changes = targets.map(({ id }) => messages.buildUpdate(id, { folder: 'snoozed', snoozedUntil }));
    await sync.commit(changes);
    await enqueueEnd(snoozedUntil, {
      description: 'Snoozed mail',
      dependencyKeys: changes.flatMap(({ dependencyKeys }) => dependencyKeys),
    });
  }

  async function snoozeThreads(selection: ThreadSelection, snoozedUntil: number): Promise<MoveResult> {
    assertSchedulable(snoozedUntil, connection.getServerTime());
    const { editedCount, undo } = await editThreads(selection, 'folder', {
      isTarget: ({ status }) => status === 'received',
      apply: (targets) => snoozeMessages(targets, snoozedUntil),
    });
    const buildUndo = (message: MailMessage): Change =>
      messages.buildUpdate(message.id, { folder: message.folder, snoozedUntil: message.snoozedUntil });
    return { movedCount: editedCount, undo: () => undo(buildUndo) };
  }

  const timer = setInterval(() => runInBackground('Ending snoozes', endDueSnoozes), CHECK_INTERVAL_MS);
  onStop(() => clearInterval(timer));
  return { snoozeThreads, endDueSnoozes };
}

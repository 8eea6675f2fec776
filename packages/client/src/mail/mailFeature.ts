import { SECOND_MS } from '@waxwing/core/limits';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { applyTimeout, waitForState } from '../async';
import type { Collection } from '../sync/collection';
import { startBodyPrefetch } from './bodyPrefetch';
import { createBodyStore, type BodyStore } from './bodyStore';
import { createDrafts, type Drafts } from './drafts';
import { createMailActions, type MailActions } from './mailActions';
import type { MailContext } from './mailContext';
import { createMailEditor } from './mailEditor';
import { createMailIndexes, type MailIndexes } from './mailIndexes';
import { createMessageCollection } from './messageCollection';
import { createAliases, type Aliases } from './organizing/aliases';
import { createAutoReplies, type AutoReplies } from './organizing/autoReplies';
import { createBlocks, type Blocks } from './organizing/blocks';
import { createLabels, type Labels } from './organizing/labels';
import { createRules, type Rules } from './organizing/rules';
import { createSnooze, type Snooze } from './organizing/snooze';
import { createOutbox, type Outbox } from './outbox';
import { createRecipients, type Recipients } from './recipients';
import { createSenders, type Senders } from './senders';

const REFRESH_TIMEOUT_MS = 15 * SECOND_MS;

export interface MailFeature extends MailIndexes, MailActions, Snooze {
  messages: Collection<MailMessage>;
  bodies: Omit<BodyStore, 'remove'>;
  drafts: Drafts;
  outbox: Outbox;
  recipients: Recipients;
  senders: Senders;
  aliases: Aliases;
  labels: Labels;
  rules: Rules;
  blocks: Blocks;
  autoReplies: AutoReplies;
  /** Reconnects, and resolves once the device has every change. Offline it resolves at once. */
  refresh(): Promise<void>;
}

export function createMailFeature(context: MailContext): MailFeature {
  const { connection, sync } = context;
  const messages = createMessageCollection(context);
  const indexes = createMailIndexes(context, messages);
  const editor = createMailEditor(context, messages, indexes);
  const bodies = createBodyStore(context, messages);
  const aliases = createAliases(context);
  const rules = createRules(context, messages, indexes);
  const recipients = createRecipients(context, aliases);
  const drafts = createDrafts(context, messages, bodies, recipients);
  startBodyPrefetch(context, messages, bodies);

  return {
    ...indexes,
    ...createMailActions(context, messages, indexes, editor),
    ...createSnooze(context, messages, indexes, editor),
    messages,
    bodies,
    drafts,
    recipients,
    aliases,
    rules,
    labels: createLabels(context, rules),
    blocks: createBlocks(context),
    autoReplies: createAutoReplies(context),
    outbox: createOutbox(context, { messages, bodies, drafts, recipients }),
    senders: createSenders(context, messages),
    async refresh() {
      await connection.connect();
      if (!connection.isOnline()) return;
      sync.replayer.retry();
      messages.retrySync();
      await applyTimeout(
        waitForState(messages.status, ({ isCurrent }) => isCurrent),
        REFRESH_TIMEOUT_MS,
      );
    },
  };
}

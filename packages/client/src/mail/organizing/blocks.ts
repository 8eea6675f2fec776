import { SERVER_AUTHOR_ID } from '@waxwing/core/crypto/item';
import { getBlockingPatterns, senderBlockSchema, type SenderBlock } from '@waxwing/core/mail/blocks';
import type { MailMessage } from '@waxwing/core/mail/schema';
import type { Collection } from '../../sync/collection';
import { createGroupIndex } from '../../sync/groupIndex';
import type { MailContext } from '../mailContext';

/** A sender is a lower-case address or domain. */
export interface Blocks extends Collection<SenderBlock> {
  block(senders: readonly string[]): Promise<void>;
  unblock(senders: readonly string[]): Promise<void>;
  /** The blocked address or domain that covers the message's sender. */
  findBlockedSender(message: MailMessage): string | undefined;
}

export function createBlocks({ sync }: MailContext): Blocks {
  const blocks = sync.addCollection({
    name: 'mailBlocks',
    decode: (document) => senderBlockSchema.parse(document),
    describe: ({ sender }) => `Block of ${sender}`,
  });
  const blocksBySender = createGroupIndex(blocks, { getKeys: ({ sender }) => [sender], compare: () => 0 });
  const isBlocked = (sender: string): boolean => blocksBySender.getGroup(sender).length > 0;

  return {
    ...blocks,
    async block(senders) {
      await blocks.waitUntilLoaded();
      const newSenders = senders.filter((sender) => !isBlocked(sender));
      await sync.commit(newSenders.map((sender) => blocks.buildCreate({ sender })));
    },
    unblock: (senders) =>
      sync.commit(senders.flatMap(blocksBySender.getGroup).map(({ id }) => blocks.buildDelete(id))),
    findBlockedSender: ({ fromAddr, authorId }) =>
      getBlockingPatterns(fromAddr, authorId !== SERVER_AUTHOR_ID).find(isBlocked),
  };
}

import {
  autoReplyFormSchema,
  autoReplySchema,
  type AutoReply,
  type AutoReplyForm,
} from '@waxwing/core/mail/autoReply';
import type { Collection } from '../../sync/collection';
import type { MailContext } from '../mailContext';

/** Holds at most one record, whose id is the member's. */
export interface AutoReplies extends Collection<AutoReply> {
  save(form: AutoReplyForm): Promise<void>;
}

export function createAutoReplies({ sync, identity }: MailContext): AutoReplies {
  const autoReplies = sync.addCollection({
    name: 'mailAutoReplies',
    decode: (document) => autoReplySchema.parse(document),
    describe: () => 'Auto-reply',
  });
  return {
    ...autoReplies,
    async save(form) {
      const fields = autoReplyFormSchema.parse(form);
      await autoReplies.upsert(identity.memberId, fields, fields);
    },
  };
}

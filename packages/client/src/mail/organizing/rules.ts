import { removeDuplicates } from '@waxwing/core/arrays';
import { AppError } from '@waxwing/core/errors';
import {
  mailRuleSchema,
  matchesRule,
  MAX_RULE_COUNT,
  ruleFormSchema,
  type MailRule,
  type RuleFields,
} from '@waxwing/core/mail/rules';
import type { MailMessage } from '@waxwing/core/mail/schema';
import type { Collection } from '../../sync/collection';
import type { MailContext } from '../mailContext';
import { getFolderMessages, type ThreadIndex } from '../threadIndex';

/** The server applies rules to new mail, so a rule takes effect once it has synced. */
export interface Rules extends Collection<MailRule> {
  /** Creates a rule, or changes `ruleId`, and resolves with its id. Throws `mail-too-many-rules`. */
  save(fields: RuleFields, ruleId?: string): Promise<string>;
  /** Applies a rule to the mail that is in the inbox now, and resolves with the number of matches. */
  applyToInbox(rule: RuleFields): Promise<number>;
}

export function createRules(
  { sync }: MailContext,
  messages: Collection<MailMessage>,
  index: ThreadIndex,
): Rules {
  const rules = sync.addCollection<MailRule>({
    name: 'mailRules',
    // Merging two edits could leave a rule without any condition.
    fieldGroups: [['sender', 'recipient', 'subject']],
    decode: (document) => mailRuleSchema.parse(document),
    describe: () => 'Mail rule',
  });

  return {
    ...rules,

    async save(typedFields, ruleId) {
      const fields = ruleFormSchema.parse(typedFields);
      await rules.waitUntilLoaded();
      if (ruleId !== undefined) return rules.update(ruleId, fields).then(() => ruleId);
      if (rules.getAll().length >= MAX_RULE_COUNT)
        throw new AppError('mail-too-many-rules', `The member has ${MAX_RULE_COUNT} rules`);
      return rules.create(fields);
    },

    async applyToInbox(rule) {
      await messages.waitUntilLoaded();
      const matches = getFolderMessages(index, 'inbox').filter((message) => matchesRule(rule, message));
      const changes = matches.map(({ id, labelIds }) =>
        messages.buildUpdate(id, {
          ...(rule.destination !== 'inbox' && { folder: rule.destination }),
          ...(rule.starred && { starred: true }),
          ...(rule.labelId !== null && { labelIds: removeDuplicates([...labelIds, rule.labelId]) }),
        }),
      );
      await sync.commit(changes);
      return matches.length;
    },
  };
}

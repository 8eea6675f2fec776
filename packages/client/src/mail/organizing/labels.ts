import { AppError } from '@waxwing/core/errors';
import {
  findLabelByName,
  labelFormSchema,
  mailLabelSchema,
  type LabelForm,
  type MailLabel,
} from '@waxwing/core/mail/labels';
import { hasRuleAction, type MailRule } from '@waxwing/core/mail/rules';
import type { Collection } from '../../sync/collection';
import type { MailContext } from '../mailContext';

export interface Labels extends Collection<MailLabel> {
  /** Creates a label, or changes `labelId`, and resolves with its id. Throws `mail-label-exists`. */
  save(form: LabelForm, labelId?: string): Promise<string>;
  /** Also removes it from the rules. Messages keep its id, which is then ignored. */
  removeWithRules(labelId: string): Promise<void>;
}

export function createLabels({ sync }: MailContext, rules: Collection<MailRule>): Labels {
  const labels = sync.addCollection({
    name: 'mailLabels',
    decode: (document) => mailLabelSchema.parse(document),
    describe: ({ name }) => `Label “${name}”`,
  });

  return {
    ...labels,

    async save(form, labelId) {
      const fields = labelFormSchema.parse(form);
      await labels.waitUntilLoaded();
      const otherLabels = labels.getAll().filter(({ id }) => id !== labelId);
      const sameNameLabel = findLabelByName(otherLabels, fields.name);
      if (sameNameLabel)
        throw new AppError('mail-label-exists', `labelId ${sameNameLabel.id} has the same name`);
      if (labelId === undefined) return labels.create(fields);
      await labels.update(labelId, fields);
      return labelId;
    },

    async removeWithRules(labelId) {
      await rules.waitUntilLoaded();
      const ruleChanges = rules
        .getAll()
        .filter((rule) => rule.labelId === labelId)
        .map((rule) =>
          hasRuleAction({ ...rule, labelId: null })
            ? rules.buildUpdate(rule.id, { labelId: null })
            : rules.buildDelete(rule.id),
        );
      await sync.commit([labels.buildDelete(labelId), ...ruleChanges]);
    },
  };
}

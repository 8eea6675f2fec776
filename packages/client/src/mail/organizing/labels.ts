import { mailLabelSchema, type MailLabel } from '@waxwing/core/mail/labels';
import type { Collection } from '../../sync/collection';
import type { MailContext } from '../mailContext';

export function createLabelCollection({ sync }: MailContext): Collection<MailLabel> {
  return sync.addCollection({
    name: 'mailLabels',
    decode: (document) => mailLabelSchema.parse(document),
    describe: ({ name }) => `Label “${name}”`,
  });
}

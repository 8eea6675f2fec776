import { z } from 'zod';
import { removeDuplicates } from '../arrays';
import { isValidAddress } from '../emailAddress';
import { getMessageForCode } from '../errors';
import { limits } from '../limits';
import { parseAddressList } from './addressList';
import { mailBodySchema } from './schema';

export const RECIPIENT_FIELD_NAMES = ['to', 'cc', 'bcc'] as const;

/** The entries that show as chips, valid or not, and the text that is still being typed. */
const recipientFieldSchema = z.object({ entries: z.array(z.string()), text: z.string() });

export type RecipientFieldValue = z.infer<typeof recipientFieldSchema>;

/** The field's entries with its typed text added. */
export function getRecipientEntries({ entries, text }: RecipientFieldValue): string[] {
  const { addresses, invalidEntries } = parseAddressList(text);
  return removeDuplicates([...entries, ...addresses, ...invalidEntries]);
}

export const composeFormSchema = z
  .object({
    fromAddr: z.string(),
    to: recipientFieldSchema,
    cc: recipientFieldSchema,
    bcc: recipientFieldSchema,
    subject: z.string(),
    bodyHtml: z.string(),
    attachments: mailBodySchema.shape.attachments,
  })
  .superRefine((form, context) => {
    const addIssue = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    for (const name of RECIPIENT_FIELD_NAMES) {
      const invalidEntry = getRecipientEntries(form[name]).find((entry) => !isValidAddress(entry));
      if (invalidEntry !== undefined) addIssue(name, `“${invalidEntry}” is not an email address.`);
    }
    const recipientCount = new Set(RECIPIENT_FIELD_NAMES.flatMap((name) => getRecipientEntries(form[name])))
      .size;
    if (recipientCount === 0) addIssue('to', getMessageForCode('mail-no-recipients'));
    if (recipientCount > limits.recipientsPerMessage)
      addIssue('to', getMessageForCode('mail-too-many-recipients'));
  });

export type ComposeForm = z.infer<typeof composeFormSchema>;

import { z } from 'zod';
import { recordSchema, type RecordFields } from '../sync/document';

/** Repeated in `firestore.rules`. */
export const contactLimits = {
  textLength: 200,
  phoneLength: 100,
  valueCount: 50,
  notesLength: 10_000,
} as const;

/** `contacts/{contactId}`. Not encrypted: the server's look-alike check reads names and addresses. */
export const contactSchema = recordSchema.extend({
  name: z.string(),
  emails: z.array(z.string()),
  phones: z.array(z.string()),
  company: z.string(),
  notes: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;
export type ContactFields = RecordFields<Contact>;

/** A contact can lack a name, such as a company's switchboard. */
export function getContactName({ name, company, emails, phones }: ContactFields): string {
  return name || company || emails[0] || phones[0] || '';
}

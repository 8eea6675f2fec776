import { z } from 'zod';
import { recordSchema } from '../sync/document';

/** `contacts/{contactId}`. Not encrypted: the server's look-alike check reads names and addresses. */
export const contactSchema = recordSchema.extend({
  name: z.string(),
  emails: z.array(z.string()),
  phones: z.array(z.string()),
  company: z.string(),
  notes: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;

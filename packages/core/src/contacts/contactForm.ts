import { z } from 'zod';
import { removeDuplicates } from '../arrays';
import { emailAddressSchema } from '../emailAddress';
import { contactLimits, getContactName, type ContactFields } from './schema';

/** What a spreadsheet leaves of a long number, such as `1.20256E+10`. Its last digits are lost. */
const SCIENTIFIC_NOTATION = /^\d[.,]\d+e\+\d+$/i;
const INVALID_PHONE_MESSAGE = 'Enter a valid phone number';

/** Kept as written, since numbers come with extensions, letters and every kind of spacing. */
export const phoneNumberSchema = z
  .string()
  .trim()
  .max(contactLimits.phoneLength, INVALID_PHONE_MESSAGE)
  .regex(/\d/, INVALID_PHONE_MESSAGE)
  .refine((phone) => !SCIENTIFIC_NOTATION.test(phone), INVALID_PHONE_MESSAGE);

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use up to ${maxLength} characters`);
}

/** Rows of `{ value }`, as react-hook-form's field arrays require. Blank rows are dropped. */
function createRowsSchema(valueSchema: z.ZodString): z.ZodType<string[], { value: string }[]> {
  const blankOrValidSchema = z
    .string()
    .transform((value) => value.trim() || undefined)
    .pipe(valueSchema.optional());
  return z
    .array(z.object({ value: blankOrValidSchema }))
    .max(contactLimits.valueCount)
    .transform((rows) => removeDuplicates(rows.flatMap(({ value }) => value ?? [])));
}

export const contactFormSchema = z
  .object({
    name: createTextSchema(contactLimits.textLength),
    company: createTextSchema(contactLimits.textLength),
    emails: createRowsSchema(emailAddressSchema),
    phones: createRowsSchema(phoneNumberSchema),
    notes: createTextSchema(contactLimits.notesLength),
  })
  .refine((contact) => getContactName(contact) !== '', { path: ['name'], message: 'Enter a name' });

export type ContactFormValues = z.input<typeof contactFormSchema>;

function toRows(values: readonly string[]): { value: string }[] {
  return values.length === 0 ? [{ value: '' }] : values.map((value) => ({ value }));
}

export function toContactFormValues({
  name,
  company,
  emails,
  phones,
  notes,
}: ContactFields): ContactFormValues {
  return { name, company, emails: toRows(emails), phones: toRows(phones), notes };
}

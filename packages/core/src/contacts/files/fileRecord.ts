import { removeDuplicates } from '../../arrays';
import { isValidAddress } from '../../emailAddress';
import { contactFormSchema, phoneNumberSchema, toContactFormValues } from '../contactForm';
import { foldText, getPhoneDigits } from '../matching';
import { getContactName, type ContactFields } from '../schema';

const ADDRESS_IN_BRACKETS = /^.*<(.+)>$/;
const BLANK_OR_SEPARATOR = /^[\s`=_*.-]*$/;

export type SkipReason = 'unreadable' | 'extra-cells' | 'empty' | 'too-long' | 'repeated' | 'existing';

/** A card or a row. `position` counts from 1: cards in a vCard file, rows as a spreadsheet shows them. */
export interface FileRecord {
  position: number;
  /** Returns the values as written, or why there are none. */
  read(): ContactFields | SkipReason;
}

export interface ContactFile {
  format: 'vcard' | 'csv';
  records: FileRecord[];
  /** The headings of CSV columns that hold data for which a contact has no field. */
  ignoredColumns: string[];
}

export interface ImportedContact {
  position: number;
  fields: ContactFields;
  /** An address or a number was not valid, and was appended to the notes. */
  hasInvalidValues: boolean;
}

export interface SkippedRecord {
  position: number;
  /** Empty when unknown. */
  name: string;
  reason: SkipReason;
}

export function cleanLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function cleanValues(values: readonly string[], scheme: RegExp): string[] {
  return removeDuplicates(values.map((value) => cleanLine(value).replace(scheme, '')).filter(Boolean));
}

/** Applies the editor's rules, so that every imported contact can be edited and saved again. */
export function readRecord({ position, read }: FileRecord): ImportedContact | SkippedRecord {
  const values = read();
  if (typeof values === 'string') return { position, name: '', reason: values };

  const emails = cleanValues(values.emails, /^mailto:/i).map((email) =>
    email.replace(ADDRESS_IN_BRACKETS, '$1'),
  );
  const phones = cleanValues(values.phones, /^tel:/i);
  const invalidEmails = emails.filter((email) => !isValidAddress(email));
  const invalidPhones = phones.filter((phone) => !phoneNumberSchema.safeParse(phone).success);
  const noteLines = [
    values.notes.trim(),
    ...invalidEmails.map((email) => `Email: ${email}`),
    ...invalidPhones.map((phone) => `Phone: ${phone}`),
  ];
  const fields = {
    name: cleanLine(values.name),
    company: cleanLine(values.company),
    emails: emails.filter((email) => !invalidEmails.includes(email)),
    phones: phones.filter((phone) => !invalidPhones.includes(phone)),
    notes: noteLines.filter(Boolean).join('\n'),
  };

  const name = getContactName(fields);
  if (BLANK_OR_SEPARATOR.test(name) && fields.emails.length + fields.phones.length === 0)
    return { position, name, reason: 'empty' };
  const result = contactFormSchema.safeParse(toContactFormValues(fields));
  if (!result.success) return { position, name, reason: 'too-long' };
  return { position, fields: result.data, hasInvalidValues: invalidEmails.length + invalidPhones.length > 0 };
}

export interface IdentityKeys {
  /** A contact is a duplicate when an earlier one has any of these among its `allKeys`. Never empty. */
  strongestKeys: string[];
  allKeys: string[];
}

/**
 * The same name with a common address is the same person. Numbers count only without an address, and
 * the company only without either, because namesakes can share a switchboard.
 */
export function getIdentityKeys(contact: ContactFields): IdentityKeys {
  const { company, emails, phones } = contact;
  const foldedName = foldText(getContactName(contact));
  const emailKeys = emails.map((email) => `${foldedName}\nemail ${email}`);
  const phoneKeys = phones.map((phone) => `${foldedName}\nphone ${getPhoneDigits(phone)}`);
  const companyKeys = [`${foldedName}\ncompany ${foldText(company)}`];
  return {
    strongestKeys: [emailKeys, phoneKeys].find((keys) => keys.length > 0) ?? companyKeys,
    allKeys: [...emailKeys, ...phoneKeys, ...companyKeys],
  };
}

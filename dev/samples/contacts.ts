import assert from 'node:assert/strict';
import { removeDuplicates } from '@waxwing/core/arrays';
import { openContactFile } from '@waxwing/core/contacts/files/contactFile';
import { readRecord } from '@waxwing/core/contacts/files/fileRecord';
import type { ContactFields } from '@waxwing/core/contacts/schema';
import { z } from 'zod';
import type { Sample } from './sample';

const expectedContactSchema = z.object({
  formatted_name: z.string().nullable(),
  given_name: z.string().nullable(),
  family_name: z.string().nullable(),
  email_addresses: z.array(z.string()),
  phone_numbers: z.array(z.string()),
});
const expectedFileSchema = z.object({ count: z.number(), contacts: z.array(expectedContactSchema) });

/** A contact has one name, holds each number once, and keeps an invalid address in its notes. */
function checkContact(actual: ContactFields, expected: z.infer<typeof expectedContactSchema>): void {
  if (expected.formatted_name !== null) {
    assert.equal(actual.name, expected.formatted_name);
  } else {
    const words = actual.name.split(' ').filter(Boolean);
    assert.deepEqual([words[0] ?? null, words.at(-1) ?? null], [expected.given_name, expected.family_name]);
  }
  assert.deepEqual(actual.phones, removeDuplicates(expected.phone_numbers));
  assert.deepEqual(
    actual.emails,
    expected.email_addresses.filter((address) => address.includes('@')),
  );
  for (const value of expected.email_addresses.filter((address) => !address.includes('@'))) {
    assert.ok(actual.notes.includes(value), `notes lacks the invalid address ${value}`);
  }
}

export function checkContactsSample({ bytes, expected }: Sample): void {
  const { count, contacts } = expectedFileSchema.parse(expected);
  const results = openContactFile(bytes).records.map(readRecord);
  assert.equal(results.length, count);
  for (const [index, expectedContact] of contacts.entries()) {
    const result = results[index];
    assert.ok(result && 'fields' in result, `The record at index ${index} was skipped`);
    checkContact(result.fields, expectedContact);
  }
}

import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createRedactingLogger } from './redactingLogger';

function getLogEntry(error: unknown): string {
  let entry = '';
  createRedactingLogger((text) => (entry = text)).logError('A job failed', error);
  return entry;
}

function getSummary(error: unknown): string | undefined {
  return getLogEntry(error).split('\n')[1];
}

describe('the redacting logger', () => {
  it.each([
    ['550 5.1.1 <amir@khan.example>: unknown', '550 5.1.1 <[address]>: unknown'],
    ['Cannot reach smtps://user:p@ss@relay.example', 'Cannot reach smtps://[credentials]@relay.example'],
    ['Refused Bearer abc.def', 'Refused Bearer [secret]'],
    ['Expired eyJhbGci.eyJzdWIi.c2ln', 'Expired [secret]'],
    [`Invalid key ${Buffer.alloc(32, 7).toString('base64')}`, 'Invalid key [secret]'],
    ['Unexpected token in "Dear "Dana",\nhello"', 'Unexpected token in [text]'],
  ])('redacts %j', (message, expected) => {
    expect(getSummary(new Error(message))).toBe(`Error: ${expected}`);
  });

  it('redacts a quotation that truncation leaves open', () => {
    expect(getSummary(new Error(`Cannot parse "${'word '.repeat(1000)}"`))).toBe(
      'Error: Cannot parse [text]',
    );
  });

  it('keeps ids', () => {
    const message =
      'messageId 0b6f1c1e-8a53-4a3e-9d0e-3f2a5c7b9e11_5d41402abc4b2a76b9719d911017c592 is missing';

    expect(getSummary(new Error(message))).toBe(`Error: ${message}`);
  });

  it('keeps the stack', () => {
    expect(getLogEntry(new Error('Failed'))).toMatch(/\n {4}at .*redactingLogger\.test\.ts/);
  });

  it('keeps the code', () => {
    expect(getSummary(Object.assign(new Error('Failed'), { code: 'EAUTH' }))).toBe('Error (EAUTH): Failed');
  });

  it('omits every other property', () => {
    const error = Object.assign(new Error('Failed'), { response: 'relay-password' });

    expect(getLogEntry(error)).not.toContain('relay-password');
  });

  it('redacts a cause', () => {
    const error = new Error('Failed', { cause: new Error('No user dana@alder.example') });

    expect(getLogEntry(error)).toContain('Caused by Error: No user [address]\n');
  });

  it('reduces a validation error to its paths', () => {
    const { error } = z.object({ subject: z.number() }).safeParse({ subject: 'Merger' });

    expect(getSummary(error)).toBe('ZodError: invalid_type at subject');
  });

  it('omits a thrown value that is not an error', () => {
    expect(getLogEntry({ subject: 'Merger' })).toBe('A job failed\nA thrown object');
  });
});

import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { localPartSchema, mailDomainSchema, newPassphraseFormSchema, workspaceFormSchema } from './forms';
import { recoveryCodeSchema } from './recoveryCode';

function getMessages(schema: z.ZodType, value: unknown): string[] {
  return schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];
}

describe('a workspace name', () => {
  const { name } = workspaceFormSchema.shape;

  it('counts characters, not UTF-16 units', () => {
    expect(getMessages(name, '🐦'.repeat(60))).toEqual([]);
  });

  it.each([' ', 'x'.repeat(61)])('refuses "%s"', (value) => {
    expect(getMessages(name, value)).toEqual(['Enter a name of 1 to 60 characters']);
  });

  it.each(['Alder\r\nBcc: x@outside.example', 'Alder\u202eskroW'])(
    'refuses the hidden characters in %j',
    (value) => {
      expect(getMessages(name, value)).toEqual(['Remove line breaks and hidden characters']);
    },
  );
});

describe('a new passphrase', () => {
  it('needs 12 characters', () => {
    expect(
      getMessages(newPassphraseFormSchema, { passphrase: 'elevenchars', confirmation: 'elevenchars' }),
    ).toEqual(['Use at least 12 characters']);
  });

  it('must be typed twice', () => {
    expect(
      getMessages(newPassphraseFormSchema, { passphrase: 'twelve chars', confirmation: 'twelve char' }),
    ).toEqual(['The passphrases do not match']);
  });
});

describe('addresses', () => {
  it('normalize the case and spaces of a local part', () => {
    expect(localPartSchema.parse(' Maya.O ')).toBe('maya.o');
  });

  it('normalize the case and spaces of a domain', () => {
    expect(mailDomainSchema.parse(' Alder.Example ')).toBe('alder.example');
  });

  it.each(['', '.maya', 'maya..o', 'maya+tag', 'maya@alder', 'a/b'])(
    'refuse the local part "%s"',
    (value) => {
      expect(localPartSchema.safeParse(value).success).toBe(false);
    },
  );

  it.each(['alder', 'https://alder.example', 'alder.example.', '*.alder.example', '192.0.2.1', '-a.example'])(
    'refuse the domain "%s"',
    (value) => {
      expect(getMessages(mailDomainSchema, value)).toEqual(['Enter a domain such as example.com']);
    },
  );
});

describe('a recovery code', () => {
  it('accepts O for 0 and L for 1', () => {
    expect(getMessages(recoveryCodeSchema, 'oool '.repeat(8))).toEqual([]);
  });

  it('must be complete', () => {
    expect(getMessages(recoveryCodeSchema, '0000-1111')).toEqual([
      'Enter all 32 letters and digits of your recovery code',
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { findPhishWarning, type Sender } from './lookAlike';

const IDENTITIES = {
  workspaceDomains: ['alder.example'],
  people: [
    { name: 'Dana Whitfield', emails: ['dana@alder.example'], memberId: 'dana', contactId: null },
    {
      name: 'Amir Khan',
      emails: ['amir@khan.example', 'amir@aldor.example'],
      memberId: null,
      contactId: 'amir',
    },
    { name: 'Lena Berg', emails: [], memberId: null, contactId: 'lena' },
  ],
};

function findWarning(sender: Partial<Sender>): ReturnType<typeof findPhishWarning> {
  return findPhishWarning(
    { fromAddr: 'someone@other.example', fromName: '', isAuthenticated: true, ...sender },
    IDENTITIES,
  );
}

describe('findPhishWarning', () => {
  it.each([
    ['as written', 'Dana Whitfield'],
    ['in another case', 'DANA WHITFIELD'],
    ['surname first', 'Whitfield, Dana'],
    ['with a Cyrillic letter', 'D\u0430na Whitfield'],
    ['with accents and an invisible character', 'Dána Whit\u200bfield'],
    ['with swapped letters', 'Dana Whitfeild'],
    ['with a title', 'Dana Whitfield (CEO)'],
    ['with a title after a comma', 'Dana Whitfield, CEO'],
  ])('flags a member’s name %s at another domain', (_variant, fromName) => {
    expect(findWarning({ fromName })).toMatchObject({
      kind: 'name',
      memberId: 'dana',
      expectedAddress: 'dana@alder.example',
    });
  });

  it.each([
    ['include an m', 'Thomas Berger', 'Thmoas Berger'],
    ['change the alphabetical order of its words', 'Sara Lindqvist', 'Asra Lindqvist'],
  ])('flags a member’s name with swapped letters that %s', (_variant, name, fromName) => {
    const people = [{ name, emails: ['member@alder.example'], memberId: 'member', contactId: null }];
    const sender = { fromAddr: 'someone@other.example', fromName, isAuthenticated: true };

    expect(findPhishWarning(sender, { ...IDENTITIES, people })).toMatchObject({ kind: 'name' });
  });

  it('flags a contact’s name at another domain', () => {
    expect(findWarning({ fromName: 'Amir Khan' })).toMatchObject({ kind: 'name', contactId: 'amir' });
  });

  it.each([
    ['a replaced letter', 'aider.example'],
    ['an added letter', 'allder.example'],
    ['a missing letter', 'aldr.example'],
    ['swapped letters', 'adler.example'],
    ['Cyrillic letters', '\u0430ld\u0435r.example'],
    ['Cyrillic letters in punycode', 'xn--ldr-5cd1a.example'],
    ['rn for m', 'alder.exarnple'],
    ['a subdomain', 'mail.aider.example'],
  ])('flags the workspace’s domain with %s', (_variant, domain) => {
    expect(findWarning({ fromAddr: `billing@${domain}` })).toMatchObject({
      kind: 'domain',
      expectedAddress: 'billing@alder.example',
    });
  });

  it('flags an address hidden in the display name', () => {
    expect(findWarning({ fromName: 'Support <help@bank.example>' })).toMatchObject({
      kind: 'addressInName',
      expectedAddress: 'help@bank.example',
    });
  });

  it('flags the workspace’s own domain without authentication', () => {
    expect(findWarning({ fromAddr: 'dana@alder.example', isAuthenticated: false })).toMatchObject({
      kind: 'ownDomain',
      memberId: 'dana',
    });
  });

  it('flags a saved look-alike address that is not authenticated', () => {
    expect(findWarning({ fromAddr: 'amir@aldor.example', isAuthenticated: false })).toMatchObject({
      kind: 'domain',
    });
  });

  it.each<[string, Partial<Sender>]>([
    ['a stranger', { fromName: 'Noor Haddad' }],
    [
      'a contact at another address of their domain',
      { fromName: 'Amir Khan', fromAddr: 'a.khan@mail.khan.example' },
    ],
    ['a contact who has no address to compare', { fromName: 'Lena Berg' }],
    ['a name that repeats the sender’s own address', { fromName: 'someone@other.example' }],
    ['an authenticated member', { fromName: 'Dana Whitfield', fromAddr: 'dana@alder.example' }],
    ['an authenticated look-alike address that the user saved', { fromAddr: 'amir@aldor.example' }],
    ['a domain two letters away', { fromAddr: 'a@amber.example' }],
  ])('accepts %s', (_variant, sender) => {
    expect(findWarning(sender)).toBeNull();
  });
});

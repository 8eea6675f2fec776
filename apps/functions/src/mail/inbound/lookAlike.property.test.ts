import { buildTextArbitrary, PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findPhishWarning } from './lookAlike';

const DOMAIN = 'alder.example';
const DANA = { name: 'Dana Whitfield', emails: [`dana@${DOMAIN}`], memberId: 'dana', contactId: null };
const IDENTITIES = { workspaceDomains: [DOMAIN], people: [DANA] };

const headerArbitrary = buildTextArbitrary(
  [
    '@',
    '.',
    '<',
    '>',
    '(',
    ' - ',
    '"',
    'xn--',
    'xn--lder-43d',
    'а',
    '\u200b',
    '\u202e',
    '\ufdfa',
    '😀',
    'Dana',
    'alder',
    DOMAIN,
  ],
  40,
);

it('returns null or a warning for any sender', () => {
  const senderArbitrary = fc.record({
    fromAddr: headerArbitrary,
    fromName: headerArbitrary,
    isAuthenticated: fc.boolean(),
  });

  fc.assert(
    fc.property(senderArbitrary, (sender) => {
      expect([undefined, 'name', 'domain', 'ownDomain', 'addressInName']).toContain(
        findPhishWarning(sender, IDENTITIES)?.kind,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it("warns of every domain that is one character away from the workspace's", () => {
  const domainArbitrary = fc
    .tuple(
      fc.nat(DOMAIN.length - 1),
      fc.nat(1),
      fc.constantFrom('', ...'abcdefghijklmnopqrstuvwxyz0123456789-'.split('')),
    )
    .map(
      ([index, removedCount, inserted]) =>
        DOMAIN.slice(0, index) + inserted + DOMAIN.slice(index + removedCount),
    )
    .filter((domain) => domain !== DOMAIN);

  fc.assert(
    fc.property(domainArbitrary, (domain) => {
      const sender = { fromAddr: `billing@${domain}`, fromName: '', isAuthenticated: true };
      expect(findPhishWarning(sender, IDENTITIES)?.kind).toBe('domain');
    }),
    PROPERTY_OPTIONS,
  );
});

it("warns of a member's name from outside, whatever its case and invisible characters", () => {
  const invisibleArbitrary = fc.constantFrom('', '', '\u200b', '\u200d', '\u00ad', '\u2060', '\ufeff');
  const nameArbitrary = fc
    .tuple(
      ...DANA.name.split('').map((letter) => fc.tuple(fc.mixedCase(fc.constant(letter)), invisibleArbitrary)),
    )
    .map((letters) => letters.flat().join(''));

  fc.assert(
    fc.property(nameArbitrary, (fromName) => {
      const sender = { fromAddr: 'dana@outside.example', fromName, isAuthenticated: true };
      expect(findPhishWarning(sender, IDENTITIES)?.kind).toBe('name');
    }),
    PROPERTY_OPTIONS,
  );
});

import { getAddressDomain } from '@waxwing/core/emailAddress';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { diffTexts } from '@waxwing/core/mail/textDifference';

export interface WarningPart {
  text: string;
  /** `difference` is the part of the sender's address that the real one does not have. */
  style: 'plain' | 'address' | 'difference';
}

const MAX_MARKED_LENGTH = 2;

const createPlainPart = (text: string): WarningPart => ({ text, style: 'plain' });
const createAddressPart = (text: string): WarningPart => ({ text, style: 'address' });

/** The sender's address and the end of the sentence. A small difference is easy to miss, so it is marked. */
function describeActualAddress(actual: string, expected: string): WarningPart[] {
  const domain = getAddressDomain(actual);
  const { commonPrefix, firstRest, secondRest, commonSuffix } = diffTexts(domain, getAddressDomain(expected));
  const differenceLength = Math.max(firstRest.length, secondRest.length);
  if (differenceLength === 0 || differenceLength > MAX_MARKED_LENGTH) {
    const hasForeignLetters = /(^|\.)xn--|[^ -~]/.test(domain);
    return [
      createAddressPart(actual),
      createPlainPart(hasForeignLetters ? ', which uses letters from another alphabet.' : '.'),
    ];
  }
  return [
    createAddressPart(actual.slice(0, -domain.length) + commonPrefix),
    { text: firstRest.join(''), style: 'difference' },
    createAddressPart(commonSuffix),
    createPlainPart(
      differenceLength === 1 ? ', which differs by one letter.' : ', which differs by two letters.',
    ),
  ];
}

/** One sentence that says why the sender is not verified. */
export function explainSenderWarning({
  fromAddr,
  phishWarning,
}: Pick<MailMessage, 'fromAddr' | 'phishWarning'>): WarningPart[] {
  if (fromAddr === '') return [createPlainPart('This message does not say who sent it.')];
  if (phishWarning === null || phishWarning.kind === 'ownDomain') {
    const authority = phishWarning ? 'your workspace' : getAddressDomain(fromAddr);
    return [
      createPlainPart('This claims to come from '),
      createAddressPart(fromAddr),
      createPlainPart(`, but ${authority} did not confirm sending it.`),
    ];
  }
  const { kind, expectedName, expectedAddress } = phishWarning;
  const prefix = {
    name: `${expectedName} writes from `,
    domain: 'In your workspace the address would be ',
    addressInName: 'The sender’s name shows ',
  }[kind];
  return [
    createPlainPart(prefix),
    createAddressPart(expectedAddress),
    createPlainPart(', but this came from '),
    ...describeActualAddress(fromAddr, expectedAddress),
  ];
}

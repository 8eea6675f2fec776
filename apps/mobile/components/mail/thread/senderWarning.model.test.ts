import type { PhishWarning } from '@waxwing/core/mail/schema';
import { describe, expect, it } from 'vitest';
import { explainSenderWarning } from './senderWarning.model';

const DANA: PhishWarning = {
  kind: 'name',
  expectedName: 'Dana Whitfield',
  expectedAddress: 'dana@alder.example',
  memberId: 'dana',
  contactId: null,
};

function getExplanation(fromAddr: string, phishWarning: PhishWarning | null): string {
  return explainSenderWarning({ fromAddr, phishWarning })
    .map(({ text, style }) => (style === 'difference' ? `[${text}]` : text))
    .join('');
}

describe('explainSenderWarning', () => {
  it('marks the one letter that differs', () => {
    expect(getExplanation('dana@aider.example', DANA)).toBe(
      'Dana Whitfield writes from dana@alder.example, but this came from dana@a[i]der.example, which differs by one letter.',
    );
  });

  it('names both addresses for an unrelated domain', () => {
    expect(getExplanation('dw@free.example', DANA)).toBe(
      'Dana Whitfield writes from dana@alder.example, but this came from dw@free.example.',
    );
  });

  it('points out a punycode domain', () => {
    expect(getExplanation('dana@xn--lder-43d.example', DANA)).toContain(
      'which uses letters from another alphabet',
    );
  });

  it('names the domain that did not confirm a forged message', () => {
    expect(getExplanation('alerts@bank.example', null)).toBe(
      'This claims to come from alerts@bank.example, but bank.example did not confirm sending it.',
    );
  });
});

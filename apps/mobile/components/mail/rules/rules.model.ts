import { isDomainPattern } from '@waxwing/core/mail/addressPattern';
import type { RuleFields } from '@waxwing/core/mail/rules';
import { formatCount, joinAsSentence } from '../../shared/text';

export function describeConditions({ sender, recipient, subject }: RuleFields): string {
  const describePattern = (pattern: string): string =>
    isDomainPattern(pattern) ? `anyone at ${pattern}` : pattern;
  return joinAsSentence([
    sender && `from ${describePattern(sender)}`,
    recipient && `to ${describePattern(recipient)}`,
    subject && `subject has “${subject}”`,
  ]);
}

export function describeActions({ destination, starred }: RuleFields, labelName: string | undefined): string {
  const actions = joinAsSentence([
    labelName && `label “${labelName}”`,
    starred && 'star',
    destination === 'archive' && 'archive',
    destination === 'trash' && 'move to Trash',
  ]);
  return actions || 'Its label was deleted';
}

export function describeSavedRule(matchCount: number | null): string {
  if (matchCount === null) return 'Rule saved';
  if (matchCount === 0) return 'Rule saved. Nothing in Inbox matches it.';
  return `Rule saved and applied to ${formatCount(matchCount, 'message')}`;
}

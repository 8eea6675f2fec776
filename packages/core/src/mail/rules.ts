import { z } from 'zod';
import { removeDuplicates } from '../arrays';
import { recordSchema, type RecordFields } from '../sync/document';
import { addressPatternSchema, getMatchingPatterns } from './addressPattern';
import type { MailDocument } from './schema';

export const MAX_RULE_COUNT = 200;
export const MAX_RULE_SUBJECT_LENGTH = 200;

/** In order of precedence, for a message that several rules match. */
const DESTINATIONS = ['trash', 'archive', 'inbox'] as const;

const actionShape = {
  labelId: z.string().nullable(),
  destination: z.enum(DESTINATIONS),
  starred: z.boolean(),
};

/** `mailRules/{id}`. An empty condition matches everything. */
export const mailRuleSchema = recordSchema.extend({
  sender: z.string(),
  recipient: z.string(),
  subject: z.string(),
  ...actionShape,
});

export type MailRule = z.infer<typeof mailRuleSchema>;
export type RuleFields = RecordFields<MailRule>;
export type RuleSubject = Pick<MailDocument, 'fromAddr' | 'to' | 'cc' | 'deliveredTo' | 'subject'>;
export type Filing = Pick<MailDocument, 'folder' | 'labelIds' | 'starred'>;

export const EMPTY_RULE: RuleFields = {
  sender: '',
  recipient: '',
  subject: '',
  labelId: null,
  destination: 'inbox',
  starred: false,
};

export function hasRuleAction({ labelId, destination, starred }: RuleFields): boolean {
  return labelId !== null || destination !== 'inbox' || starred;
}

export const ruleFormSchema = z
  .object({
    sender: addressPatternSchema,
    recipient: addressPatternSchema,
    subject: z.string().trim().max(MAX_RULE_SUBJECT_LENGTH),
    ...actionShape,
  })
  .refine(({ sender, recipient, subject }) => sender + recipient + subject !== '', {
    path: ['sender'],
    message: 'Enter a sender, a recipient or a subject',
  })
  .refine(hasRuleAction, { path: ['destination'], message: 'Choose what happens to this mail' });

function matchesAddress(pattern: string, addresses: string[]): boolean {
  return pattern === '' || addresses.some((address) => getMatchingPatterns(address).includes(pattern));
}

export function matchesRule(rule: RuleFields, message: RuleSubject): boolean {
  const normalizeText = (text: string): string => text.normalize('NFKC').toLowerCase();
  return (
    matchesAddress(rule.sender, [message.fromAddr]) &&
    matchesAddress(rule.recipient, [message.deliveredTo, ...message.to, ...message.cc]) &&
    normalizeText(message.subject).includes(normalizeText(rule.subject))
  );
}

/** Every matching rule applies, so their order does not matter. */
export function applyRules(rules: readonly RuleFields[], message: RuleSubject): Filing {
  const matches = rules.filter((rule) => matchesRule(rule, message));
  return {
    folder: DESTINATIONS.find((folder) => matches.some((rule) => rule.destination === folder)) ?? 'inbox',
    labelIds: removeDuplicates(matches.flatMap(({ labelId }) => labelId ?? [])),
    starred: matches.some(({ starred }) => starred),
  };
}

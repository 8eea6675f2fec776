import { createMatcher } from '@waxwing/core/search/matching';
import type { Phrase, SearchQuery } from '@waxwing/core/search/query';
import { splitIntoTokens } from '@waxwing/core/search/tokens';
import type { Member } from '@waxwing/core/workspace/schema';
import { ATTACHMENT_TAG, getAuthorTag, getLabelTag } from './searchDocument';

type Person = Pick<Member, 'id' | 'displayName' | 'email'>;

/** What the names in `from:` and `label:` can refer to. */
export interface NamedRecords {
  members: readonly Person[];
  labels: readonly { id: string; name: string }[];
}

/** Every indexed token that starts with a prefix, by that prefix. */
export type Completions = ReadonlyMap<string, readonly string[]>;

/** Replaces `me` in `from:me` and `to:me` with the member's address. */
export function resolveOwnAddress(query: SearchQuery, ownAddress: string): SearchQuery {
  const ownTokens = splitIntoTokens(ownAddress);
  const resolvePhrase = (phrase: Phrase): Phrase =>
    phrase.tokens.join(' ') === 'me' && ownTokens.length > 0
      ? { tokens: ownTokens, isPrefix: false }
      : phrase;
  return {
    ...query,
    senders: query.senders.map(resolvePhrase),
    recipients: query.recipients.map(resolvePhrase),
  };
}

/** A token has no ASCII punctuation, and inside quotes FTS5 reads no keyword, so input stays text. */
function quotePhrase({ tokens, isPrefix }: Phrase, completions: Completions): string {
  const lastTokens = isPrefix ? completions.get(tokens.at(-1) ?? '') : undefined;
  if (!lastTokens?.length) return `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`;
  return `(${lastTokens.map((token) => `"${[...tokens.slice(0, -1), token].join(' ')}"`).join(' OR ')})`;
}

function buildSenderExpression(phrase: Phrase, members: readonly Person[], completions: Completions): string {
  const isMatch = createMatcher([phrase]);
  const authorTags = members
    .filter(({ displayName, email }) => isMatch(`${displayName} ${email}`))
    .map(({ id }) => `"${getAuthorTag(id)}"`);
  return `(${[`sender:${quotePhrase(phrase, completions)}`, ...authorTags].join(' OR ')})`;
}

function buildLabelExpression(phrase: Phrase, labels: NamedRecords['labels']): string {
  const isMatch = createMatcher([phrase]);
  const labelIds = labels.filter(({ name }) => isMatch(name)).map(({ id }) => id);
  // No message has the tag of the empty id, so an unknown label matches nothing.
  return `(${['', ...labelIds].map((id) => `"${getLabelTag(id)}"`).join(' OR ')})`;
}

/** The FTS5 expression for everything but the dates. It is empty for a query of dates alone. */
export function buildMatchExpression(
  query: SearchQuery,
  { members, labels }: NamedRecords,
  completions: Completions = new Map(),
): string {
  return [
    ...query.phrases.map((phrase) => quotePhrase(phrase, completions)),
    ...query.senders.map((phrase) => buildSenderExpression(phrase, members, completions)),
    ...query.recipients.map((phrase) => `recipients:${quotePhrase(phrase, completions)}`),
    ...query.labels.map((phrase) => buildLabelExpression(phrase, labels)),
    ...(query.hasAttachment ? [`"${ATTACHMENT_TAG}"`] : []),
  ].join(' AND ');
}

import { createMatcher } from '@waxwing/core/search/matching';
import type { Phrase, SearchQuery } from '@waxwing/core/search/query';
import { splitIntoTokens } from '@waxwing/core/search/tokens';
import type { Member } from '@waxwing/core/workspace/schema';
import { ATTACHMENT_TAG, getAuthorTag } from './searchDocument';

type Person = Pick<Member, 'id' | 'displayName' | 'email'>;

/** Replaces `me` in `from:me` and `to:me` with the member's address. */
export function resolveOwnAddress(query: SearchQuery, ownAddress: string): SearchQuery {
  const ownTokens = splitIntoTokens(ownAddress);
  const resolve = (phrase: Phrase): Phrase =>
    phrase.tokens.join(' ') === 'me' && ownTokens.length > 0
      ? { tokens: ownTokens, isPrefix: false }
      : phrase;
  return { ...query, senders: query.senders.map(resolve), recipients: query.recipients.map(resolve) };
}

/** A token has no ASCII punctuation, and inside quotes FTS5 reads no keyword, so input stays text. */
function quotePhrase({ tokens, isPrefix }: Phrase): string {
  return `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`;
}

function buildSenderExpression(phrase: Phrase, members: readonly Person[]): string {
  const isMatch = createMatcher([phrase]);
  const authorTags = members
    .filter(({ displayName, email }) => isMatch(`${displayName} ${email}`))
    .map(({ id }) => `"${getAuthorTag(id)}"`);
  return `(${[`sender:${quotePhrase(phrase)}`, ...authorTags].join(' OR ')})`;
}

/** The FTS5 expression for everything but the dates. It is empty for a query of dates alone. */
export function buildMatchExpression(query: SearchQuery, members: readonly Person[]): string {
  return [
    ...query.phrases.map(quotePhrase),
    ...query.senders.map((phrase) => buildSenderExpression(phrase, members)),
    ...query.recipients.map((phrase) => `recipients:${quotePhrase(phrase)}`),
    ...(query.hasAttachment ? [`"${ATTACHMENT_TAG}"`] : []),
  ].join(' AND ');
}

import { buildSearchText, matchesTerms, parseSearchTerms } from '@waxwing/core/contacts/matching';
import type { Member } from '@waxwing/core/workspace/schema';

/** Matches names and addresses, ignoring case and accents. An empty `query` matches every member. */
export function searchMembers(members: readonly Member[], query: string): Member[] {
  const terms = parseSearchTerms(query);
  return members.filter(({ displayName, email }) =>
    matchesTerms(buildSearchText([displayName, email]), terms),
  );
}

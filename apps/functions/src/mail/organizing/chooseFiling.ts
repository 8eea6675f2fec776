import { getBlockingPatterns } from '@waxwing/core/mail/blocks';
import {
  applyRules,
  mailRuleSchema,
  MAX_RULE_COUNT,
  type Filing,
  type RuleSubject,
} from '@waxwing/core/mail/rules';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { parseRecord } from '../../sync/documents';

export const SPAM_FILING: Filing = { folder: 'spam', labelIds: [], starred: false };

/** Applies the member's blocks, then their rules, to a message that is about to be stored. */
export async function chooseFiling(
  firestore: Firestore,
  memberId: string,
  message: RuleSubject,
  { isFromMember }: { isFromMember: boolean },
): Promise<Filing> {
  const queryOwned = (collection: string): Query =>
    firestore.collection(collection).where('ownerId', '==', memberId);
  const [blocks, rules] = await Promise.all([
    queryOwned('mailBlocks')
      .where('sender', 'in', getBlockingPatterns(message.fromAddr, isFromMember))
      .limit(1)
      .get(),
    queryOwned('mailRules').where('deletedAt', '==', null).limit(MAX_RULE_COUNT).get(),
  ]);
  if (!blocks.empty) return SPAM_FILING;
  return applyRules(
    rules.docs.flatMap((snapshot) => parseRecord(snapshot, mailRuleSchema) ?? []),
    message,
  );
}

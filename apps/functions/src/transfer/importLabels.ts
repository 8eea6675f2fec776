import { removeDuplicates } from '@waxwing/core/arrays';
import { toHeaderText } from '@waxwing/core/mail/headerText';
import { MAX_LABEL_NAME_LENGTH } from '@waxwing/core/mail/labels';
import type { MemberReference } from '../feature';
import { getMessageReference } from '../mail/mailbox';
import { findOrCreateLabelId, type LabelRequest } from '../mail/organizing/labels';
import type { ServerServices } from '../services/serverServices';
import { buildUpdate } from '../sync/documents';

/** The rules refuse a device's every edit to a message with more. */
const MAX_LABEL_COUNT = 200;

export type LabelResolver = (labels: readonly LabelRequest[]) => Promise<string[]>;

/** Returns a function that finds or creates labels by name, with one lookup per name. */
export function createLabelResolver(services: ServerServices, member: MemberReference): LabelResolver {
  const idsByName = new Map<string, string>();
  return async (labels) => {
    const labelIds: string[] = [];
    for (const label of labels.slice(0, MAX_LABEL_COUNT)) {
      const name = toHeaderText(label.name, MAX_LABEL_NAME_LENGTH);
      if (name === '') continue;
      const labelId =
        idsByName.get(name) ?? (await findOrCreateLabelId(services, member, { ...label, name }));
      idsByName.set(name, labelId);
      labelIds.push(labelId);
    }
    return removeDuplicates(labelIds);
  };
}

/** For a message that the source has in several folders. A deleted message stays deleted. */
export async function addLabels(
  { firestore, clock }: ServerServices,
  messageId: string,
  addedIds: string[],
): Promise<void> {
  if (addedIds.length === 0) return;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getMessageReference(firestore, messageId));
    if (!snapshot.exists || snapshot.get('deletedAt')) return;
    const storedIds = (snapshot.get('labelIds') ?? []) as string[];
    const labelIds = removeDuplicates([...storedIds, ...addedIds]).slice(0, MAX_LABEL_COUNT);
    if (labelIds.length > storedIds.length)
      transaction.update(snapshot.ref, buildUpdate({ labelIds }, clock.now()));
  });
}

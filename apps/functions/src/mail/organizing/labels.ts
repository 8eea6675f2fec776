import { toHeaderText } from '@waxwing/core/mail/headerText';
import {
  chooseLabelColor,
  findLabelByName,
  labelFormSchema,
  mailLabelSchema,
  MAX_LABEL_NAME_LENGTH,
  type MailLabel,
} from '@waxwing/core/mail/labels';
import type { MemberReference } from '../../feature';
import type { ServerServices } from '../../services/serverServices';
import { buildDocument, parseRecord } from '../../sync/documents';

export interface LabelRequest {
  name: string;
  /** For a new label. One that exists keeps its colour. */
  color?: MailLabel['color'];
}

/** Ignores case, and shortens a long name. It reads all of the member's labels, so cache the result. */
export function findOrCreateLabelId(
  { firestore, clock }: ServerServices,
  { memberId, workspaceId }: MemberReference,
  { name: typedName, color }: LabelRequest,
): Promise<string> {
  const collection = firestore.collection('mailLabels');
  const name = labelFormSchema.shape.name.parse(toHeaderText(typedName, MAX_LABEL_NAME_LENGTH));
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collection.where('ownerId', '==', memberId));
    const labels = docs.flatMap((snapshot) => parseRecord(snapshot, mailLabelSchema) ?? []);
    const existing = findLabelByName(labels, name);
    if (existing) return existing.id;

    const reference = collection.doc();
    const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
    const fields = { name, color: color ?? chooseLabelColor(labels) };
    transaction.create(reference, buildDocument(ownership, fields, clock.now()));
    return reference.id;
  });
}

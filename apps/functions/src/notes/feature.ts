import { limits } from '@waxwing/core/limits';
import type { ServerFeature } from '../feature';
import { buildTombstone, iterateDocuments } from '../sync/documents';

export const notesFeature: ServerFeature = {
  collections: ['notes'],

  async purgeExpiredData({ firestore, clock }) {
    const expiredNotes = firestore
      .collection('notes')
      .where('trashedAt', '<', clock.now() - limits.trashRetentionMs);
    for await (const { ref, updateTime } of iterateDocuments(expiredNotes)) {
      await firestore.runTransaction(async (transaction) => {
        const current = await transaction.get(ref);
        // The owner may have restored the note since the query.
        if (current.updateTime?.isEqual(updateTime))
          transaction.set(ref, buildTombstone(current, clock.now()));
      });
    }
  },
};

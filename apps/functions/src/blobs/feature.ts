import type { ServerFeature } from '../feature';
import { iterateDocuments } from '../sync/documents';
import { purgeUnheldBlobs } from './holders';

export const blobsFeature: ServerFeature = {
  collections: ['storageUsage'],
  purgeExpiredData: purgeUnheldBlobs,

  // Other members' mail, chat messages and files may still hold these, which the next purge checks.
  async eraseMemberData({ firestore }, { memberId }) {
    for await (const snapshot of iterateDocuments(
      firestore.collection('blobs').where('uploaderId', '==', memberId),
    )) {
      await snapshot.ref.update({ checkAt: 0 });
    }
  },
};

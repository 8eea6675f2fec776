import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import type { ServerFeature } from '../feature';
import { buildTombstone, iterateDocuments } from '../sync/documents';
import { endImport } from './importDocuments';
import { importMailJob } from './importJob';

/** Longer than any wait between two runs, so the queue has lost a job that was idle for this long. */
const MAX_IDLE_MS = 6 * HOUR_MS;
const REPORT_RETENTION_MS = 30 * DAY_MS;

export const transferFeature: ServerFeature = {
  collections: ['mailImports'],
  jobs: [importMailJob],

  async purgeExpiredData(services) {
    const { firestore, clock } = services;
    const idleJobs = firestore
      .collection('mailImportJobs')
      .where('updatedAt', '<', clock.now() - MAX_IDLE_MS);
    for await (const { id } of iterateDocuments(idleJobs)) {
      await endImport(services, id, { status: 'failed', errorCode: 'import-interrupted' });
    }
    const oldImports = firestore
      .collection('mailImports')
      .where('startedAt', '<', clock.now() - REPORT_RETENTION_MS);
    for await (const snapshot of iterateDocuments(oldImports)) {
      if (snapshot.get('status') !== 'running') await snapshot.ref.set(buildTombstone(snapshot, clock.now()));
    }
  },

  async removeMember(services, { memberId }) {
    const jobs = services.firestore.collection('mailImportJobs').where('memberId', '==', memberId);
    for await (const { id } of iterateDocuments(jobs)) await endImport(services, id, { status: 'cancelled' });
  },
};

import type { Firestore } from 'firebase-admin/firestore';

import type { BackendAddress } from '../fakes/emulatorFirebase';
import type { DeliverMail } from '../smtp/outsideSender';
import type { SmtpSink } from '../smtp/smtpSink';

/** What a test backend and `npm run dev` have in common, so that the same builders fill both. */
export interface Backend {
  address: BackendAddress;
  /** Admin access, which bypasses the rules. */
  firestore: Firestore;
  smtpSink: SmtpSink;
  deliverMail: DeliverMail;
  /** The running Node devices. */
  devices: Set<{ stop(): Promise<void> }>;
}

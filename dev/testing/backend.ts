import type { BackendAddress } from '../fakes/emulatorFirebase';

/** What a Node device needs of a test backend or of a running `npm run dev`. */
export interface Backend {
  address: BackendAddress;
  /** The codes mailed to `loginEmail`, oldest first. */
  getLoginCodes(loginEmail: string): Promise<string[]>;
  /** The running devices. */
  devices: Set<{ stop(): Promise<void> }>;
}

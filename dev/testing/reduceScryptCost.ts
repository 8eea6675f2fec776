import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';

import { memoizedCrypto } from '../fakes/memoizedCrypto';

// A setup file of the emulator tests, which sign up hundreds of members at 0.4 s of scrypt each.
// The unit tests and the browser flows run the real cost.
memoizedCrypto.deriveScryptKey = (passphrase, salt, parameters) =>
  nodeCrypto.deriveScryptKey(passphrase, salt, { ...parameters, N: 1024 });

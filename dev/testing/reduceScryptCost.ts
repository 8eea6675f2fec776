import { nodeCrypto } from '@waxwing/functions/services/nodeCrypto';

import { memoizedCrypto } from '../fakes/memoizedCrypto';
import { createReducedScrypt } from '../fakes/reducedScrypt';

// A setup file of the emulator tests, which sign up hundreds of members at 0.4 s of scrypt each.
// The unit tests and two acceptance checks run the real cost.
memoizedCrypto.deriveScryptKey = createReducedScrypt(nodeCrypto);

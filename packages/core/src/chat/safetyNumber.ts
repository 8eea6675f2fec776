import type { CryptoProvider } from '../crypto/cryptoProvider';
import { concatBytes, encodeUtf8 } from '../encoding';

const LABEL = encodeUtf8('waxwing safety number 1');
const BLOCKS_PER_PARTY = 6;
const BYTES_PER_BLOCK = 5;
const DIGITS_PER_BLOCK = 5;

export interface SafetyNumberParty {
  memberId: string;
  publicKey: Uint8Array;
}

type Hasher = Pick<CryptoProvider, 'hashSha256'>;

async function computeFingerprint(
  crypto: Hasher,
  { memberId, publicKey }: SafetyNumberParty,
): Promise<string> {
  const digest = await crypto.hashSha256(concatBytes([LABEL, publicKey, encodeUtf8(memberId)]));
  return Array.from({ length: BLOCKS_PER_PARTY }, (_, blockIndex) => {
    const bytes = digest.subarray(blockIndex * BYTES_PER_BLOCK, (blockIndex + 1) * BYTES_PER_BLOCK);
    const value = bytes.reduce((sum, byte) => sum * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_BLOCK).padStart(DIGITS_PER_BLOCK, '0');
  }).join('');
}

/**
 * Returns 60 digits: 30 for each party, the lower first, so both sides see the same number. With one
 * half per key, matching it takes a second preimage, not a collision between two substituted keys.
 */
export async function computeSafetyNumber(
  crypto: Hasher,
  first: SafetyNumberParty,
  second: SafetyNumberParty,
): Promise<string> {
  const fingerprints = await Promise.all([first, second].map((party) => computeFingerprint(crypto, party)));
  return fingerprints.sort().join('');
}

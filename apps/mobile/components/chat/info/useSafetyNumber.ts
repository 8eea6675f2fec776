import { useQuery } from '@tanstack/react-query';
import type { KeyStatus } from '@waxwing/client/keys/keyPins';
import { useMember } from '../../../hooks/useDirectory';
import { useRecord } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useKeyStatus } from '../useKeyStatus';

interface SafetyNumber {
  status: KeyStatus;
  /** Twelve blocks of five digits; undefined without the member's key. */
  blocks: string[] | undefined;
  /** Accepts the key whose number is shown. */
  acceptKey: (options: { isVerified: boolean }) => void;
}

export function useSafetyNumber(memberId: string): SafetyNumber {
  const { chat, publicKeys, keyring } = useSession();
  const runAction = useRunAction();
  const record = useRecord(publicKeys, useMember(memberId)?.keyId);
  const key = record?.ownerId === memberId ? record : undefined;
  const { data: digits } = useQuery({
    queryKey: ['safetyNumber', keyring.ownKey.keyId, memberId, key?.id],
    queryFn: () => (key ? chat.getSafetyNumber(key) : null),
    staleTime: Infinity,
  });
  return {
    status: useKeyStatus(memberId),
    blocks: digits?.match(/\d{5}/g) ?? undefined,
    acceptKey: (options) => key && runAction(() => keyring.pins.acceptKey(memberId, key.id, options)),
  };
}

import type { KeyStatus } from '@waxwing/client/keys/keyPins';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../../hooks/useSession';

/** Re-renders when `getValue` returns another primitive after a change to the members or the pins. */
function useKeyValue<Value extends string>(getValue: () => Value): Value {
  const { members, keyring } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [members.subscribe(listener), keyring.pins.records.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [members, keyring],
  );
  return useSyncExternalStore(subscribe, getValue);
}

export function useKeyStatus(memberId: string): KeyStatus {
  const { pins } = useSession().keyring;
  return useKeyValue(() => pins.getKeyStatus(memberId));
}

/** The first of `memberIds` whose key changed and is not accepted yet. */
export function useChangedKeyMemberId(memberIds: readonly string[]): string | undefined {
  const { pins } = useSession().keyring;
  return useKeyValue(() => memberIds.find((id) => pins.getKeyStatus(id) === 'changed') ?? '') || undefined;
}

import type { PublicKeyRecord } from '@waxwing/core/workspace/schema';
import type { Notice } from './timeline.model';

export interface KeyHistory {
  /** Absent in a direct chat, where it is obvious whose key changed. */
  name: string | undefined;
  keys: readonly PublicKeyRecord[];
  verifiedKeyId: string | null | undefined;
}

/** One notice for each key after a member's first, and one more for a new key that the user verified. */
export function buildKeyNotices({ name, keys, verifiedKeyId }: KeyHistory): Notice[] {
  const newKeys = [...keys].sort((first, second) => first.createdAt - second.createdAt).slice(1);
  return newKeys.flatMap(({ id, createdAt: time }): Notice[] => {
    const text = name === undefined ? 'Security key changed' : `Security key changed for ${name}`;
    const changed: Notice = { kind: 'notice', key: `changed-${id}`, time, topic: 'keyChanged', text };
    if (id !== verifiedKeyId) return [changed];
    return [
      changed,
      { ...changed, key: `verified-${id}`, topic: 'keyVerified', text: 'You verified the new key' },
    ];
  });
}

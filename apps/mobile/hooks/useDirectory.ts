import type { Member, Workspace } from '@waxwing/core/workspace/schema';
import { useMemo } from 'react';
import { useRecord, useRecords } from './useRecords';
import { useSession } from './useSession';

export function useMember(memberId: string | null | undefined): Member | undefined {
  return useRecord(useSession().members, memberId);
}

/** Undefined until the directory has loaded. `session.identity.memberId` is always known. */
export function useCurrentMember(): Member | undefined {
  return useMember(useSession().identity.memberId);
}

/** Undefined until the directory has loaded. */
export function useWorkspace(): Workspace | undefined {
  const { workspaces, identity } = useSession();
  return useRecord(workspaces, identity.workspaceId);
}

/** The active and invited members, by name. */
export function useMembers(): readonly Member[] {
  const members = useRecords(useSession().members);
  return useMemo(
    () =>
      members
        .filter(({ status }) => status !== 'removed')
        .sort((first, second) => first.displayName.localeCompare(second.displayName)),
    [members],
  );
}

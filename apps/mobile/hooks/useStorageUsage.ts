import { limits } from '@waxwing/core/limits';
import { useWorkspace } from './useDirectory';
import { useRecord } from './useRecords';
import { useSession } from './useSession';

export const NEARLY_FULL_FRACTION = 0.9;

interface StorageUsage {
  usedBytes: number;
  quotaBytes: number;
  usedBytesByMember: Record<string, number>;
}

export function useStorageUsage(): StorageUsage {
  const { blobs, identity } = useSession();
  const { usedBytes = 0, usedBytesByMember = {} } = useRecord(blobs.usage, identity.workspaceId) ?? {};
  const quotaBytes = useWorkspace()?.storageQuotaBytes ?? limits.defaultQuotaBytes;
  return { usedBytes, quotaBytes, usedBytesByMember };
}

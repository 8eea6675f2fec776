import { getListKey, type MailFilter, type MailThread } from '@waxwing/client/mail/threadIndex';
import type { MailFolder } from '@waxwing/core/mail/schema';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../../hooks/useNow';
import { useGroup } from '../../../hooks/useRecords';
import { usePendingAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useSelection, type Selection } from '../../shared/useSelection';

export interface MailList {
  folder: MailFolder;
  filter: MailFilter;
  threads: readonly MailThread[];
  isFolderEmpty: boolean;
  /** Changes at midnight, when the rows' times need new words. */
  today: string;
  /** Of thread ids. */
  selection: Selection;
  isRefreshing: boolean;
  setFolder(folder: MailFolder): void;
  setFilter(filter: MailFilter): void;
  refresh(): void;
}

export function useMailList(): MailList {
  const { mail } = useSession();
  const [{ folder, filter }, setView] = useState<{ folder: MailFolder; filter: MailFilter }>({
    folder: 'inbox',
    filter: 'all',
  });
  const selection = useSelection();
  const { runAction, isPending } = usePendingAction();

  function showView(nextFolder: MailFolder, nextFilter: MailFilter): void {
    selection.clearSelection();
    setView({ folder: nextFolder, filter: nextFilter });
  }

  return {
    folder,
    filter,
    selection,
    threads: useGroup(mail.lists, getListKey(folder, filter)),
    isFolderEmpty: useStore(mail.lists.store, ({ groups }) => !groups.has(getListKey(folder, 'all'))),
    today: new Date(useNow()).toDateString(),
    isRefreshing: isPending,
    setFolder: (nextFolder) => showView(nextFolder, 'all'),
    setFilter: (nextFilter) => showView(folder, nextFilter),
    refresh: () => runAction(mail.refresh),
  };
}

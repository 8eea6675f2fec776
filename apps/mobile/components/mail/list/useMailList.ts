import {
  getLabelListKey,
  getListKey,
  type MailFilter,
  type MailScope,
  type MailThread,
} from '@waxwing/client/mail/threadIndex';
import type { MailLabel } from '@waxwing/core/mail/labels';
import type { MailFolder } from '@waxwing/core/mail/schema';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../../hooks/useNow';
import { useGroup, useRecord } from '../../../hooks/useRecords';
import { usePendingAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAndroidBack } from '../../shared/useAndroidBack';
import { useSelection, type Selection } from '../../shared/useSelection';

interface MailListParams {
  folder: MailFolder;
  /** Shown in place of the folder, for as long as the label exists. */
  labelId: string | null;
  filter: MailFilter;
}

const INBOX_VIEW: MailListParams = { folder: 'inbox', labelId: null, filter: 'all' };

const getThreadId = ({ threadId }: MailThread): string => threadId;

export interface MailListState {
  folder: MailScope;
  label: MailLabel | undefined;
  listKey: string;
  filter: MailFilter;
  threads: readonly MailThread[];
  isFolderEmpty: boolean;
  /** Changes at midnight, when the rows' relative dates change. */
  today: string;
  /** Of thread ids. */
  selection: Selection<MailThread>;
  isRefreshing: boolean;
  setFolder(folder: MailFolder): void;
  setLabel(labelId: string): void;
  setFilter(filter: MailFilter): void;
  refresh(): void;
}

export function useMailList(): MailListState {
  const { mail } = useSession();
  const [view, setView] = useState(INBOX_VIEW);
  const label = useRecord(mail.labels, view.labelId);

  const { runAction, isPending } = usePendingAction();
  const getKey = (filter: MailFilter): string =>
    label ? getLabelListKey(label.id, filter) : getListKey(view.folder, filter);
  const listKey = getKey(view.filter);
  const threads = useGroup(mail.lists, listKey);
  const selection = useSelection(threads, getThreadId);
  const isInbox = view.folder === 'inbox' && label === undefined;
  useAndroidBack(!isInbox && !selection.isSelecting, () => setView(INBOX_VIEW));

  function showView(nextView: MailListParams): void {
    selection.clearSelection();
    setView(nextView);
  }

  return {
    folder: label ? 'labelled' : view.folder,
    label,
    listKey,
    filter: view.filter,
    selection,
    threads,
    isFolderEmpty: useStore(mail.lists.store, ({ groups }) => !groups.has(getKey('all'))),
    today: new Date(useNow()).toDateString(),
    isRefreshing: isPending,
    setFolder: (folder) => showView({ folder, labelId: null, filter: 'all' }),
    setLabel: (labelId) => showView({ folder: 'inbox', labelId, filter: 'all' }),
    setFilter: (filter) => showView({ ...view, filter }),
    refresh: () => runAction(mail.refresh),
  };
}

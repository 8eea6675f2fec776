import type { FileEntry } from '@waxwing/client/files/fileTree';
import { useDialogs, useToast, type SheetAction } from '@waxwing/ui';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../shared/text';
import { FilePickerSheet } from './FilePickerSheet';
import { useNamePrompt } from './useNamePrompt';

type Entries = readonly FileEntry[];
type FileAction = SheetAction & Required<Pick<SheetAction, 'icon'>>;

interface MenuOptions {
  onSelect?: () => void;
  /** For the viewer, which has its own Export button. */
  isOpen?: boolean;
}

export interface FileActions {
  /** What can be done with all of `entries`, which are in one listing. */
  getBulkActions: (entries: Entries) => FileAction[];
  confirmDeletion: (entries: Entries) => void;
  showMenu: (file: FileEntry, options?: MenuOptions) => void;
  /** Render it once. */
  moveSheet: ReactElement;
}

const getIds = (entries: Entries): string[] => entries.map(({ id }) => id);

function describeEntries(entries: Entries): string {
  return entries.length === 1 ? (entries[0]?.name ?? '') : formatCount(entries.length, 'item');
}

export function useFileActions(): FileActions {
  const { files, identity } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const promptName = useNamePrompt();
  const [move, setMove] = useState<{ entries: Entries; isOpen: boolean }>({ entries: [], isOpen: false });
  const closeMoveSheet = (): void => setMove({ ...move, isOpen: false });

  async function renameItem(file: FileEntry): Promise<void> {
    const name = await promptName({ title: 'Rename', confirmLabel: 'Rename', parentId: file.parentId, file });
    if (name !== undefined && name !== file.name) await files.rename(file.id, name);
  }

  async function moveItems(entries: Entries, parentId: string | null): Promise<void> {
    const destination = parentId === null ? undefined : files.entries.get(parentId);
    await files.move(getIds(entries), parentId);
    toast.show(`Moved to ${destination?.name ?? 'My files'}`);
  }

  async function trashItems(entries: Entries): Promise<void> {
    await files.trash(getIds(entries));
    toast.show({
      message: `${describeEntries(entries)} moved to Trash`,
      onUndo: () => runAction(() => files.restore(getIds(entries))),
    });
  }

  async function restoreItems(entries: Entries): Promise<void> {
    await files.restore(getIds(entries));
    toast.show(`${describeEntries(entries)} restored`);
  }

  async function deleteItems(entries: Entries): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${describeEntries(entries)} forever?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await files.deletePermanently(getIds(entries));
    toast.show(`${describeEntries(entries)} deleted`);
  }

  async function saveCopy({ id, thumbnail }: FileEntry): Promise<void> {
    await files.copyFile(id, { thumbnail });
    toast.show('Saved to My files');
  }

  function createAction(
    label: string,
    icon: FileAction['icon'],
    run: () => Promise<unknown>,
    isDestructive = false,
  ): FileAction {
    return { label, icon, isDestructive, onPress: () => runAction(run) };
  }

  function getOfflineActions(entries: Entries): FileAction[] {
    if (entries.some(({ kind }) => kind === 'folder')) return [];
    const { pins, pin, unpin } = files.offline;
    return entries.every(({ id }) => pins.get(id))
      ? [createAction('Remove download', CircleMinus, () => Promise.all(getIds(entries).map(unpin)))]
      : [
          createAction('Make available offline', CircleArrowDown, () =>
            Promise.all(getIds(entries).map(pin)),
          ),
        ];
  }

  function getBulkActions(entries: Entries): FileAction[] {
    if (entries.some(({ ownerId }) => ownerId !== identity.memberId)) return getOfflineActions(entries);
    if (entries.some(({ isInTrash }) => isInTrash)) {
      return [
        createAction('Restore', RotateCcw, () => restoreItems(entries)),
        createAction('Delete forever', Trash, () => deleteItems(entries), true),
      ];
    }
    return [
      ...getOfflineActions(entries),
      { label: 'Move', icon: FolderInput, onPress: () => setMove({ entries, isOpen: true }) },
      createAction('Move to Trash', Trash, () => trashItems(entries), true),
    ];
  }

  function getSingleActions(file: FileEntry, { isOpen = false }: MenuOptions): FileAction[] {
    if (file.isInTrash) return [];
    const isOwn = file.ownerId === identity.memberId;
    const fileId = file.id;
    const actions: FileAction[] = [
      {
        label: isOwn ? 'Share' : 'People with access',
        icon: Users,
        onPress: () => navigation.navigate('FileSharing', { fileId }),
      },
    ];
    if (file.kind === 'file' && !isOpen) {
      actions.push({
        label: 'Export',
        icon: Share,
        onPress: () => navigation.navigate('FileViewer', { fileId, exportsOnOpen: true }),
      });
    }
    if (isOwn) actions.push(createAction('Rename', Pencil, () => renameItem(file)));
    else if (file.kind === 'file') actions.push(createAction('Save a copy', CopyPlus, () => saveCopy(file)));
    return actions;
  }

  return {
    getBulkActions,
    confirmDeletion: (entries) => runAction(() => deleteItems(entries)),
    showMenu(file, options = {}) {
      const selectActions = options.onSelect
        ? [{ label: 'Select', icon: CircleCheck, onPress: options.onSelect }]
        : [];
      dialogs.showActions([...getSingleActions(file, options), ...selectActions, ...getBulkActions([file])], {
        title: file.name,
      });
    },
    moveSheet: (
      <FilePickerSheet
        visible={move.isOpen}
        title={`Move ${describeEntries(move.entries)}`}
        onClose={closeMoveSheet}
        getDisabledReason={(folder) =>
          move.entries.some(({ id }) => id === folder.id) ? 'Cannot be moved into itself' : null
        }
        folderAction={{
          label: 'Move here',
          onPick(parentId) {
            closeMoveSheet();
            runAction(() => moveItems(move.entries, parentId));
          },
        }}
      />
    ),
  };
}

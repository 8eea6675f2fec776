import type { ImapAccount } from '@waxwing/core/transfer/schema';
import type { ImapFolder, ImapMessage } from '../../services/imapConnector';
import type { ServerServices } from '../../services/serverServices';
import { getSourceFiling } from '../filing';
import type { SourceEntry, SourceMessage } from '../source';
import { connectToAccount } from './connectToAccount';

export interface ImapCursor {
  path: string;
  /** When the folder's value differs, its uids were reassigned and it is read from the start. Empty if it did not open. */
  uidValidity: string;
  lastUid: number;
  /** Over all folders, for the progress. */
  processedCount: number;
}

/** In reading order. A message that is in several folders stays in the first. */
const SPECIAL_FOLDER_NAMES = new Map([
  ['\\Inbox', 'Inbox'],
  ['\\Sent', 'Sent'],
  ['\\Drafts', 'Drafts'],
  ['\\Archive', 'Archive'],
  [null, null],
  ['\\Junk', 'Spam'],
  ['\\Trash', 'Trash'],
  ['\\All', 'Archive'],
]);
const READING_ORDER = [...SPECIAL_FOLDER_NAMES.keys()];

/** Together they hold each of Gmail's messages once. Its other folders would use up its download quota. */
const GMAIL_SPECIAL_USES = ['\\All', '\\Junk', '\\Trash'];

/** Other special folders, such as `\Flagged`, only show messages that are stored elsewhere. */
function selectFolders(folders: ImapFolder[], hasLabels: boolean): ImapFolder[] {
  // A Gmail user can hide All Mail from IMAP.
  const readsLabels = hasLabels && folders.some(({ specialUse }) => specialUse === '\\All');
  const getRank = ({ specialUse }: ImapFolder): number => READING_ORDER.indexOf(specialUse);
  return folders
    .filter((folder) => getRank(folder) >= 0)
    .filter(({ specialUse }) => !readsLabels || GMAIL_SPECIAL_USES.includes(specialUse ?? ''))
    .sort((first, second) => getRank(first) - getRank(second) || first.path.localeCompare(second.path));
}

/** Some servers keep every folder under INBOX. */
function getFolderName({ specialUse, names }: ImapFolder): string {
  return SPECIAL_FOLDER_NAMES.get(specialUse) ?? names.join('/').replace(/^INBOX\//i, '');
}

/** Gmail's own labels start with a backslash, and only some of them name a folder. */
function getLabelNames(labels: string[]): string[] {
  return labels.flatMap((label) =>
    label.startsWith('\\') ? (SPECIAL_FOLDER_NAMES.get(label) ?? []) : label,
  );
}

function toSourceMessage(
  { raw, flags, labels, internalDate }: ImapMessage,
  folderName: string,
): SourceMessage {
  const hasDraftFlag = [...flags, ...labels].includes('\\Draft');
  const state = {
    ...getSourceFiling([folderName, ...getLabelNames(labels)], { hasDraftFlag }),
    read: flags.includes('\\Seen'),
    starred: flags.includes('\\Flagged'),
    isDeleted: flags.includes('\\Deleted'),
  };
  return { raw, state, fallbackDate: internalDate, exportState: null };
}

/** Yields the account's messages after `start`, and changes nothing on the IMAP server. */
export async function* readImapAccount(
  services: ServerServices,
  account: ImapAccount,
  start: ImapCursor | null,
): AsyncGenerator<SourceEntry<ImapCursor>> {
  const connection = await connectToAccount(services, account);
  try {
    const folders = selectFolders(await connection.listFolders(), connection.hasLabels);
    const totalCount = folders.reduce((sum, { messageCount }) => sum + messageCount, 0);
    const startIndex = folders.findIndex(({ path }) => path === start?.path);
    let processedCount = start?.processedCount ?? 0;
    const getProgress = (): number => processedCount / Math.max(totalCount, processedCount, 1);

    for (const folder of folders.slice(Math.max(startIndex, 0))) {
      const { path } = folder;
      const folderName = getFolderName(folder);
      const opened = await connection.openFolder(path);
      if (opened === null) {
        const isReported = start?.path === path && start.uidValidity === '';
        if (isReported) continue;
        yield {
          item: { reason: 'folder-unreadable', description: folderName },
          cursor: { path, uidValidity: '', lastUid: 0, processedCount },
          progress: getProgress(),
        };
        continue;
      }
      const { uidValidity, uids } = opened;
      const lastUid = start?.path === path && start.uidValidity === uidValidity ? start.lastUid : 0;
      for (const uid of uids.filter((candidate) => candidate > lastUid)) {
        const message = await connection.fetchMessage(uid);
        processedCount++;
        yield {
          item: message
            ? toSourceMessage(message, folderName)
            : { reason: 'unreadable', description: `A message in ${folderName}` },
          cursor: { path, uidValidity, lastUid: uid, processedCount },
          progress: getProgress(),
        };
      }
    }
  } finally {
    connection.close();
  }
}

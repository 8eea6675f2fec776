import type { MailFolder } from '@waxwing/core/mail/schema';

/** Where an imported message goes. */
export interface SourceFiling {
  folder: MailFolder;
  labelNames: string[];
}

export interface MessageState extends SourceFiling {
  read: boolean;
  starred: boolean;
  /** Deleted in the source, which keeps it until the folder is compacted. */
  isDeleted: boolean;
}

/** In the order of precedence for a message that is in several. */
const FOLDER_NAME_PATTERNS: [MailFolder, RegExp][] = [
  ['trash', /^(trash|bin|deleted (items|messages))$/i],
  ['spam', /^(spam|junk( e-?mail)?)$/i],
  ['drafts', /^drafts?$/i],
  ['inbox', /^inbox$/i],
  ['sent', /^sent( (items|mail|messages))?$/i],
  ['archive', /^(archive[ds]?|all mail)$/i],
];

function isStandardFolderName(name: string): boolean {
  return FOLDER_NAME_PATTERNS.some(([, pattern]) => pattern.test(name));
}

/** Some programs leave the draft flag on a message that they sent or deleted. */
const NON_DRAFT_FOLDERS: MailFolder[] = ['sent', 'spam', 'trash'];

/** Names other than a standard folder's become labels. Without a standard folder the message is archived. */
export function getSourceFiling(folderNames: readonly string[], { hasDraftFlag = false } = {}): SourceFiling {
  const match = FOLDER_NAME_PATTERNS.find(([, pattern]) => folderNames.some((name) => pattern.test(name)));
  const folder = match?.[0] ?? 'archive';
  return {
    folder: hasDraftFlag && !NON_DRAFT_FOLDERS.includes(folder) ? 'drafts' : folder,
    labelNames: folderNames.filter((name) => name !== '' && !isStandardFolderName(name)),
  };
}

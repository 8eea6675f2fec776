/** In the order in which results are grouped. */
export const SEARCH_KINDS = ['mail', 'chat', 'contacts', 'files', 'events', 'tasks', 'notes'] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

/** What the index holds of one item. */
export interface SearchDocument {
  /** Orders the results, and is what `before:` and `after:` compare. */
  time: number;
  title: string;
  /** The source of the excerpt. */
  text: string;
  /** Searchable like the title, but never shown. */
  keywords?: string;
  sender?: string;
  recipients?: string;
  tags?: string[];
  /** A part, such as a mail's body, is not on the device yet. */
  isPartial?: boolean;
}

/** Folding removes `§`, so neither typed nor indexed text can equal a tag. */
function createTag(name: string): string {
  return `§${name.replace(/[^a-z0-9]/gi, '')}`;
}

export const ATTACHMENT_TAG = createTag('attachment');

/** Names are resolved to member ids when searching, so a rename indexes nothing again. */
export function getAuthorTag(memberId: string): string {
  return createTag(`author${memberId}`);
}

export function getLabelTag(labelId: string): string {
  return createTag(`label${labelId}`);
}

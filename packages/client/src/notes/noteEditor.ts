import { getErrorCode, type ErrorCode } from '@waxwing/core/errors';
import { descendsFrom } from '@waxwing/core/notes/schema';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NoteContent, NotesFeature } from './notesFeature';

const SAVE_INTERVAL_MS = 700;

export interface NoteEditorState extends NoteContent {
  hasUnsavedText: boolean;
  saveErrorCode: ErrorCode | null;
  /** Increases when another device's text replaces the content. */
  reloadCount: number;
}

/** One editing session of a note: it saves as the user types, and knows which text they started from. */
export interface NoteEditor {
  store: StoreApi<NoteEditorState>;
  edit(content: Partial<NoteContent>): void;
  /** While a field has the focus, no other device's text replaces the content. */
  setFocused(isFocused: boolean): void;
  /** Saves now. A failure is reported in `saveErrorCode`, and the text stays in the editor. */
  save(): Promise<void>;
  /** Follows other devices' edits until the returned function is called. */
  followRemoteEdits(): () => void;
}

export function createNoteEditor(notes: NotesFeature, noteId: string): NoteEditor {
  const { title = '', bodyHtml = '', textVersion = {} } = notes.records.get(noteId) ?? {};
  const store = createStore<NoteEditorState>(() => ({
    title,
    bodyHtml,
    hasUnsavedText: false,
    saveErrorCode: null,
    reloadCount: 0,
  }));
  const runExclusively = pLimit(1);
  let baseVersion = textVersion;
  let hasFocus = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function showRemoteText(): void {
    const note = notes.records.get(noteId);
    const { hasUnsavedText, reloadCount } = store.getState();
    if (!note || hasFocus || hasUnsavedText || descendsFrom(baseVersion, note.textVersion)) return;
    baseVersion = note.textVersion;
    store.setState({ title: note.title, bodyHtml: note.bodyHtml, reloadCount: reloadCount + 1 });
  }

  async function saveContent(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const saved = store.getState();
    if (!saved.hasUnsavedText) return;
    try {
      baseVersion = await notes.saveText(noteId, saved, baseVersion);
      store.setState((current) => ({
        hasUnsavedText: current.title !== saved.title || current.bodyHtml !== saved.bodyHtml,
        saveErrorCode: null,
      }));
    } catch (error) {
      store.setState({ saveErrorCode: getErrorCode(error) });
    }
  }

  const save = (): Promise<void> => runExclusively(saveContent);

  return {
    store,
    save,
    edit(content) {
      const previous = store.getState();
      const next = { ...previous, ...content };
      if (next.title === previous.title && next.bodyHtml === previous.bodyHtml) return;
      store.setState({ ...content, hasUnsavedText: true });
      saveTimer ??= setTimeout(() => void save(), SAVE_INTERVAL_MS);
    },
    setFocused(isFocused) {
      hasFocus = isFocused;
      showRemoteText();
    },
    followRemoteEdits: () => notes.records.subscribe(showRemoteText),
  };
}

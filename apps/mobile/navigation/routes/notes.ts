import { NoteEditorScreen } from '../../components/notes/NoteEditorScreen';
import { NotesScreen } from '../../components/notes/NotesScreen';
import type { FeatureRoutes } from '../types';

export type NotesParamList = {
  Notes: undefined;
  NoteEditor: { noteId?: string } | undefined;
};

export const notesRoutes: FeatureRoutes<keyof NotesParamList> = {
  screens: {
    Notes: { component: NotesScreen, path: 'notes' },
    NoteEditor: { component: NoteEditorScreen, path: 'notes/:noteId' },
  },
};

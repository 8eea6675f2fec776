import type { FeatureRoutes } from '../types';

export type NotesParamList = {
  Notes: undefined;
  NoteEditor: { noteId?: string } | undefined;
};

export const notesRoutes: FeatureRoutes<keyof NotesParamList> = {
  screens: {},
};

import { z } from 'zod';
import { recordSchema } from '../sync/document';

export const CONFLICT_COPY_TITLE = 'Note (conflict copy)';

/** A version vector: by device id, the latest of that device's saves that a text descends from. */
const textVersionSchema = z.record(z.string(), z.number());

/** Inside `cipherBody`. The fields change as one. */
export const noteTextSchema = z.object({
  title: z.string(),
  bodyHtml: z.string(),
  preview: z.string(),
  editedAt: z.number(),
  /** Unique to one save. A conflict copy's id derives from it, so a repeated replay makes one copy. */
  textId: z.string(),
  textVersion: textVersionSchema,
});

export const notePrivateSchema = noteTextSchema.extend({
  /** On a conflict copy, the title that its text had. */
  originalTitle: z.string().nullable(),
});

/** `notes/{noteId}`, as the server reads it. */
export const notePublicSchema = recordSchema.extend({
  isPinned: z.boolean(),
  trashedAt: z.number().nullable(),
});

export type TextVersion = z.infer<typeof textVersionSchema>;
export type NoteText = z.infer<typeof noteTextSchema>;
export type Note = z.infer<typeof notePublicSchema> & z.infer<typeof notePrivateSchema>;

export function getNoteTitle({ title }: Pick<Note, 'title'>): string {
  return title.trim() || 'Untitled note';
}

/** True when the author of `version` had seen `other`, or both are the same. */
export function descendsFrom(version: TextVersion, other: TextVersion): boolean {
  return Object.entries(other).every(([deviceId, counter]) => (version[deviceId] ?? 0) >= counter);
}

import { encodeUtf8 } from '@waxwing/core/encoding';
import { escapeHtml } from '@waxwing/core/mail/mailHtml';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import { getNoteTitle, type Note } from '@waxwing/core/notes/schema';
import type { ExportContext, ExportOutput } from './exporter';
import { createFileNameGenerator } from './fileNames';
import { createZipWriter } from './zipWriter';

/** The editor marks a checklist item with an attribute that browsers ignore and the sanitizer removes. */
function drawCheckboxes(bodyHtml: string): string {
  return bodyHtml.replace(/<ul data-type="checkbox">[^]*?<\/ul>/g, (list) =>
    list.replace(/<li([^>]*)>/g, (_tag, attributes: string) =>
      attributes.includes('checked') ? '<li>☑ ' : '<li>☐ ',
    ),
  );
}

function serializeNote(note: Note): string {
  const title = escapeHtml(getNoteTitle(note));
  const body = sanitizeMailHtml(drawCheckboxes(note.bodyHtml));
  return `<!doctype html>\n<meta charset="utf-8">\n<title>${title}</title>\n<h1>${title}</h1>\n${body}\n`;
}

export async function exportNotes({ notes }: ExportContext, output: ExportOutput): Promise<void> {
  const zip = createZipWriter(output, 'Notes.zip');
  const nameFile = createFileNameGenerator();
  const records = notes.records.getAll();
  for (const [index, note] of records.entries()) {
    await output.reportProgress(index / records.length);
    const directory = note.trashedAt === null ? '' : 'Trash/';
    await zip.addEntry(directory + nameFile(`${getNoteTitle(note)}.html`), encodeUtf8(serializeNote(note)));
  }
  await zip.finish();
}

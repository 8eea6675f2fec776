import type { Contact } from '@waxwing/core/contacts/schema';
import { encodeUtf8 } from '@waxwing/core/encoding';
import { buildContact } from '@waxwing/dev/testing/contacts';
import { describe, expect, it } from 'vitest';
import { buildImportPreview, type ImportPreview } from './importPreview';

function previewRows(
  rows: string[],
  existingContacts: Contact[] = [],
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const bytes = encodeUtf8(['Name,Email,Phone', ...rows].join('\n'));
  return buildImportPreview(bytes, { existingContacts, deriveId: async (key) => key }, { signal });
}

describe('buildImportPreview', () => {
  it('skips a contact that exists with the same name and address', async () => {
    const existing = buildContact({ name: 'José', emails: ['old@example.test', 'jose@example.test'] });

    const { skipped } = await previewRows(['JOSE,Jose@example.test,'], [existing]);

    expect(skipped).toEqual([{ position: 2, name: 'JOSE', reason: 'existing' }]);
  });

  it('skips a contact that was renamed after an earlier import', async () => {
    const { contacts } = await previewRows(['Kofi,kofi@example.test,']);
    const renamed = contacts.map(({ id, fields }) => buildContact({ ...fields, id, name: 'Kofi Mensah' }));

    expect((await previewRows(['Kofi,kofi@example.test,'], renamed)).contacts).toEqual([]);
  });

  it('skips a repetition whose number is spaced differently', async () => {
    const { skipped } = await previewRows(['Kofi,,555-0199', 'Kofi,,555 0199']);

    expect(skipped).toEqual([{ position: 3, name: 'Kofi', reason: 'repeated' }]);
  });

  it('keeps namesakes who share a switchboard', async () => {
    const { contacts } = await previewRows([
      'Wei Tan,wei@example.test,555-0100',
      'Wei Tan,tan@example.test,555-0100',
    ]);

    expect(contacts).toHaveLength(2);
  });

  it('skips a nameless contact whose export has its address as the name', async () => {
    const existing = buildContact({ name: '', company: '', emails: ['desk@example.test'] });

    const { skipped } = await previewRows(['desk@example.test,desk@example.test,'], [existing]);

    expect(skipped).toEqual([{ position: 2, name: 'desk@example.test', reason: 'existing' }]);
  });

  it('keeps a nameless contact that shares only a number with a company', async () => {
    const existing = buildContact({ name: '', company: 'Harbor Legal', emails: [], phones: ['555-0100'] });

    expect((await previewRows([',,555-0100'], [existing])).contacts).toHaveLength(1);
  });

  it('stops when cancelled', async () => {
    await expect(previewRows(['Kofi,,'], [], AbortSignal.abort())).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

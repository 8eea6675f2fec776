import { EMPTY_REPORT, getImportPath, type MailImport } from '@waxwing/core/transfer/schema';
import { FAKE_IMAP_ACCOUNT } from '@waxwing/dev/fakes/imapServer';
import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { buildDocument } from '@waxwing/functions/sync/documents';

import { defineScreens, type Screen } from '../support/defineScreens';
import type { PreviewApp } from '../support/previewApp';
import { chooseMailFile, submitImapAccount } from '../support/transferSteps';

function createAccountWithImports(...imports: Partial<MailImport>[]): Screen['account'] {
  return async ({ backend }) => {
    const [device] = (await createTestWorkspace(backend)).devices;
    const { memberId, workspaceId } = device.account;
    const ownership = { workspaceId, ownerId: memberId, readerIds: [memberId] };
    for (const [index, fields] of imports.entries()) {
      const defaults = {
        sourceKind: 'imap',
        sourceName: FAKE_IMAP_ACCOUNT.user,
        blobId: null,
        errorCode: null,
      };
      const record = { ...EMPTY_REPORT, ...defaults, startedAt: Date.now() - index, ...fields };
      await backend.firestore
        .doc(getImportPath(`${memberId}_${index}`))
        .set(buildDocument(ownership, record, Date.now()));
    }
    return device;
  };
}

async function openImports(app: PreviewApp, expectedText: string): Promise<void> {
  await app.navigate('ImportMail');
  await app.page.getByText(expectedText).scrollIntoViewIfNeeded();
}

async function openExport(app: PreviewApp, expectedText: string): Promise<void> {
  await app.navigate('ExportData');
  await app.page.getByRole('button', { name: 'Export', exact: true }).click();
  await app.page.getByText(expectedText).waitFor();
}

defineScreens('transfer', [
  {
    name: 'import-running',
    account: createAccountWithImports({
      status: 'running',
      progress: 0.42,
      importedCount: 5210,
      duplicateCount: 14,
    }),
    open: (app) => openImports(app, 'Cancel import'),
  },
  {
    name: 'import-paused',
    account: createAccountWithImports({
      status: 'running',
      errorCode: 'imap-throttled',
      progress: 0.6,
      importedCount: 31_480,
    }),
    open: (app) => openImports(app, 'carries on by itself'),
  },
  {
    name: 'import-reports',
    account: createAccountWithImports(
      {
        status: 'done',
        importedCount: 12_406,
        skipped: [
          { reason: 'too-large', count: 2, examples: ['Site walk-through video', 'Print files, final'] },
        ],
      },
      {
        status: 'failed',
        errorCode: 'storage-full',
        sourceName: 'All mail Including Spam and Trash.mbox',
        importedCount: 820,
      },
    ),
    open: (app) => openImports(app, 'Storage full'),
  },
  {
    name: 'import-not-mail',
    async open(app) {
      await app.navigate('ImportMail');
      await chooseMailFile(app.page, 'takeout.zip', 'PK');
      await app.page.getByText('This file is not mail').waitFor();
    },
  },
  {
    name: 'import-wrong-password',
    async open(app) {
      await app.navigate('ImportMail');
      await submitImapAccount(app.page, { ...FAKE_IMAP_ACCOUNT, password: 'wrong' });
      await app.page.getByText('did not accept').waitFor();
    },
  },
  {
    name: 'import-destination',
    async open(app) {
      await app.navigate('ImportMail');
      await app.page.getByText('mbox or .eml').click();
      await app.page.getByText('Where should the mail go?').waitFor();
    },
  },
  {
    name: 'export',
    async open(app) {
      await app.navigate('ExportData');
      await app.page.getByText('iCalendar').waitFor();
    },
  },
  { name: 'export-ready', open: (app) => openExport(app, 'Your export is ready') },
  { name: 'export-empty', account: 'empty', open: (app) => openExport(app, 'Nothing to export') },
]);

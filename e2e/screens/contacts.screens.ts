import type { Page } from '@playwright/test';

import { importContactFile } from '../support/contactSteps';
import { defineScreens } from '../support/defineScreens';

const CSV = [
  'First Name;Last Name;Company;E-mail Address;Mobile Phone;Birthday',
  'Ingrid;Larsen;Fjord AS;ingrid@fjord.example;+47 555 01 234;14/3/1980',
  'Kofi;Mensah;;kofi@mail.example;4.47701E+11;',
  'Amir;Khan;Khan Partners;amir@khanpartners.example;;',
  ';;;;;3/4/1975',
].join('\n');

async function openEntry(page: Page, name: string): Promise<void> {
  await page.getByPlaceholder('Search contacts').fill(name);
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('heading', { name }).waitFor();
}

defineScreens('contacts', [
  {
    name: 'list',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await page.getByText('Amir Khan').last().waitFor();
    },
  },
  {
    name: 'empty',
    account: 'empty',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await page.getByText('No contacts').waitFor();
    },
  },
  {
    name: 'only-members',
    account: ({ dana }) => dana,
    async open({ page, navigate }) {
      await navigate('Contacts');
      await page.getByText('Bring your contacts').waitFor();
    },
  },
  {
    name: 'detail',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await openEntry(page, 'Amir Khan');
    },
  },
  {
    name: 'member',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await openEntry(page, 'Priya Raman');
    },
  },
  {
    name: 'editor-invalid',
    async open({ page, navigate }) {
      await navigate('ContactEditor', { prefill: { name: 'Ingrid Larsen', email: 'ingrid@fjord' } });
      await page.getByRole('button', { name: 'Add phone' }).click();
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('Enter a valid email address').waitFor();
    },
  },
  {
    name: 'import-preview',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await importContactFile(page, 'Outlook contacts.csv', CSV);
      await page.getByText('2 contacts to import').waitFor();
    },
  },
  {
    name: 'import-failed',
    async open({ page, navigate }) {
      await navigate('Contacts');
      await importContactFile(page, 'Budget.csv', 'Month,Amount\nJanuary,1200');
      await page.getByText('Import failed').waitFor();
    },
  },
]);

import type { ContactFields } from '@waxwing/core/contacts/schema';

import type { Company } from './company';

// The numbers are from the ranges that are reserved for fiction.
const CONTACTS: [name: string, company: string, emails: string[], phones: string[], notes?: string][] = [
  [
    'Amir Khan',
    'Khan Partners',
    ['amir@khanpartners.example', 'amir.khan@mail.example'],
    ['+44 7700 900142', '+44 20 7946 0018'],
    'Chairs the board. Likes papers a week ahead, and calls before 10.',
  ],
  ['Åsa Lindqvist', 'Nordic Freight', ['asa.lindqvist@nordicfreight.example'], ['+44 7700 900377']],
  [
    'Beatriz Gonçalves',
    'Folio Print',
    ['beatriz@folioprint.example'],
    ['+44 20 7946 0455'],
    'Proofs need sign-off by Wednesday noon.',
  ],
  ['Ben Okafor', '', ['ben.okafor@mail.example'], ['+44 7700 900811']],
  [
    'Chloé Marchand',
    'The Glasshouse',
    ['chloe@glasshouse.example'],
    ['+44 20 7946 0732 ext. 14'],
    'Events manager at the launch venue.',
  ],
  ['Daniel Osei', 'Meridian Bank', ['d.osei@meridianbank.example'], ['+44 20 7946 0290']],
  [
    'Elena Petrova',
    'Fieldnote Press',
    ['elena@fieldnote.example'],
    [],
    'Covering the launch. Embargo until the 28th.',
  ],
  ['Farah Siddiqui', 'Siddiqui & Rowe Accountants', ['farah@siddiquirowe.example'], ['+44 161 496 0533']],
  ['Grace Mwangi', 'Harbor Legal', ['grace.mwangi@harborlegal.example'], ['+44 20 7946 0961']],
  ['Harbor Legal', '', ['contracts@harborlegal.example'], ['+44 20 7946 0960']],
  ['Jürgen Müller', 'Müller Verpackung', ['j.mueller@verpackung.example'], ['+49 30 23125 410']],
  ['Leo Hartmann', 'Studio Hartmann', ['leo@studiohartmann.example'], ['+44 7700 900265']],
  ['Marcus Bell', 'Bell Catering', ['marcus@bellcatering.example'], ['+44 7700 900590']],
  ['Nordic Freight', '', ['dispatch@nordicfreight.example'], ['+44 113 496 0120']],
  ['Olivia Chen', 'Brightside Ventures', ['olivia@brightside.example'], ['+1 415 555 0134']],
  ['Rafael Núñez', 'Costa Retail', ['rafael.nunez@costaretail.example'], ['+1 305 555 0177']],
  ['Sinéad O’Rourke', 'Keystone Property', ['sinead@keystone.example'], ['+44 28 9649 6204']],
  ['Zoë Adeyemi', 'Northlight Photography', ['zoe@northlight.example'], ['+44 7700 900703']],
];

export async function seedContacts({ maya }: Company): Promise<void> {
  const { contacts, sync } = maya.session;
  const allFields = CONTACTS.map(([name, company, emails, phones, notes = '']): ContactFields => ({
    name,
    company,
    emails,
    phones,
    notes,
  }));
  await sync.commit(allFields.map((fields) => contacts.records.buildCreate(fields)));
  await maya.waitUntilReplayed();
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Contact } from '@waxwing/core/contacts/schema';
import { buildContact } from '@waxwing/dev/testing/contacts';
import { pressButton } from '@waxwing/dev/testing/screens/steps';
import { createTestApp, type TestApp } from '@waxwing/dev/testing/screens/testApp';

async function createAppWithContact(fields: Partial<Contact> = {}): Promise<TestApp> {
  const app = await createTestApp();
  await app.receiveRecords(app.session.contacts.records, [buildContact(fields)]);
  return app;
}

describe('Contacts', () => {
  it('lists members without their being added', async () => {
    const app = await createTestApp();

    await app.renderScreen('Contacts');

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('narrows the list to a search without accents', async () => {
    const app = await createAppWithContact({ name: 'Jürgen Müller' });
    await app.renderScreen('Contacts');

    fireEvent.changeText(screen.getByPlaceholderText('Search contacts'), 'muller');

    await waitFor(() => expect(screen.queryByText('Dana Whitfield')).not.toBeOnTheScreen());
    expect(screen.getByText('Jürgen Müller')).toBeOnTheScreen();
  });
});

describe('a contact’s detail screen', () => {
  it('calls the number', async () => {
    const app = await createAppWithContact({ phones: ['+1 (212) 555-0102'] });
    await app.renderScreen('ContactDetail', { contactId: 'contact-1' });

    await pressButton('Call');

    expect(app.device.openedUrls).toEqual(['tel:+12125550102']);
  });

  it('keeps the contact when the deletion is cancelled', async () => {
    const app = await createAppWithContact();
    await app.renderScreen('ContactDetail', { contactId: 'contact-1' });

    await pressButton('Delete contact');
    await pressButton('Cancel');

    expect(app.session.contacts.records.get('contact-1')).toBeDefined();
  });

  it('says when the contact is gone', async () => {
    const app = await createTestApp();

    await app.renderScreen('ContactDetail', { contactId: 'deleted' });

    expect(await screen.findByText('Contact not found')).toBeOnTheScreen();
  });
});

describe('the contact editor', () => {
  it('saves a sender with the address in lower case', async () => {
    const app = await createTestApp();
    await app.renderScreen('ContactEditor', { prefill: { name: 'Amir Khan', email: 'Amir@Khan.example' } });

    await pressButton('Save');

    await waitFor(() =>
      expect(app.session.contacts.records.getAll()).toMatchObject([
        { name: 'Amir Khan', emails: ['amir@khan.example'], phones: [] },
      ]),
    );
  });

  it('refuses an invalid address', async () => {
    const app = await createTestApp();
    await app.renderScreen('ContactEditor', { prefill: { name: 'Amir Khan', email: 'amir@' } });

    await pressButton('Save');

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  });

  it('refuses an empty contact', async () => {
    const app = await createTestApp();
    await app.renderScreen('ContactEditor');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('keeps a field that another device changed while it was open', async () => {
    const app = await createAppWithContact();
    const { records } = app.session.contacts;
    await app.renderScreen('ContactEditor', { contactId: 'contact-1' });
    await app.receiveRecords(records, [buildContact({ company: 'Fjord', updatedAt: 2 })]);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Ingrid Berg');
    await pressButton('Save');

    await waitFor(() =>
      expect(records.get('contact-1')).toMatchObject({ name: 'Ingrid Berg', company: 'Fjord' }),
    );
  });
});

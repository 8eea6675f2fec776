import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { getSubjects } from '@waxwing/dev/testing/accountSteps';
import { buildEventForm } from '@waxwing/dev/testing/calendar';
import { startTestBackend } from '@waxwing/dev/testing/testBackend';
import { createTestWorkspace, TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';
import { waitUntil } from '@waxwing/dev/testing/waitUntil';
import { afterAll, expect, it } from 'vitest';

const backend = await startTestBackend();
afterAll(() => backend.stop());

it('mails outside attendees a CANCEL when the organizer deletes their account', async () => {
  const workspace = await createTestWorkspace(backend, { members: ['Maya Okafor', 'Dana Whitfield'] });
  const [, dana] = workspace.devices;
  const attendee = { email: 'noor@harbor.example', name: '' };
  const startAt = Date.now() + DAY_MS;
  await dana.session.calendar.createEvent(
    buildEventForm({ title: 'Site visit', attendees: [attendee], startAt, endAt: startAt + HOUR_MS }),
  );
  await waitUntil(() => getSubjects(backend, attendee.email).length > 0);

  await dana.client.credentials.deleteAccount(TEST_PASSPHRASE);

  await expect
    .poll(() => getSubjects(backend, attendee.email))
    .toEqual(['Invitation: Site visit', 'Cancelled: Site visit']);
});

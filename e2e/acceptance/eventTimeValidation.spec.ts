import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { openCalendar, pickTime } from '../support/calendarSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 6: an event that ends before it starts cannot be saved', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend, { members: ['Maya Okafor'] })).devices;
  const { page } = await openApp(maya);
  await openCalendar(page);
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill('Planning');
  await pickTime(page, 'Start', '10:00');
  await pickTime(page, 'End', '09:00');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('End must be after start')).toBeVisible();
  // Had the first Save gone through, the editor would be gone or the corrected event would be a second one.
  await pickTime(page, 'End', '10:45');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => maya.session.calendar.events.getAll().map(({ startAt, endAt }) => (endAt - startAt) / 60_000))
    .toEqual([45]);
});

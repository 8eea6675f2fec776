import { createTestWorkspace } from '@waxwing/dev/testing/testWorkspace';
import { openCalendar, pickTime } from '../support/calendarSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 6: an event that ends before it starts cannot be saved', async ({ backend, openApp }) => {
  const [maya] = (await createTestWorkspace(backend)).devices;
  const { page } = await openApp(maya);
  await openCalendar(page);
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill('Planning');
  await pickTime(page, 'Start', '10:00');
  await pickTime(page, 'End', '09:00');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('End must be after start')).toBeVisible();
  // If the first Save had succeeded, the editor would have closed or there would be two events.
  await pickTime(page, 'End', '10:45');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => maya.session.calendar.events.getAll().map(({ startAt, endAt }) => (endAt - startAt) / 60_000))
    .toEqual([45]);
});

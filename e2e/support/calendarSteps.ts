import type { Locator, Page } from '@playwright/test';

export async function openCalendar(page: Page, view: 'Day' | 'Week' | 'Month' = 'Day'): Promise<void> {
  await page.getByRole('tab', { name: /^Calendar/ }).click();
  await page.getByRole('radio', { name: view, exact: true }).click();
}

export function getEventButton(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

/** `time` is as in `14:30`. */
export async function pickTime(page: Page, field: 'Start' | 'End', time: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field} time`) }).click();
  await page.getByRole('textbox', { name: 'Time', exact: true }).fill(time);
  await page.getByRole('button', { name: 'Done' }).click();
}

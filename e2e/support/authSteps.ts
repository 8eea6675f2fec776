import type { Page } from '@playwright/test';
import type { Backend } from '@waxwing/dev/testing/backend';
import { receiveLoginCode, TEST_PASSPHRASE } from '@waxwing/dev/testing/testWorkspace';

/** From the first screen. Resolves to the sign-in address that it entered. */
export async function fillWorkspaceForm(
  page: Page,
  name = 'Alder Works',
  loginEmail = 'maya@okafor.example',
): Promise<string> {
  await page.getByRole('button', { name: 'Create workspace' }).click();
  await page.getByLabel('Workspace name').fill(name);
  await page.getByLabel('Your name').fill('Maya Okafor');
  await page.getByLabel('Sign-in email').fill(loginEmail);
  return loginEmail;
}

/** From the first screen to Key Setup. */
export async function createWorkspace(
  page: Page,
  backend: Backend,
  name?: string,
  loginEmail?: string,
): Promise<void> {
  const enteredEmail = await fillWorkspaceForm(page, name, loginEmail);
  const code = await receiveLoginCode(backend, enteredEmail, () =>
    page.getByRole('button', { name: 'Continue' }).click(),
  );
  await page.getByLabel('6-digit code').fill(code);
}

/** From Key Setup to the offer of a recovery code. */
export async function submitNewPassphrase(page: Page): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(TEST_PASSPHRASE);
  await page.getByLabel('Passphrase again').fill(TEST_PASSPHRASE);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** From Key Setup to Home. */
export async function choosePassphrase(page: Page): Promise<void> {
  await submitNewPassphrase(page);
  await page.getByRole('button', { name: 'Not now' }).click();
}

/** From the first screen to the code screen. */
export async function requestLoginCode(page: Page, loginEmail: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Sign-in email').fill(loginEmail);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** From the first screen to the passphrase. */
export async function signIn(page: Page, backend: Backend, loginEmail: string): Promise<void> {
  const code = await receiveLoginCode(backend, loginEmail, () => requestLoginCode(page, loginEmail));
  await page.getByLabel('6-digit code').fill(code);
}

export async function enterPassphrase(page: Page, passphrase: string): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await page.getByRole('button', { name: 'Unlock' }).click();
}

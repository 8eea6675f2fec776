import type { PreviewApp } from './previewApp';

/** Opens a route from Home and waits until it shows `expectedText`. */
export async function openRoute(
  app: PreviewApp,
  routeName: string,
  expectedText: string,
  params?: object,
): Promise<void> {
  await app.page.getByRole('tab', { name: 'More' }).waitFor();
  await app.navigate(routeName, params);
  await app.page.getByText(expectedText, { exact: true }).last().waitFor();
}

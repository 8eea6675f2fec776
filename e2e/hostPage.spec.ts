import { expect, test, type Page } from '@playwright/test';
import { buildHostPage, MEASURE_SCRIPT } from '@waxwing/mobile/platform/hostPage';

// The page that the phone's WebView loads, run in Chromium as on Android.

const RECORD_MESSAGES_SCRIPT = `window.ReactNativeWebView = { postMessage: (message) => (document.title = message) }`;

async function showDocument(page: Page, bodyHtml: string): Promise<void> {
  await page.setContent(buildHostPage(`<!doctype html><body style="margin: 0">${bodyHtml}</body>`));
  await page.evaluate(RECORD_MESSAGES_SCRIPT);
  await page.evaluate(MEASURE_SCRIPT);
}

test('the host page reports the height of its document', async ({ page }) => {
  await showDocument(page, '<div style="height: 1200px"></div>');

  await expect(page).toHaveTitle('1200');
});

test('the host page scales a wide document down to its width', async ({ page }) => {
  await showDocument(page, '<div style="width: 780px; height: 400px"></div>');

  await expect(page).toHaveTitle('200');
});

test("the host page does not run the document's scripts", async ({ page }) => {
  await showDocument(page, '<p>Original</p><script>document.body.textContent = "Changed"</script>');

  await expect(page.frameLocator('iframe').locator('body')).toHaveText('Original', { useInnerText: true });
});

test('a link asks for a new window, which the app intercepts', async ({ page, baseURL }) => {
  const linkUrl = `${baseURL}/metadata.json`;
  await showDocument(page, `<a href="${linkUrl}">Pricing</a>`);
  const popup = page.waitForEvent('popup');

  await page.frameLocator('iframe').getByText('Pricing').click();

  await expect(await popup).toHaveURL(linkUrl);
});

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';
import { splitIntoBatches } from '@waxwing/core/arrays';

const IMAGES_PER_SHEET = 12;
const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(6, auto); gap: 12px; margin: 0; padding: 12px; background: #888; }
  figure { margin: 0; font: 600 20px/28px sans-serif; }
  img { display: block; width: 390px; }`;

function renderFigure(imagePath: string): string {
  return `<figure>${path.basename(imagePath, '.png')}
    <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}"></figure>`;
}

/** Writes `sheet-<n>.png`, each with four screens in their three variants. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  const sheets = splitIntoBatches(
    imagePaths.filter((imagePath) => existsSync(imagePath)),
    IMAGES_PER_SHEET,
  );
  for (const [sheetIndex, sheetImagePaths] of sheets.entries()) {
    await page.setContent(
      `<!doctype html><style>${STYLE}</style>${sheetImagePaths.map(renderFigure).join('')}`,
    );
    await page
      .locator('body')
      .screenshot({ path: path.join(outputDirectory, `sheet-${sheetIndex + 1}.png`) });
  }
  await page.close();
}

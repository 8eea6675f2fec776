import { expect, test } from '@playwright/test';

import { findContrastProblems, findGeometryProblems } from './support/layoutAudit';

function buildButton(label: string, style = ''): string {
  return `<div role="button" style="width: 100px; height: 44px; ${style}">
    <div dir="auto" style="overflow: hidden; white-space: nowrap">${label}</div></div>`;
}

const cases = [
  { name: 'nothing on a sound page', html: buildButton('Send'), expected: [] },
  { name: 'a small target', html: buildButton('Send', 'height: 30px'), expected: ['target under 44: Send'] },
  { name: 'a missing label', html: buildButton(''), expected: ['no label: <div role=button>'] },
  {
    name: 'a cut label',
    html: buildButton('Send this message now'),
    expected: ['clipped: Send this message now'],
  },
  {
    name: 'a word that is split across lines',
    html: '<div dir="auto" style="width: 40px; overflow-wrap: anywhere">Attachments</div>',
    expected: ['split word: Attachments'],
  },
  { name: 'low contrast', html: buildButton('Send', 'color: #999'), expected: ['contrast 2.85: Send'] },
  {
    name: 'overlapping controls',
    html: buildButton('Send') + buildButton('Cancel', 'margin-top: -10px'),
    expected: ['overlap: Send / Cancel'],
  },
];

for (const { name, html, expected } of cases) {
  test(`the layout audit reports ${name}`, async ({ page }) => {
    await page.setContent(html);

    expect([...(await findGeometryProblems(page)), ...(await findContrastProblems(page))]).toEqual(expected);
  });
}

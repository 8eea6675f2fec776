import { randomUUID } from 'node:crypto';

import type { Company } from './company';

const NOTES = [
  {
    title: 'Questions for Harbor Legal',
    bodyHtml: '<ol><li>Can clause 7 cap the deposit?</li><li>Who owns the print artwork?</li></ol>',
  },
  {
    title: 'One-to-one with Priya',
    bodyHtml:
      '<p>The forecast is on track. She would like to lead the <b>supplier review</b> next quarter.</p>',
  },
  {
    title: 'Site visit',
    bodyHtml: '<p>Loading dock is behind the venue. The lift takes two pallets at a time.</p>',
  },
  {
    title: 'Launch day plan',
    isPinned: true,
    bodyHtml:
      '<p>Doors open at 18:00. Yuki greets the press, and Tomás runs the demo table.</p><br><h2>Before the day</h2>' +
      '<ul data-type="checkbox"><li checked>Confirm the date</li><li>Pay the venue deposit</li><li>Approve the print proofs</li></ul>' +
      '<br><h2>Bring</h2><ul><li>Name badges</li><li>The oak samples, <i>both finishes</i></li></ul>',
  },
];

export async function seedNotes({ maya }: Company): Promise<void> {
  const { notes } = maya.session;
  for (const { isPinned, ...content } of NOTES) {
    const noteId = randomUUID();
    await notes.saveText(noteId, content, {});
    if (isPinned) await notes.setPinned(noteId, true);
  }
  await maya.waitUntilReplayed();
}

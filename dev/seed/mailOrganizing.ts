import { DAY_MS, HOUR_MS } from '@waxwing/core/limits';
import { EMPTY_RULE } from '@waxwing/core/mail/rules';

import { receiveMail, waitForMail } from '../testing/mail';
import { createAlias } from '../testing/mailAliases';
import type { Company } from './company';

async function seedLabelsAndRules({ maya }: Company): Promise<void> {
  const { labels, rules, blocks } = maya.session.mail;
  const customers = await labels.save({ name: 'Customers', color: 'green' });
  const finance = await labels.save({ name: 'Finance', color: 'blue' });
  const suppliers = await labels.save({ name: 'Suppliers', color: 'orange' });
  const seededRules = [
    { recipient: maya.account.email.replace('maya', 'info'), labelId: customers },
    { subject: 'forecast', labelId: finance },
    { sender: 'nordicfreight.example', labelId: suppliers },
  ].map((fields) => ({ ...EMPTY_RULE, ...fields }));
  for (const rule of seededRules) {
    await rules.save(rule);
    await rules.applyToInbox(rule);
  }
  await rules.save({
    ...EMPTY_RULE,
    sender: 'stay@lindenhotel.example',
    labelId: finance,
    destination: 'archive',
  });
  await blocks.block(['leadblaster.example', 'offers@cheaptoner.example']);
  await maya.waitUntilReplayed();
}

export async function seedMailOrganizing(company: Company): Promise<void> {
  const { backend, maya, dana, priya, yuki } = company;
  const info = await createAlias(maya, {
    localPart: 'info',
    groupName: 'Alder Works',
    members: [maya, dana, yuki],
  });
  await createAlias(maya, { localPart: 'billing', members: [priya] });
  await createAlias(maya, { localPart: 'm.okafor', members: [maya] });
  await seedLabelsAndRules(company);

  backend.clock.offsetMs = -5 * HOUR_MS;
  const subject = 'Quote for 500 notebooks';
  await backend.deliverMail({
    from: 'Clara Voss <clara@vossbooks.example>',
    to: info.address,
    subject,
    text: 'Hello,\n\nCould you quote for 500 linen notebooks, delivered in March?\n\nClara Voss',
  });
  await waitForMail(maya, subject);
  const { threadId } = await receiveMail(backend, maya, {
    from: 'Print Fair <stands@printfair.example>',
    subject: 'Stand bookings open on Thursday',
    text: 'Returning exhibitors choose first, from 9:00.',
  });
  backend.clock.offsetMs = 0;
  await maya.session.mail.snoozeThreads({ folder: 'inbox', threadIds: [threadId] }, Date.now() + 3 * DAY_MS);
}

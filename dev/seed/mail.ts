import type { Draft } from '@waxwing/client/mail/drafts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/core/limits';
import type { MailMessage } from '@waxwing/core/mail/schema';

import type { OutsideMail } from '../smtp/outsideSender';
import { receiveMail, sendMail, writeDraft } from '../testing/mail';
import type { MemberDevice } from '../testing/testDevice';
import { waitUntil } from '../testing/waitUntil';
import type { Company } from './company';
import { NEWSLETTER_HTML } from './mailNewsletter';

const FORECAST_CSV =
  'Month,Revenue,Costs\nJanuary,148200,121900\nFebruary,151750,119400\nMarch,163100,124800\n';

const FORGED_MAIL = [
  [
    'Parcel Service <notice@parcels.example>',
    'Your parcel is on hold',
    'Pay the 1.99 customs fee within 24 hours.',
  ],
  [
    'First Union Bank <alerts@firstunion.example>',
    'Unusual sign-in blocked',
    'Confirm your password to unlock your account.',
  ],
  [
    'Tax Office <refunds@taxoffice.example>',
    'You are due a refund',
    'Enter your card details to receive 412.60.',
  ],
  [
    'Domain Registry <renewals@registry.example>',
    'Final notice: domain expires',
    'Renew today to avoid losing your name.',
  ],
] as const;

function toParagraphs(text: string): string {
  return text
    .split('\n')
    .map((line) => `<p>${line}</p>`)
    .join('');
}

/** Each step happens `ageMs` before now on the server's clock. */
interface Mailbox {
  sendMessage(
    ageMs: number,
    sender: MemberDevice,
    text: string,
    fields: Partial<Draft>,
  ): Promise<MailMessage>;
  receiveMessage(ageMs: number, mail: Omit<OutsideMail, 'to'> & { subject: string }): Promise<MailMessage>;
  sendReply(
    ageMs: number,
    sender: MemberDevice,
    original: MailMessage,
    text: string,
    fields?: Partial<Draft>,
  ): Promise<MailMessage>;
  markAsRead(original: MailMessage): Promise<void>;
}

function createMailbox({ backend, maya }: Company): Mailbox {
  function waitForCopy(device: MemberDevice, { providerMessageId }: MailMessage): Promise<MailMessage> {
    return waitUntil(() =>
      device.session.mail.messages
        .getAll()
        .find((message) => message.providerMessageId === providerMessageId),
    );
  }

  function sendMessage(
    ageMs: number,
    sender: MemberDevice,
    text: string,
    fields: Partial<Draft>,
  ): Promise<MailMessage> {
    backend.clock.offsetMs = -ageMs;
    return sendMail(sender, { ...fields, bodyHtml: toParagraphs(text) });
  }

  return {
    sendMessage,
    receiveMessage(ageMs, mail) {
      backend.clock.offsetMs = -ageMs;
      return receiveMail(backend, maya, mail);
    },
    async sendReply(ageMs, sender, original, text, fields) {
      const { id, receivedAt } = await waitForCopy(sender, original);
      const draft = await sender.session.mail.drafts.createReply(
        id,
        'replyAll',
        new Date(receivedAt).toDateString(),
      );
      return sendMessage(ageMs, sender, text, { ...draft, ...fields });
    },
    async markAsRead(original) {
      const { threadId } = await waitForCopy(maya, original);
      await maya.session.mail.setThreadsRead({ folder: 'inbox', threadIds: [threadId] }, true);
    },
  };
}

async function seedLastWeek(company: Company): Promise<void> {
  const { maya, yuki } = company;
  const { receiveMessage, sendMessage, sendReply, markAsRead } = createMailbox(company);

  const receipt = await receiveMessage(9 * DAY_MS, {
    from: 'Linden Hotel <stay@lindenhotel.example>',
    subject: 'Your receipt',
    text: 'Thank you for staying with us. Two nights, 318.00, paid by card.',
  });
  await markAsRead(receipt);
  await maya.session.mail.moveThreads({ folder: 'inbox', threadIds: [receipt.threadId] }, 'archive');

  await markAsRead(
    await receiveMessage(6 * DAY_MS, {
      from: 'Paper Weekly <news@paperweekly.example>',
      subject: 'Pulp prices ease for a third month',
      html: NEWSLETTER_HTML,
      list: { unsubscribe: 'mailto:leave@paperweekly.example' },
    }),
  );
  const boardPack = await receiveMessage(4 * DAY_MS, {
    from: 'Amir Khan <amir@khanpartners.example>',
    subject: 'Board pack',
    text: 'Draft two is in the shared folder.\n\nCould you read the cash section before Monday?\n\nAmir',
  });
  await markAsRead(boardPack);
  await maya.session.mail.setThreadsStarred({ folder: 'inbox', threadIds: [boardPack.threadId] }, true);
  await markAsRead(
    await receiveMessage(3 * DAY_MS, {
      from: 'Nordic Freight <dispatch@nordicfreight.example>',
      replyTo: 'tickets@freightdesk.example',
      subject: 'Your shipment has cleared customs',
      text: 'Delivery is planned for Tuesday morning.\n\nFollow it at https://nordicfreight.example/track/88412.',
    }),
  );

  let checklist = await sendMessage(
    3 * DAY_MS - HOUR_MS,
    yuki,
    'The launch checklist is ready for review.\nCould you look at the order of the steps?',
    {
      to: [maya.account.email],
      subject: 'Launch checklist',
    },
  );
  checklist = await sendReply(
    3 * DAY_MS - 2 * HOUR_MS,
    maya,
    checklist,
    'Move the price list before the mailing, please.',
  );
  checklist = await sendReply(
    2 * DAY_MS + 5 * HOUR_MS,
    yuki,
    checklist,
    'Done. I also added the trade fair.',
  );
  checklist = await sendReply(
    2 * DAY_MS + 3 * HOUR_MS,
    maya,
    checklist,
    'Thanks. I have added owners to every step.',
  );
  await markAsRead(
    await sendReply(
      2 * DAY_MS,
      yuki,
      checklist,
      'Looks good. One question about the press date: is the 21st fixed?\n\nYuki',
    ),
  );

  await markAsRead(
    await receiveMessage(DAY_MS, {
      from: 'Harbor Legal <contracts@harborlegal.example>',
      subject: 'Countersigned agreement',
      text: 'Please find the signed copy attached for your records.\n\nKind regards,\nHarbor Legal',
      attachments: [
        { filename: 'Agreement.txt', content: 'Supply agreement between Alder Works and Nordic Freight.' },
      ],
    }),
  );
}

async function seedToday(company: Company): Promise<void> {
  const { maya, dana, priya, tomas } = company;
  const { receiveMessage, sendMessage, sendReply } = createMailbox(company);

  for (const [mailIndex, [from, subject, text]] of FORGED_MAIL.entries()) {
    await receiveMessage((20 - 4 * mailIndex) * HOUR_MS, {
      from,
      subject,
      text,
      authentication: 'fail',
      dmarcPolicy: 'reject',
    });
  }

  let forecast = await sendMessage(
    3 * HOUR_MS,
    priya,
    'Two invoices are still missing from the forecast. Shall I wait for them?',
    {
      to: [maya.account.email],
      cc: [dana.account.email],
      subject: 'Q1 forecast, final numbers',
    },
  );
  forecast = await sendReply(2 * HOUR_MS, maya, forecast, 'Yes, please include them.');

  await sendMessage(
    60 * MINUTE_MS,
    tomas,
    'I have booked Room 2 for the supplier review.\nBring the delivery figures if you have them.',
    {
      to: [maya.account.email],
      subject: 'Supplier review',
    },
  );
  await receiveMessage(36 * MINUTE_MS, {
    from: `Dana Whitfield <${dana.account.email.replace('@al', '@ai')}>`,
    subject: 'Wire transfer today',
    html: `<p>Hi Maya,</p><p>Are you at your desk? I need a payment sent before noon and cannot take calls. The new
      bank details are attached.</p><p>Dana</p><img src="https://aider.example/signature.png" width="120" height="40" alt="">`,
    attachments: [{ filename: 'Bank-details.txt', content: 'Account name: DW Holdings' }],
  });

  const file = await priya.createLocalFile('Forecast-Q1.csv', FORECAST_CSV, 'text/csv');
  const attachments = await priya.session.mail.drafts.uploadAttachments({ attachments: [] }, [file]);
  await sendReply(
    9 * MINUTE_MS,
    priya,
    forecast,
    'I folded in the two late invoices, so the total is now 463,050.\n\nPriya',
    { attachments },
  );
}

export async function seedMail(company: Company): Promise<void> {
  const { backend, maya, priya, yuki } = company;
  try {
    await seedLastWeek(company);
    await seedToday(company);
  } finally {
    backend.clock.offsetMs = 0;
  }
  await maya.session.mail.drafts.save(
    await writeDraft(maya, {
      to: [priya.account.email, yuki.account.email],
      subject: 'Launch budget',
      bodyHtml:
        '<p>Hi both,</p><p></p><p>The revised budget is nearly there. <b>Two things</b> to settle by Friday:</p>' +
        '<ul><li>the venue deposit</li><li>who signs off on print</li></ul><p></p><p>Maya Okafor</p><p>Alder Works</p>',
    }),
  );
}

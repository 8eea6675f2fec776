import express, { type Express, type Response } from 'express';
import { z } from 'zod';

import type { DnsZone } from '../fakes/dnsZone';
import type { DeliverMail } from '../smtp/outsideSender';
import { findLoginCodes, type CapturedMail, type SmtpSink } from '../smtp/smtpSink';
import { renderDnsPage, renderInboundPage, renderSentMailPage } from './consolePages';
import { handleServiceCall, type SharedServices } from './sharedServices';

const inboundFormSchema = z.object({
  from: z.string(),
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  authentication: z.enum(['pass', 'fail', 'none']).optional(),
});

const dnsFormSchema = z.object({
  hostname: z.string().trim(),
  recordType: z.enum(['TXT', 'MX']),
  values: z.string().transform((text) => text.split(/\s*\n\s*/).filter(Boolean)),
});

interface ConsoleOptions {
  smtpSink: SmtpSink;
  dns: DnsZone;
  deliverMail: DeliverMail;
  sharedServices: SharedServices;
  defaultRecipient: string;
}

function sendRawMessage(response: Response, message: CapturedMail | undefined): void {
  if (message) response.type('text/plain').send(message.raw);
  else response.sendStatus(404);
}

/** The developer's view of the outside world: sent mail, a mail sender and the DNS zone. */
export function createConsoleApp(options: ConsoleOptions): Express {
  const { smtpSink, dns, deliverMail, sharedServices, defaultRecipient } = options;
  const app = express().use(express.json(), express.urlencoded());

  app.get('/', (_request, response) => response.send(renderSentMailPage(smtpSink.messages)));

  app.get('/messages/:messageIndex', (request, response) =>
    sendRawMessage(response, smtpSink.messages[Number(request.params.messageIndex)]),
  );

  app.get('/latest-message/:address', (request, response) =>
    sendRawMessage(response, smtpSink.getMessagesTo(request.params.address).at(-1)),
  );

  app.get('/login-codes/:address', (request, response) =>
    response.json(findLoginCodes(smtpSink, request.params.address)),
  );

  app.get('/inbound', (_request, response) => response.send(renderInboundPage(defaultRecipient)));

  app.post('/inbound', async (request, response) => {
    const mail = inboundFormSchema.parse(request.body);
    try {
      await deliverMail(mail);
      response.send(renderInboundPage(mail.to, `Delivered to ${mail.to}.`));
    } catch (error) {
      response.status(422).send(renderInboundPage(mail.to, String(error)));
    }
  });

  app.get('/dns', (_request, response) => response.send(renderDnsPage(dns.records)));

  app.post('/dns', (request, response) => {
    const { hostname, recordType, values } = dnsFormSchema.parse(request.body);
    if (recordType === 'TXT') dns.setTxtRecords(hostname, ...values);
    else dns.setMxRecords(hostname, ...values);
    response.redirect('/dns');
  });

  app.post('/services/:methodName', async (request, response) => {
    response.json(
      await handleServiceCall(sharedServices, request.params.methodName, request.body as unknown[]),
    );
  });

  return app;
}

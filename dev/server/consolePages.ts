import escapeHtml from 'escape-html';

import type { DnsRecords } from '../fakes/dnsZone';
import { findLoginCode, type CapturedMail } from '../smtp/smtpSink';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
  nav { display: flex; gap: 1.5rem; }
  article { border-top: 1px solid #8884; padding: 0.5rem 0; overflow-wrap: anywhere; }
  h2 { font-size: 1.1rem; margin: 0.5rem 0 0; }
  pre { white-space: pre-wrap; font: inherit; max-height: 12rem; overflow: auto; }
  label { display: grid; margin: 1rem 0; }
  input, select, textarea, button { font: inherit; padding: 0.5rem; }
  .code { font: 600 2rem ui-monospace, monospace; user-select: all; }`;

function renderPage(title: string, bodyHtml: string, headHtml = ''): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <title>${escapeHtml(title)} · Waxwing development</title><style>${STYLE}</style>${headHtml}
    <nav><a href="/">Sent mail</a><a href="/inbound">Send a message in</a><a href="/dns">DNS</a></nav>
    <h1>${escapeHtml(title)}</h1>${bodyHtml}</html>`;
}

function renderInput(label: string, name: string, value = ''): string {
  return `<label>${label}<input name="${name}" value="${escapeHtml(value)}" required></label>`;
}

function renderMessage(mail: CapturedMail, messageIndex: number): string {
  const loginCode = findLoginCode(mail);
  const isSigned = mail.parsed.headers.some(({ key }) => key === 'dkim-signature');
  const details = [
    `${mail.sender} to ${mail.recipients.join(', ')}`,
    new Date(mail.receivedAt).toLocaleTimeString(),
    isSigned ? 'has a DKIM signature' : 'no DKIM signature',
  ];
  return `<article><h2>${escapeHtml(mail.parsed.subject ?? '(no subject)')}</h2>
    <small>${escapeHtml(details.join(' · '))} · <a href="/messages/${messageIndex}">source</a></small>
    ${loginCode ? `<div class="code">${loginCode}</div>` : ''}
    <pre>${escapeHtml(mail.parsed.text ?? '')}</pre></article>`;
}

export function renderSentMailPage(messages: CapturedMail[]): string {
  return renderPage(
    'Sent mail',
    messages.map(renderMessage).reverse().join('') || '<p>Login codes and outgoing mail appear here.</p>',
    '<meta http-equiv="refresh" content="3">',
  );
}

export function renderInboundPage(defaultRecipient: string, statusText = ''): string {
  return renderPage(
    'Send a message in',
    `<p role="status">${escapeHtml(statusText)}</p><form method="post">
      ${renderInput('From', 'from', 'Ines Duarte <ines@northwind.example>')}
      ${renderInput('To', 'to', defaultRecipient)}
      ${renderInput('Subject', 'subject', 'Delivery date')}
      <label>Text<textarea name="text" rows="5">Could you confirm Thursday?</textarea></label>
      <label>Sender authentication<select name="authentication">
        <option value="pass">SPF and DKIM pass</option>
        <option value="fail">Forged sender</option>
        <option value="none">Unsigned, publish no records</option>
      </select></label>
      <button>Send over SMTP</button></form>`,
  );
}

export function renderDnsPage(records: DnsRecords): string {
  const entries = Object.entries(records).map(
    ([hostname, answers]) =>
      `<article><h2>${escapeHtml(hostname)}</h2><pre>${escapeHtml(JSON.stringify(answers))}</pre></article>`,
  );
  return renderPage(
    'DNS',
    `<form method="post">${renderInput('Hostname', 'hostname')}
      <label>Type<select name="recordType"><option>TXT</option><option>MX</option></select></label>
      <label>Values, one a line (none removes the records)<textarea name="values" rows="3"></textarea></label>
      <button>Set records</button></form><br>${entries.join('')}`,
  );
}

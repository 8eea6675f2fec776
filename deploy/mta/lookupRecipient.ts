// A Postfix policy service on standard input and output. A request is `name=value` lines and an empty line.
import { createInterface } from 'node:readline';
import { callReceiveMail, toTemporaryFailure } from './receiveMailClient';

const RECIPIENT_PREFIX = 'recipient=';

async function getAction(recipient: string): Promise<string> {
  const { statusCode, text } = await callReceiveMail({ recipient }).catch(toTemporaryFailure);
  if (statusCode.startsWith('2')) return 'OK';
  return `${statusCode.startsWith('5') ? 550 : 451} ${statusCode} ${text}`;
}

async function handleRequests(): Promise<void> {
  let recipient = '';
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.startsWith(RECIPIENT_PREFIX)) recipient = line.slice(RECIPIENT_PREFIX.length);
    if (line === '') process.stdout.write(`action=${await getAction(recipient)}\n\n`);
  }
}

void handleRequests();

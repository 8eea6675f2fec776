// Postfix's pipe transport runs this once per recipient, with the message on standard input.
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';
import { callReceiveMail, toTemporaryFailure, type Verdict } from './receiveMailClient';
import { fetchSpamScore } from './rspamdClient';

async function deliverMail(): Promise<Verdict> {
  const option = { type: 'string', default: '' } as const;
  const { values } = parseArgs({
    options: {
      sender: option,
      recipient: option,
      helo: option,
      'client-ip': option,
      'client-hostname': option,
    },
  });
  const { sender, recipient, helo, 'client-ip': clientIp, 'client-hostname': clientHostname } = values;
  const envelope = { sender, recipient, helo, clientIp };
  const message = await buffer(process.stdin);

  // Unscored mail is better than none while Rspamd is down. The note appears in Postfix's log.
  const { scoreQuery, note } = await fetchSpamScore(envelope, clientHostname, message).then(
    (score) => ({ scoreQuery: { spamScore: score.toFixed(2) }, note: `spamScore ${score.toFixed(2)}` }),
    (error: unknown) => ({ scoreQuery: {}, note: `no spamScore: ${toTemporaryFailure(error).text}` }),
  );
  const verdict = await callReceiveMail({ ...envelope, ...scoreQuery }, gzipSync(message));
  return verdict.statusCode.startsWith('2') ? { ...verdict, text: note } : verdict;
}

/** After a failure, Postfix takes the status from the start of the output, not from the exit code. */
function reportVerdict({ statusCode, text }: Verdict): void {
  console.log(`${statusCode} ${text}`);
  process.exitCode = statusCode.startsWith('2') ? 0 : 1;
}

void deliverMail().catch(toTemporaryFailure).then(reportVerdict);

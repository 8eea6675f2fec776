import { removeDuplicates } from '../arrays';
import type { MailMessage } from './schema';

type Addresses = Pick<MailMessage, 'to' | 'cc' | 'bcc'>;

/** The addresses of `envelope` that `failedMessage` has not reached, which includes a corrected one. */
export function getRetryAddresses(
  failedMessage: Addresses & Pick<MailMessage, 'failedRecipients'>,
  envelope: Addresses,
): string[] {
  const reachedAddresses = new Set([...failedMessage.to, ...failedMessage.cc, ...failedMessage.bcc]);
  for (const { address } of failedMessage.failedRecipients) reachedAddresses.delete(address);
  return removeDuplicates([...envelope.to, ...envelope.cc, ...envelope.bcc]).filter(
    (address) => !reachedAddresses.has(address),
  );
}

import { removeDuplicates } from '@waxwing/core/arrays';
import { SERVER_AUTHOR_ID } from '@waxwing/core/crypto/item';
import { getAddressDomain } from '@waxwing/core/emailAddress';
import { addressPatternSchema } from '@waxwing/core/mail/addressPattern';
import type { MailMessage } from '@waxwing/core/mail/schema';

export interface BlockOption {
  kind: 'address' | 'domain';
  label: string;
  senders: string[];
}

/** A forged message has someone else's address, and blocking it would send their real mail to Spam. */
function isBlockable({ status, fromAddr, authVerdict, phishWarning }: MailMessage): boolean {
  return (
    status === 'received' && fromAddr !== '' && authVerdict !== 'fail' && phishWarning?.kind !== 'ownDomain'
  );
}

export function getBlockOptions(messages: readonly MailMessage[]): BlockOption[] {
  const blockable = messages.filter(isBlockable);
  const senders = removeDuplicates(blockable.map(({ fromAddr }) => fromAddr));
  const [first] = blockable;
  if (first === undefined) return [];
  if (senders.length > 1) return [{ kind: 'address', label: `Block ${senders.length} senders`, senders }];

  const addressOption: BlockOption = { kind: 'address', label: `Block ${first.fromAddr}`, senders };
  if (first.authorId !== SERVER_AUTHOR_ID) return [addressOption];
  const domain = getAddressDomain(first.fromAddr);
  return [addressOption, { kind: 'domain', label: `Block everyone at ${domain}`, senders: [domain] }];
}

export function validateSender(text: string): string | undefined {
  return addressPatternSchema.safeParse(text).data ? undefined : 'Enter an email address or a domain';
}

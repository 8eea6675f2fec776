import type { Draft } from '@waxwing/client/mail/drafts';
import type { Recipient } from '@waxwing/client/mail/recipients';
import { parseAddressList } from '@waxwing/core/mail/addressList';
import {
  getRecipientEntries,
  type ComposeForm,
  type RecipientFieldValue,
} from '@waxwing/core/mail/composeForm';
import { getHtmlText } from '@waxwing/core/mail/mailHtml';

export function toComposeForm({ fromAddr, to, cc, bcc, subject, bodyHtml, attachments }: Draft): ComposeForm {
  return {
    fromAddr,
    to: { entries: to, text: '' },
    cc: { entries: cc, text: '' },
    bcc: { entries: bcc, text: '' },
    subject,
    bodyHtml,
    attachments,
  };
}

export function applyComposeForm(draft: Draft, { to, cc, bcc, ...content }: ComposeForm): Draft {
  return {
    ...draft,
    ...content,
    to: getRecipientEntries(to),
    cc: getRecipientEntries(cc),
    bcc: getRecipientEntries(bcc),
  };
}

/** The editor rewrites its initial HTML when it mounts, which alone must not store a new draft. */
export function needsSaving(draft: Draft, previous: Draft, isStored: boolean): boolean {
  const serializeDraft = (version: Draft): string =>
    JSON.stringify(isStored ? version : { ...version, bodyHtml: getHtmlText(version.bodyHtml) });
  return serializeDraft(draft) !== serializeDraft(previous);
}

export function commitText(value: RecipientFieldValue): RecipientFieldValue {
  return { entries: getRecipientEntries(value), text: '' };
}

/** A separator after an address, or a pasted list, turns the text into chips. A name may contain spaces. */
export function changeRecipientText(value: RecipientFieldValue, text: string): RecipientFieldValue {
  const { addresses } = parseAddressList(text);
  const isPastedList = addresses.length > 1 || (addresses.length === 1 && text.trimEnd().endsWith('>'));
  const hasSeparator = /[,;\n]$/.test(text) || (addresses.length > 0 && text.endsWith(' '));
  return isPastedList || hasSeparator ? commitText({ ...value, text }) : { ...value, text };
}

export function getComposeTitle({ quote }: Draft): string {
  if (quote === null) return 'New message';
  return quote.kind === 'reply' ? 'Reply' : 'Forward';
}

/** Null until there is a recipient. */
export function describeEncryption(
  recipients: readonly Pick<Recipient, 'memberId'>[],
): { isEndToEnd: boolean; text: string } | null {
  if (recipients.length === 0) return null;
  const isEndToEnd = recipients.every(({ memberId }) => memberId !== null);
  return {
    isEndToEnd,
    text: isEndToEnd ? 'Text and files end-to-end encrypted' : 'Not end-to-end encrypted',
  };
}

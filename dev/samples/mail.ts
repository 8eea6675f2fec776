import assert from 'node:assert/strict';

import { getHtmlText } from '@waxwing/core/mail/mailHtml';
import { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
import { parseMimeMessage, type ParsedAttachment } from '@waxwing/functions/mail/inbound/parseMimeMessage';
import { readMailFile } from '@waxwing/functions/transfer/files/readMailFile';
import { z } from 'zod';

import type { Sample } from './sample';

const textSchema = z.string().nullable().optional();
const attachedMessageSchema = z.object({ subject: textSchema, attachment_file_names: z.array(z.string()) });
const messageSchema = attachedMessageSchema.extend({
  from_address: textSchema,
  from_name: textSchema,
  body_fragment: textSchema,
  html_body_fragment: textSchema,
  inline_file_names: z.array(z.string()).default([]),
  calendar_method: z.string().optional(),
  nested_message: attachedMessageSchema.optional(),
});

function getFileNames(attachments: ParsedAttachment[], { isInline }: { isInline: boolean }): string[] {
  return attachments
    .filter(({ contentId }) => (contentId !== null) === isInline)
    .flatMap(({ name }) => name ?? []);
}

function assertShowsText(bodyHtml: string, fragment: string | null | undefined): void {
  const text = getHtmlText(bodyHtml);
  assert.ok(text.includes(fragment ?? ''), `The body lacks "${fragment}": ${text.slice(0, 200)}`);
}

async function checkMessage(raw: Uint8Array, expectedJson: unknown): Promise<void> {
  const expected = messageSchema.parse(expectedJson);
  const { subject, fromAddr, fromName, body, attachments } = await parseMimeMessage(Buffer.from(raw));
  assert.equal(subject, expected.subject ?? '');
  // Addresses are stored in lower case.
  assert.equal(fromAddr, expected.from_address?.toLowerCase() ?? '');
  assert.equal(fromName, expected.from_name ?? '');
  // The app shows the HTML alternative when there is one.
  assertShowsText(body.bodyHtml, expected.html_body_fragment ?? expected.body_fragment);
  assert.deepEqual(getFileNames(attachments, { isInline: false }), expected.attachment_file_names);
  assert.deepEqual(getFileNames(attachments, { isInline: true }), expected.inline_file_names);
  assert.equal(body.calendar?.method, expected.calendar_method);

  if (expected.nested_message === undefined) return;
  const attached = attachments.find(({ mime }) => mime === 'message/rfc822');
  assert.ok(attached, 'No attachment has the type message/rfc822');
  const nested = await parseMimeMessage(Buffer.from(attached.content));
  assert.equal(nested.subject, expected.nested_message.subject ?? '');
  assert.deepEqual(
    getFileNames(nested.attachments, { isInline: false }),
    expected.nested_message.attachment_file_names,
  );
}

/** Reads the file as an import does. */
async function readMessages(bytes: Uint8Array): Promise<Buffer[]> {
  const file = {
    sizeBytes: bytes.length,
    folderName: 'Inbox',
    readChunk: async (offset: number) => bytes.subarray(offset),
  };
  const messages: Buffer[] = [];
  for await (const { item } of readMailFile(file, null)) {
    assert.ok('raw' in item, `The import skips the message at index ${messages.length}`);
    messages.push(item.raw);
  }
  return messages;
}

async function checkMbox(bytes: Uint8Array, expectedJson: unknown): Promise<void> {
  const expected = z
    .object({ message_count: z.number(), messages: z.array(z.unknown()) })
    .parse(expectedJson);
  const messages = await readMessages(bytes);
  assert.equal(messages.length, expected.message_count);
  for (const [index, raw] of messages.entries()) await checkMessage(raw, expected.messages[index]);
}

export async function checkMailSample({ fileName, bytes, expected }: Sample): Promise<void> {
  if (fileName.endsWith('.mbox')) return checkMbox(bytes, expected);
  if (fileName.endsWith('.eml')) {
    for (const raw of [bytes, ...(await readMessages(bytes))]) await checkMessage(raw, expected);
    return;
  }
  const { body_fragment: fragment } = z.object({ body_fragment: z.string() }).parse(expected);
  assertShowsText(sanitizeMailHtml(Buffer.from(bytes).toString()), fragment);
}

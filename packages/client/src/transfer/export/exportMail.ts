import { encodeUtf8 } from '@waxwing/core/encoding';
import type { MailMessage } from '@waxwing/core/mail/schema';
import { readOrOmit, type ExportContext, type ExportOutput } from './exporter';
import { serializeMboxMessage, type ExportedAttachment, type ExportedMail } from './mboxMessage';
import type { OutputFile } from './outputFile';

async function readMail(
  context: ExportContext,
  output: ExportOutput,
  message: MailMessage,
): Promise<ExportedMail | null> {
  const { mail, blobs, members } = context;
  const body = await readOrOmit(output, mail.bodies.read(message.id));
  if (body === null) return null;
  const attachments: ExportedAttachment[] = [];
  for (const { blob, ...attachment } of body.attachments) {
    const content = await readOrOmit(output, blobs.downloadBytes(blob, { signal: output.signal }));
    if (content) attachments.push({ ...attachment, content });
  }
  // A draft has no sender until it is sent.
  const fromAddr = message.fromAddr || (message.draft && members.get(message.ownerId)?.email) || '';
  const labelNames = message.labelIds.flatMap((labelId) => mail.labels.get(labelId)?.name ?? []);
  return { message: { ...message, fromAddr }, body, attachments, labelNames };
}

/** Oldest first, so that an import meets each thread's root before its replies. Holds one message at a time. */
export async function exportMail(context: ExportContext, output: ExportOutput): Promise<void> {
  const messages = context.mail.messages
    .getAll()
    .sort((first, second) => first.receivedAt - second.receivedAt);
  const createMbox = (): OutputFile => output.createFile('Mail.mbox', 'application/mbox');
  let mbox = createMbox();
  for (const [index, message] of messages.entries()) {
    await output.reportProgress(index / messages.length);
    const mail = await readMail(context, output, message);
    if (mail === null) continue;
    const bytes = encodeUtf8(serializeMboxMessage(mail));
    if (!mbox.hasRoomFor(bytes.length)) mbox = createMbox();
    await mbox.write(bytes);
  }
}

import type { MailMessage } from '@waxwing/core/mail/schema';
import { readOrOmit, type ExportContext, type ExportOutput } from './exporter';
import { serializeMboxMessage, type ExportedAttachment, type ExportedMail } from './mboxMessage';
import { encodeSegments, getMaxEncodedBytes } from './mime';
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
  const fromAddr = message.draft
    ? message.draft.fromAddr || (members.get(message.ownerId)?.email ?? '')
    : message.fromAddr;
  const labels = message.labelIds
    .flatMap((labelId) => mail.labels.get(labelId) ?? [])
    .map(({ name, color }) => ({ name, color }));
  return { message: { ...message, fromAddr }, body, attachments, labels };
}

/** Oldest first, so that an import reads each thread's root before its replies. Holds one message at a time. */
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
    const segments = serializeMboxMessage(mail);
    if (!mbox.hasRoomFor(getMaxEncodedBytes(segments))) mbox = createMbox();
    for (const bytes of encodeSegments(segments)) {
      await mbox.write(bytes);
      await output.reportProgress(index / messages.length);
    }
  }
}

import { countReactions, getMessageTime } from '@waxwing/core/chat/message';
import type { ChatMessage } from '@waxwing/core/chat/schema';
import { encodeUtf8 } from '@waxwing/core/encoding';
import { getReactionKey } from '../../chat/messageStore';
import { getMemberName, readOrOmit, type ExportContext, type ExportOutput } from './exporter';
import { createFileNameGenerator } from './fileNames';
import { createZipWriter } from './zipWriter';

const TRANSCRIPT_NAME = 'Messages.txt';

/** The text is indented, so that no message can imitate the heading of another. */
function formatMessage(context: ExportContext, message: ChatMessage, attachmentNames: string[]): string {
  const { id, conversationId, senderId, content } = message;
  const reactions = countReactions(
    context.chat.reactionsByMessage.getGroup(getReactionKey(conversationId, id)),
  );
  const text = content?.isDeleted ? '(Deleted)' : (content?.text ?? '(Could not be opened)');
  const lines = [
    ...(text === '' ? [] : text.split(/\r\n?|\n/)),
    ...attachmentNames.map((name) => `(Attachment: ${name})`),
    ...reactions.map(
      ({ emoji, senderIds }) =>
        `(${emoji} ${senderIds.map((memberId) => getMemberName(context, memberId)).join(', ')})`,
    ),
  ];
  const time = new Date(getMessageTime(message)).toISOString();
  return `${time} ${getMemberName(context, senderId)}\n${lines.map((line) => `  ${line}\n`).join('')}`;
}

/** One directory per conversation, with its transcript and attachments. */
export async function exportChats(context: ExportContext, output: ExportOutput): Promise<void> {
  const { chat, blobs } = context;
  const zip = createZipWriter(output, 'Chats.zip');
  const nameDirectory = createFileNameGenerator();
  const totalCount = chat.messages.getAll().length;
  let exportedCount = 0;

  for (const { id, peerId, title } of chat.summaries.getAll()) {
    const directoryName = nameDirectory(peerId === null ? title : getMemberName(context, peerId));
    const nameFile = createFileNameGenerator();
    const transcriptPath = `${directoryName}/${nameFile(TRANSCRIPT_NAME)}`;
    const transcript: string[] = [];
    for (const message of chat.messagesByConversation.getGroup(id)) {
      await output.reportProgress(exportedCount++ / totalCount);
      if (message.content === null) output.reportOmission();
      const attachmentNames: string[] = [];
      for (const { name, blob } of message.content?.attachments ?? []) {
        const fileName = nameFile(name);
        const content = await readOrOmit(output, blobs.downloadBytes(blob, { signal: output.signal }));
        if (content) await zip.addEntry(`${directoryName}/${fileName}`, content);
        attachmentNames.push(fileName);
      }
      transcript.push(formatMessage(context, message, attachmentNames));
    }
    await zip.addEntry(transcriptPath, encodeUtf8(transcript.join('\n')));
  }
  await zip.finish();
}

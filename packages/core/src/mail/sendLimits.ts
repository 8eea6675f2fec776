import { AppError } from '../errors';
import { limits } from '../limits';

// The device checks these before it queues a message, and the server checks them again.

/** `recipientCount` counts distinct addresses. */
export function assertRecipientCount(recipientCount: number): void {
  if (recipientCount === 0) throw new AppError('mail-no-recipients', 'recipientCount is 0');
  if (recipientCount > limits.recipientsPerMessage) {
    throw new AppError(
      'mail-too-many-recipients',
      `recipientCount ${recipientCount} exceeds recipientsPerMessage`,
    );
  }
}

export function assertAttachmentBytes(totalBytes: number): void {
  if (totalBytes > limits.attachmentBytesPerMessage) {
    throw new AppError(
      'mail-attachments-too-large',
      `totalBytes ${totalBytes} exceeds attachmentBytesPerMessage`,
    );
  }
}

/** For a scheduled send and for the end of a snooze. */
export function assertSchedulable(dueAt: number, now: number): void {
  if (dueAt > now + limits.scheduledSendMs) {
    throw new AppError('mail-schedule-too-far', `dueAt ${dueAt} is more than scheduledSendMs after ${now}`);
  }
}

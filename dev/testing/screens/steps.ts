import { screen, userEvent } from '@testing-library/react-native';
import type { LocalFile } from '@waxwing/client/services';
import { encodeUtf8 } from '@waxwing/core/encoding';
import { createMailBody } from '@waxwing/core/mail/body';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import type { TestApp } from './testApp';

/** Waits until the control exists. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function createLocalFile(
  { services: { fileSystem } }: TestApp,
  name: string,
  text: string,
): Promise<LocalFile> {
  const uri = fileSystem.getUri('cache', name);
  const bytes = encodeUtf8(text);
  await fileSystem.appendBytes(uri, bytes);
  return { uri, name, mime: 'text/plain', sizeBytes: bytes.length };
}

/** Syncs `messages`, each with `body` already stored on the device. */
export async function receiveMail(
  app: TestApp,
  messages: MailMessage[],
  body: Partial<MailBody> = {},
): Promise<void> {
  for (const { id } of messages)
    await app.session.storage.write(`mail/bodies/${id}`, createMailBody({ bodyHtml: '<p>Hi</p>', ...body }));
  await app.receiveRecords(app.session.mail.messages, messages);
}

/** Opens the default thread of `buildMailMessage`, and waits until a body is shown. */
export async function openThread(app: TestApp): Promise<void> {
  await app.renderScreen('MailThread', { threadId: 'thread' });
  await screen.findAllByLabelText(/^Message from/);
}

import { toSafeFileName } from '@waxwing/core/files/fileName';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { SharedFile } from '../services';
import { fileSystem } from './fileSystem';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The receiving app sees the name on disk, so a file stored under another name is copied first. */
async function getNamedFile({ uri, name }: SharedFile): Promise<File> {
  const file = new File(uri);
  const safeName = toSafeFileName(name);
  if (file.name === safeName) return file;
  const copy = new File(fileSystem.getUri('temporary', randomUUID(), safeName));
  copy.parentDirectory.create({ intermediates: true });
  await file.copy(copy);
  return copy;
}

export async function shareFile(file: SharedFile): Promise<void> {
  await shareAsync((await getNamedFile(file)).uri, { mimeType: file.mime, dialogTitle: file.name });
}

/** The share sheet of iOS lists viewers. Android's lists only apps that send or store a file. */
export async function openFile(file: SharedFile): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(file);
  try {
    // Without `type` Android goes by the extension, which the user saw, and not by the sender's MIME type.
    await startActivityAsync('android.intent.action.VIEW', {
      data: (await getNamedFile(file)).contentUri,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // The module has no error code for a type that no installed app opens.
    if (!String(error).includes('ActivityNotFoundException')) throw error;
    await shareFile(file);
  }
}

import { PICKED_DIRECTORY_NAME, type LocalFile } from '@waxwing/client/services';
import { limits } from '@waxwing/core/limits';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickerService, PickResult, Thumbnail } from '../services';
import { fileSystem, removePath } from './fileSystem';

const THUMBNAIL_QUALITY = 0.7;

/**
 * Moves a picker's plaintext copy to the temporary directory, so that it cannot outlast the process. Only a
 * large file may: its upload encrypts it in the background, also after a restart, and then deletes it.
 */
async function movePickedCopy(
  uri: string,
  name: string | null | undefined,
  mime: string | undefined,
): Promise<LocalFile> {
  const copy = new File(uri);
  // The size comes from the copy on disk: a provider's own figure can be missing or stale.
  const { size: sizeBytes, name: copyName, extension } = copy;
  const directory = sizeBytes > limits.attachmentBytesPerMessage ? 'cache' : 'temporary';
  const destination = new File(fileSystem.getUri(directory, PICKED_DIRECTORY_NAME, randomUUID() + extension));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await copy.move(destination);
  return {
    uri: destination.uri,
    name: name ?? copyName,
    mime: mime ?? 'application/octet-stream',
    sizeBytes,
  };
}

/** The system's pickers normally need no permission. Where one is refused, the error's code says so. */
async function getPickResult(pickFiles: () => Promise<LocalFile[] | null>): Promise<PickResult> {
  try {
    const files = await pickFiles();
    return files ? { status: 'picked', files } : { status: 'cancelled' };
  } catch (error) {
    if (error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION'))
      return { status: 'denied' };
    throw error;
  }
}

export const pickers: PickerService = {
  pickDocuments: ({ allowsMultiple = false, mimeTypes }) =>
    getPickResult(async () => {
      const { assets } = await getDocumentAsync({
        multiple: allowsMultiple,
        type: mimeTypes,
        // iOS always hands over a copy, which the module would leave behind after copying it again.
        copyToCacheDirectory: Platform.OS === 'android',
      });
      return (
        assets && Promise.all(assets.map(({ uri, name, mimeType }) => movePickedCopy(uri, name, mimeType)))
      );
    }),
  pickPhotos: ({ allowsMultiple = false }) =>
    getPickResult(async () => {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: allowsMultiple,
        // JPEG instead of HEIC, which many recipients cannot open.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return (
        assets &&
        Promise.all(assets.map(({ uri, fileName, mimeType }) => movePickedCopy(uri, fileName, mimeType)))
      );
    }),
};

export async function createThumbnail(imageUri: string, maxSize: number): Promise<Thumbnail> {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const size = Math.min(Math.max(original.width, original.height), maxSize);
  const resized = await context
    .resize(original.width >= original.height ? { width: size } : { height: size })
    .renderAsync();
  try {
    const {
      uri,
      base64 = '',
      width,
      height,
    } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY, base64: true });
    removePath(uri);
    return { base64, width, height };
  } finally {
    for (const nativeObject of [resized, original, context]) nativeObject.release();
  }
}

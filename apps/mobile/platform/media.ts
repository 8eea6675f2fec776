import type { LocalFile } from '@waxwing/client/services';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import type { AppServices, PickerService, PickResult, Thumbnail } from '../services';
import { fileSystem, removePath } from './fileSystem';

const THUMBNAIL_QUALITY = 0.7;

/** The size comes from the copy on disk: a provider's own figure can be missing or stale. */
function toLocalFile(uri: string, name: string | null | undefined, mime: string | undefined): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mime: mime ?? 'application/octet-stream', sizeBytes: file.size };
}

/** The system's pickers normally need no permission. Where one is refused, the error's code says so. */
async function runPicker(pickFiles: () => Promise<LocalFile[] | undefined>): Promise<PickResult> {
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
    runPicker(async () => {
      const { assets } = await getDocumentAsync({
        multiple: allowsMultiple,
        type: mimeTypes,
        copyToCacheDirectory: true,
      });
      return assets?.map(({ uri, name, mimeType }) => toLocalFile(uri, name, mimeType));
    }),
  pickPhotos: ({ allowsMultiple = false }) =>
    runPicker(async () => {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: allowsMultiple,
        // JPEG instead of HEIC, which many recipients cannot open.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return assets?.map(({ uri, fileName, mimeType }) => toLocalFile(uri, fileName, mimeType));
    }),
};

/** The receiving app sees the name on disk, so a file stored under another name is copied first. */
async function getNamedUri(uri: string, name: string): Promise<string> {
  const safeName = name.replace(/[/\\]|^\.+$/g, '_') || 'file';
  if (decodeURIComponent(Paths.basename(uri)) === safeName) return uri;
  const copy = new File(fileSystem.getUri('temporary', randomUUID(), safeName));
  copy.parentDirectory.create({ intermediates: true });
  await new File(uri).copy(copy);
  return copy.uri;
}

export const shareFile: AppServices['shareFile'] = async ({ uri, name, mime }) =>
  shareAsync(await getNamedUri(uri, name), { mimeType: mime, dialogTitle: name });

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

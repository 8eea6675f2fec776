import type { LocalFile } from '@waxwing/client/services';
import type { AppServices, SharedFile, PickOptions, PickResult } from '@waxwing/mobile/services';
import type { BrowserFileSystem } from './browserFileSystem';
import type { PreviewDevice } from './previewConfig';

type MediaServices = Pick<
  AppServices,
  'pickers' | 'shareFile' | 'openFile' | 'createThumbnail' | 'getImageUri'
>;

function chooseFiles({ allowsMultiple = false, mimeTypes = [] }: PickOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowsMultiple,
    accept: mimeTypes.join(','),
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createBrowserMedia(fileSystem: BrowserFileSystem, device: PreviewDevice): MediaServices {
  async function storeFile(file: File): Promise<LocalFile> {
    const uri = fileSystem.getUri('cache', 'picked', crypto.randomUUID());
    await fileSystem.appendBlob(uri, file);
    return { uri, name: file.name, mime: file.type || 'application/octet-stream', sizeBytes: file.size };
  }

  async function pickFiles(options: PickOptions): Promise<PickResult> {
    if (device.isPickerDenied) return { status: 'denied' };
    const files = await chooseFiles(options);
    if (files.length === 0) return { status: 'cancelled' };
    return { status: 'picked', files: await Promise.all(files.map(storeFile)) };
  }

  const createObjectUrl = async (uri: string): Promise<string> =>
    URL.createObjectURL(await fileSystem.readBlob(uri));

  async function downloadFile({ uri, name }: SharedFile): Promise<void> {
    Object.assign(document.createElement('a'), { href: await createObjectUrl(uri), download: name }).click();
  }

  return {
    pickers: {
      pickDocuments: pickFiles,
      pickPhotos: (options) => pickFiles({ ...options, mimeTypes: ['image/*'] }),
    },
    getImageUri: createObjectUrl,
    shareFile: downloadFile,
    openFile: downloadFile,
    async createThumbnail(imageUri, maxSize) {
      const image = await createImageBitmap(await fileSystem.readBlob(imageUri));
      const scale = Math.min(maxSize / Math.max(image.width, image.height), 1);
      const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
      return { ...size, base64: canvas.toDataURL('image/jpeg', 0.7).replace(/^.*,/, '') };
    },
  };
}

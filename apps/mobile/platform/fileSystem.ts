import type { FileDirectory, FileSystem } from '@waxwing/client/services';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const rootDirectories: Record<FileDirectory, Directory> = {
  documents: Paths.document,
  cache: Paths.cache,
  temporary: new Directory(Paths.cache, 'temporary'),
};

export function removePath(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

export const fileSystem: FileSystem = {
  getUri: (directory, ...pathSegments) =>
    [rootDirectories[directory].uri.replace(/\/$/, ''), ...pathSegments.map(encodeURIComponent)].join('/'),

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async readBytes(uri, offset, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async appendBytes(uri, bytes) {
    const file = new File(uri);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS `File.write` appends through an API that reports a full disk as an Objective-C exception.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  remove: async (uri) => removePath(uri),
};

import { getFileNameKey, getUniqueFileName, toSafeFileName } from '@waxwing/core/files/fileName';

/** Returns a function that makes each name safe and unique within one directory. */
export function createFileNameGenerator(): (name: string) => string {
  const usedKeys = new Set<string>();
  return (name) => {
    const fileName = getUniqueFileName(toSafeFileName(name), usedKeys);
    usedKeys.add(getFileNameKey(fileName));
    return fileName;
  };
}

import { encodeUtf8 } from '../encoding';

/** Below the 255 bytes that iOS and Android allow, which leaves room for decomposed characters. */
const MAX_FILE_SYSTEM_NAME_BYTES = 200;
const MAX_EXTENSION_LENGTH = 10;

/** `extension` includes its dot, and is empty when there is none. */
export function splitExtension(name: string): { stem: string; extension: string } {
  const dotIndex = name.lastIndexOf('.');
  const hasExtension = dotIndex > 0 && name.length - dotIndex - 1 <= MAX_EXTENSION_LENGTH;
  return hasExtension
    ? { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) }
    : { stem: name, extension: '' };
}

/** Makes a name from a user or a sender safe as one path segment. Format characters can disguise an extension. */
export function toSafeFileName(name: string): string {
  const cleanName = name
    .replace(/[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '_')
    .trim()
    .replace(/^\.+/, '_');
  const { stem, extension } = splitExtension(cleanName || 'file');
  const characters = Array.from(stem).slice(0, MAX_FILE_SYSTEM_NAME_BYTES);
  while (encodeUtf8(characters.join('') + extension).length > MAX_FILE_SYSTEM_NAME_BYTES) characters.pop();
  return characters.join('') + extension;
}

/** Names that differ only in case or Unicode normalization count as duplicates. */
export function getFileNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Returns `name`, or the first of "name (2).ext", "name (3).ext" and so on whose key is not in `usedKeys`. */
export function getUniqueFileName(name: string, usedKeys: ReadonlySet<string>): string {
  const { stem, extension } = splitExtension(name);
  let candidate = name;
  for (let copyNumber = 2; usedKeys.has(getFileNameKey(candidate)); copyNumber++) {
    candidate = `${stem} (${copyNumber})${extension}`;
  }
  return candidate;
}

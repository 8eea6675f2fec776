import { KB, MB } from '@waxwing/core/limits';

const MAX_IMAGE_BYTES = 50 * MB;
const MAX_TEXT_BYTES = 100 * KB;

/** What the app can show itself. Everything else opens in another app. Markup is shown as text, never rendered. */
export function getPreviewKind({
  name,
  mime,
  sizeBytes,
}: {
  name: string;
  mime: string;
  sizeBytes: number;
}): 'image' | 'text' | null {
  if (sizeBytes === 0) return null;
  const isImage =
    /^image\/(png|jpe?g|gif|webp|heic|heif)$/i.test(mime) || /\.(png|jpe?g|gif|webp|heic)$/i.test(name);
  if (isImage) return sizeBytes <= MAX_IMAGE_BYTES ? 'image' : null;
  const isText = /^text\/|^application\/json$/i.test(mime) || /\.(txt|md|csv|log|json)$/i.test(name);
  return isText && sizeBytes <= MAX_TEXT_BYTES ? 'text' : null;
}

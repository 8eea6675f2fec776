import { concatBytes, decodeUtf8, encodeUtf8 } from '../encoding';

// A plaintext is one line of JSON. The `bodyHtml` of a message or a note follows that line unescaped,
// because it can be megabytes, and JSON takes several times as long as UTF-8 to write and read.

function hasBodyHtml(fields: unknown): fields is { bodyHtml: string } {
  return (
    typeof fields === 'object' &&
    fields !== null &&
    'bodyHtml' in fields &&
    typeof fields.bodyHtml === 'string'
  );
}

export function encodePlaintext(fields: unknown): Uint8Array {
  if (!hasBodyHtml(fields)) return encodeUtf8(JSON.stringify(fields));
  const { bodyHtml, ...otherFields } = fields;
  return concatBytes([encodeUtf8(`${JSON.stringify(otherFields)}\n`), encodeUtf8(bodyHtml)]);
}

export function decodePlaintext(bytes: Uint8Array): unknown {
  const text = decodeUtf8(bytes);
  const lineEnd = text.indexOf('\n');
  if (lineEnd < 0) return JSON.parse(text);
  return { ...JSON.parse(text.slice(0, lineEnd)), bodyHtml: text.slice(lineEnd + 1) };
}

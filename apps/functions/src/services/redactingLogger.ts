import type { Logger } from '@waxwing/core/logger';
import { ZodError } from 'zod';

const MAX_TEXT_LENGTH = 2000;
const MAX_CAUSE_DEPTH = 3;

/** The project's own messages hold only ids, but a library quotes its input or a server's reply. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/".*"/gs, '[text]'],
  [/:\/\/\S+@/g, '://[credentials]@'],
  [/[^\s<>()[\],;:]+@[^\s<>()[\],;:]+/g, '[address]'],
  [/\b(Bearer|Basic) \S+/g, '$1 [secret]'],
  [/\beyJ[\w.-]+|[A-Za-z0-9+/]{40,}=*/g, '[secret]'],
];

function redactText(text: string): string {
  const redacted = REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.slice(0, MAX_TEXT_LENGTH),
  );
  // Truncation can remove the closing quotation mark.
  return redacted.replace(/".*/s, '[text]');
}

function getMessage(error: Error): string {
  if (!(error instanceof ZodError)) return error.message;
  return error.issues.map(({ code, path }) => `${code} at ${path.join('.')}`).join(', ');
}

/** The name, code, redacted message, stack and causes. Other properties can hold a whole request. */
export function formatRedactedError(error: unknown, depth = 0): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  const code = 'code' in error ? ` (${String(error.code)})` : '';
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? [];
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return [
    redactText(`${error.name}${code}: ${getMessage(error)}`),
    ...frames,
    ...(hasCause ? [`Caused by ${formatRedactedError(error.cause, depth + 1)}`] : []),
  ].join('\n');
}

export function createRedactingLogger(writeEntry: (text: string) => void): Logger {
  return {
    logError: (message, error) => writeEntry(`${redactText(message)}\n${formatRedactedError(error)}`),
  };
}

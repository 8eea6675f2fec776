type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Latin-1 maps each byte to one character, so any charset passes through unchanged. */
async function* splitLines(chunks: Chunks): AsyncGenerator<string[]> {
  let partialLine = '';
  for await (const chunk of chunks) {
    const lines = (partialLine + Buffer.from(chunk).toString('latin1')).split('\n');
    partialLine = lines.pop() ?? '';
    yield lines;
  }
  if (partialLine !== '') yield [partialLine];
}

function joinLines(lines: string[]): Buffer {
  // The empty line before the next separator belongs to the mbox format.
  const messageLines = lines.at(-1)?.trim() === '' ? lines.slice(0, -1) : lines;
  return Buffer.from(`${messageLines.join('\n')}\n`, 'latin1');
}

/** Yields the messages of an mboxrd or mboxo file one at a time. Text before the first separator is skipped. */
export async function* splitMbox(chunks: Chunks): AsyncGenerator<Buffer> {
  let messageLines: string[] | null = null;
  for await (const lines of splitLines(chunks)) {
    for (const line of lines) {
      const isSeparator: boolean =
        line.startsWith('From ') && (messageLines === null || messageLines.at(-1)?.trim() === '');
      if (isSeparator && messageLines) yield joinLines(messageLines);
      if (isSeparator) messageLines = [];
      else messageLines?.push(line.replace(/^>(>*From )/, '$1'));
    }
  }
  if (messageLines) yield joinLines(messageLines);
}

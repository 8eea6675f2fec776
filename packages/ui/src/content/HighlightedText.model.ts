/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** `ranges` may be unsorted, overlap or exceed the text. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(start, range.end), isHighlighted: true });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text !== '');
}

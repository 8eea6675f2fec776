/**
 * Concatenates texts. Where they equal consecutive parts of `source`, it takes one slice instead, because
 * joining thousands of short strings costs more than comparing them.
 */
export class OutputBuffer {
  private text = '';
  private sliceStart = 0;
  private sliceEnd = 0;

  constructor(private readonly source: string) {}

  /** `sourceIndex` is where `source` may hold the same text. It affects only the speed. */
  append(text: string, sourceIndex?: number): void {
    if (sourceIndex !== undefined && this.source.startsWith(text, sourceIndex))
      return this.appendSource(sourceIndex, text.length);
    this.text = this.getText() + text;
    this.sliceStart = this.sliceEnd;
  }

  /** Appends `length` characters of `source` unchanged. */
  appendSource(sourceIndex: number, length: number): void {
    if (sourceIndex !== this.sliceEnd) {
      this.text = this.getText();
      this.sliceStart = sourceIndex;
    }
    this.sliceEnd = sourceIndex + length;
  }

  getText(): string {
    return this.text + this.source.slice(this.sliceStart, this.sliceEnd);
  }
}

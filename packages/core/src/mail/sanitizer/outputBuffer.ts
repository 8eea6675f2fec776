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
  append(text: string, sourceIndex = this.sliceEnd): void {
    const sourceEnd = sourceIndex + text.length;
    if (this.source.slice(sourceIndex, sourceEnd) !== text) {
      this.text = this.getText() + text;
      this.sliceStart = this.sliceEnd;
      return;
    }
    if (sourceIndex !== this.sliceEnd) {
      this.text = this.getText();
      this.sliceStart = sourceIndex;
    }
    this.sliceEnd = sourceEnd;
  }

  getText(): string {
    return this.text + this.source.slice(this.sliceStart, this.sliceEnd);
  }
}

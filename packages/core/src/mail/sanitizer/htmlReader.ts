import { decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer, type TokenizerCallbacks } from 'htmlparser2';

/** By lower-case name. */
export type Attributes = Record<string, string | undefined>;

/** Each `index` is where the token starts in the source. Names and texts are as the source spells them. */
export interface TokenHandler {
  /** `source` is the whole tag. */
  handleStartTag(source: string, index: number, isSelfClosing: boolean): void;
  handleEndTag(name: string, index: number): void;
  handleText(text: string, index: number): void;
  isInForeignElement(): boolean;
}

/** Bounds the memory for one tag. Later attributes are ignored. */
const MAX_ATTRIBUTE_COUNT = 200;

/** `toLowerCase` is slow on a slice of text that has non-Latin characters, and most names need none. */
function convertToLowerCase(name: string): string {
  return /[A-Z]/.test(name) ? name.toLowerCase() : name;
}

/**
 * Turns the offsets from htmlparser2's tokenizer into tokens. Its `Parser` builds and decodes every attribute
 * of every tag. This reads them only on request, so a repeated tag costs one lookup.
 */
export class HtmlReader implements TokenizerCallbacks {
  private readonly tokenizer = new Tokenizer({ decodeEntities: false }, this);
  private nameStart = 0;
  private nameEnd = 0;
  private attributeCount = 0;
  // By attribute index. Every tag reuses them, so a repeated tag allocates nothing for its attributes.
  private readonly attributeNameStarts: number[] = [];
  private readonly attributeNameEnds: number[] = [];
  private readonly valueStarts: number[] = [];
  private readonly valueEnds: number[] = [];

  constructor(
    private readonly source: string,
    private readonly handler: TokenHandler,
  ) {}

  readTokens(): void {
    this.tokenizer.write(this.source);
    this.tokenizer.end();
  }

  stopReading(): void {
    this.tokenizer.pause();
  }

  /** The lower-case name of the start tag that is being handled. */
  readTagName(): string {
    return convertToLowerCase(this.source.slice(this.nameStart, this.nameEnd));
  }

  /** The decoded attributes of the start tag that is being handled. Of a repeated one, the first counts. */
  readAttributes(): Attributes {
    const attributes: Attributes = {};
    for (let index = 0; index < this.attributeCount; index++) {
      const sourceName = this.source.slice(this.attributeNameStarts[index], this.attributeNameEnds[index]);
      const name = convertToLowerCase(sourceName);
      const value = this.source.slice(this.valueStarts[index], this.valueEnds[index]);
      attributes[name] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
    }
    return attributes;
  }

  onopentagname(start: number, end: number): void {
    this.nameStart = start;
    this.nameEnd = end;
    this.attributeCount = 0;
  }

  onattribname(start: number, end: number): void {
    this.attributeNameStarts[this.attributeCount] = start;
    this.attributeNameEnds[this.attributeCount] = end;
    // The tokenizer reports no data for an attribute without a value.
    this.onattribdata(0, 0);
  }

  onattribdata(start: number, end: number): void {
    this.valueStarts[this.attributeCount] = start;
    this.valueEnds[this.attributeCount] = end;
  }

  onattribend(): void {
    if (this.attributeCount < MAX_ATTRIBUTE_COUNT) this.attributeCount++;
  }

  onopentagend(lastIndex: number, isSelfClosing = false): void {
    const index = this.nameStart - '<'.length;
    this.handler.handleStartTag(this.source.slice(index, lastIndex + 1), index, isSelfClosing);
  }

  onselfclosingtag(lastIndex: number): void {
    this.onopentagend(lastIndex, true);
  }

  onclosetag(start: number, end: number): void {
    this.handler.handleEndTag(this.source.slice(start, end), start - '</'.length);
  }

  ontext(start: number, end: number): void {
    this.handler.handleText(this.source.slice(start, end), start);
  }

  isInForeignContext(): boolean {
    return this.handler.isInForeignElement();
  }

  // The tokenizer requires these. It reports no entities, and comments and declarations are discarded.
  onattribentity(): void {}
  ontextentity(): void {}
  oncdata(): void {}
  oncomment(): void {}
  ondeclaration(): void {}
  onprocessinginstruction(): void {}
  onend(): void {}
}

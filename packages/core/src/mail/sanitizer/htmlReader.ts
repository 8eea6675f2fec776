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

interface AttributeRange {
  nameStart: number;
  nameEnd: number;
  valueStart: number;
  valueEnd: number;
}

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
  private attributeRanges: AttributeRange[] = [];
  private lastRange: AttributeRange | undefined;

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
    for (const { nameStart, nameEnd, valueStart, valueEnd } of this.attributeRanges) {
      const name = convertToLowerCase(this.source.slice(nameStart, nameEnd));
      const value = this.source.slice(valueStart, valueEnd);
      attributes[name] ??= value.includes('&') ? decodeHTMLAttribute(value) : value;
    }
    return attributes;
  }

  onopentagname(start: number, end: number): void {
    this.nameStart = start;
    this.nameEnd = end;
    this.attributeRanges = [];
  }

  onattribname(nameStart: number, nameEnd: number): void {
    this.lastRange = { nameStart, nameEnd, valueStart: 0, valueEnd: 0 };
    if (this.attributeRanges.length < MAX_ATTRIBUTE_COUNT) this.attributeRanges.push(this.lastRange);
  }

  onattribdata(start: number, end: number): void {
    if (this.lastRange === undefined) return;
    this.lastRange.valueStart = start;
    this.lastRange.valueEnd = end;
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
  onattribend(): void {}
  onattribentity(): void {}
  ontextentity(): void {}
  oncdata(): void {}
  oncomment(): void {}
  ondeclaration(): void {}
  onprocessinginstruction(): void {}
  onend(): void {}
}

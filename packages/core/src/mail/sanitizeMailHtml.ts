import { decodeHTML } from 'entities/decode';
import { escapeHtml } from './mailHtml';
import { ElementStack } from './sanitizer/elementStack';
import { ELEMENT_TYPES, type ContentKind, type ElementType } from './sanitizer/htmlElements';
import { HtmlReader, type TokenHandler } from './sanitizer/htmlReader';
import { OutputBuffer } from './sanitizer/outputBuffer';
import { limitToMedia, sanitizeCss } from './sanitizer/sanitizeCss';
import { sanitizeStartTag, type SanitizedTag } from './sanitizer/sanitizeStartTag';
import { addStyleSheet, type StyleSheetVisibility } from './sanitizer/trackingPixels';

/** Input from the first element that is nested deeper is discarded, which bounds memory and layout time. */
const MAX_ELEMENT_DEPTH = 1000;
const MAX_CACHED_TAG_COUNT = 5000;
/** Matches any text that decoding and escaping would change. */
const NON_CANONICAL_TEXT = /[<>"\0]|&(?!(?:amp|lt|gt|quot);)/;

interface StartTag extends SanitizedTag {
  type: ElementType;
  /** The output equals the source, hidden or not. */
  isUnchanged: boolean;
}

/**
 * Writes new HTML from the input's tokens: names come from allow-lists, and every value and text is escaped.
 * So input that a browser would parse differently can change the layout, but cannot add an element or an
 * attribute. Every element that it opens it also closes, so the output can be embedded in other HTML.
 */
class Sanitizer implements TokenHandler {
  isTruncated = false;
  private readonly reader: HtmlReader;
  private readonly output: OutputBuffer;
  private readonly stack = new ElementStack();
  private readonly visibility: StyleSheetVisibility = { hiddenNames: new Set(), shownNames: new Set() };
  /** Mail has inline styles, so it repeats the same long tags. */
  private readonly tagsBySource = new Map<string, StartTag>();
  private css = '';
  private mediaQuery = '';

  constructor(html: string) {
    this.reader = new HtmlReader(html, this);
    this.output = new OutputBuffer(html);
  }

  sanitizeSource(): string {
    this.reader.readTokens();
    this.closeToDepth(0);
    return this.output.getText();
  }

  handleStartTag(source: string, index: number, isSelfClosing: boolean): void {
    const tag = this.tagsBySource.get(source) ?? this.readStartTag(source);
    if (tag === undefined) return;
    const { type } = tag;
    if (type.tableParentNames && this.stack.findDepth('table') === 0) return;
    if (this.getContentKind() === 'markup') this.addOmittedEndTags(type);
    if (this.stack.getDepth() === MAX_ELEMENT_DEPTH) {
      this.isTruncated = true;
      return this.reader.stopReading();
    }

    const parent = this.stack.current;
    const contentKind = !parent || parent.contentKind === 'markup' ? type.contentKind : 'discarded';
    const isHidden = tag.isHidden || (parent?.isHidden ?? false);
    const isForeign = type.isForeign || this.isInForeignElement();
    if (contentKind === 'markup') {
      if (tag.isUnchanged) this.output.appendSource(index, source.length);
      else this.output.append(isHidden ? tag.htmlIfHidden : tag.html);
    }
    if (type.isVoid || (isSelfClosing && isForeign)) return;
    if (contentKind === 'css') this.mediaQuery = this.reader.readAttributes().media ?? '';
    const containerName = type.isContainer ? type.name : (parent?.containerName ?? '');
    this.stack.push({ type, contentKind, isHidden, isForeign, containerName });
  }

  handleEndTag(name: string, index: number): void {
    if (name === this.stack.current?.type.name) return this.closeElement(index);
    const type = ELEMENT_TYPES.get(name.toLowerCase());
    if (type === undefined) return;
    const depth = this.stack.findDepth(type.name);
    // As in a browser, an end tag does not reach out of a table.
    if (depth > 0 && depth >= this.stack.findDepth('table')) {
      this.closeToDepth(depth - 1);
    } else if (type.strayEndTagHtml !== '' && this.getContentKind() === 'markup') {
      this.output.append(type.strayEndTagHtml);
    }
  }

  handleText(text: string, index: number): void {
    const contentKind = this.getContentKind();
    if (contentKind === 'css') this.css += text;
    if (contentKind !== 'markup') return;
    if (!NON_CANONICAL_TEXT.test(text)) return this.output.appendSource(index, text.length);
    // A browser shows nothing for U+0000, which could otherwise hide a link's text from the link check.
    this.output.append(escapeHtml(decodeHTML(text).replaceAll('\0', '')));
  }

  isInForeignElement(): boolean {
    return this.stack.current?.isForeign ?? false;
  }

  private getContentKind(): ContentKind {
    return this.stack.current?.contentKind ?? 'markup';
  }

  private readStartTag(source: string): StartTag | undefined {
    const type = ELEMENT_TYPES.get(this.reader.readTagName());
    if (type === undefined) return undefined;
    const attributes = this.reader.readAttributes();
    const { html, htmlIfHidden, isHidden } = sanitizeStartTag(type, attributes, this.visibility);
    const tag = { type, html, htmlIfHidden, isHidden, isUnchanged: html === source && htmlIfHidden === html };
    // A tag with a URL rarely repeats, and would only slow the lookup of the others.
    const hasUrl = attributes.href !== undefined || attributes.src !== undefined;
    if (!hasUrl && this.tagsBySource.size < MAX_CACHED_TAG_COUNT) this.tagsBySource.set(source, tag);
    return tag;
  }

  private addOmittedEndTags(type: ElementType): void {
    this.closeToDepth(this.stack.findParentDepth(type));
    while (this.stack.current && type.closedNames.includes(this.stack.current.type.name)) this.closeElement();
  }

  private closeToDepth(depth: number): void {
    while (this.stack.getDepth() > depth) this.closeElement();
  }

  private closeElement(sourceIndex?: number): void {
    const element = this.stack.pop();
    if (element?.contentKind === 'markup') this.output.append(element.type.endTag, sourceIndex);
    else if (element?.contentKind === 'css') this.writeStyleSheet();
  }

  private writeStyleSheet(): void {
    const css = sanitizeCss(limitToMedia(this.css, this.mediaQuery), { isWidthFitted: true });
    this.css = '';
    this.output.append(`<style>${css}</style>`);
    addStyleSheet(this.visibility, css);
    // The new rules can change whether a cached tag is hidden.
    this.tagsBySource.clear();
  }
}

/**
 * Returns HTML without scripts, forms, frames or tracking pixels, whose only remote references are
 * `img src` and `a href`. The output is canonical: lower-case tags, double-quoted attributes with `src`
 * or `href` first, and no `<`, `>` or `"` in a value. `mailHtml.ts` relies on that.
 * Calls `onDepthLimit` when the output is truncated because the nesting exceeds `MAX_ELEMENT_DEPTH`.
 */
export function sanitizeMailHtml(html: string, onDepthLimit?: () => void): string {
  const sanitizer = new Sanitizer(html);
  const sanitizedHtml = sanitizer.sanitizeSource().trim();
  if (sanitizer.isTruncated) onDepthLimit?.();
  return sanitizedHtml;
}

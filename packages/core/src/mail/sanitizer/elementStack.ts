import type { ContentKind, ElementType } from './htmlElements';

export interface OpenElement {
  type: ElementType;
  /** Inherited by descendants, like `isHidden` and `isForeign`. */
  contentKind: ContentKind;
  isHidden: boolean;
  isForeign: boolean;
}

/** The open elements. It finds one by name without a scan, so stray end tags cannot take quadratic time. */
export class ElementStack {
  current: OpenElement | undefined;
  private readonly elements: OpenElement[] = [];
  private readonly depthsByName = new Map<string, number[]>();

  getDepth(): number {
    return this.elements.length;
  }

  /** The depth of the innermost open element with this name, from 1, or 0 when there is none. */
  findDepth(name: string): number {
    return this.depthsByName.get(name)?.at(-1) ?? 0;
  }

  push(element: OpenElement): void {
    const depth = this.elements.push(element);
    const depths = this.depthsByName.get(element.type.name);
    if (depths) depths.push(depth);
    else this.depthsByName.set(element.type.name, [depth]);
    this.current = element;
  }

  pop(): OpenElement | undefined {
    const element = this.elements.pop();
    if (element) this.depthsByName.get(element.type.name)?.pop();
    this.current = this.elements.at(-1);
    return element;
  }
}

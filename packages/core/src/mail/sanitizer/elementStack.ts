import type { ContentKind, ElementType } from './htmlElements';

export interface OpenElement {
  type: ElementType;
  /** Inherited by descendants, like `isHidden` and `isForeign`. */
  contentKind: ContentKind;
  isHidden: boolean;
  isForeign: boolean;
  /** The name of the innermost container, which can be this element. */
  containerName: string;
}

const CELL_NAMES = ['td', 'th', 'caption'];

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

  /**
   * The depth that stays open when a start tag of `type` follows. A browser closes the same elements, and
   * would apply their later end tags to the document around the output.
   */
  findParentDepth(type: ElementType): number {
    if (type.tableParentNames) return this.findLastDepth(type.tableParentNames);
    if (type.name === 'table' && this.isBetweenCells()) return this.findDepth('table') - 1;
    const containerName = this.current?.containerName ?? '';
    if (type.closedContainerNames.includes(containerName)) return this.findDepth(containerName) - 1;
    return this.getDepth();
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

  /** The caller pops the elements that this scans. */
  private findLastDepth(names: readonly string[]): number {
    let depth = this.getDepth();
    while (depth > 0 && !names.includes(this.elements[depth - 1]?.type.name ?? '')) depth--;
    return depth;
  }

  private isBetweenCells(): boolean {
    return this.findDepth('table') > Math.max(...CELL_NAMES.map((name) => this.findDepth(name)));
  }
}

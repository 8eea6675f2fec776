/** `css` is written through `sanitizeCss`, and `discarded` is removed together with its element. */
export type ContentKind = 'markup' | 'css' | 'discarded';

export interface ElementType {
  name: string;
  outputName: string;
  contentKind: ContentKind;
  endTag: string;
  /** What a browser makes of the end tag when the element is not open. */
  strayEndTagHtml: string;
  isVoid: boolean;
  /** SVG and MathML, in which `/>` closes an element and no element holds raw text. */
  isForeign: boolean;
  /** A block other than `address`, `div` and `p`, a heading, a list item or a part of a table. */
  isContainer: boolean;
  /** This start tag closes the current element while it has one of these names. */
  closedNames: readonly string[];
  /** This start tag closes the innermost container if it has one of these names. */
  closedContainerNames: readonly string[];
  /** For a part of a table: its start tag closes every element inside the innermost of these. */
  tableParentNames: readonly string[] | undefined;
}

function splitNames(names: string): string[] {
  return names.split(/\s+/);
}

const BLOCK_NAMES = splitNames(
  `address article aside blockquote center div dl figcaption figure footer header hr main nav ol p pre section
  table ul`,
);
const HEADING_NAMES = splitNames('h1 h2 h3 h4 h5 h6');
const OTHER_ALLOWED_NAMES = splitNames(
  `a abbr b bdi bdo big br caption cite code col colgroup dd del dfn dt em font i img ins kbd li mark q s samp
  small span strike strong sub sup tbody td tfoot th thead time tr tt u var wbr`,
);
const VOID_NAMES = splitNames('br col hr img wbr');
const FOREIGN_NAMES = splitNames('math svg');
const DISCARDED_NAMES = splitNames(
  'datalist iframe noembed noframes object script select template textarea title xmp',
);
const STRAY_END_TAG_HTML: Record<string, string> = { br: '<br />', p: '<p></p>' };
const LIST_ITEM_NAMES = splitNames('li dd dt');
const ROW_PARENT_NAMES = splitNames('table thead tbody tfoot');
const TABLE_PARENT_NAMES: Record<string, string[]> = {
  caption: ['table'],
  colgroup: ['table'],
  thead: ['table'],
  tbody: ['table'],
  tfoot: ['table'],
  col: ['table', 'colgroup'],
  tr: ROW_PARENT_NAMES,
  td: ['tr', ...ROW_PARENT_NAMES],
  th: ['tr', ...ROW_PARENT_NAMES],
};
const PARAGRAPH_CLOSING_NAMES = [...BLOCK_NAMES, ...HEADING_NAMES, ...LIST_ITEM_NAMES];
const CONTAINER_NAMES = [...PARAGRAPH_CLOSING_NAMES, ...Object.keys(TABLE_PARENT_NAMES)].filter(
  (name) => !['address', 'div', 'p'].includes(name),
);

function getClosedNames(name: string): string[] {
  if (PARAGRAPH_CLOSING_NAMES.includes(name)) return ['p'];
  return name === 'a' ? ['a'] : [];
}

function getClosedContainerNames(name: string): string[] {
  return [HEADING_NAMES, ['li'], ['dd', 'dt']].find((names) => names.includes(name)) ?? [];
}

function defineElement(name: string, contentKind: ContentKind, outputName = name): ElementType {
  return {
    name,
    outputName,
    contentKind,
    endTag: `</${outputName}>`,
    strayEndTagHtml: STRAY_END_TAG_HTML[name] ?? '',
    isVoid: VOID_NAMES.includes(outputName),
    isForeign: FOREIGN_NAMES.includes(name),
    isContainer: CONTAINER_NAMES.includes(name),
    closedNames: getClosedNames(name),
    closedContainerNames: getClosedContainerNames(name),
    tableParentNames: TABLE_PARENT_NAMES[name],
  };
}

const DEFINED_TYPES = [
  ...[...BLOCK_NAMES, ...HEADING_NAMES, ...OTHER_ALLOWED_NAMES].map((name) => defineElement(name, 'markup')),
  ...[...DISCARDED_NAMES, ...FOREIGN_NAMES].map((name) => defineElement(name, 'discarded')),
  defineElement('style', 'css'),
  // Written as a `div`, which keeps the colours and margins that a message sets on its body.
  defineElement('body', 'markup', 'div'),
  defineElement('image', 'markup', 'img'),
];

/** By lower-case name. The tags of any other element are removed, and its content stays. */
export const ELEMENT_TYPES: ReadonlyMap<string, ElementType> = new Map(
  DEFINED_TYPES.map((type) => [type.name, type]),
);

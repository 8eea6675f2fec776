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
  /** The elements whose end tag may be omitted before this one's start tag. */
  closedNames: readonly string[];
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
const DISCARDED_NAMES = splitNames('datalist iframe object script select template textarea title xmp');
const STRAY_END_TAG_HTML: Record<string, string> = { br: '<br />', p: '<p></p>' };

function getClosedNames(name: string): string[] {
  if (BLOCK_NAMES.includes(name)) return ['p'];
  if (HEADING_NAMES.includes(name)) return ['p', ...HEADING_NAMES];
  if (['a', 'colgroup'].includes(name)) return [name];
  if (name === 'li') return ['p', 'li'];
  if (['dd', 'dt'].includes(name)) return ['p', 'dd', 'dt'];
  if (['td', 'th'].includes(name)) return ['p', 'td', 'th'];
  if (name === 'tr') return splitNames('p td th tr colgroup');
  if (['thead', 'tbody', 'tfoot'].includes(name)) return splitNames('p td th tr colgroup thead tbody tfoot');
  return [];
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
    closedNames: getClosedNames(name),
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

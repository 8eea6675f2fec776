import { crc32, deflateSync } from 'node:zlib';

type Color = readonly [red: number, green: number, blue: number];
type Rectangle = readonly [left: number, top: number, width: number, height: number, color: Color];

const PAPER: Color = [250, 246, 238];
const WALL: Color = [60, 66, 76];
const STAGE: Color = [125, 152, 224];
const TABLE: Color = [240, 178, 110];
const BAR: Color = [126, 196, 152];

/** In percent of the image. Later rectangles cover earlier ones. */
const FLOOR_PLAN: Rectangle[] = [
  [5, 6, 90, 88, WALL],
  [6, 7.5, 88, 85, PAPER],
  [30, 7.5, 40, 16, STAGE],
  [84, 34, 10, 44, BAR],
  [44, 92, 12, 3, PAPER],
  ...[34, 53, 72].flatMap((top) => [13, 30, 47, 64].map((left): Rectangle => [left, top, 11, 11, TABLE])),
];

function encodePngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function drawFloorPlanPng(width: number): Buffer {
  const height = (width * 3) / 4;
  const getColor = (x: number, y: number): Color =>
    FLOOR_PLAN.findLast(
      ([left, top, spanX, spanY]) => x >= left && x < left + spanX && y >= top && y < top + spanY,
    )?.[4] ?? PAPER;
  const rows = Array.from({ length: height }, (_, y) =>
    // Each row starts with its filter type, 0.
    Buffer.from([
      0,
      ...Array.from({ length: width }, (_pixel, x) => getColor((100 * x) / width, (100 * y) / height)).flat(),
    ]),
  );
  // Eight bits for each of red, green and blue.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodePngChunk('IHDR', header),
    encodePngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A one-page PDF. `title` is ASCII without parentheses. */
export function createPdf(title: string): string {
  const content = `BT /F1 20 Tf 72 760 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let references = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    references += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${body}${references}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}

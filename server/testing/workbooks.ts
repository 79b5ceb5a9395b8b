import { zipSync } from 'fflate';

/** Text, a number, a number in a format, or a `<c>` element of the given type and content. */
type TestCell = string | number | { value: number; format: string } | { type: string; xml: string };

interface TestSheet {
  name?: string;
  rows: TestCell[][];
  hidden?: boolean;
  merged?: string;
}

interface WorkbookOptions {
  date1904?: boolean;
  /** `<si>` elements. */
  sharedStrings?: string;
  /** Where its parts are, in place of `xl/`. */
  folder?: string;
}

/** Written as XML, since no writing library makes 1904 dates, rich text or bare formulas. */
export function workbookOf(sheets: TestSheet[], options: WorkbookOptions = {}): Buffer {
  const formats = sheets
    .flatMap(({ rows }) => rows.flat())
    .flatMap((cell) => (typeof cell === 'object' && 'format' in cell ? cell.format : []));
  const sheetElements = sheets.map(
    ({ name = 'List', hidden }, index) =>
      `<sheet name="${name}" state="${hidden ? 'hidden' : 'visible'}" r:id="sheet${index}"/>`,
  );
  const relationships = [
    relationship('styles', 'styles'),
    relationship('sharedStrings', 'sharedStrings'),
    ...sheets.map((_, index) => relationship(`sheet${index}`, 'worksheet')),
  ];
  const { folder = 'xl/' } = options;
  const parts: Record<string, string> = {
    '_rels/.rels': `<Relationships>${relationship(`${folder}workbook`, 'officeDocument')}</Relationships>`,
    [`${folder}workbook.xml`]: `<workbook><workbookPr date1904="${options.date1904 ? 1 : 0}"/><sheets>${sheetElements.join('')}</sheets></workbook>`,
    [`${folder}_rels/workbook.xml.rels`]: `<Relationships>${relationships.join('')}</Relationships>`,
    [`${folder}styles.xml`]: stylesXml(formats),
    [`${folder}sharedStrings.xml`]: `<sst>${options.sharedStrings ?? ''}</sst>`,
  };
  for (const [index, sheet] of sheets.entries()) {
    parts[`${folder}sheet${index}.xml`] = sheetXml(sheet, formats);
  }
  return zipOf(parts);
}

export function zipOf(parts: Record<string, string>): Buffer {
  const files = Object.entries(parts).map(([path, text]) => [path, Buffer.from(text)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

/** Changes what the zip's directory says about the last sheet. */
export function claiming(workbook: Buffer, fact: 'checksum' | 'size', value: number): Buffer {
  const changed = Buffer.from(workbook);
  const offset = { checksum: 16, size: 24 }[fact];
  changed.writeUInt32LE(value, changed.lastIndexOf('PK\x01\x02') + offset);
  return changed;
}

function relationship(name: string, type: string): string {
  return `<Relationship Id="${name}" Type="relationships/${type}" Target="${name}.xml"/>`;
}

function stylesXml(formats: string[]): string {
  const patterns = formats.map(
    (code, index) => `<numFmt numFmtId="${164 + index}" formatCode='${code}'/>`,
  );
  const styles = formats.map((_, index) => `<xf numFmtId="${164 + index}"/>`);
  return `<styleSheet><numFmts>${patterns.join('')}</numFmts><cellXfs><xf/>${styles.join('')}</cellXfs></styleSheet>`;
}

function sheetXml({ rows, merged }: TestSheet, formats: string[]): string {
  const rowElements = rows.map((cells, index) => {
    const cellElements = cells.map((cell, column) =>
      cellXml(cell, `${'ABCDEFGH'[column]}${index + 1}`, formats),
    );
    return cells.length > 0 ? `<row r="${index + 1}">${cellElements.join('')}</row>` : '';
  });
  const merges = merged ? `<mergeCells><mergeCell ref="${merged}"/></mergeCells>` : '';
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData>${merges}</worksheet>`;
}

function cellXml(cell: TestCell, address: string, formats: string[]): string {
  if (cell === '') return '';
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if ('xml' in cell) return `<c r="${address}" t="${cell.type}">${cell.xml}</c>`;
  return `<c r="${address}" s="${formats.indexOf(cell.format) + 1}"><v>${cell.value}</v></c>`;
}

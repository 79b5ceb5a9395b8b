import { posix } from 'node:path';
import { errors, type ApiError } from '../../../errors.ts';
import { Archive, type Attributes } from './archive.ts';
import { readNumberStyles, type NumberStyle } from './number-styles.ts';
import { RichText } from './rich-text.ts';

const USUAL_PATH = 'xl/workbook.xml';

export interface Sheet {
  name: string;
  path: string;
}

/** What the sheets of an xlsx file share. */
export interface Workbook {
  archive: Archive;
  /** Without the hidden ones. */
  sheets: Sheet[];
  /** Cells refer to these by index. */
  strings: string[];
  styles: NumberStyle[];
}

interface Part {
  id: string;
  type: string;
  path: string;
}

export async function openWorkbook(file: Uint8Array): Promise<Workbook> {
  const archive = await Archive.open(file);
  const mainPart = (await readParts(archive, '')).find(({ type }) => type === 'officeDocument');
  const path = mainPart?.path ?? USUAL_PATH;
  // The main part of a binary workbook (.xlsb) is not XML.
  if (!archive.has(path) || path.endsWith('.bin')) throw notAWorkbook();

  const parts = await readParts(archive, path);
  if (!parts.some(({ type }) => type === 'worksheet')) throw notAWorkbook();
  const sheets: Sheet[] = [];
  let countsFrom1904 = false;
  await archive.readXml(path, {
    open: (element, attributes) => {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (element === 'workbookPr') countsFrom1904 ||= date1904 === '1' || date1904 === 'true';
      if (element !== 'sheet' || state !== 'visible') return;
      const part = parts.find(({ id }) => id === partIdIn(attributes));
      if (part?.type === 'worksheet') sheets.push({ name: name.trim(), path: part.path });
    },
  });

  const strings = parts.find(({ type }) => type === 'sharedStrings');
  const styles = parts.find(({ type }) => type === 'styles');
  return {
    archive,
    sheets,
    strings: strings ? await readStrings(archive, strings.path) : [],
    styles: styles ? await readNumberStyles(archive, styles.path, countsFrom1904) : [],
  };
}

function notAWorkbook(): ApiError {
  return errors.invalid({ file: 'This is not an xlsx workbook. Save the list as .xlsx or CSV.' });
}

/** The parts that the one at `owner` refers to. The package itself has the empty path. */
async function readParts(archive: Archive, owner: string): Promise<Part[]> {
  const { dir, base } = posix.parse(owner);
  const listPath = posix.join(dir, '_rels', `${base}.rels`);
  if (!archive.has(listPath)) return [];

  const parts: Part[] = [];
  await archive.readXml(listPath, {
    open: (element, { Id = '', Type = '', Target = '' }) => {
      if (element !== 'Relationship') return;
      const path = posix.resolve('/', dir, Target).slice(1);
      if (archive.has(path)) parts.push({ id: Id, type: posix.basename(Type), path });
    },
  });
  return parts;
}

/** Excel calls it `r:id`, but the prefix is the writer's choice. */
function partIdIn(attributes: Attributes): string | undefined {
  return Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
}

async function readStrings(archive: Archive, path: string): Promise<string[]> {
  const strings: string[] = [];
  const richText = new RichText();
  await archive.readXml(path, {
    close: (element, text) => {
      if (element === 'si') strings.push(richText.take());
      else richText.add(element, text);
    },
  });
  return strings;
}

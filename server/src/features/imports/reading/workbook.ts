import { posix } from 'node:path';
import { errors } from '../../../errors.ts';
import { Archive, type Attributes } from './archive.ts';
import { readNumberStyles, type NumberStyle } from './number-styles.ts';
import { RichText } from './rich-text.ts';

const WORKBOOK_PATH = 'xl/workbook.xml';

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
  if (!archive.has(WORKBOOK_PATH)) {
    throw errors.invalid({ file: 'This is not an xlsx workbook. Save the list as .xlsx or CSV.' });
  }

  const parts = await readParts(archive);
  const sheets: Sheet[] = [];
  let countsFrom1904 = false;
  await archive.readXml(WORKBOOK_PATH, {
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

async function readParts(archive: Archive): Promise<Part[]> {
  const parts: Part[] = [];
  await archive.readXml('xl/_rels/workbook.xml.rels', {
    open: (element, { Id = '', Type = '', Target = '' }) => {
      if (element !== 'Relationship') return;
      const path = posix.resolve('/xl', Target).slice(1);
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

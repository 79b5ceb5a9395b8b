import { crc32 } from 'node:zlib';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { Parser } from 'htmlparser2';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { errors, type ApiError } from '../../../errors.ts';

const MAX_UNPACKED_BYTES = 5 * MAX_IMPORT_BYTES;
const MAX_PARTS = 10_000;

export type Attributes = Record<string, string | undefined>;

/** Elements are named without their namespace prefix. */
interface XmlListener {
  open?: (element: string, attributes: Attributes) => void;
  /** `text` is the content of an element that holds no other. */
  close?: (element: string, text: string) => void;
  hasEnough?: () => boolean;
}

/** The zip file that a workbook is. Its parts are read as streams, and never held whole. */
export class Archive {
  private readonly zip: ZipFile;
  private readonly parts = new Map<string, Entry>();
  private unpackedBytes = 0;

  private constructor(zip: ZipFile) {
    this.zip = zip;
  }

  static async open(file: Uint8Array): Promise<Archive> {
    const buffer = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
    let archive: Archive;
    let claimedBytes = 0;
    try {
      // With `validateEntrySizes`, a part fails at its first byte beyond the size that it claims.
      archive = new Archive(await yauzl.fromBufferPromise(buffer, { validateEntrySizes: true }));
      if (archive.zip.entryCount > MAX_PARTS) throw damagedWorkbook();
      for await (const entry of archive.zip.eachEntry()) {
        archive.parts.set(entry.fileName.toLowerCase(), entry);
        claimedBytes += entry.uncompressedSize;
      }
    } catch {
      throw damagedWorkbook();
    }
    if (claimedBytes > MAX_UNPACKED_BYTES) throw unpacksToTooMuch();
    return archive;
  }

  has(path: string): boolean {
    return this.parts.has(path.toLowerCase());
  }

  async readXml(path: string, listener: XmlListener): Promise<void> {
    const parser = xmlParser(listener);
    for await (const text of this.unpack(path)) {
      if (this.unpackedBytes > MAX_UNPACKED_BYTES) throw unpacksToTooMuch();
      parser.write(text);
      if (listener.hasEnough?.()) return;
    }
    parser.end();
  }

  private async *unpack(path: string): AsyncGenerator<string> {
    const entry = this.parts.get(path.toLowerCase());
    if (!entry) throw damagedWorkbook();

    const decoder = new TextDecoder('utf-8', { fatal: true });
    let checksum = 0;
    try {
      const chunks: AsyncIterable<Buffer> = await this.zip.openReadStreamPromise(entry);
      for await (const chunk of chunks) {
        this.unpackedBytes += chunk.length;
        checksum = crc32(chunk, checksum);
        yield decoder.decode(chunk, { stream: true });
      }
    } catch {
      throw damagedWorkbook();
    }
    if (checksum !== entry.crc32) throw damagedWorkbook();
  }
}

function xmlParser({ open, close }: XmlListener): Parser {
  let content = '';
  return new Parser(
    {
      onopentag: (name, attributes) => {
        content = '';
        open?.(withoutPrefix(name), attributes);
      },
      ontext: (text) => {
        content += text;
      },
      onclosetag: (name) => close?.(withoutPrefix(name), content),
    },
    { xmlMode: true },
  );
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export function damagedWorkbook(): ApiError {
  return errors.invalid({
    file: 'This workbook is damaged, or unpacks to more than it says. Open it in your spreadsheet and save it again.',
  });
}

function unpacksToTooMuch(): ApiError {
  const megabytes = MAX_UNPACKED_BYTES / 1024 / 1024;
  return errors.invalid({
    file: `This workbook unpacks to more than ${megabytes} MB. Save only the sheet with the list, as CSV.`,
  });
}

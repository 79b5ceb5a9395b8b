import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import';
import { errors, type ApiError } from '../../../errors.ts';

/** No text file comes to more, since none of its bytes takes over three in UTF-8. */
const MAX_BYTES = 3 * MAX_IMPORT_BYTES;
const GROWTH_BYTES = 1024 * 1024;

/** A list of texts, kept end to end as UTF-8. As strings, short ones take several times as much. */
export class PackedTexts {
  length = 0;
  // A resizable buffer goes back to the system once it is freed. Many small ones would not.
  private readonly bytes = Buffer.from(new ArrayBuffer(0, { maxByteLength: MAX_BYTES }));
  /** Where each text starts, and then where the last one ends. */
  private readonly starts = new Uint32Array(new ArrayBuffer(0, { maxByteLength: MAX_BYTES }));
  private end = 0;

  add(text: string): void {
    makeRoom(this.bytes, this.end + Buffer.byteLength(text));
    this.end += this.bytes.write(text, this.end);
    this.length += 1;
    makeRoom(this.starts, this.length + 1);
    this.starts[this.length] = this.end;
  }

  get(index: number): string {
    return this.bytes.toString('utf8', this.starts[index], this.starts[index + 1]);
  }
}

function makeRoom(array: Uint8Array<ArrayBuffer> | Uint32Array<ArrayBuffer>, length: number): void {
  if (length <= array.length) return;
  const neededBytes = length * array.BYTES_PER_ELEMENT;
  if (neededBytes > MAX_BYTES) throw tooMuchToRead();
  array.buffer.resize(Math.min(neededBytes + GROWTH_BYTES, MAX_BYTES));
}

export function tooMuchToRead(): ApiError {
  return errors.invalid({ file: 'This holds too much to read. Split it into smaller files.' });
}

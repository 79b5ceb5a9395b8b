import { ENCODINGS } from '@tracking/domain/schemas/import-upload';
import { errors, type ApiError } from '../../../errors.ts';
import { rowTooLong } from './file-rows.ts';

export const PIECE_BYTES = 256 * 1024;
const SAMPLE_LENGTH = 64 * 1024;
const ENDLESS_LINE = /^[^\n]{1000000}/;
/**
 * A CR that ends a line by itself. One at the very end of the text is not matched, since its LF may
 * be in the next piece. The CR of a CRLF is trimmed later, off the row's last cell.
 */
const LONE_CR = /\r(?=[^\n])/g;

/** A file's text in pieces of whole lines, so that it is never all in memory. */
export function* decodeText(file: Uint8Array, encoding: string): Generator<string, undefined> {
  let unfinishedLine = '';
  for (const piece of decodePieces(file, encoding)) {
    const text = (unfinishedLine + piece).replace(LONE_CR, '\n');
    // Splitting such a line into cells could take more memory than the server has.
    if (ENDLESS_LINE.test(text)) throw rowTooLong();
    const end = text.lastIndexOf('\n') + 1;
    if (end > 0) yield text.slice(0, end);
    unfinishedLine = text.slice(end);
  }
  yield unfinishedLine.replace(/\r$/, '\n');
}

function* decodePieces(file: Uint8Array, encoding: string): Generator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for (let start = 0; start < file.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    let text: string;
    try {
      text = decoder.decode(file.subarray(start, end), { stream: end < file.length });
    } catch {
      throw wrongEncoding(encoding);
    }
    // UTF-16 passes as most other encodings, with a NUL beside every letter.
    if (start === 0 && /\0.\0/.test(text.slice(0, SAMPLE_LENGTH))) throw wrongEncoding(encoding);
    yield text;
  }
}

function wrongEncoding(encoding: string): ApiError {
  const name = ENCODINGS[encoding] ?? encoding;
  return errors.invalid({
    encoding: `This file is not saved as ${name}. Choose how it was saved.`,
  });
}

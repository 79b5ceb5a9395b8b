// A script's settings end well before this, and its records begin well after.
const HEAD_BYTES = 4096;

const NEWER_SETTING = '\nSET transaction_timeout = 0;\n';
const ONLY_WHERE_KNOWN =
  "\nSELECT set_config(name, '0', false) FROM pg_settings WHERE name = 'transaction_timeout';\n";

/**
 * From version 17, pg_restore begins its script with a setting that older servers refuse, whichever
 * server the dump came from. Only the head is touched, so a record can hold any text.
 */
export async function* fitAnyServer(script: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let head: Buffer | null = Buffer.alloc(0);
  for await (const chunk of script) {
    if (head === null) {
      yield chunk;
      continue;
    }
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) {
      yield rewrite(head);
      head = null;
    }
  }
  if (head !== null) yield rewrite(head);
}

function rewrite(head: Buffer): Buffer {
  // Latin-1 gives every byte back as it was, even half of a character.
  return Buffer.from(head.toString('latin1').replace(NEWER_SETTING, ONLY_WHERE_KNOWN), 'latin1');
}

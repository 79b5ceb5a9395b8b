import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { ScanInput, ScanResult } from '@tracking/domain/schemas/scan';

const BATCH_SIZE = 20;
const RETRY_MS = 100;

export interface Phone {
  token: string;
  queue: ScanInput[];
}

/** Phones that keep a scan until a reply names it, and try the next process when one fails them. */
export class Fleet {
  readonly results: ScanResult[] = [];
  /** Each gives null if it ends without an answer. */
  readonly requestsUnderWay = new Set<Promise<ScanResult[] | null>>();
  readonly #progress = new EventEmitter();
  readonly #phones: Phone[];
  readonly #servers: { url: string }[];

  constructor(phones: Phone[], servers: { url: string }[]) {
    this.#phones = phones;
    this.#servers = servers;
  }

  async send(scansPerPhone: number): Promise<void> {
    await Promise.all(
      this.#phones.map(({ token, queue }, index) =>
        this.#drain({ token, queue: queue.splice(0, scansPerPhone) }, index),
      ),
    );
  }

  async answered(moreScans: number): Promise<void> {
    const goal = this.results.length + moreScans;
    while (this.results.length < goal) await once(this.#progress, 'reply');
  }

  async #drain({ token, queue }: Phone, firstServer: number): Promise<void> {
    let turn = firstServer;
    while (queue.length > 0) {
      const server = this.#servers[turn % this.#servers.length];
      const request = postScans(`${server?.url}/api/scans`, token, queue.slice(0, BATCH_SIZE));
      this.requestsUnderWay.add(request);
      const results = await request;
      this.requestsUnderWay.delete(request);

      if (results === null) {
        turn += 1;
        await setTimeout(RETRY_MS);
      } else {
        queue.splice(0, results.length);
        this.results.push(...results);
        this.#progress.emit('reply');
      }
    }
  }
}

/** A lost connection or a 503 gives null. Any other failure fails the drill. */
async function postScans(
  url: string,
  token: string,
  scans: ScanInput[],
): Promise<ScanResult[] | null> {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const reply = await fetch(url, { method: 'POST', headers, body: JSON.stringify(scans) })
    .then(async (response) => ({ status: response.status, text: await response.text() }))
    .catch(() => null);

  if (reply === null || reply.status === 503) return null;
  if (reply.status !== 200) throw new Error(`The API answered ${reply.status}: ${reply.text}`);
  return (JSON.parse(reply.text) as { results: ScanResult[] }).results;
}

import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

export interface DatabaseRelay {
  /** The same database, reached through the relay. */
  url: string;
  /** Breaks the open connections. */
  cut(): void;
  /** Also refuses new ones, until `comeBack`. */
  goAway(): void;
  comeBack(): Promise<void>;
  /** Passes nothing on any more, and tells nobody. */
  fallSilent(): void;
  /** Settles once PostgreSQL has committed a transaction whose process will never hear so. */
  swallowNextCommit(): Promise<void>;
}

/** The network between one process and its database, on loopback, so that a drill can break it. */
export async function startDatabaseRelay(databaseUrl: string): Promise<DatabaseRelay> {
  const clients = new Set<Socket>();
  let isSilent = false;
  let onCommit: (() => void) | null = null;

  const relay = net.createServer({ noDelay: true }, (client) => {
    const database = connectTo(databaseUrl);
    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('error', () => {}).on('close', () => database.destroy());
    database.on('error', () => client.destroy());
    if (isSilent) return;

    client.pipe(database).pipe(client);
    client.on('data', (message: Buffer) => {
      if (onCommit === null || !message.includes('commit\0')) return;
      database.unpipe(client).once('data', onCommit).resume();
      onCommit = null;
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(port));

  function cut(): void {
    for (const client of clients) client.destroy();
  }
  return {
    url: url.href,
    cut,
    goAway() {
      relay.close();
      cut();
    },
    async comeBack() {
      await once(relay.listen(port, '127.0.0.1'), 'listening');
    },
    fallSilent() {
      isSilent = true;
      for (const client of clients) client.unpipe();
    },
    swallowNextCommit: () =>
      new Promise((resolve) => {
        onCommit = resolve;
      }),
  };
}

function connectTo(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  if (host.startsWith('/')) return net.connect(`${host}/.s.PGSQL.${port}`);
  return net.connect({ host, port, noDelay: true });
}

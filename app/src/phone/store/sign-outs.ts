import { createApiClient } from '../../common/api-client.ts';
import { failureOf } from '../../common/api-failure.ts';
import type { Device } from '../device/device.ts';
import { createBackoff } from './backoff.ts';
import { oneAtATime } from './one-at-a-time.ts';

interface SignOut {
  serverUrl: string;
  token: string;
}

interface SignOutQueue {
  /** Resolves once it is stored, and waits for no server. It never rejects. */
  add(signOut: SignOut): Promise<void>;
}

/** Keeps each sign-out in the keychain, and sends it until its server has ended the token. */
export function startSignOutQueue(device: Device): SignOutQueue {
  const { keychain } = device;
  const send = oneAtATime(sendOrRetryLater);
  const retry = createBackoff(device.clock, () => void send());
  let lastUpdate = Promise.resolve();

  async function add(signOut: SignOut): Promise<void> {
    try {
      await updateList((signOuts) => [...signOuts, signOut]);
      void send();
    } catch {
      // A keychain that fails must not stop a sign-out, which then gets only this one try.
      void endToken(device, signOut);
    }
  }

  async function sendOrRetryLater(): Promise<void> {
    const isDone = await sendAll().catch(() => false);
    if (isDone) retry.reset();
    else retry.schedule();
  }

  /** Side by side, so that a server that is down holds up no other. True when none is left. */
  async function sendAll(): Promise<boolean> {
    const signOuts = await readList();
    const results = await Promise.all(signOuts.map(sendOne));
    return results.every((hasEnded) => hasEnded);
  }

  async function sendOne(signOut: SignOut): Promise<boolean> {
    if (!(await endToken(device, signOut))) return false;
    await updateList((signOuts) => signOuts.filter(({ token }) => token !== signOut.token));
    return true;
  }

  async function readList(): Promise<SignOut[]> {
    const json = await keychain.readSignOuts();
    return json === null ? [] : (JSON.parse(json) as SignOut[]);
  }

  /** Updates take turns, since each rewrites the whole list. */
  function updateList(change: (signOuts: SignOut[]) => SignOut[]): Promise<void> {
    async function update(): Promise<void> {
      const changed = change(await readList());
      await keychain.saveSignOuts(JSON.stringify(changed));
    }
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  device.onForeground(() => void send());
  // This also reports once at launch.
  device.network.watch(() => void send());
  return { add };
}

/** True only when the server itself says that the token no longer works. */
async function endToken({ network }: Device, signOut: SignOut): Promise<boolean> {
  const api = createApiClient({ ...signOut, transport: network.transport });
  try {
    const { status } = await api.post('/auth/logout', {});
    // A Wi-Fi sign-in page answers 200.
    return status === 204;
  } catch (error) {
    return failureOf(error).code === 'signed_out';
  }
}

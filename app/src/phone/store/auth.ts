import { sessionSchema, type Login } from '@tracking/domain/schemas/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApiClient } from '../../common/api-client.ts';
import type { Clock, Device } from '../device/device.ts';
import { cacheMigrations } from './cache/cache-migrations.ts';
import { readValue } from './cache/saved-values.ts';
import { withCorrectedClock } from './clock/corrected-clock.ts';
import { migrate } from './migrate.ts';
import { openSession } from './open-session.ts';
import { outboxMigrations } from './outbox/outbox-migrations.ts';
import { ownerOf, reclaimOutboxItems } from './outbox/owner.ts';
import { listOwnersWithUnsent, type OwnerWithUnsent } from './outbox/read-outbox.ts';
import { markSentToSendAgain } from './outbox/write-outbox.ts';
import { withProtocolCheck } from './protocol-check.ts';
import { rebuildKeys } from './rebuild-keys.ts';
import { forgetSignIn, readSignIn, saveSignIn, type SavedSignIn } from './saved-sign-in.ts';
import type { Session } from './session.ts';
import { startSignOutQueue } from './sign-outs.ts';

type EndedBy = 'member' | 'server';

export type AuthState =
  | { status: 'launching' }
  | { status: 'storageFailed' }
  | {
      status: 'signedOut';
      serverUrl: string;
      ownersWithUnsent: OwnerWithUnsent[];
      endedBy: EndedBy | null;
    }
  | { status: 'signedIn'; session: Session };

export interface Auth {
  state: StoreApi<AuthState>;
  /** The app's time, which is right even when the phone's clock is not. */
  clock: Clock;
  /** Tries again after the phone's storage failed. */
  relaunch: () => void;
  signIn: (serverUrl: string, login: Login) => Promise<void>;
  signOut: (session: Session) => Promise<void>;
}

/** The root of the store. It opens the databases, and a session for whoever is signed in. */
export function startAuth(phone: Device, defaultServerUrl: string): Auth {
  const device = withCorrectedClock(phone);
  const state = createStore<AuthState>(() => ({ status: 'launching' }));
  const signOuts = startSignOutQueue(device);

  function setAuthState(next: AuthState): void {
    // A form submitted twice signs in twice, and only one session may write to the cache.
    const current = state.getState();
    if (current.status === 'signedIn') current.session.close();
    state.setState(next, true);
  }

  function showStorageFailed(): void {
    setAuthState({ status: 'storageFailed' });
  }

  async function launch(): Promise<void> {
    await migrate(device.outboxDb, outboxMigrations);
    await migrate(device.cacheDb, cacheMigrations);
    await rebuildKeys(device);
    await device.clock.load();
    const saved = await readSignIn(device);
    await (saved ? startSession(saved) : showSignIn(null));
  }

  function relaunch(): void {
    if (state.getState().status !== 'storageFailed') return;
    setAuthState({ status: 'launching' });
    launch().catch(showStorageFailed);
  }

  async function signIn(serverUrl: string, login: Login): Promise<void> {
    const transport = withProtocolCheck(device.network.transport);
    const reply = await createApiClient({ serverUrl, transport }).post<unknown>(
      '/auth/login',
      login,
    );
    const { token, ...identity } = sessionSchema.parse(reply.data);
    const saved = { serverUrl, token, identity };

    // On a slow signal, another sign-in may have been answered first.
    const current = state.getState();
    if (current.status === 'signedIn') await signOut(current.session);

    await reclaimOutboxItems(device.outboxDb, identity);
    await markSentToSendAgain(device.outboxDb, ownerOf(identity));
    await saveSignIn(device, saved);
    await startSession(saved);
  }

  async function signOut(session: Session): Promise<void> {
    if (session.isClosed) return;
    session.close();
    await signOuts.add({ serverUrl: session.serverUrl, token: session.token });
    await showSignIn('member').catch(showStorageFailed);
  }

  async function endRefusedSession(session: Session): Promise<void> {
    // A late 401 for an earlier session must not sign out whoever came after.
    if (session.isClosed) return;
    session.close();
    await showSignIn('server').catch(showStorageFailed);
  }

  async function startSession(saved: SavedSignIn): Promise<void> {
    const { serverUrl, token } = saved;
    const onSignedOut = (): void => void endRefusedSession(session);
    const transport = withProtocolCheck(device.network.transport);
    const api = createApiClient({ serverUrl, token, transport, onSignedOut });
    const session = await openSession(device, { api, ...saved });
    setAuthState({ status: 'signedIn', session });
  }

  async function showSignIn(endedBy: EndedBy | null): Promise<void> {
    await forgetSignIn(device);
    setAuthState({
      status: 'signedOut',
      serverUrl: (await readValue(device.cacheDb, 'serverUrl')) ?? defaultServerUrl,
      ownersWithUnsent: await listOwnersWithUnsent(device.outboxDb),
      endedBy,
    });
  }

  launch().catch(showStorageFailed);
  device.onForeground(relaunch);
  return { state, clock: device.clock, relaunch, signIn, signOut };
}

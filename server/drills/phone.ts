import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import type { Clock } from '../../app/src/phone/device/device.ts';
import type { Sql } from '../../app/src/phone/device/sql.ts';
import { startAuth, type Auth } from '../../app/src/phone/store/auth.ts';
import type { TakenPhoto } from '../../app/src/phone/store/outbox/photos.ts';
import { holdPhoto } from '../../app/src/phone/store/photos/photo-files.ts';
import { recordScan, type ScanDraft } from '../../app/src/phone/store/record-scan.ts';
import type { Session } from '../../app/src/phone/store/session.ts';
import { deliver } from '../../app/testing/deliver.ts';
import { openNodeSqlite } from '../../app/testing/node-sqlite.ts';
import { standInDevice } from '../../app/testing/stand-ins/device.ts';
import { smallJpeg } from '../../app/testing/stand-ins/small-jpeg.ts';
import { createWorld } from '../../app/testing/stand-ins/world.ts';
import { createTestClock } from '../../app/testing/test-clock.ts';
import { TestKeychain } from '../../app/testing/test-keychain.ts';
import { serverUrl } from '../testing/call-api.ts';
import { PASSWORD, PIN } from '../testing/values.ts';

const ADDRESS = 'https://tracking.example.com';

/** The phone's real store. Every address leads to whichever server is running. */
export class Phone {
  private readonly world = createWorld({ position: PIN });
  private readonly auth: Auth;

  constructor(clock: Clock = createTestClock(), outboxDb: Sql = openNodeSqlite()) {
    const device = standInDevice(this.world, {
      build: { version: '1.0.0', allowsPlainHttp: false },
      cacheDb: openNodeSqlite(),
      outboxDb,
      clock,
      keychain: new TestKeychain(),
      newId: randomUUID,
      transport: (request) => deliver({ ...request, baseURL: `${serverUrl()}/api` }),
      confirm: () => Promise.resolve(true),
    });
    this.auth = startAuth(device, ADDRESS);
  }

  get hasSignal(): boolean {
    return this.world.getState().isOnline;
  }

  async setSignal(isOnline: boolean): Promise<void> {
    this.world.setState({ isOnline });
    await this.session.refresh();
  }

  get session(): Session {
    const state = this.auth.state.getState();
    if (state.status !== 'signedIn') throw new Error(`The phone is ${state.status}.`);
    return state.session;
  }

  async signIn({ member }: { member: { email: string } }, address = ADDRESS): Promise<void> {
    await vi.waitUntil(() => this.auth.state.getState().status === 'signedOut', 60_000);
    await this.auth.signIn(address, { email: member.email, password: PASSWORD });
    await this.session.refresh();
  }

  takePhoto(): Promise<TakenPhoto> {
    return holdPhoto(this.session, smallJpeg());
  }

  /** Records a scan, sends it, and gives its id. */
  async scan(asset: { id: string; code: string }, fields?: Partial<ScanDraft>): Promise<string> {
    const draft: ScanDraft = { kind: 'quick', rawCode: asset.code, assetId: asset.id, ...fields };
    const takenAt = this.session.device.clock.now();
    const fix = { ...PIN, accuracyM: 10, mocked: false, takenAt };
    const { id } = await recordScan(this.session, draft, fix);
    await this.session.refresh();
    return id;
  }
}

import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { waitFor } from '@testing-library/react-native';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { serverUrl } from '../../server/testing/call-api.ts';
import type { Person } from '../../server/testing/person.ts';
import { PASSWORD, PIN } from '../../server/testing/values.ts';
import type { AppBuild, Device, Question } from '../src/phone/device/device.ts';
import { startAuth, type Auth, type AuthState } from '../src/phone/store/auth.ts';
import { findAssetByCode } from '../src/phone/store/cache/read-assets.ts';
import { holdPhoto, releasePhotos } from '../src/phone/store/photos/photo-files.ts';
import { recordScan, type RecordedScan, type ScanDraft } from '../src/phone/store/record-scan.ts';
import type { Session, SessionState } from '../src/phone/store/session.ts';
import { deliver } from './deliver.ts';
import type { Fault } from './faults.ts';
import { openNodeSqlite, type NodeSql } from './node-sqlite.ts';
import { standInDevice } from './stand-ins/device.ts';
import { MemoryPhotoFiles } from './stand-ins/photo-files.ts';
import { smallJpeg } from './stand-ins/small-jpeg.ts';
import { createWorld, leaveAndReturn, type Surroundings, type World } from './stand-ins/world.ts';
import { createTestClock } from './test-clock.ts';
import { TestKeychain } from './test-keychain.ts';
import { withTestTime } from './with-test-time.ts';

/** A phone that runs the app's store and draws no screens. */
export class Handset {
  readonly clock = createTestClock();
  readonly cacheDb: NodeSql;
  readonly outboxDb = openNodeSqlite();
  readonly photoFiles = new MemoryPhotoFiles();
  readonly keychain = new TestKeychain();
  /** What goes wrong on the way to each path of the API, such as `/scans` or `/attachments/:id`. */
  readonly faults = new Map<string, Fault>();
  /** Every scan that has left the phone, once for each time that it did. */
  readonly postedScans: NewScan[] = [];
  /** The id of every photo that has left the phone, once for each time that it did. */
  readonly uploadedIds: string[] = [];
  readonly questions: Question[] = [];
  /** How the user answers each question. */
  agrees = true;
  /** The installed app. A change takes effect at the next restart. */
  build: AppBuild = { version: '1.0.0', allowsPlainHttp: true };
  world: World = createWorld({ position: PIN });
  protected app: { device: Device; auth: Auth };

  constructor(cacheDb = openNodeSqlite()) {
    this.cacheDb = cacheDb;
    this.app = this.launch();
  }

  get status(): AuthState['status'] {
    return this.app.auth.state.getState().status;
  }

  get session(): Session {
    const auth = this.app.auth.state.getState();
    if (auth.status !== 'signedIn') throw new Error(`The phone is ${auth.status}.`);
    return auth.session;
  }

  get state(): SessionState {
    return this.session.state.getState();
  }

  /** Waits until the app has nothing left to do but wait for a timer or the user. */
  async settle(): Promise<void> {
    await waitFor(
      () => {
        expect(this.status).not.toBe('launching');
        if (this.status === 'signedIn') expect(this.state.activity).not.toBe('refreshing');
      },
      { interval: 5 },
    );
  }

  async signIn(person: Person, address = serverUrl()): Promise<void> {
    await this.settle();
    await this.app.auth.signIn(address, { email: person.member.email, password: PASSWORD });
    await this.settle();
  }

  async signOut(): Promise<void> {
    await this.app.auth.signOut(this.session);
  }

  async refresh(): Promise<void> {
    await this.session.refresh();
    await this.settle();
  }

  /** Photos go apart from all else, so no other step waits for them. */
  async waitForPhotos(): Promise<void> {
    await this.settle();
    await this.session.photoSender.send();
    await this.settle();
  }

  /** Records a quick scan, a moment after the last. `at: null` is one made before any fix. */
  async scan(
    asset: { code: string; id?: string },
    { at = PIN, ...fields }: Partial<ScanDraft> & { at?: Point | null } = {},
  ): Promise<RecordedScan> {
    this.clock.skip(1);
    const takenAt = this.session.device.clock.now();
    const fix = at && { ...at, accuracyM: 10, mocked: false, takenAt };
    const draft: ScanDraft = { kind: 'quick', rawCode: asset.code, assetId: asset.id, ...fields };
    const recorded = await recordScan(this.session, draft, fix);
    await this.settle();
    return recorded;
  }

  /** Reports a fault with one photo, and gives the photo's id. */
  async reportFault(
    asset: { code: string; id: string },
    fields?: Partial<ScanDraft>,
  ): Promise<string> {
    const photo = await holdPhoto(this.session, smallJpeg());
    await this.scan(asset, { working: false, photos: [photo], ...fields });
    await releasePhotos(this.session, [photo]);
    return photo.id;
  }

  /** The asset as this phone's screens would show it. */
  async read(asset: { code: string }): Promise<AssetWithStatus | null> {
    return findAssetByCode(this.session, asset.code);
  }

  async set(surroundings: Partial<Surroundings>): Promise<void> {
    this.world.setState(surroundings);
    await this.catchUp();
  }

  async goOffline(): Promise<void> {
    await this.set({ isOnline: false });
  }

  async goOnline(): Promise<void> {
    await this.set({ isOnline: true });
  }

  async standAt(position: Point, accuracyM = 10): Promise<void> {
    await this.set({ position: { ...position }, accuracyM });
  }

  async leaveAndReturn(changes?: Partial<Surroundings>): Promise<void> {
    leaveAndReturn(this.world, changes);
    await this.catchUp();
  }

  /** Pulls down Android's shade, changes a quick setting and closes it, never leaving the app. */
  async changeInShade(changes: Partial<Surroundings>): Promise<void> {
    this.world.setState({ ...changes, isShadeOpen: true });
    await this.set({ isShadeOpen: false });
  }

  async passTime(ms: number): Promise<void> {
    await this.settle();
    this.clock.pass(ms);
    await this.catchUp();
  }

  /** Kills the app and opens it again. Only its databases, files and keychain carry over. */
  async restart(): Promise<void> {
    if (this.status === 'signedIn') this.session.close();
    this.clock.dropTimers();
    this.world = createWorld(this.world.getState());
    this.app = this.launch();
    await this.catchUp();
  }

  /** Lets the app notice what has just happened, then waits for whatever that starts. */
  protected async catchUp(): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    await this.settle();
  }

  private launch(): { device: Device; auth: Auth } {
    const device = standInDevice(this.world, {
      build: this.build,
      clock: this.clock,
      cacheDb: this.cacheDb,
      outboxDb: this.outboxDb,
      photoFiles: this.photoFiles,
      keychain: this.keychain,
      newId: randomUUID,
      transport: withTestTime(this.clock, (request) => this.carry(request)),
      confirm: (question) => {
        this.questions.push(question);
        return Promise.resolve(this.agrees);
      },
    });
    return { device, auth: startAuth(device, serverUrl()) };
  }

  private async carry(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (request.url === '/scans' && request.method === 'post') {
      this.postedScans.push(...(JSON.parse(request.data as string) as NewScan[]));
    }
    const path = request.url ?? '';
    const [, photoId] = /^\/attachments\/([^/]+)$/.exec(path) ?? [];
    if (photoId !== undefined && request.method === 'put') this.uploadedIds.push(photoId);
    const fault = this.faults.get(photoId === undefined ? path : '/attachments/:id');
    return fault ? fault(request, deliver) : deliver(request);
  }
}

/** Signed in, with the company's list downloaded. */
export async function handsetOf(person: Person): Promise<Handset> {
  const handset = new Handset();
  await handset.signIn(person);
  return handset;
}

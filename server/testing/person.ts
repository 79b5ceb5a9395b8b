import type { Account, NewAccount } from '@tracking/domain/schemas/account';
import type { AssetWithStatus, NewAsset } from '@tracking/domain/schemas/asset';
import type { Invite, SentInvite, Session } from '@tracking/domain/schemas/auth';
import type { Company } from '@tracking/domain/schemas/company';
import type { Location, NewLocation } from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import type { Scan, ScanResult } from '@tracking/domain/schemas/scan';
import type { Status } from '@tracking/domain/schemas/tracking';
import { callApi, type Method, type Reply } from './call-api.ts';
import { newEmail, PASSWORD, PIN, scanOf, tokenOf, unique, type ScanOptions } from './values.ts';

/** A signed-in member who uses the API over HTTP. All methods but `attempt` throw on a refusal. */
export class Person {
  readonly token: string;
  readonly member: Member;
  readonly company: Company;

  constructor(session: Session) {
    this.token = session.token;
    this.member = session.member;
    this.company = session.company;
  }

  static async fromInvite(link: string, name: string): Promise<Person> {
    const body = { token: tokenOf(link), name, password: PASSWORD };
    return new Person(bodyOf(await callApi<Session>('POST', '/auth/accept', { body })));
  }

  async signInAgain(): Promise<Person> {
    const body = { email: this.member.email, password: PASSWORD };
    return new Person(bodyOf(await callApi<Session>('POST', '/auth/login', { body })));
  }

  async attempt(method: Method, path: string, body?: unknown): Promise<Reply> {
    return callApi(method, path, { body, token: this.token });
  }

  async call<Body>(method: Method, path: string, body?: unknown): Promise<Body> {
    return bodyOf(await callApi<Body>(method, path, { body, token: this.token }));
  }

  async get<Body>(path: string): Promise<Body> {
    return this.call('GET', path);
  }

  async list<Item>(path: string): Promise<Item[]> {
    const page = await this.get<Page<Item>>(path);
    return page.items;
  }

  /** `path` must already have a query. */
  async listAllPages<Item>(path: string): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: Page<Item> = await this.get(`${path}&cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** Opens the record at `path` and saves it with these changes, as a form would. */
  async edit<Body>(path: string, changes: object): Promise<Body> {
    return this.call('PUT', path, { ...(await this.get<object>(path)), ...changes });
  }

  async invite(invite: Partial<Invite> = {}): Promise<SentInvite> {
    return this.call('POST', '/auth/invite', { email: newEmail(), ...invite });
  }

  /** With no grants, a member who may only scan. */
  async addMember(grants: Partial<Invite> = {}, name = 'Sam Scanner'): Promise<Person> {
    const { link } = await this.invite(grants);
    return Person.fromInvite(link, name);
  }

  async addEditor(): Promise<Person> {
    const grants = { canEdit: true, canAddLocations: true, canModifyAssets: true };
    return this.addMember(grants, 'Eddie Editor');
  }

  async editMember(member: Member, changes: Partial<Member>): Promise<Member> {
    return this.call('PUT', `/members/${member.id}`, { ...member, ...changes });
  }

  async addAccount(account: Partial<NewAccount> = {}): Promise<Account> {
    return this.call('POST', '/accounts', { name: unique('Account'), ...account });
  }

  async addLocation(location: Partial<NewLocation> = {}): Promise<Location> {
    return this.call('POST', '/locations', { name: unique('Site'), ...PIN, ...location });
  }

  async addAsset(
    location: { id: string },
    asset: Partial<NewAsset> = {},
  ): Promise<AssetWithStatus> {
    const required = { code: unique('BR'), name: 'Brewer', locationId: location.id };
    return this.call('POST', '/assets', { ...required, ...asset });
  }

  async send(scans: unknown[]): Promise<ScanResult[]> {
    const { results } = await this.call<{ results: ScanResult[] }>('POST', '/scans', scans);
    return results;
  }

  async scan(asset: { code: string; id?: string }, options?: ScanOptions): Promise<void> {
    const [result] = await this.send([scanOf(asset, options)]);
    if (result?.outcome !== 'saved') throw new Error(`Not saved: ${JSON.stringify(result)}`);
  }

  async read(asset: { id: string }): Promise<AssetWithStatus> {
    return this.get(`/assets/${asset.id}`);
  }

  async lightOf(asset: { id: string }): Promise<Status> {
    const { status } = await this.read(asset);
    return status;
  }

  async historyOf(asset: { id: string }): Promise<Scan[]> {
    return this.list(`/scans?assetId=${asset.id}&limit=200`);
  }

  async allScans(): Promise<Scan[]> {
    return this.list('/scans?limit=200');
  }
}

function bodyOf<Body>({ status, body }: Reply<Body>): Body {
  if (status >= 400) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

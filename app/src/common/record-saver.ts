import type { AxiosInstance } from 'axios';
import { failureOf } from './api-failure.ts';
import { differences, pathsOf, pick, withChanges } from './field-paths.ts';

export interface Versioned {
  id: string;
  version: number;
}

export interface Endpoint<Saved> {
  path: string;
  /** There is only one such record, and `path` is its address. */
  isSingle?: true;
  /** Added to the record's address, where an edit goes to one part of it. */
  editSuffix?: string;
  /** Fields that the server takes only together. */
  alwaysSent?: (keyof Saved & string)[];
}

type SaveResult<Saved> =
  { outcome: 'saved'; record: Saved } | { outcome: 'stale'; before: Saved; latest: Saved };

/** `onCreate` goes with the fields of a new record, and is no part of the record itself. */
type Save<Saved> = (fields: Partial<Saved>, onCreate?: object) => Promise<SaveResult<Saved>>;

/**
 * Saves one record, new if `opened` is null, and may be called again after any failure: a try whose
 * reply was lost is found and carried on from. After `stale`, the next try edits `latest`.
 */
export function createSaver<Saved extends Versioned>(
  api: AxiosInstance,
  { path, isSingle, editSuffix = '', alwaysSent = [] }: Endpoint<Saved>,
  opened: Saved | null,
): Save<Saved> {
  let known = opened;
  /** Every try at creating the record sends the same id, so the server stores it only once. */
  const newId = createId();
  /** The tries that failed, and may have reached the server all the same. */
  const tries: Partial<Saved>[] = [];

  function pathOf(id: string): string {
    return isSingle ? path : `${path}/${id}`;
  }

  async function read(id: string): Promise<Saved> {
    const { data } = await api.get<Saved>(pathOf(id));
    return data;
  }

  async function create(fields: Partial<Saved>, onCreate?: object): Promise<SaveResult<Saved>> {
    try {
      const { data } = await api.post<Saved>(path, { ...fields, ...onCreate, id: newId });
      known = data;
      return { outcome: 'saved', record: data };
    } catch (error) {
      const wasCreatedEarlier = failureOf(error).fields?.id !== undefined;
      if (wasCreatedEarlier) {
        const latest = await read(newId);
        return catchUp(withChanges(latest, tries.at(-1)), latest, fields);
      }
      tries.push(fields);
      throw error;
    }
  }

  async function edit(base: Saved, fields: Partial<Saved>): Promise<SaveResult<Saved>> {
    const changes = pick(fields, differences(base, fields));
    const body = { ...changes, ...pick(fields, alwaysSent), version: base.version };
    try {
      const { data } = await api.put<Saved>(pathOf(base.id) + editSuffix, body);
      known = data;
      return { outcome: 'saved', record: data };
    } catch (error) {
      if (failureOf(error).code === 'stale_edit') return catchUp(base, await read(base.id), fields);
      tries.push(changes);
      throw error;
    }
  }

  /** A newer version needs the user only if someone else changed one of these fields. */
  async function catchUp(
    base: Saved,
    latest: Saved,
    fields: Partial<Saved>,
  ): Promise<SaveResult<Saved>> {
    const storedTry = tries.findLast((changes) => hasValues(latest, changes));
    const before = withChanges(base, storedTry);
    if (hasValues(latest, pick(before, pathsOf(fields)))) return edit(latest, fields);

    known = latest;
    return { outcome: 'stale', before, latest };
  }

  return (fields, onCreate) => (known === null ? create(fields, onCreate) : edit(known, fields));
}

/**
 * A version 7 UUID: the time, then random digits. It need not be secret, and neither the phone's
 * engine nor a page served over plain http has `crypto.randomUUID`.
 */
export function createId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  const pattern = `${time.slice(0, 8)}-${time.slice(8)}-7xxx-8xxx-xxxxxxxxxxxx`;
  return pattern.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

function hasValues(record: object, fields: object): boolean {
  return differences(record, fields).length === 0;
}

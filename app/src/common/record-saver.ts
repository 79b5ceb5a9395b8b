import type { Page } from '@tracking/domain/schemas/page';
import type { AxiosInstance } from 'axios';
import { failureOf } from './api-failure.ts';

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
  /** The list query that finds a record by what is unique to it. */
  queryFor?: (fields: Partial<Saved>) => object;
  /** Fields that the server takes only together. */
  alwaysSent?: (keyof Saved)[];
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
  { path, isSingle, editSuffix = '', queryFor, alwaysSent = [] }: Endpoint<Saved>,
  opened: Saved | null,
): Save<Saved> {
  let known = opened;
  /** The tries that failed, and may have reached the server all the same. */
  const tries: Partial<Saved>[] = [];

  function pathOf(record: Saved): string {
    return isSingle ? path : `${path}/${record.id}`;
  }

  async function find(fields: Partial<Saved>): Promise<Saved | null> {
    const params = { ...queryFor?.(fields), limit: 200 };
    const { data } = await api.get<Page<Saved>>(path, { params });
    return data.items.find((record) => holds(record, fields)) ?? null;
  }

  async function create(fields: Partial<Saved>, onCreate?: object): Promise<SaveResult<Saved>> {
    // A match that is there beforehand is someone else's, and must never be taken for this one.
    if ((await find(fields)) === null) tries.push(fields);
    const { data } = await api.post<Saved>(path, { ...fields, ...onCreate });
    return { outcome: 'saved', record: data };
  }

  async function edit(base: Saved, fields: Partial<Saved>): Promise<SaveResult<Saved>> {
    const changes = pick(fields, differences(base, fields));
    const body = { ...changes, ...pick(fields, alwaysSent), version: base.version };
    try {
      const { data } = await api.put<Saved>(pathOf(base) + editSuffix, body);
      known = data;
      return { outcome: 'saved', record: data };
    } catch (error) {
      if (failureOf(error).code === 'stale_edit') return catchUp(base, fields);
      tries.push(changes);
      throw error;
    }
  }

  /** A newer version needs the user only if someone else changed one of these fields. */
  async function catchUp(base: Saved, fields: Partial<Saved>): Promise<SaveResult<Saved>> {
    const { data: latest } = await api.get<Saved>(pathOf(base));
    const before = { ...base, ...tries.findLast((changes) => holds(latest, changes)) };
    if (holds(latest, pick(before, namesOf(fields)))) return edit(latest, fields);

    known = latest;
    return { outcome: 'stale', before, latest };
  }

  return async (fields, onCreate) => {
    for (const tried of tries) known ??= await find(tried);
    return known === null ? create(fields, onCreate) : edit(known, fields);
  };
}

function namesOf<T>(fields: Partial<T>): (keyof T)[] {
  return Object.keys(fields) as (keyof T)[];
}

function differences<T>(record: T, fields: Partial<T>): (keyof T)[] {
  return namesOf(fields).filter((name) => fields[name] !== record[name]);
}

function holds<T>(record: T, fields: Partial<T>): boolean {
  return differences(record, fields).length === 0;
}

function pick<T>(fields: Partial<T>, names: (keyof T)[]): Partial<T> {
  const picked: Partial<T> = {};
  for (const name of names) picked[name] = fields[name];
  return picked;
}

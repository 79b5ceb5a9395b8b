import { setTimeout } from 'node:timers/promises';
import type { ImportKind } from '@tracking/domain/import/fields';
import type { Import, ImportRow } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { UndoPreview } from '@tracking/domain/schemas/import-undo';
import type { Person } from './person.ts';

const POLL_MS = 25;

/** The lines of a text file, or any file's bytes. */
type List = string[] | Uint8Array<ArrayBuffer>;

export function importForm(kind: ImportKind, list: List, encoding?: string): FormData {
  const form = new FormData();
  form.set('file', new File([Array.isArray(list) ? list.join('\n') : list], `${kind}.csv`));
  form.set('kind', kind);
  if (encoding !== undefined) form.set('encoding', encoding);
  return form;
}

export async function previewList(
  admin: Person,
  kind: ImportKind,
  list: List,
  choices?: Partial<ImportChoices>,
): Promise<Import> {
  const uploaded = await admin.call<Import>('POST', '/import', importForm(kind, list));
  return choices ? admin.call('PUT', `/import/${uploaded.id}`, choices) : uploaded;
}

/** Commits it, and gives it as it has ended. */
export async function commitList(admin: Person, { id }: { id: string }): Promise<Import> {
  let progress = await admin.call<Import>('POST', `/import/${id}/commit`);
  while (progress.state === 'running') {
    await setTimeout(POLL_MS);
    progress = await admin.get(`/import/${id}`);
  }
  return progress;
}

/** Undoes it, and gives it as that has ended. */
export async function undoList(
  admin: Person,
  { id }: { id: string },
  request?: { again: boolean },
): Promise<Import> {
  let progress = await admin.call<Import>('POST', `/import/${id}/undo`, request);
  while (progress.state === 'undoing') {
    await setTimeout(POLL_MS);
    progress = await admin.get(`/import/${id}`);
  }
  return progress;
}

export function undoPreviewOf(admin: Person, { id }: { id: string }): Promise<UndoPreview> {
  return admin.get(`/import/${id}/undo`);
}

export async function importList(
  admin: Person,
  kind: ImportKind,
  list: List,
  choices?: Partial<ImportChoices>,
): Promise<Import> {
  return commitList(admin, await previewList(admin, kind, list, choices));
}

export async function rowsOf(admin: Person, { id }: { id: string }): Promise<ImportRow[]> {
  return admin.listAllPages(`/import/${id}/rows?limit=200`);
}

/** A list of this many brewers, from `BR-1000` on. */
export function brewerList(count: number): string[] {
  return ['Code,Name', ...Array.from({ length: count }, (_, index) => `BR-${1000 + index},Brewer`)];
}

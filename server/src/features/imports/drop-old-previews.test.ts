import type { Import } from '@tracking/domain/schemas/import';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList, previewList } from '../../../testing/imports.ts';
import { PREVIEWS_KEPT } from './drop-old-previews.ts';

test('a company keeps its latest previews, and every import that it has started', async () => {
  const { admin } = await emptyCompany();
  const started = await importList(admin, 'assets', brewerList(1));
  const previewIds: string[] = [];

  while (previewIds.length <= PREVIEWS_KEPT) {
    previewIds.push((await previewList(admin, 'assets', brewerList(1))).id);
  }

  const kept = await admin.list<Import>('/import');
  expect(kept.map(({ id }) => id).toReversed()).toEqual([started.id, ...previewIds.slice(1)]);
});

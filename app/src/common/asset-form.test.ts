import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../server/testing/companies.ts';
import { assetFormRules } from './asset-form.ts';

test.each([
  ['en-US', '2450.00'],
  ['de-DE', '2450,00'],
])(
  'a cost and a date that are opened and saved twice in %s stay as they were',
  async (locale, shown) => {
    const figures = { costCents: 245_000, purchaseDate: '2025-01-01' };
    const { admin, asset } = await companyWithOneAsset({ asset: figures });
    const { schema, valuesOf } = assetFormRules('2026-03-01', [], locale);
    const openAndSave = (opened: AssetWithStatus) =>
      admin.edit<AssetWithStatus>(`/assets/${asset.id}`, schema.parse(valuesOf(opened)));

    const saved = await openAndSave(await openAndSave(asset));

    expect(saved).toMatchObject(figures);
    expect(valuesOf(saved).costCents).toBe(shown);
  },
);

import type { ExportName } from '@tracking/domain/schemas/export';
import { propertyDateSchema, propertyQuerySchema } from '@tracking/domain/schemas/property-tax';
import { taxAssetQuerySchema, yearQuerySchema } from '@tracking/domain/schemas/tax';
import { paidAssetQuerySchema } from '@tracking/domain/schemas/tax-balance';
import { differenceQuerySchema } from '@tracking/domain/schemas/tax-filing';
import { paymentQuerySchema, taxLocationQuerySchema } from '@tracking/domain/schemas/use-tax';
import type { ZodType } from 'zod';
import type { Api } from '../../../http/api.ts';
import type { Services } from '../../../services.ts';
import { addExportRoute, type Open } from '../../exports/add-export-route.ts';
import { writeListing } from '../../exports/write-table.ts';
import type { Listing } from '../../exports/table.ts';
import { taxAssetListing } from './assets.ts';
import { differenceListing } from './differences.ts';
import { paidAssetListing } from './paid-assets.ts';
import {
  propertyAssetListing,
  propertyLocationListing,
  propertySubtotalListing,
} from './property.ts';
import { rollForwardListing } from './roll-forward.ts';
import { paymentListing, taxLocationListing, taxSubtotalListing } from './use-tax.ts';

export function taxExportRoutes(api: Api, services: Services): void {
  function addTaxExport<Query, Row>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    openListing: Open<Query, Listing<Row>>,
  ): void {
    addExportRoute(api, services, name, listQuerySchema, async ({ context, query, file }) =>
      writeListing(await openListing(context, query), file),
    );
  }

  addTaxExport('tax-assets', taxAssetQuerySchema, taxAssetListing);
  addTaxExport('tax-roll-forward', yearQuerySchema, rollForwardListing);
  addTaxExport('tax-locations', taxLocationQuerySchema, taxLocationListing);
  addTaxExport('tax-payments', paymentQuerySchema, paymentListing);
  addTaxExport('tax-subtotals', yearQuerySchema, taxSubtotalListing);
  addTaxExport('tax-paid-assets', paidAssetQuerySchema, paidAssetListing);
  addTaxExport('tax-differences', differenceQuerySchema, differenceListing);
  addTaxExport('property-subtotals', propertyDateSchema, propertySubtotalListing);
  addTaxExport('property-locations', propertyQuerySchema, propertyLocationListing);
  addTaxExport('property-assets', propertyQuerySchema, propertyAssetListing);
}

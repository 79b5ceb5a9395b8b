import { z } from 'zod';
import { accountSchema } from './account.ts';
import { endingAgreementSchema } from './agreement.ts';
import {
  assetEvidenceSchema,
  assetWithStatusSchema,
  formerOwnerSchema,
  statusCountsSchema,
} from './asset.ts';
import { attachmentSchema } from './attachment.ts';
import {
  attentionSummarySchema,
  misplacedAssetSchema,
  missingAssetSchema,
  nonWorkingAssetSchema,
  sightedAssetSchema,
  unknownTagSchema,
  unscannedLocationSchema,
} from './attention.ts';
import {
  identitySchema,
  openInviteSchema,
  openResetSchema,
  resetRequestReplySchema,
  sentInviteSchema,
  sessionSchema,
} from './auth.ts';
import { backupStatusSchema } from './backups.ts';
import { bulkEditResultSchema, bulkResultSchema, matchingAssetsSchema } from './bulk-assets.ts';
import { categoryListSchema, categorySchema } from './category.ts';
import { settingsSchema } from './company.ts';
import { dayPageSchema, stopSchema } from './day.ts';
import { deliveryRouteSchema, routeChangedSchema, routeReportSchema } from './delivery-route.ts';
import { digestSettingsSchema } from './digest.ts';
import { extraFieldListSchema, extraFieldSchema } from './extra-field.ts';
import { changeSchema, staySchema } from './history.ts';
import { revenueNameSchema } from './import-revenue.ts';
import { undoPreviewSchema } from './import-undo.ts';
import { importRowSchema, importSchema } from './import.ts';
import { jurisdictionListSchema } from './jurisdiction.ts';
import {
  accountKpisPageSchema,
  accountKpisSchema,
  groupsInUseSchema,
  idlePageSchema,
  kpisSchema,
} from './kpis.ts';
import { labelRunSchema } from './label.ts';
import { countedLocationSchema, namedLocationSchema, routeNamesSchema } from './location.ts';
import { lookAlikesSchema } from './look-alike.ts';
import { mapPinsSchema, mapSettingsSchema, mapSightingsSchema } from './map.ts';
import { listedMemberSchema, memberSchema } from './member.ts';
import { accountMergePreviewSchema, locationMergePreviewSchema } from './merge.ts';
import { modelFiguresSchema } from './model-report.ts';
import { moveDateSchema, moveResultSchema } from './move.ts';
import { pageOf } from './page.ts';
import { phoneSetupSchema } from './phone-setup.ts';
import { pinPreviewSchema } from './pin.ts';
import {
  propertyAssetSchema,
  propertyLocationSchema,
  propertySubtotalsSchema,
  propertyTotalsSchema,
} from './property-tax.ts';
import { listedReceiptSchema, receiptSchema } from './receipt.ts';
import { accountRevenueSchema, accountToReviewSchema } from './revenue.ts';
import { restoreNoticeSchema } from './restore.ts';
import { scanResultsSchema, scanSchema, whereaboutsSchema } from './scan.ts';
import {
  faultMailSettingsSchema,
  listedServiceRecordSchema,
  serviceCostSchema,
  serviceRecordSchema,
  waitingAssetSchema,
} from './service.ts';
import {
  assigneeListSchema,
  listedTaskSchema,
  sitesByDriverSchema,
  taskListSchema,
} from './task.ts';
import {
  paymentBatchResultSchema,
  batchResultSchema,
  settlementBatchResultSchema,
} from './tax-actions.ts';
import { paidAssetSchema, taxBalanceSchema } from './tax-balance.ts';
import { differencePageSchema, filingSchema } from './tax-filing.ts';
import { bookValueSchema, taxReportSchema, taxYearsSchema } from './tax-report.ts';
import { taxAssetSchema } from './tax.ts';
import { timelineEntrySchema } from './timeline.ts';
import {
  locationIdsSchema,
  locationRateSchema,
  rateCountsSchema,
  rateHistorySchema,
  ratesChangedSchema,
} from './use-tax-rates.ts';
import { paymentSchema, taxLocationSchema, taxSubtotalsSchema } from './use-tax.ts';
import { valueCountsSchema } from './value-counts.ts';
import { trendsSchema } from './trends.ts';

const noContent = z.unknown();

const listRepliesSchema = z.object({
  '/accounts': pageOf(accountSchema),
  '/assets': pageOf(assetWithStatusSchema),
  '/attachments': pageOf(attachmentSchema),
  '/attention/below-minimum': pageOf(accountToReviewSchema),
  '/attention/failed-tasks': pageOf(listedTaskSchema),
  '/attention/late-tasks': pageOf(listedTaskSchema),
  '/attention/ending-agreements': pageOf(endingAgreementSchema),
  '/attention/missing': pageOf(missingAssetSchema),
  '/attention/never-scanned': pageOf(unscannedLocationSchema),
  '/attention/non-working': pageOf(nonWorkingAssetSchema),
  '/attention/stopped-buying': pageOf(accountToReviewSchema),
  '/attention/unconfirmed': pageOf(sightedAssetSchema),
  '/attention/unknown-tags': pageOf(unknownTagSchema),
  '/attention/wrong-place': pageOf(misplacedAssetSchema),
  '/changes': pageOf(changeSchema),
  '/days': dayPageSchema,
  '/days/scans': pageOf(scanSchema),
  '/days/stops': pageOf(stopSchema),
  '/import': pageOf(importSchema),
  '/import/:id/rows': pageOf(importRowSchema),
  '/kpis/accounts': accountKpisPageSchema,
  '/kpis/idle': idlePageSchema,
  '/kpis/models': pageOf(modelFiguresSchema),
  '/labels/runs': pageOf(labelRunSchema),
  '/locations': pageOf(namedLocationSchema),
  '/locations/counts': pageOf(countedLocationSchema),
  '/members': pageOf(listedMemberSchema),
  '/receipts': pageOf(listedReceiptSchema),
  '/revenue-names': pageOf(revenueNameSchema),
  '/scans': pageOf(scanSchema),
  '/service-list': pageOf(waitingAssetSchema),
  '/service-records': pageOf(listedServiceRecordSchema),
  '/stays': pageOf(staySchema),
  '/tasks': pageOf(listedTaskSchema),
  '/tax/assets': pageOf(taxAssetSchema),
  '/tax/differences': differencePageSchema,
  '/tax/locations': pageOf(taxLocationSchema),
  '/tax/paid-assets': pageOf(paidAssetSchema),
  '/tax/payments': pageOf(paymentSchema),
  '/tax/property/assets': pageOf(propertyAssetSchema),
  '/tax/property/locations': pageOf(propertyLocationSchema),
  '/timeline': pageOf(timelineEntrySchema),
  '/use-tax-rates': pageOf(locationRateSchema),
});

/**
 * What each route replies, by method and path. A server test holds this table to the real routes.
 * Clients import only its types, so it adds nothing to their bundles.
 */
export const repliesSchema = z.object({
  GET: z.object({
    ...listRepliesSchema.shape,
    '/accounts/:id': accountSchema,
    '/accounts/:id/merge/preview': accountMergePreviewSchema,
    '/accounts/:id/revenue': accountRevenueSchema,
    '/accounts/look-alikes': lookAlikesSchema,
    '/assets/:id': assetWithStatusSchema,
    '/assets/:id/evidence': assetEvidenceSchema,
    '/assets/:id/last-seen': whereaboutsSchema,
    '/assets/counts': statusCountsSchema,
    '/assets/former-owner': formerOwnerSchema,
    '/assets/matching': matchingAssetsSchema,
    '/assets/value-counts': valueCountsSchema,
    '/attention': attentionSummarySchema,
    '/backups': backupStatusSchema,
    '/categories': categoryListSchema,
    '/categories/:id': categorySchema,
    '/fields': extraFieldListSchema,
    '/fields/:id': extraFieldSchema,
    '/import/:id': importSchema,
    '/import/:id/undo': undoPreviewSchema,
    '/kpis': kpisSchema,
    '/kpis/trends': trendsSchema,
    '/kpis/account-groups': groupsInUseSchema,
    '/kpis/accounts/:id': accountKpisSchema,
    '/locations/:id': namedLocationSchema,
    '/locations/:id/merge/preview': locationMergePreviewSchema,
    '/locations/:id/pin/preview': pinPreviewSchema,
    '/locations/look-alikes': lookAlikesSchema,
    '/locations/routes': routeNamesSchema,
    '/map/pins': mapPinsSchema,
    '/map/settings': mapSettingsSchema,
    '/map/sightings': mapSightingsSchema,
    '/me': identitySchema,
    '/me/digest': digestSettingsSchema,
    '/me/fault-mail': faultMailSettingsSchema,
    '/phone-setup': phoneSetupSchema,
    '/receipts/:id': receiptSchema,
    '/restore-notice': restoreNoticeSchema,
    '/routes': routeReportSchema,
    '/routes/:id': deliveryRouteSchema,
    '/service-records/:id': serviceRecordSchema,
    '/service-records/cost': serviceCostSchema,
    '/tasks/:id': listedTaskSchema,
    '/tasks/assignees': assigneeListSchema,
    '/settings': settingsSchema,
    '/tax': taxReportSchema,
    '/tax/balance': taxBalanceSchema,
    '/tax/book-value': bookValueSchema,
    '/tax/property': propertyTotalsSchema,
    '/tax/property/subtotals': propertySubtotalsSchema,
    '/tax/subtotals': taxSubtotalsSchema,
    '/tax/years': taxYearsSchema,
    '/use-tax-rates/counts': rateCountsSchema,
    '/use-tax-rates/ids': locationIdsSchema,
    '/use-tax-rates/jurisdictions': jurisdictionListSchema,
    '/locations/:id/use-tax-rates': rateHistorySchema,
  }),
  POST: z.object({
    '/accounts': accountSchema,
    '/accounts/:id/merge': accountSchema,
    '/accounts/:id/pickup': taskListSchema,
    '/assets': assetWithStatusSchema,
    '/assets/:id/dismiss-find': noContent,
    '/assets/:id/restore': assetWithStatusSchema,
    '/assets/delete': bulkResultSchema,
    '/assets/edit': bulkEditResultSchema,
    '/assets/edit/undo': bulkResultSchema,
    '/assets/move': moveResultSchema,
    '/assets/restore': bulkResultSchema,
    '/attention/unknown-tags/dismiss': noContent,
    '/attention/wrong-place/:id/dismiss-visit': assetWithStatusSchema,
    '/auth/accept': sessionSchema,
    '/auth/forgot': resetRequestReplySchema,
    '/auth/invite': sentInviteSchema,
    '/auth/invite/describe': openInviteSchema,
    '/auth/login': sessionSchema,
    '/auth/logout': noContent,
    '/auth/password': noContent,
    '/auth/reset': noContent,
    '/auth/reset/describe': openResetSchema,
    '/categories/:id/merge': categorySchema,
    '/fields': extraFieldSchema,
    '/import': importSchema,
    '/import/:id/commit': importSchema,
    '/import/:id/undo': importSchema,
    '/labels/runs': labelRunSchema,
    '/locations': namedLocationSchema,
    '/locations/:id/merge': namedLocationSchema,
    '/locations/:id/pin/undo': namedLocationSchema,
    '/locations/set-route': routeChangedSchema,
    '/members/:id/invite': sentInviteSchema,
    '/receipts': scanResultsSchema,
    '/receipts/:id/mail': listedReceiptSchema,
    '/receipts/:id/void': listedReceiptSchema,
    '/service-records': scanResultsSchema,
    '/task-failures': scanResultsSchema,
    '/tasks': listedTaskSchema,
    '/tasks/:id/cancel': listedTaskSchema,
    '/tasks/:id/close': listedTaskSchema,
    '/tasks/:id/reopen': listedTaskSchema,
    '/tasks/by-site': taskListSchema,
    '/tasks/drivers': sitesByDriverSchema,
    '/swaps': scanResultsSchema,
    '/tax/filings': filingSchema,
    '/tax/missing': batchResultSchema,
    '/tax/payments': paymentBatchResultSchema,
    '/tax/payments/undo': batchResultSchema,
    '/tax/settlements': settlementBatchResultSchema,
    '/tax/settlements/undo': batchResultSchema,
  }),
  PUT: z.object({
    '/accounts/:id': accountSchema,
    '/accounts/:id/keep': noContent,
    '/accounts/:id/revenue': accountRevenueSchema,
    '/assets/:id': assetWithStatusSchema,
    '/assets/:id/disposal': assetWithStatusSchema,
    '/attachments/:id': attachmentSchema,
    '/categories/:id': categorySchema,
    '/fields/:id': extraFieldSchema,
    '/import/:id': importSchema,
    '/locations/:id': namedLocationSchema,
    '/me/digest': digestSettingsSchema,
    '/me/fault-mail': faultMailSettingsSchema,
    '/members/:id': memberSchema,
    '/moves/:id': moveDateSchema,
    '/revenue-names/:id': revenueNameSchema,
    '/routes/:id': deliveryRouteSchema,
    '/service-records/:id': serviceRecordSchema,
    '/settings': settingsSchema,
    '/tasks/:id': listedTaskSchema,
    '/use-tax-rates': ratesChangedSchema,
    '/locations/:id/use-tax-rates': rateHistorySchema,
  }),
  DELETE: z.object({
    '/accounts/:id': noContent,
    '/accounts/:id/keep': noContent,
    '/assets/:id': assetWithStatusSchema,
    '/attachments/:id': noContent,
    '/categories/:id': noContent,
    '/fields/:id': noContent,
    '/locations/:id': noContent,
    '/moves/:id': noContent,
    '/restore-notice': noContent,
    '/revenue-names/:id': noContent,
    '/service-records/:id': noContent,
    '/tax/filings': noContent,
  }),
});
export type Replies = z.output<typeof repliesSchema>;

export type GetRoute = keyof Replies['GET'];
export type ReplyOf<Route extends GetRoute> = Replies['GET'][Route];

/** A route that replies with a page of rows. */
export type ListRoute = keyof typeof listRepliesSchema.shape;
export type RowOf<Route extends ListRoute> = ReplyOf<Route>['items'][number];

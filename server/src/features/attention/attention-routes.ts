import { lightLimits } from '@tracking/domain/light';
import { endingAgreementSchema } from '@tracking/domain/schemas/agreement';
import { assetWithStatusSchema } from '@tracking/domain/schemas/asset';
import {
  attentionSummarySchema,
  misplacedAssetSchema,
  missingAssetSchema,
  nonWorkingAssetSchema,
  sightedAssetSchema,
  tagDismissalSchema,
  unknownTagSchema,
  unscannedLocationSchema,
  visitDismissalSchema,
} from '@tracking/domain/schemas/attention';
import { idParams } from '@tracking/domain/schemas/fields';
import { pageOf, pageQuery } from '@tracking/domain/schemas/page';
import { accountToReviewSchema } from '@tracking/domain/schemas/revenue';
import type { Database } from '../../db/database.ts';
import { writeCompany } from '../../db/write.ts';
import type { Caller } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { todayFor } from '../../today.ts';
import { getAsset } from '../assets/read-assets.ts';
import type { AttentionContext } from './attention-context.ts';
import { dismissTag } from './dismiss-tag.ts';
import { dismissVisit } from './dismiss-visit.ts';
import { listAccountsToReview } from './list-accounts-to-review.ts';
import { listEndingAgreements } from './list-ending-agreements.ts';
import { listNeverScanned } from './list-never-scanned.ts';
import { listNonWorking } from './list-non-working.ts';
import { listMissing, listUnconfirmed, listWrongPlace } from './list-sighted-assets.ts';
import { listUnknownTags } from './list-unknown-tags.ts';
import { summariseAttention } from './summarise-attention.ts';

/** Every fix but dismissing a tag or a visit is an ordinary change of an asset or a location. */
export function attentionRoutes(api: Api, services: Services): void {
  const { clock } = services;

  function contextOf(db: Database, { member, company }: Caller): AttentionContext {
    return { db, member, limits: lightLimits(company, clock.now()) };
  }

  api.get('/attention', {
    config: { access: 'administer' },
    schema: { summary: 'Count what needs attention', response: { 200: attentionSummarySchema } },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) =>
        summariseAttention(contextOf(db, caller), todayFor(caller, services)),
      ),
  });

  api.get('/attention/wrong-place', {
    config: { access: 'administer' },
    schema: {
      summary: 'List assets seen in the wrong place',
      querystring: pageQuery,
      response: { 200: pageOf(misplacedAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listWrongPlace(contextOf(db, caller), query)),
  });

  api.post('/attention/wrong-place/:id/dismiss-visit', {
    config: { access: 'administer' },
    schema: {
      summary: 'Answer that the record is right for an asset scanned on a visit elsewhere',
      params: idParams,
      body: visitDismissalSchema,
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller: { member, company }, params, body }) =>
      writeCompany(services, member, async (write) => {
        await dismissVisit(write, params.id, body);
        return getAsset(write.db, member, lightLimits(company, write.now), params.id);
      }),
  });

  api.get('/attention/missing', {
    config: { access: 'administer' },
    schema: {
      summary: 'List assets that were not found or are long overdue',
      querystring: pageQuery,
      response: { 200: pageOf(missingAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listMissing(contextOf(db, caller), query)),
  });

  api.get('/attention/unconfirmed', {
    config: { access: 'administer' },
    schema: {
      summary: 'List assets whose last scan had no good position',
      querystring: pageQuery,
      response: { 200: pageOf(sightedAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listUnconfirmed(contextOf(db, caller), query)),
  });

  api.get('/attention/never-scanned', {
    config: { access: 'administer' },
    schema: {
      summary: 'List locations with assets that were never scanned',
      querystring: pageQuery,
      response: { 200: pageOf(unscannedLocationSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listNeverScanned(contextOf(db, caller), query)),
  });

  api.get('/attention/non-working', {
    config: { access: 'administer' },
    schema: {
      summary: 'List non-working assets',
      querystring: pageQuery,
      response: { 200: pageOf(nonWorkingAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listNonWorking(contextOf(db, caller), query)),
  });

  api.get('/attention/stopped-buying', {
    config: { access: 'administer' },
    schema: {
      summary: 'List accounts that hold equipment and have stopped buying',
      querystring: pageQuery,
      response: { 200: pageOf(accountToReviewSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) =>
        listAccountsToReview(
          contextOf(db, caller),
          'stoppedBuying',
          todayFor(caller, services),
          query,
        ),
      ),
  });

  api.get('/attention/below-minimum', {
    config: { access: 'administer' },
    schema: {
      summary: 'List accounts that buy less than their monthly minimum',
      querystring: pageQuery,
      response: { 200: pageOf(accountToReviewSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) =>
        listAccountsToReview(
          contextOf(db, caller),
          'belowMinimum',
          todayFor(caller, services),
          query,
        ),
      ),
  });

  api.get('/attention/ending-agreements', {
    config: { access: 'administer' },
    schema: {
      summary: 'List accounts that hold assets under an agreement that has ended or soon will',
      querystring: pageQuery,
      response: { 200: pageOf(endingAgreementSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) =>
        listEndingAgreements(contextOf(db, caller), todayFor(caller, services), query),
      ),
  });

  api.get('/attention/unknown-tags', {
    config: { access: 'administer' },
    schema: {
      summary: 'List scanned codes that no asset has',
      querystring: pageQuery,
      response: { 200: pageOf(unknownTagSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listUnknownTags(contextOf(db, caller), query)),
  });

  api.post('/attention/unknown-tags/dismiss', {
    config: { access: 'administer' },
    schema: { summary: 'Dismiss an unknown tag for good', body: tagDismissalSchema },
    handler: async ({ caller, body }, reply) => {
      await writeCompany(services, caller.member, (write) => dismissTag(write, body.code));
      return reply.status(204).send();
    },
  });
}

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
import { pageOf, pageQuery, type Page, type PageQuery } from '@tracking/domain/schemas/page';
import { accountToReviewSchema } from '@tracking/domain/schemas/revenue';
import type { CalendarDate } from '@tracking/domain/time';
import type { ZodType } from 'zod';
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

interface Group<Row> {
  summary: string;
  rowSchema: ZodType<Row>;
  list: (context: AttentionContext, page: PageQuery, today: CalendarDate) => Promise<Page<Row>>;
}

/** Every fix but dismissing a tag or a visit is an ordinary change of an asset or a location. */
export function attentionRoutes(api: Api, services: Services): void {
  const { clock } = services;

  function contextOf(db: Database, { member, company }: Caller): AttentionContext {
    return { db, member, limits: lightLimits(company, clock.now()) };
  }

  function addGroup<Row>(name: string, { summary, rowSchema, list }: Group<Row>): void {
    const pageSchema: ZodType = pageOf(rowSchema);
    api.get(`/attention/${name}`, {
      config: { access: 'administer' },
      schema: { summary, querystring: pageQuery, response: { 200: pageSchema } },
      handler: ({ caller, query }, reply) =>
        readReport(services, reply, (db) =>
          list(contextOf(db, caller), query, todayFor(caller, services)),
        ),
    });
  }

  api.get('/attention', {
    config: { access: 'administer' },
    schema: { summary: 'Count what needs attention', response: { 200: attentionSummarySchema } },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) =>
        summariseAttention(contextOf(db, caller), todayFor(caller, services)),
      ),
  });

  addGroup('wrong-place', {
    summary: 'List assets seen in the wrong place',
    rowSchema: misplacedAssetSchema,
    list: listWrongPlace,
  });
  addGroup('missing', {
    summary: 'List assets that were not found or are long overdue',
    rowSchema: missingAssetSchema,
    list: listMissing,
  });
  addGroup('unconfirmed', {
    summary: 'List assets whose last scan had no good position',
    rowSchema: sightedAssetSchema,
    list: listUnconfirmed,
  });
  addGroup('never-scanned', {
    summary: 'List locations with assets that were never scanned',
    rowSchema: unscannedLocationSchema,
    list: listNeverScanned,
  });
  addGroup('non-working', {
    summary: 'List non-working assets',
    rowSchema: nonWorkingAssetSchema,
    list: listNonWorking,
  });
  addGroup('stopped-buying', {
    summary: 'List accounts that hold equipment and have stopped buying',
    rowSchema: accountToReviewSchema,
    list: (context, page, today) => listAccountsToReview(context, 'stoppedBuying', today, page),
  });
  addGroup('below-minimum', {
    summary: 'List accounts that buy less than their monthly minimum',
    rowSchema: accountToReviewSchema,
    list: (context, page, today) => listAccountsToReview(context, 'belowMinimum', today, page),
  });
  addGroup('ending-agreements', {
    summary: 'List accounts that hold assets under an agreement that has ended or soon will',
    rowSchema: endingAgreementSchema,
    list: (context, page, today) => listEndingAgreements(context, today, page),
  });
  addGroup('unknown-tags', {
    summary: 'List scanned codes that no asset has',
    rowSchema: unknownTagSchema,
    list: listUnknownTags,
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

  api.post('/attention/unknown-tags/dismiss', {
    config: { access: 'administer' },
    schema: { summary: 'Dismiss an unknown tag for good', body: tagDismissalSchema },
    handler: async ({ caller, body }, reply) => {
      await writeCompany(services, caller.member, (write) => dismissTag(write, body.code));
      return reply.status(204).send();
    },
  });
}

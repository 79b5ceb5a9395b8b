import { idParams } from '@tracking/domain/schemas/fields';
import {
  accountKpisPageSchema,
  accountKpisQuerySchema,
  accountKpisSchema,
  groupsInUseSchema,
  idlePageSchema,
  idleQuerySchema,
  kpisSchema,
} from '@tracking/domain/schemas/kpis';
import { modelFiguresSchema, modelQuerySchema } from '@tracking/domain/schemas/model-report';
import { pageOf } from '@tracking/domain/schemas/page';
import { trendsSchema } from '@tracking/domain/schemas/trends';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { getAccountKpis, listAccountKpis } from './account-kpis.ts';
import { getCompanyKpis } from './company-kpis.ts';
import { readTrends } from './daily-snapshots.ts';
import { readGroupsInUse } from './groups-in-use.ts';
import { listIdleAssets } from './idle-assets.ts';
import { rankModels } from './rank-models.ts';

export function reportRoutes(api: Api, services: Services): void {
  const { clock } = services;

  api.get('/kpis', {
    config: { access: 'viewReports' },
    schema: { summary: 'Read the dashboard’s figures', response: { 200: kpisSchema } },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) => getCompanyKpis(db, caller.company, clock.now())),
  });

  api.get('/kpis/trends', {
    config: { access: 'viewReports' },
    schema: { summary: 'Read the last year’s daily figures', response: { 200: trendsSchema } },
    handler: ({ caller }) => readTrends(services.db, caller.company, clock.now()),
  });

  api.get('/kpis/idle', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List idle assets',
      querystring: idleQuerySchema,
      response: { 200: idlePageSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listIdleAssets(db, caller.company, clock.now(), query)),
  });

  api.get('/kpis/models', {
    config: { access: 'serviceAssets' },
    schema: {
      summary: 'Rank makes and models by faults, days out of order and service cost',
      querystring: modelQuerySchema,
      response: { 200: pageOf(modelFiguresSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => rankModels(db, caller.company, clock.now(), query)),
  });

  api.get('/kpis/accounts', {
    config: { access: 'member' },
    schema: {
      summary: 'List accounts with their figures',
      querystring: accountKpisQuerySchema,
      response: { 200: accountKpisPageSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listAccountKpis(db, caller, clock.now(), query)),
  });

  api.get('/kpis/account-groups', {
    config: { access: 'seeRevenue' },
    schema: {
      summary: 'Tell which of the review’s groups of accounts the company has a use for',
      response: { 200: groupsInUseSchema },
    },
    handler: ({ caller }) => readGroupsInUse(services.db, caller.company.id),
  });

  api.get('/kpis/accounts/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Read an account’s figures',
      params: idParams,
      response: { 200: accountKpisSchema },
    },
    handler: ({ caller, params }, reply) =>
      readReport(services, reply, (db) => getAccountKpis(db, caller, clock.now(), params.id)),
  });
}

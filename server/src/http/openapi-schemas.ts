import type { SwaggerTransformObject } from '@fastify/swagger';
import { accountSchema } from '@tracking/domain/schemas/account';
import { assetSchema, assetWithStatusSchema } from '@tracking/domain/schemas/asset';
import { sightedAssetSchema } from '@tracking/domain/schemas/attention';
import { sentInviteSchema, sessionSchema } from '@tracking/domain/schemas/auth';
import { companySchema, settingsSchema } from '@tracking/domain/schemas/company';
import { errorSchema } from '@tracking/domain/schemas/error';
import { importSchema } from '@tracking/domain/schemas/import';
import { accountKpisSchema } from '@tracking/domain/schemas/kpis';
import { labelRunSchema } from '@tracking/domain/schemas/label';
import { locationSchema, namedLocationSchema } from '@tracking/domain/schemas/location';
import { memberSchema } from '@tracking/domain/schemas/member';
import { scanSchema } from '@tracking/domain/schemas/scan';
import { filingSchema } from '@tracking/domain/schemas/tax-filing';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import type { OpenAPIV3_1 } from 'openapi-types';
import { z } from 'zod';

/** Named here and not on the schemas, which the office and the phone also load. */
const COMPONENTS = {
  Account: accountSchema,
  AccountFigures: accountKpisSchema,
  Asset: assetWithStatusSchema,
  Company: companySchema,
  Error: errorSchema,
  Filing: filingSchema,
  Import: importSchema,
  Invite: sentInviteSchema,
  LabelRun: labelRunSchema,
  Location: namedLocationSchema,
  Member: memberSchema,
  Scan: scanSchema,
  Session: sessionSchema,
  Settings: settingsSchema,
  SightedAsset: sightedAssetSchema,
  SyncedAsset: assetSchema,
  SyncedLocation: locationSchema,
};

const schemaRegistry = z.registry<{ id?: string; description?: string }>();
for (const [id, schema] of Object.entries(COMPONENTS)) schemaRegistry.add(schema, { id });

export const noContent = z.null().register(schemaRegistry, { description: 'Done' });

const options = { schemaRegistry, zodToJsonConfig: { override: tidy } };

export const toJsonSchemas = createJsonSchemaTransform(options);

export function addComponents(bare: Parameters<SwaggerTransformObject>[0]): OpenAPIV3_1.Document {
  const document = createJsonSchemaTransformObject(options)(bare) as OpenAPIV3_1.Document;
  // The library makes a twin of each for requests, and ours are only ever replies.
  const replies = Object.entries(document.components?.schemas ?? {}).filter(
    ([name]) => name in COMPONENTS,
  );
  return {
    ...document,
    components: { ...document.components, schemas: Object.fromEntries(replies) },
  };
}

interface Conversion {
  zodSchema: z.core.$ZodType;
  jsonSchema: z.core.JSONSchema.BaseSchema;
}

function tidy({ zodSchema, jsonSchema }: Conversion): void {
  // A number or a flag in an address arrives as text. A caller wants to know what it is read as.
  if (zodSchema instanceof z.ZodPipe && !(zodSchema.out instanceof z.ZodTransform)) {
    delete jsonSchema.pattern;
    Object.assign(jsonSchema, z.toJSONSchema(zodSchema.out));
  }
  // zod spells out what a format or "integer" already says.
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

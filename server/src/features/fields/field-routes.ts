import {
  extraFieldEditSchema,
  extraFieldListSchema,
  extraFieldSchema,
  newExtraFieldSchema,
} from '@tracking/domain/schemas/extra-field';
import { idParams } from '@tracking/domain/schemas/fields';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { getField, listVisibleFields } from './read-fields.ts';
import { createField, deleteField, editField } from './save-field.ts';

export function fieldRoutes(api: Api, services: Services): void {
  api.get('/fields', {
    config: { access: 'member' },
    schema: { summary: 'List the extra fields', response: { 200: extraFieldListSchema } },
    handler: async ({ caller }) => ({ items: await listVisibleFields(services.db, caller.member) }),
  });

  api.get('/fields/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Read an extra field',
      params: idParams,
      response: { 200: extraFieldSchema },
    },
    handler: ({ caller, params }) =>
      getField({ db: services.db, companyId: caller.company.id }, params.id),
  });

  api.post('/fields', {
    config: { access: 'administer' },
    schema: {
      summary: 'Add an extra field to assets or accounts',
      body: newExtraFieldSchema,
      response: { 200: extraFieldSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const id = await createField(write, body);
        return getField(write, id);
      }),
  });

  api.put('/fields/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Edit an extra field',
      params: idParams,
      body: extraFieldEditSchema,
      response: { 200: extraFieldSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editField(write, params.id, body);
        return getField(write, params.id);
      }),
  });

  api.delete('/fields/:id', {
    config: { access: 'administer' },
    schema: { summary: 'Delete an extra field', params: idParams },
    handler: async ({ caller, params }, reply) => {
      await writeCompany(services, caller.member, (write) => deleteField(write, params.id));
      return reply.status(204).send();
    },
  });
}

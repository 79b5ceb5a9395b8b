import {
  categoryEditSchema,
  categoryListSchema,
  categorySchema,
} from '@tracking/domain/schemas/category';
import { idParams } from '@tracking/domain/schemas/fields';
import { mergeSchema } from '@tracking/domain/schemas/merge';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { getCategory, listCategories } from './read-categories.ts';
import { deleteCategory, editCategory, mergeCategory } from './save-category.ts';

export function categoryRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/categories', {
    config: { access: 'member' },
    schema: { summary: 'List the categories', response: { 200: categoryListSchema } },
    handler: async ({ caller }) => ({
      items: await listCategories({ db, companyId: caller.company.id }),
    }),
  });

  api.get('/categories/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a category', params: idParams, response: { 200: categorySchema } },
    handler: ({ caller, params }) => getCategory({ db, companyId: caller.company.id }, params.id),
  });

  api.put('/categories/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Edit a category',
      params: idParams,
      body: categoryEditSchema,
      response: { 200: categorySchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editCategory(write, params.id, body);
        return getCategory(write, params.id);
      }),
  });

  api.post('/categories/:id/merge', {
    config: { access: 'administer' },
    schema: {
      summary: 'Merge a category into another',
      params: idParams,
      body: mergeSchema,
      response: { 200: categorySchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await mergeCategory(write, params.id, body.intoId);
        return getCategory(write, body.intoId);
      }),
  });

  api.delete('/categories/:id', {
    config: { access: 'administer' },
    schema: { summary: 'Delete a category that no asset has', params: idParams },
    handler: async ({ caller, params }, reply) => {
      await writeCompany(services, caller.member, (write) => deleteCategory(write, params.id));
      return reply.status(204).send();
    },
  });
}

import { idParams } from '@tracking/domain/schemas/fields';
import { memberEditSchema, memberSchema } from '@tracking/domain/schemas/member';
import { pageOf, pageQuery } from '@tracking/domain/schemas/page';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { editMember } from './edit-member.ts';
import { listMembers } from './read-members.ts';

export function memberRoutes(api: Api, services: Services): void {
  api.get('/members', {
    config: { access: 'administer' },
    schema: { querystring: pageQuery, response: { 200: pageOf(memberSchema) } },
    handler: ({ caller, query }) => listMembers(services.db, caller.company.id, query),
  });

  api.put('/members/:id', {
    config: { access: 'administer' },
    schema: { params: idParams, body: memberEditSchema, response: { 200: memberSchema } },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, (write) => editMember(write, params.id, body)),
  });
}

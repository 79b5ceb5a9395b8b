import { idParams } from '@tracking/domain/schemas/fields';
import {
  listedMemberSchema,
  memberEditSchema,
  memberQuery,
  memberSchema,
} from '@tracking/domain/schemas/member';
import { pageOf } from '@tracking/domain/schemas/page';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { editMember } from './edit-member.ts';
import { listMembers } from './list-members.ts';

export function memberRoutes(api: Api, services: Services): void {
  api.get('/members', {
    config: { access: 'administer' },
    schema: {
      summary: 'List members',
      querystring: memberQuery,
      response: { 200: pageOf(listedMemberSchema) },
    },
    handler: ({ caller, query }) => listMembers(services, caller.company.id, query),
  });

  api.put('/members/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Edit or deactivate a member',
      params: idParams,
      body: memberEditSchema,
      response: { 200: memberSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, (write) => editMember(write, params.id, body)),
  });
}

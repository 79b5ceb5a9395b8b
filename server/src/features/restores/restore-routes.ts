import { restoreNoticeSchema } from '@tracking/domain/schemas/restore';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { dismissRestoreNotice, getRestoreNotice } from './restore-notice.ts';

export function restoreRoutes(api: Api, services: Services): void {
  api.get('/restore-notice', {
    config: { access: 'administer' },
    schema: {
      summary: 'Read your notice of the last restore',
      response: { 200: restoreNoticeSchema },
    },
    handler: ({ caller }) => getRestoreNotice(services.db, caller.member),
  });

  api.delete('/restore-notice', {
    config: { access: 'administer' },
    schema: { summary: 'Dismiss your notice of the last restore' },
    handler: async ({ caller }, reply) => {
      await writeCompany(services, caller.member, dismissRestoreNotice);
      return reply.status(204).send();
    },
  });
}

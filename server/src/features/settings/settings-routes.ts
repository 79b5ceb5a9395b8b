import { companyEditSchema, companySchema } from '@tracking/domain/schemas/company';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { editSettings } from './edit-settings.ts';

export function settingsRoutes(api: Api, services: Services): void {
  api.get('/settings', {
    config: { access: 'administer' },
    schema: { response: { 200: companySchema } },
    handler: ({ caller }) => caller.company,
  });

  api.put('/settings', {
    config: { access: 'administer' },
    schema: { body: companyEditSchema, response: { 200: companySchema } },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => editSettings(write, body)),
  });
}

import { faultMailChoiceSchema, faultMailSettingsSchema } from '@tracking/domain/schemas/service';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { getWantsFaultMail, setWantsFaultMail } from './recipients.ts';

export function faultMailRoutes(api: Api, services: Services): void {
  const hasMailServer = services.mailQueue !== null;

  api.get('/me/fault-mail', {
    config: { access: 'member' },
    schema: {
      summary: 'Read whether the caller gets a mail when a fault is reported',
      response: { 200: faultMailSettingsSchema },
    },
    handler: async ({ caller }) => {
      return { wantsFaultMail: await getWantsFaultMail(services.db, caller.member), hasMailServer };
    },
  });

  api.put('/me/fault-mail', {
    config: { access: 'member' },
    schema: {
      summary: 'Turn the caller’s mail about faults on or off',
      body: faultMailChoiceSchema,
      response: { 200: faultMailSettingsSchema },
    },
    handler: async ({ caller: { member }, body: { wantsFaultMail } }) => {
      await writeCompany(services, member, (write) =>
        setWantsFaultMail(write, member, wantsFaultMail),
      );
      return { wantsFaultMail, hasMailServer };
    },
  });
}

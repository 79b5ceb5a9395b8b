import { digestChoiceSchema, digestSettingsSchema } from '@tracking/domain/schemas/digest';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { getWantsDigest, setWantsDigest } from './recipients.ts';

export function digestRoutes(api: Api, services: Services): void {
  const hasMailServer = services.mailQueue !== null;

  api.get('/me/digest', {
    config: { access: 'administer' },
    schema: {
      summary: 'Read whether the caller gets the weekly digest',
      response: { 200: digestSettingsSchema },
    },
    handler: async ({ caller }) => {
      return { wantsDigest: await getWantsDigest(services.db, caller.member), hasMailServer };
    },
  });

  api.put('/me/digest', {
    config: { access: 'administer' },
    schema: {
      summary: 'Turn the caller’s weekly digest on or off',
      body: digestChoiceSchema,
      response: { 200: digestSettingsSchema },
    },
    handler: async ({ caller: { member }, body: { wantsDigest } }) => {
      await writeCompany(services, member, (write) => setWantsDigest(write, member, wantsDigest));
      return { wantsDigest, hasMailServer };
    },
  });
}

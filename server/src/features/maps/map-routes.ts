import { mapSettingsSchema } from '@tracking/domain/schemas/map';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';

export function mapRoutes(api: Api, { config }: Services): void {
  api.get('/map/settings', {
    config: { access: 'member' },
    schema: { response: { 200: mapSettingsSchema } },
    handler: () => ({ mapboxToken: config.mapboxToken }),
  });
}

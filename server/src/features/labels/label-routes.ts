import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';

export function labelRoutes(api: Api, services: Services): void {
  void [api, services];
}

import { AxiosError, type AxiosAdapter } from 'axios';
import type { Network } from '../../src/phone/device/device.ts';
import type { World } from './world.ts';

export function standInNetwork(world: World, transport: AxiosAdapter): Network {
  return {
    async transport(request) {
      if (world.getState().isOnline) return transport(request);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    },
    watch(listener) {
      listener(world.getState().isOnline);
      return world.subscribe((now, before) => {
        if (now.isOnline !== before.isOnline) listener(now.isOnline);
      });
    },
  };
}

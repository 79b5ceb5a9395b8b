import axios from 'axios';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from '../device/device.ts';
import { isOnline } from './readings.ts';

export const network: Network = {
  transport: axios.getAdapter('xhr'),
  watch(listener) {
    void getNetworkStateAsync().then((state) => listener(isOnline(state)));
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

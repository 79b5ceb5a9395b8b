import { createContext, use } from 'react';
import type { Device } from './device.ts';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null) throw new Error('useDevice needs a PhoneApp above it.');
  return device;
}

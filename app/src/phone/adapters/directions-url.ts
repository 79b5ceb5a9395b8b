import { pointOf } from '@tracking/domain/distance';
import type { Destination } from '../device/device.ts';

/** Web addresses, which open the map app where there is one and the browser where there is not. */
export function directionsUrl(destination: Destination, platform: string): string {
  const pin = pointOf(destination);
  const place = pin ? `${pin.lat},${pin.lng}` : (destination.address ?? destination.name);
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${encodeURIComponent(place)}`
    : `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}`;
}

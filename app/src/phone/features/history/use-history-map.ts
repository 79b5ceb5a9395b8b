import { useQuery } from '@tanstack/react-query';
import { mapSettingsSchema } from '@tracking/domain/schemas/map';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { pinsOf, staticMapUrl, type Pin } from './static-map.ts';
import type { History } from './use-history.ts';

export const MAP_ASPECT_RATIO = 3 / 2;
const WIDEST_MAP = 640;

export interface HistoryMapImage {
  url: string;
  pins: Pin[];
  onError: () => void;
}

/** Null with no token, no connection, no position to show, or an image that failed. */
export function useHistoryMap(history: History): HistoryMapImage | null {
  const { api } = useSession();
  const isOnline = useSessionState((state) => state.isOnline);
  const width = Math.min(useWindowDimensions().width, WIDEST_MAP);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { data: settings } = useQuery({
    queryKey: ['map-settings'],
    queryFn: async () => mapSettingsSchema.parse((await api.get<unknown>('/map/settings')).data),
    enabled: isOnline,
  });
  // Mapbox charges for each image, so wait for the server's scans before asking for one.
  if (!settings?.mapboxToken || !history.hasServerPage) return null;

  const pins = pinsOf(history.entries);
  const url = staticMapUrl(pins, { width, height: width / MAP_ASPECT_RATIO }, settings.mapboxToken);
  if (url === null || url === failedUrl) return null;
  return { url, pins, onError: () => setFailedUrl(url) };
}

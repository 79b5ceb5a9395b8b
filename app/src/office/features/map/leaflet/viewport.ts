import { useDebouncedCallback } from '@mantine/hooks';
import type { Point } from '@tracking/domain/distance';
import { latLngBounds, type Map } from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { pointAt, useMap, useMapEvent } from './leaflet-map.tsx';

const STREET_ZOOM = 16;
const REST_MS = 200;

/** Where the map looks, as `lat,lng,zoom`. */
export function viewportOf(map: Map): string {
  const { lat, lng } = pointAt(map.getCenter());
  return [lat.toFixed(6), lng.toFixed(6), Math.round(map.getZoom())].join();
}

/** Takes the map to `viewport`, and tells where it has come to rest after each move. */
export function useViewport(
  viewport: string | undefined,
  onRest: (viewport: string) => void,
): void {
  const map = useMap();
  const lastTold = useRef<string>(undefined);

  const tell = useDebouncedCallback(() => {
    lastTold.current = viewportOf(map);
    onRest(lastTold.current);
  }, REST_MS);
  useMapEvent('movestart', () => tell.cancel());
  useMapEvent('moveend', tell);

  useEffect(() => {
    // Its own word, coming back late, must not pull the map away from a newer move.
    if (viewport === undefined || viewport === lastTold.current) return;
    const [lat = 0, lng = 0, zoom] = viewport.split(',').map(Number);
    map.setView([lat, lng], zoom, { animate: false });
  }, [map, viewport]);
}

/** Brings the points into view once, when it is mounted. */
export function Frame({ points }: { points: Point[] }): null {
  const map = useMap();
  const [bounds] = useState(() => latLngBounds(points));
  useEffect(() => {
    map.fitBounds(bounds, { padding: [40, 40], maxZoom: STREET_ZOOM, animate: false });
  }, [map, bounds]);
  return null;
}

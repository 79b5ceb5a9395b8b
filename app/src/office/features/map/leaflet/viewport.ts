import { useDebouncedCallback } from '@mantine/hooks';
import type { Point } from '@tracking/domain/distance';
import { latLngBounds, type Map } from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { pointAt, useMap, useMapEvent } from './leaflet-map.tsx';

const STREET_ZOOM = 16;
const REST_MS = 200;

/** The map's centre and zoom, as `lat,lng,zoom`. */
export function viewportOf(map: Map): string {
  const { lat, lng } = pointAt(map.getCenter());
  return [lat.toFixed(6), lng.toFixed(6), Math.round(map.getZoom())].join();
}

/** Moves the map to `viewport`, and calls `onRest` when the user stops moving it. */
export function useViewport(
  viewport: string | undefined,
  onRest: (viewport: string) => void,
): void {
  const map = useMap();
  const lastReported = useRef<string>(undefined);

  const report = useDebouncedCallback(() => {
    lastReported.current = viewportOf(map);
    onRest(lastReported.current);
  }, REST_MS);
  useMapEvent('movestart', () => report.cancel());
  useMapEvent('moveend', report);

  useEffect(() => {
    // Ignore a viewport that this hook reported itself: the map may have moved on since.
    if (viewport === undefined || viewport === lastReported.current) return;
    const [lat = 0, lng = 0, zoom] = viewport.split(',').map(Number);
    map.setView([lat, lng], zoom, { animate: false });
  }, [map, viewport]);
}

/** Brings the points into view once, when it is mounted. */
export function FitBounds({ points }: { points: Point[] }): null {
  const map = useMap();
  const [bounds] = useState(() => latLngBounds(points));
  useEffect(() => {
    map.fitBounds(bounds, { padding: [40, 40], maxZoom: STREET_ZOOM, animate: false });
  }, [map, bounds]);
  return null;
}

import type { LatLngBounds } from 'leaflet';
import { useState } from 'react';
import { useMap, useMapEvent } from './leaflet-map.tsx';

export function useAreaInView(): { bounds: LatLngBounds; zoom: number } {
  const map = useMap();
  const [area, setArea] = useState({ bounds: map.getBounds(), zoom: map.getZoom() });
  useMapEvent('moveend', () => setArea({ bounds: map.getBounds(), zoom: map.getZoom() }));
  return area;
}

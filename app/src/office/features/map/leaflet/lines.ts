import type { Point } from '@tracking/domain/distance';
import { polyline } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from './leaflet-map.tsx';

interface LinesProps {
  lines: [Point, Point][];
  className: string | undefined;
}

/** Drawn as one shape, so that thousands cost little more than one. */
export function Lines({ lines, className }: LinesProps): null {
  const map = useMap();
  useEffect(() => {
    const shape = polyline(lines, { className, interactive: false }).addTo(map);
    return () => void shape.remove();
  }, [map, lines, className]);
  return null;
}

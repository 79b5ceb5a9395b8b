import type { Point } from '@tracking/domain/distance';
import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import classes from './leaflet-map.module.css';
import { pointAt, useMap } from './leaflet-map.tsx';

// Leaflet adds a marker's y position to its z-index, so a level must exceed any screen height.
const Z_INDEX_PER_LEVEL = 10_000;

interface MarkerProps {
  point: Point;
  /** A marker of a higher level lies on top. */
  level: number;
  onClick?: () => void;
  /** Called on a drop. The marker stays there only if `point` is updated to match. */
  onDrag?: (point: Point) => void;
  children: ReactNode;
}

export function Marker({
  point: { lat, lng },
  level,
  onClick,
  onDrag,
  children,
}: MarkerProps): ReactNode {
  const map = useMap();
  const content = useRef<HTMLDivElement>(null);
  const click = useEffectEvent(() => onClick?.());
  const drop = useEffectEvent((point: Point) => onDrag?.(point));
  const draggable = onDrag !== undefined;

  useEffect(() => {
    if (content.current === null) return;
    const marker = createMarker([lat, lng], {
      icon: divIcon({ html: content.current, className: classes.marker, iconSize: [0, 0] }),
      zIndexOffset: level * Z_INDEX_PER_LEVEL,
      draggable,
      // The button inside takes the focus.
      keyboard: false,
    });
    marker.on('click', () => click());
    marker.on('dragend', () => {
      drop(pointAt(marker.getLatLng()));
      marker.setLatLng([lat, lng]);
    });
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng, level, draggable]);

  // Leaflet takes the inner element, and React removes only the outer one. Portals would be slow:
  // React adds all its event listeners to each, and every zoom makes hundreds of markers.
  return (
    <div hidden>
      <div ref={content}>{children}</div>
    </div>
  );
}

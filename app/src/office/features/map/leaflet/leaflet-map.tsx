import 'leaflet/dist/leaflet.css';
import type { Point } from '@tracking/domain/distance';
import { control, map as createMap, type LatLng, type LeafletMouseEvent, type Map } from 'leaflet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { useIdentity } from '../../../store/use-identity.ts';
import classes from './leaflet-map.module.css';

export const MAX_ZOOM = 18;

const MapContext = createContext<Map | null>(null);

interface LeafletMapProps {
  label: string;
  /** Stands next to the map, and may use it. */
  beside: ReactNode;
  children: ReactNode;
}

/** Leaflet only pans and zooms. React renders all text, so a name is never parsed as HTML. */
export function LeafletMap({ label, beside, children }: LeafletMapProps): ReactNode {
  const [map, setMap] = useState<Map | null>(null);

  const attach = useCallback((element: HTMLDivElement) => {
    const created = mapIn(element);
    // Leaflet by itself notices only the window's size.
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(element);
    let isZooming = false;
    created.on({ zoomstart: () => (isZooming = true), zoomend: () => (isZooming = false) });
    setMap(created);

    return () => {
      resizes.disconnect();
      // Leaflet throws if a zoom animation ends after the map is removed.
      if (isZooming) created.once('moveend', () => created.remove());
      else created.remove();
    };
  }, []);

  return (
    <MapContext value={map}>
      <div className={classes.layout}>
        <div className={classes.frame}>
          <div ref={attach} role="region" aria-label={label} className={classes.ground} />
          {map && <ScaleBar />}
          {map && children}
        </div>
        <div className={classes.beside}>{map && beside}</div>
      </div>
    </MapContext>
  );
}

function mapIn(element: HTMLElement): Map {
  const mayAnimate = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = createMap(element, {
    center: [20, 0],
    zoom: 2,
    minZoom: 1,
    maxZoom: MAX_ZOOM,
    worldCopyJump: true,
    zoomAnimation: mayAnimate,
    fadeAnimation: mayAnimate,
    zoomControl: false,
    attributionControl: false,
  });
  control.zoom({ position: 'bottomright' }).addTo(map);
  return map;
}

function ScaleBar(): null {
  const map = useMap();
  const isInMiles = useIdentity().company.distanceUnit === 'mi';

  useEffect(() => {
    const bar = control.scale({ imperial: isInMiles, metric: !isInMiles, maxWidth: 80 }).addTo(map);
    return () => void bar.remove();
  }, [map, isInMiles]);
  return null;
}

export function useMap(): Map {
  const map = use(MapContext);
  if (map === null) throw new Error('This belongs inside a LeafletMap.');
  return map;
}

export function useMapEvent(type: 'movestart' | 'moveend', handler: () => void): void {
  const map = useMap();
  const handle = useEffectEvent(handler);
  // A layout effect, so that it already listens when another part's effect first moves the map.
  useLayoutEffect(() => {
    const listener = (): void => handle();
    map.on(type, listener);
    return () => void map.off(type, listener);
  }, [map, type]);
}

/** A click on the map itself, and not on a marker or a pop-up. */
export function useMapClick(handler: (point: Point) => void): void {
  const map = useMap();
  const handle = useEffectEvent(handler);
  useEffect(() => {
    function listener({ latlng, originalEvent: { target } }: LeafletMouseEvent): void {
      // Leaflet reports a click on a button that closed its own pop-up as a click on the map.
      if (target instanceof Node && target.isConnected) handle(pointAt(latlng));
    }
    map.on('click', listener);
    return () => void map.off('click', listener);
  }, [map]);
}

/** The world repeats sideways, so Leaflet's longitudes run on past 180. */
export function pointAt(position: LatLng): Point {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

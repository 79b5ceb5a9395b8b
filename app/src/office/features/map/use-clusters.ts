import type { Point } from '@tracking/domain/distance';
import type { LatLngBounds } from 'leaflet';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { MAX_ZOOM } from './leaflet/leaflet-map.tsx';
import { useAreaInView } from './leaflet/use-area-in-view.ts';

// Wide enough that the names under two pins do not overlap.
const CLUSTER_RADIUS_PX = 104;
const WORLD_AT_ZOOM_0_PX = 256;

export interface MapItem extends Point {
  id: string;
}

export interface Cluster<Item> {
  key: string;
  point: Point;
  items: Item[];
  /** The zoom at which it comes apart. Null for one item, and for several on one spot. */
  splitsAt: number | null;
}

type Index<Item> = Supercluster<{ item: Item }, object>;

/** The items in view, grouped so that the page holds a few hundred marks however many there are. */
export function useClusters<Item extends MapItem>(items: Item[]): Cluster<Item>[] {
  const inView = useAreaInView();
  const index = useMemo(() => indexOf(items), [items]);
  return useMemo(() => clustersIn(index, inView.bounds.pad(0.1), inView.zoom), [index, inView]);
}

function indexOf<Item extends MapItem>(items: Item[]): Index<Item> {
  const index: Index<Item> = new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: WORLD_AT_ZOOM_0_PX,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );
}

function clustersIn<Item extends MapItem>(
  index: Index<Item>,
  area: LatLngBounds,
  zoom: number,
): Cluster<Item>[] {
  const features = index.getClusters(
    [area.getWest(), area.getSouth(), area.getEast(), area.getNorth()],
    zoom,
  );

  return features.map(({ geometry, properties }) => {
    if ('item' in properties) {
      const { item } = properties;
      return { key: item.id, point: item, items: [item], splitsAt: null };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const splitsAt = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      key: String(properties.cluster_id),
      point: { lat, lng },
      items: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
      splitsAt: splitsAt > MAX_ZOOM ? null : splitsAt,
    };
  });
}

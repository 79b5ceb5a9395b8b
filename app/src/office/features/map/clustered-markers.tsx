import { Anchor, Stack, Text } from '@mantine/core';
import type { Point } from '@tracking/domain/distance';
import { useState, type ReactNode } from 'react';
import { useMap } from './leaflet/leaflet-map.tsx';
import { Marker } from './leaflet/marker.tsx';
import { Popup } from './leaflet/popup.tsx';
import { useClusters, type Cluster, type MapItem } from './use-clusters.ts';

interface ClusteredMarkersProps<Item> {
  items: Item[];
  level: number;
  nameOf: (item: Item) => string;
  /** The button that stands for one item, or for several that are close together. */
  buttonOf: (items: Item[]) => ReactNode;
  onChoose: (item: Item) => void;
  /** Lets an item that stands alone be dragged. */
  onDrag?: (id: string, point: Point) => void;
}

/** A cluster zooms in when pressed, or lists its items if no zoom would part them. */
export function ClusteredMarkers<Item extends MapItem>({
  items,
  level,
  nameOf,
  buttonOf,
  onChoose,
  onDrag,
}: ClusteredMarkersProps<Item>): ReactNode {
  const map = useMap();
  const clusters = useClusters(items);
  const [listed, setListed] = useState<Cluster<Item> | null>(null);

  function choose(item: Item): void {
    setListed(null);
    onChoose(item);
  }

  function open(cluster: Cluster<Item>): void {
    if (cluster.splitsAt === null) return setListed(cluster);
    // The pressed button is about to go, and would take the focus with it.
    map.getContainer().focus();
    map.setView(cluster.point, cluster.splitsAt);
  }

  return (
    <>
      {clusters.map((cluster) => {
        const only = cluster.items.length === 1 ? cluster.items[0] : undefined;
        return (
          <Marker
            key={cluster.key}
            point={cluster.point}
            level={level}
            onClick={() => (only ? choose(only) : open(cluster))}
            onDrag={only && onDrag ? (point) => onDrag(only.id, point) : undefined}
          >
            {buttonOf(cluster.items)}
          </Marker>
        );
      })}
      {listed && (
        <Popup point={listed.point} label="On this spot" onClose={() => setListed(null)}>
          <Text fw={600}>{listed.items.length.toLocaleString()} on this spot</Text>
          <Stack gap={0} mah={220} style={{ overflowY: 'auto' }}>
            {listed.items.map((item) => (
              <Anchor
                key={item.id}
                component="button"
                size="sm"
                ta="start"
                py="xs"
                onClick={() => choose(item)}
              >
                {nameOf(item)}
              </Anchor>
            ))}
          </Stack>
        </Popup>
      )}
    </>
  );
}

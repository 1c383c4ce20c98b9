import { useMemo, useState } from 'react';

import type { Point } from '@/utils/geometry';

import { MAX_ZOOM } from './camera';
import { clusterItems, type Cluster, type ComputeFootprint } from './clustering';
import { projectCoordinates } from './projection';
import type { MapMarker } from './types';

interface ClusterLayerOptions<Item> {
  items: readonly Item[];
  zoom: number;
  computeFootprint: ComputeFootprint<Item>;
  selectedId: string | null | undefined;
  onSelect: ((id: string) => void) | undefined;
  onZoomToPoints: (points: Point[]) => void;
}

interface ClusterLayer<Item> {
  clusters: Cluster<Item>[];
  /** The members of the pressed cluster, until an item outside it is selected. */
  chooserItems: Item[];
  pressCluster: (cluster: Cluster<Item>) => void;
  closeChooser: () => void;
}

/** Clusters one layer. A press selects a single item, zooms into a cluster, or opens the chooser. */
export function useClusterLayer<Item extends MapMarker>({
  items,
  zoom,
  computeFootprint,
  selectedId,
  onSelect,
  onZoomToPoints,
}: ClusterLayerOptions<Item>): ClusterLayer<Item> {
  const [chooserIds, setChooserIds] = useState<string[]>([]);
  const clusters = useMemo(
    () => clusterItems(items, zoom, computeFootprint, selectedId),
    [items, zoom, computeFootprint, selectedId],
  );

  function pressCluster(cluster: Cluster<Item>): void {
    if (clusterItems(cluster.items, MAX_ZOOM, computeFootprint).length > 1) {
      onZoomToPoints(cluster.items.map(projectCoordinates));
    } else {
      setChooserIds(cluster.items.map((item) => item.id));
      onSelect?.(cluster.seed.id);
    }
  }

  const isChooserOpen = !selectedId || chooserIds.includes(selectedId);
  return {
    clusters,
    chooserItems: isChooserOpen ? items.filter((item) => chooserIds.includes(item.id)) : [],
    pressCluster,
    closeChooser: () => setChooserIds([]),
  };
}

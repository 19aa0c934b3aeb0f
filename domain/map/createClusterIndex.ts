import Supercluster from 'supercluster';

import type { Viewport } from '@/types/map';
import type { Position } from '@/types/measures';

import type { CatchPin } from './catchPins';
import { padBounds } from './viewport';

const CLUSTER_RADIUS_PX = 60;
/** Markers just outside the view are drawn too, so that they are there during a pan. */
const OVERSCAN_FRACTION = 0.25;

/** One catch, or several that lie too close together to tap apart. */
export interface CatchCluster {
  id: string;
  position: Position;
  catchCount: number;
  /** The zoom at which it splits, or `null` if it never does. */
  getExpansionZoom(): number | null;
  listCatchIds(): string[];
}

/** Indexes `pins` once. Returns a function that lists the clusters in a viewport. */
export function createClusterIndex(pins: readonly CatchPin[], maxZoom: number) {
  const index = new Supercluster<CatchPin>({ radius: CLUSTER_RADIUS_PX, extent: 256, maxZoom });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );

  return function listClusters({ bounds, zoom }: Viewport): CatchCluster[] {
    const { west, south, east, north } = padBounds(bounds, OVERSCAN_FRACTION);
    const features = index.getClusters(
      [west, south, east, north],
      Math.min(Math.round(zoom), maxZoom),
    );
    return features.map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const position = { lat, lon };
      if (!('cluster' in properties)) {
        const { id } = properties;
        return {
          id,
          position,
          catchCount: 1,
          getExpansionZoom: () => null,
          listCatchIds: () => [id],
        };
      }
      const { cluster_id: clusterId, point_count: catchCount } = properties;
      return {
        id: `${lat}:${lon}:${catchCount}`,
        position,
        catchCount,
        getExpansionZoom() {
          const expansionZoom = index.getClusterExpansionZoom(clusterId);
          return expansionZoom <= maxZoom ? expansionZoom : null;
        },
        listCatchIds: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.id),
      };
    });
  };
}

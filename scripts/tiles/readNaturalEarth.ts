import { join } from 'node:path';

import type { Feature, FeatureCollection } from 'geojson';
import { read } from 'shapefile';

export interface NaturalEarth {
  /** The ocean, the Caspian Sea, lakes and reservoirs. */
  water: FeatureCollection;
  rivers: FeatureCollection;
  borders: FeatureCollection;
  towns: FeatureCollection;
}

export async function readNaturalEarth(directory: string): Promise<NaturalEarth> {
  const readLayer = (name: string) => read(join(directory, `ne_10m_${name}.shp`));
  return {
    water: await readLayer('ocean'),
    rivers: await readLayer('rivers_lake_centerlines'),
    borders: await readLayer('admin_0_boundary_lines_land'),
    towns: await readLayer('populated_places_simple'),
  };
}

export function listRings({ geometry }: Feature): number[][][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry.type === 'Polygon' ? geometry.coordinates : [];
}

/** The connected ocean is the polygon with the most islands. It excludes the Caspian Sea. */
export function findWorldOcean({ water }: NaturalEarth): Feature {
  return water.features.reduce((largest, feature) =>
    listRings(feature).length > listRings(largest).length ? feature : largest,
  );
}

import type { Feature } from 'geojson';

import type { TownLabel } from '@/types/map';
import { roundTo } from '@/utils/maths';

import type { NaturalEarth } from './readNaturalEarth';

/** Rejects the few names in which the source has lost a letter to its code page. */
const INTACT_NAME = /^[\p{Script=Latin}\d .,'()/-]+$/u;

function createTownLabel({ geometry, properties }: Feature): TownLabel[] {
  if (geometry.type !== 'Point' || !INTACT_NAME.test(properties?.name ?? '')) return [];
  const [lon = 0, lat = 0] = geometry.coordinates.map((degrees) => roundTo(degrees, 3));
  // `scalerank` runs from 0 for the largest cities to 10 for the smallest towns.
  const minZoom = roundTo(3 + properties?.scalerank * 0.4, 1);
  return [{ name: properties?.name, lat, lon, minZoom }];
}

/** Most important first, which is the order in which the app places them. */
export function listTownLabels({ towns }: NaturalEarth): TownLabel[] {
  return towns.features.flatMap(createTownLabel).sort((a, b) => a.minZoom - b.minZoom);
}

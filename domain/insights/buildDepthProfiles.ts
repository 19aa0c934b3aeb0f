import type { FishGuide } from '@/types/fishGuide';
import type { AnalysisCatch, AnalysisLog } from '@/types/insights';
import { SEASONS, type LocalDate, type Season, type Span } from '@/types/measures';
import type { Species } from '@/types/species';
import type { WaterKind } from '@/types/water';
import { addDays, startOfDay } from '@/utils/localTime';
import { lerp } from '@/utils/maths';
import { forEachWithProgress, type ReportProgress } from '@/utils/progress';

import { depthRangeAt } from '../bite/depthRangeAt';
import type { ZonedPosition } from '../sky/localDay';
import { seasonOf } from '../sky/season';
import { sunAt, sunDay } from '../sky/sun';

/** More points than this hide the band. */
const MAX_POINT_COUNT = 40;
const BAND_SEGMENT_COUNT = 16;

/** `dayFraction` is 0 at first light and 1 at dark. */
export interface DepthProfile {
  season: Season;
  water: WaterKind;
  /** First light and dark on the reference day, which is that of the latest catch. */
  daylight: Span;
  timeZone: string;
  /** Empty if the guide has no depths for the species in `water`. */
  band: { dayFraction: number; depthM: Span }[];
  points: { dayFraction: number; depthM: number }[];
  afterDarkCount: number;
}

export interface PlaceAndDate {
  place: ZonedPosition;
  date: LocalDate;
  water: WaterKind;
}

type DepthSample = PlaceAndDate & Pick<AnalysisCatch, 'caughtAt'> & { depthM: number };
type DepthSpecies = Pick<Species, 'id' | 'model' | 'waters'> & Pick<FishGuide, 'haunts'>;

/** Returns the whole local day where there is no night, or no light. */
function getDaylightSpan({ place, date }: PlaceAndDate): Span {
  const { firstLight, lastLight } = sunDay(place, date);
  if (firstLight !== null && lastLight !== null && firstLight < lastLight) {
    return [firstLight, lastLight];
  }
  return [startOfDay(date, place.timeZone), startOfDay(addDays(date, 1), place.timeZone)];
}

function buildProfile(
  species: DepthSpecies,
  reference: PlaceAndDate,
  samples: readonly DepthSample[],
): DepthProfile {
  const { place, date, water } = reference;
  const season = seasonOf(date, place.lat);
  const daylight = getDaylightSpan(reference);
  const haunt = species.haunts[water]?.[season];
  const band = haunt
    ? Array.from({ length: BAND_SEGMENT_COUNT + 1 }, (_, index) => {
        const dayFraction = index / BAND_SEGMENT_COUNT;
        const { altitudeDeg } = sunAt(place, lerp(...daylight, dayFraction));
        return { dayFraction, depthM: depthRangeAt(haunt.depthM, species.model, altitudeDeg) };
      })
    : [];
  const points = samples
    .map((sample) => {
      const [firstLight, dark] = getDaylightSpan(sample);
      const dayFraction = (sample.caughtAt - firstLight) / (dark - firstLight);
      return { dayFraction, depthM: sample.depthM };
    })
    .filter(({ dayFraction }) => dayFraction >= 0 && dayFraction <= 1);
  const afterDarkCount = samples.length - points.length;
  return { season, water, daylight, timeZone: place.timeZone, band, points, afterDarkCount };
}

/**
 * Returns a profile for each season with a catch of `species` that has a depth, time and place, in
 * the kind of water with most such catches. Without any, returns the band alone for
 * `defaultReference`.
 */
export async function buildDepthProfiles(
  { catches, spots }: Pick<AnalysisLog, 'catches' | 'spots'>,
  species: DepthSpecies,
  defaultReference: PlaceAndDate | null,
  reportProgress: ReportProgress,
): Promise<DepthProfile[]> {
  const spotsById = new Map(spots.map((spot) => [spot.id, spot]));
  const groups: { season: Season; water: WaterKind; samples: DepthSample[] }[] = [];
  await forEachWithProgress(catches, reportProgress, (record) => {
    const { speciesId, spotId, depthM, caughtAt, timeZone, localDate: date } = record;
    const spot = spotId === null ? undefined : spotsById.get(spotId);
    const position = record.position ?? spot;
    if (speciesId !== species.id || depthM === null || !position || record.isTimeUnknown) return;
    const water = spot?.water ?? species.waters[0];
    const season = seasonOf(date, position.lat);
    const place = { lat: position.lat, lon: position.lon, timeZone };
    const sample = { place, date, water, caughtAt, depthM };
    const group = groups.find((other) => other.season === season && other.water === water);
    if (group) group.samples.push(sample);
    else groups.push({ season, water, samples: [sample] });
  });
  if (groups.length === 0) {
    return defaultReference ? [buildProfile(species, defaultReference, [])] : [];
  }

  groups.sort((a, b) => b.samples.length - a.samples.length);
  const profiles: DepthProfile[] = [];
  for (const [index, season] of SEASONS.entries()) {
    await reportProgress(index / SEASONS.length);
    const samples = groups.find((group) => group.season === season)?.samples ?? [];
    const latest = samples.at(-1);
    if (latest) profiles.push(buildProfile(species, latest, samples.slice(-MAX_POINT_COUNT)));
  }
  return profiles;
}

import type { TFunction } from 'i18next';

import { SPECIES } from '@/data/species';
import type { Db } from '@/db/openDb';
import { listRecords } from '@/db/readRecords';
import type { TableName } from '@/db/schema';
import { findActiveTrip } from '@/db/trips';
import { surveySite, type Site } from '@/domain/bite/site';
import { findChosenSpot } from '@/domain/spots/findChosenSpot';
import type { Forecast } from '@/types/forecast';
import type { FishId } from '@/types/guideIds';
import type { Instant } from '@/types/measures';
import type { Licence, Spot, Trip } from '@/types/records';
import type { Species } from '@/types/species';
import type { WaterMode } from '@/types/water';
import { localDateOf } from '@/utils/localTime';

import type { Format } from '../createFormat';
import { getIdleDeadline } from '../log/sessions';
import { outlookFor, type Outlook } from '../outlookFor';
import { FORECAST_TABLES, readSpotForecast } from '../readSpotForecast';

/** The tables that `readDeviceData` reads. */
export const DEVICE_DATA_TABLES: readonly TableName[] = [
  'spots',
  ...FORECAST_TABLES,
  'trips',
  'catches',
  'session_confirmations',
  'licences',
];

export interface Localization {
  t: TFunction;
  format: Format;
}

/** The settings that determine what Home shows. */
export interface HomeSelection {
  mode: WaterMode;
  spotIds: Record<WaterMode, string | null>;
  targets: Record<WaterMode, FishId>;
  isPro: boolean;
}

export interface ScoredSpot extends Outlook {
  spot: Spot;
  target: Species;
  forecast: Forecast | null;
  site: Site;
}

export interface RunningSession {
  trip: Trip;
  idleDeadline: Instant;
  scoredSpot: ScoredSpot | null;
}

/** The input of the widget, the lock screen and notifications. */
export interface DeviceData {
  home: ScoredSpot | null;
  session: RunningSession | null;
  licences: Licence[];
}

/** Returns Home's spot and the running session with its spot. */
export async function readCurrentSpots(db: Db, { mode, spotIds }: HomeSelection) {
  const [spots, trip] = await Promise.all([listRecords(db, 'spots'), findActiveTrip(db)]);
  return {
    homeSpot: findChosenSpot(spots, mode, spotIds[mode]),
    sessionSpot: spots.find(({ id }) => id === trip?.spotId) ?? null,
    trip,
  };
}

async function scoreSpot(db: Db, spot: Spot, targetId: FishId, isPro: boolean) {
  const target = SPECIES[targetId];
  const forecast = await readSpotForecast(db, spot);
  const site = surveySite(spot, forecast, localDateOf(db.clock.now(), spot.timeZone));
  return { spot, target, forecast, site, ...outlookFor(site, target, isPro) };
}

export async function readDeviceData(db: Db, selection: HomeSelection): Promise<DeviceData> {
  const { mode, targets, isPro } = selection;
  const { homeSpot, sessionSpot, trip } = await readCurrentSpots(db, selection);
  const licences = await listRecords(db, 'licences');
  const home = homeSpot && (await scoreSpot(db, homeSpot, targets[mode], isPro));
  if (!trip) return { home, session: null, licences };

  const targetId = trip.targetSpeciesId ?? targets[mode];
  const isSameAsHome = sessionSpot === homeSpot && targetId === targets[mode];
  const scoredSpot = isSameAsHome
    ? home
    : sessionSpot && (await scoreSpot(db, sessionSpot, targetId, isPro));
  const idleDeadline = await getIdleDeadline(db, trip);
  return { home, session: { trip, idleDeadline, scoredSpot }, licences };
}

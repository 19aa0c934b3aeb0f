import type { JurisdictionId } from './jurisdiction';
import type { Names } from './language';
import type { Position } from './measures';
import type { WaterKind } from './water';

// Ids are stored in trip plans, so a released id never changes.
// prettier-ignore
export const REGION_IDS = [
  'vanern', 'morrum', 'swedish-lapland', 'stockholm-archipelago', 'bohuslan',
  'mjosa', 'gaula', 'oslofjord', 'hitra', 'lofoten', 'finnmark-coast',
  'silkeborg-lakes', 'skjern', 'funen', 'oresund',
  'saimaa', 'archipelago-sea',
  'ijsselmeer', 'frisian-lakes', 'waal-and-meuse', 'zeeland', 'holland-coast',
  'ardennes', 'belgian-coast',
  'mecklenburg-lakes', 'bavarian-lakes', 'lower-rhine', 'rugen', 'fehmarn', 'german-bight',
  'loire', 'savoy-lakes', 'brittany', 'arcachon', 'gulf-of-lion',
  'norfolk-broads', 'lake-district', 'trent', 'wye', 'cornwall', 'bristol-channel', 'yorkshire-coast',
  'loch-lomond', 'spey', 'shetland',
  'corrib', 'shannon', 'cork-coast',
  'minnesota-lakes', 'lake-erie', 'okeechobee', 'montana-rivers', 'cape-cod', 'chesapeake', 'louisiana-coast',
  'lake-of-the-woods', 'miramichi', 'nova-scotia',
] as const;
export type RegionId = (typeof REGION_IDS)[number];

/** A well-known fishing area. Its forecast is that of one representative point on the water. */
export interface Region extends Position {
  id: RegionId;
  names: Names;
  jurisdictionId: JurisdictionId;
  water: WaterKind;
  timeZone: string;
}

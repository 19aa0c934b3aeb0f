import { JURISDICTIONS } from '@/data/jurisdictions';
import { JURISDICTION_IDS, type JurisdictionId } from '@/types/jurisdiction';
import type { Position } from '@/types/measures';

/** Works offline. Resolves to `null` in any other country, and far from land. */
export async function findJurisdiction({ lat, lon }: Position): Promise<JurisdictionId | null> {
  // The border data is 600 kB, so it is loaded on first use.
  const { featuresContaining } = await import('@rapideditor/country-coder');
  const containingIds = featuresContaining([lon, lat]).map(({ properties }) => properties.wikidata);
  const jurisdictionId = JURISDICTION_IDS.find((id) =>
    JURISDICTIONS[id].territoryIds.some((territoryId) => containingIds.includes(territoryId)),
  );
  return jurisdictionId ?? null;
}

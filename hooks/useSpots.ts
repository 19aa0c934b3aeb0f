import { listRecords } from '@/db/readRecords';
import { findChosenSpot } from '@/domain/spots/findChosenSpot';
import { settingsStore } from '@/store/settingsStore';
import type { Spot } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';

import { useSetting } from './useSettings';
import { useStored } from './useStored';

/** Oldest first; `undefined` while they are being read. */
export function useSpots(): Spot[] | undefined {
  return useStored(['spots'], ['spots'], async (db) =>
    (await listRecords(db, 'spots')).sort((a, b) => a.createdAt - b.createdAt),
  );
}

/** The spot that Home shows: `null` if the present mode has none, `undefined` while reading. */
export function useChosenSpot(): Spot | null | undefined {
  const mode = useSetting('mode');
  const chosenId = useSetting('spotIds')[mode];
  const spots = useSpots();
  return spots && findChosenSpot(spots, mode, chosenId);
}

/** Also switches to the spot's mode. */
export function chooseSpot({ id, water }: Pick<Spot, 'id' | 'water'>): void {
  const mode = MODE_OF_WATER[water];
  settingsStore.setState(({ spotIds }) => ({ mode, spotIds: { ...spotIds, [mode]: id } }));
}

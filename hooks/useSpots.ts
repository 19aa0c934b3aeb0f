import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Db } from '@/db/openDb';
import { listRecords } from '@/db/readRecords';
import { findChosenSpot } from '@/domain/spots/findChosenSpot';
import { settingsStore } from '@/store/settingsStore';
import type { Spot } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';

import { usePhone } from './usePhone';
import { createStoredQuery } from './useStored';

export function createSpotsQuery(db: Db) {
  return createStoredQuery(db, ['spots'], ['spots'], async () =>
    (await listRecords(db, 'spots')).sort((a, b) => a.createdAt - b.createdAt),
  );
}

/** Oldest first; `undefined` while they are being read. */
export function useSpots(): Spot[] | undefined {
  return useQuery(createSpotsQuery(usePhone().db)).data;
}

/** The spot that Home shows: `null` if the present mode has none, `undefined` while reading. */
export function useChosenSpot(): Spot | null | undefined {
  const spots = useSpots();
  return useStore(
    settingsStore,
    ({ mode, spotIds }) => spots && findChosenSpot(spots, mode, spotIds[mode]),
  );
}

/** Also switches to the spot's mode. */
export function chooseSpot({ id, water }: Pick<Spot, 'id' | 'water'>): void {
  const mode = MODE_OF_WATER[water];
  settingsStore.setState(({ spotIds }) => ({ mode, spotIds: { ...spotIds, [mode]: id } }));
}

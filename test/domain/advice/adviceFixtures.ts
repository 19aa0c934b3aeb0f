import { FISH_GUIDES } from '@/data/guide/fish';
import { LURES } from '@/data/guide/lures';
import { RETRIEVES } from '@/data/guide/retrieves';
import { SPECIES } from '@/data/species';
import { computeAdvice } from '@/domain/advice/computeAdvice';

const MILD_AUTUMN_DAY = {
  water: 'lake',
  season: 'autumn',
  sunAltitudeDeg: 25,
  cloudPct: 55,
  waterTempC: 11,
  isIceLikely: false,
  windMs: 4,
  tide: 'unknown',
  clarity: null,
};

/** Computes advice from the real guide. `habitat` replaces the fish's depth range and structures. */
export function computeTestAdvice(fishId, { habitat, ...overrides } = {}) {
  const conditions = { ...MILD_AUTUMN_DAY, ...overrides };
  const guide = FISH_GUIDES[fishId];
  const haunts = habitat ? { [conditions.water]: { [conditions.season]: habitat } } : guide.haunts;
  const catalog = { lures: LURES, retrieves: RETRIEVES };
  return computeAdvice({ ...guide, haunts }, SPECIES[fishId], conditions, catalog);
}

export function findLureAdvice(advice, lureId) {
  return advice.lures.find(({ offering }) => offering.id === lureId);
}

export function listUsableLures(advice) {
  return advice.lures
    .filter(({ exclusion }) => exclusion === null)
    .map(({ offering }) => LURES[offering.id]);
}

import { randomUUID } from 'node:crypto';

export const aSpot = (fields = {}) => ({
  name: 'Reed Bay',
  lat: 52.1,
  lon: 5.18,
  water: 'lake',
  timeZone: 'Europe/Amsterdam',
  tideStation: { use: 'nearest' },
  measuredWater: null,
  createdAt: Date.parse('2026-01-01T12:00Z'),
  ...fields,
});

export const aTrip = (fields = {}) => ({
  state: 'ended',
  spotId: null,
  targetSpeciesId: 'pike',
  start: Date.parse('2026-10-13T14:00Z'),
  end: Date.parse('2026-10-13T17:00Z'),
  timeZone: 'Europe/Amsterdam',
  conditions: null,
  predictedScore: null,
  luresFished: null,
  driftTrack: null,
  notes: '',
  ...fields,
});

export const aCatch = (fields = {}) => ({
  tripId: null,
  spotId: null,
  speciesId: 'pike',
  speciesName: null,
  count: 1,
  lengthCm: null,
  weightKg: null,
  lure: null,
  depthM: null,
  retrieve: null,
  fate: null,
  photoKey: null,
  position: null,
  caughtAt: Date.parse('2026-10-13T15:30Z'),
  timeZone: 'Europe/Amsterdam',
  conditions: null,
  notes: '',
  ...fields,
});

/** The change that creates a record. */
export const put = (kind, fields, id = randomUUID()) => ({ kind, id, put: fields });

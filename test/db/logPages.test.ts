import { expect, it } from 'vitest';

import { readCatchPage, readTripPage } from '@/db/logPages';
import { readFishTotals } from '@/db/logTotals';
import { writeRecords } from '@/db/writeRecords';
import { createLogQuery, EMPTY_FILTER } from '@/domain/log/logFilter';
import { fromStock } from '@/domain/lures/lureUse';
import { DAY_MS } from '@/utils/time';

import { createTestPhone } from '../support/createTestPhone';
import { aCatch, aSpot, aTrip, put } from '../support/factories';

const spot = put('spots', aSpot());
const NAMES = {
  species: [
    { id: 'pike', name: 'Gädda' },
    { id: 'perch', name: 'Abborre' },
  ],
  spots: [{ id: spot.id, name: 'Reed Bay' }],
  stockLures: [{ id: 'popper', name: 'Popper' }],
};

const createQuery = (filter = {}) =>
  createLogQuery({ ...EMPTY_FILTER, ...filter }, NAMES, '2026-10-13');
const listItems = (page) => page.days.flatMap((day) => day.items);

async function createDatabase(changes) {
  const { db } = createTestPhone();
  await writeRecords(db, changes);
  return db;
}

it('pages through every catch once, in whole days', async () => {
  const db = await createDatabase(
    Array.from({ length: 77 }, (_, index) =>
      put('catches', aCatch({ caughtAt: aCatch().caughtAt - (index % 11) * DAY_MS })),
    ),
  );
  const pages = [await readCatchPage(db, createQuery(), null)];
  while (pages.at(-1).nextCursor)
    pages.push(await readCatchPage(db, createQuery(), pages.at(-1).nextCursor));
  expect(pages.map((page) => listItems(page).length)).toEqual([35, 35, 7]);
  expect(new Set(pages.flatMap(listItems).map(({ id }) => id)).size).toBe(77);
});

it.each([
  ['America/Denver', '2026-05-16T18:55-06:00'],
  ['Pacific/Auckland', '2026-05-16T06:00+12:00'],
  ['Europe/Amsterdam', '2026-05-16T00:00+02:00'],
])('groups a catch in %s at %s under its local date', async (timeZone, time) => {
  const db = await createDatabase([
    put('catches', aCatch({ caughtAt: Date.parse(time), timeZone })),
  ]);
  expect((await readCatchPage(db, createQuery(), null)).days).toMatchObject([
    { date: '2026-05-16' },
  ]);
});

it('totals fish rather than entries, by local date', async () => {
  const createDenverCatch = (time, count) =>
    put('catches', aCatch({ caughtAt: Date.parse(time), timeZone: 'America/Denver', count }));
  const db = await createDatabase([
    createDenverCatch('2026-05-16T13:00-06:00', 13),
    createDenverCatch('2026-05-16T18:55-06:00', 1),
    createDenverCatch('2026-05-15T23:00-06:00', 1),
    createDenverCatch('2025-12-31T23:00-07:00', 5),
  ]);
  expect(await readFishTotals(db, '2026-05-16')).toEqual({ today: 14, year: 15, allTime: 20 });
});

it.each([
  [{ text: 'GADDA' }, [80]],
  [{ text: 'reed popper' }, [80]],
  [{ text: 'reed abborre' }, []],
  [{ text: 'jetty' }, [30]],
  [{ text: 'taim' }, [120]],
  [{ text: "o'brien 100%" }, [30]],
  [{ speciesId: 'perch' }, [30]],
  [{ spotId: spot.id }, [80]],
  [{ period: 'today' }, [80]],
  [{ period: 'week' }, [80, 30]],
  [{ period: 2024 }, [120]],
  [{ category: 'kept' }, [30]],
  [{ category: 'noPlace' }, [30, 120]],
])('filters catches by %j', async (filter, expectedLengths) => {
  const db = await createDatabase([
    put('catches', aCatch({ lengthCm: 80, spotId: spot.id, lure: fromStock('popper') })),
    put(
      'catches',
      aCatch({
        lengthCm: 30,
        speciesId: 'perch',
        fate: 'kept',
        notes: "O'Brien's jetty, 100% cloud",
        caughtAt: Date.parse('2026-10-07T10:00Z'),
      }),
    ),
    put(
      'catches',
      aCatch({
        lengthCm: 120,
        speciesId: null,
        speciesName: 'Taimen',
        caughtAt: Date.parse('2024-06-01T10:00Z'),
      }),
    ),
  ]);
  const page = await readCatchPage(db, createQuery(filter), null);
  expect(listItems(page).map(({ lengthCm }) => lengthCm)).toEqual(expectedLengths);
});

it('finds a blank trip behind pages of trips with fish, and gives it no figures', async () => {
  const tripsWithFish = Array.from({ length: 30 }, (_, index) =>
    put('trips', aTrip({ start: aTrip().start - index * DAY_MS })),
  );
  const blankTrip = put('trips', aTrip({ start: aTrip().start - 90 * DAY_MS }));
  const catches = tripsWithFish.map(({ id }) =>
    put('catches', aCatch({ tripId: id, lengthCm: 80 })),
  );
  const db = await createDatabase([...tripsWithFish, blankTrip, ...catches]);
  const page = await readTripPage(db, createQuery({ category: 'blank' }), null);
  expect(listItems(page)).toMatchObject([{ id: blankTrip.id, fishCount: 0, maxLengthCm: null }]);
});

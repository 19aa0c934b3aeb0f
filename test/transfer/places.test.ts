import { expect, it } from 'vitest';

import { writeRecords } from '@/db/writeRecords';

import { createTestPhone } from '../support/createTestPhone';
import { aSpot, put } from '../support/factories';
import { importContent, openContent, previewContent } from './support';

const DIARY = [
  'Date,Venue,Fish',
  '2024-05-13,Gravel pit,Perch',
  '2024-05-14,grafham,Blank',
  '2024-05-15,Grafham,Pike',
];
const PIN = { name: 'grafham', position: { lat: 52.3, lon: -0.32 }, water: 'lake' };
const REPEAT_DATE = { kind: 'missingDate', subject: '', answer: 'previous' };

it('lists each place without a position once, most frequent first', async () => {
  expect((await previewContent(DIARY)).unlocatedPlaces).toEqual([
    { name: 'grafham', rowCount: 2 },
    { name: 'Gravel pit', rowCount: 1 },
  ]);
});

it('does not list a place that has the name of a saved spot', async () => {
  const phone = createTestPhone();
  await writeRecords(phone.db, [put('spots', aSpot({ name: 'Grafham' }))]);
  const { preview } = await openContent(phone, DIARY);
  expect(preview.unlocatedPlaces).toMatchObject([{ name: 'Gravel pit' }]);
});

it('does not list a place that another row locates', async () => {
  const { unlocatedPlaces } = await previewContent([
    'Date,Venue,Fish,Lat,Lon',
    '2024-05-14,Grafham,Pike,,',
    '2024-05-15,Grafham,Pike,52.3,-0.32',
  ]);
  expect(unlocatedPlaces).toEqual([]);
});

it('makes a pinned place the spot of its trips and catches', async () => {
  const { spots, trips, catches } = await previewContent(DIARY, { pins: [PIN] });
  expect(spots).toMatchObject([PIN.position]);
  expect(trips.map(({ spotId }) => spotId)).toEqual([null, spots[0].id, spots[0].id]);
  expect(catches.map(({ spotId }) => spotId)).toEqual([null, spots[0].id]);
});

it('reads the times at a pinned place in the time zone of the pin', async () => {
  const content = ['Date,Time,Venue,Fish', '2024-05-15,07:30,Grafham,Pike'];
  const { catches } = await previewContent(content, { pins: [{ ...PIN, name: 'Grafham' }] });
  expect(catches).toMatchObject([{ timeZone: 'Europe/London', localTime: '2024-05-15T07:30' }]);
});

it('adds no catch or trip again after its place is saved as a spot in another time zone', async () => {
  const phone = createTestPhone();
  await importContent(phone, DIARY);
  await writeRecords(phone.db, [
    put('spots', aSpot({ name: 'Grafham', timeZone: 'Europe/London' })),
  ]);
  const { preview } = await openContent(phone, DIARY);
  expect(preview.plan).toMatchObject({ catches: [], trips: [] });
});

it.each([',,Zander', '2024-05-16,ditto,Zander'])('gives "%s" the place above', async (row) => {
  const choices = { pins: [PIN], answers: [REPEAT_DATE] };
  const { spots, catches } = await previewContent([...DIARY, row], choices);
  expect(catches.at(-1)).toMatchObject({ speciesId: 'zander', spotId: spots[0].id });
});

it('gives no place to a dated row that names none', async () => {
  const { catches } = await previewContent([...DIARY, '2024-05-16,,Zander'], { pins: [PIN] });
  expect(catches.at(-1)).toMatchObject({ speciesId: 'zander', spotId: null });
});

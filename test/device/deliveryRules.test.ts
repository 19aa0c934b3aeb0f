import { describe, expect, it } from 'vitest';

import {
  getWindowDeliveryTime,
  listLicenceReminderTimes,
  resolveDeliveryTime,
  selectDailyWindows,
} from '@/domain/notifications/deliveryRules';
import { deferPastQuietHours } from '@/domain/notifications/quietHours';
import { instantAt } from '@/utils/localTime';
import { HOUR_MS } from '@/utils/time';

const timeZone = 'Europe/Amsterdam';
const createSchedule = (startHour = 22, endHour = 7) => ({
  timeZone,
  quietHours: { isEnabled: true, startHour, endHour },
});
/** Parses a local day and time in October 2026, such as "13 18:00". */
const parseLocal = (text) => instantAt(`2026-10-${text.slice(0, 2)}`, text.slice(3), timeZone);

describe('getWindowDeliveryTime', () => {
  it.each([
    ['subtracts the lead time', '13 18:00', '13 17:00'],
    ['announces a dawn window the evening before', '14 05:30', '13 21:45'],
    ['waits for the end of quiet hours if 30 minutes remain', '14 07:30', '14 07:00'],
  ])('%s', (_name, windowStart, expected) => {
    expect(getWindowDeliveryTime(parseLocal(windowStart), HOUR_MS, createSchedule())).toBe(
      parseLocal(expected),
    );
  });
});

describe('deferPastQuietHours', () => {
  it.each([
    ['follows the wall clock across a clock change', [22, 7], '24 23:00', '25 07:00'],
    ['handles a range within one day', [9, 17], '13 10:00', '13 17:00'],
    ['treats equal hours as an empty range', [7, 7], '13 07:00', '13 07:00'],
  ])('%s', (_name, hours, at, expected) => {
    expect(deferPastQuietHours(parseLocal(at), createSchedule(...hours))).toBe(
      parseLocal(expected),
    );
  });
});

describe('selectDailyWindows', () => {
  it('keeps the highest peak of each day', () => {
    const createWindow = (start, score) => ({
      start: parseLocal(start),
      end: parseLocal(start) + HOUR_MS,
      peak: { score },
    });
    const windows = [
      createWindow('13 07:00', 60),
      createWindow('13 18:00', 80),
      createWindow('14 07:00', 58),
    ];
    const options = { now: parseLocal('13 00:00'), timeZone, minimumScore: 55 };

    expect([...selectDailyWindows(windows, options).values()]).toEqual(windows.slice(1));
  });
});

describe('listLicenceReminderTimes', () => {
  it.each([
    ['reminds two weeks and one day before', '2026-01-01', '2026-10-20', ['06 10:00', '19 10:00']],
    ['skips a day ticket', '2026-10-20', '2026-10-20', []],
    ['skips a licence without an end date', '2026-01-01', null, []],
  ])('%s', (_name, validFrom, validTo, expected) => {
    expect(listLicenceReminderTimes({ validFrom, validTo }, createSchedule())).toEqual(
      expected.map(parseLocal),
    );
  });
});

describe('resolveDeliveryTime', () => {
  it.each([
    ['moves a pending notification', { plannedAt: 130, scheduledAt: 120 }, 130],
    ['keeps the old time if the new one has passed', { plannedAt: 90, scheduledAt: 120 }, 120],
    ['does not repeat a delivered notification', { plannedAt: 130, scheduledAt: 90 }, null],
    ['skips a new notification whose time has passed', { plannedAt: 90 }, null],
  ])('%s', (_name, { plannedAt, scheduledAt }, expected) => {
    expect(resolveDeliveryTime(plannedAt, scheduledAt, 100)).toBe(expected);
  });
});

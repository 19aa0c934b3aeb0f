import { describe, expect, it } from 'vitest';

import { writeRecords } from '@/db/writeRecords';
import { endSession } from '@/services/log/sessions';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { put } from '../support/factories';
import { buildLicence } from '../support/planningFactories';
import { createTestDevice } from './createTestDevice';

const listIds = ({ notifications }) => notifications.map(({ id }) => id).sort();

it('schedules nothing by default', async () => {
  const { phone, startSession, publishState } = await createTestDevice();
  await writeRecords(phone.db, [put('licences', buildLicence())]);
  await startSession();

  expect((await publishState()).notifications).toEqual([]);
});

it('schedules nothing without permission', async () => {
  const { systemStore, publishState } = await createTestDevice({ enabledKinds: ['window'] });
  systemStore.setState({ permission: 'denied' });

  expect((await publishState()).notifications).toEqual([]);
});

describe('window notifications', () => {
  const createDevice = () => createTestDevice({ enabledKinds: ['window'] });

  it('name the spot, the times and the peak', async () => {
    const { publishState } = await createDevice();

    const [{ title, body }] = (await publishState()).notifications;

    expect(title).toMatch(/^Reed Bay: a bite window starts in \d/);
    expect(body).toMatch(
      /^Fish in general, \d\d:\d\d–\d\d:\d\d\. It peaks at \d+, (Good|Prime)\.$/,
    );
  });

  it('are not duplicated by a second run', async () => {
    const { publishState } = await createDevice();
    const { notifications } = await publishState();

    expect(notifications).not.toEqual([]);
    expect((await publishState()).notifications).toEqual(notifications);
  });

  it('are removed when a new forecast drops the window below the minimum band', async () => {
    const { settings, storeWeather, publishState } = await createDevice();
    settings.notifications.minimumBand = 'prime';
    await storeWeather();
    expect((await publishState()).notifications).not.toEqual([]);

    await storeWeather({ airTempC: -5, windMs: 20 });

    expect((await publishState()).notifications).toEqual([]);
  });

  it('are not repeated when their delivery time moves after delivery', async () => {
    const { phone, settings, systemStore, publishState } = await createDevice();
    settings.notifications.quietHours = { isEnabled: false };
    const [delivered] = (await publishState()).notifications;
    phone.clock.at = delivered.deliverAt + MINUTE_MS;
    systemStore.setState({ notifications: [] });

    settings.notifications.leadTimeMs = 30 * MINUTE_MS;

    expect(listIds(await publishState())).not.toContain(delivered.id);
  });

  it('stay pending when the system is late in delivering them', async () => {
    const { phone, publishState } = await createDevice();
    const [overdue] = (await publishState()).notifications;

    phone.clock.at = overdue.deliverAt + MINUTE_MS;

    expect(listIds(await publishState())).toContain(overdue.id);
  });

  it('warn of thunder during the window', async () => {
    const { storeWeather, publishState } = await createDevice();
    await storeWeather({ weatherCode: 95, windMs: 9 });

    expect((await publishState()).notifications[0].body).toContain('Thunder.');
  });

  it('date a forecast that is more than a day old at delivery', async () => {
    const { storeWeather, publishState } = await createDevice();
    await storeWeather({ windMs: 9 });

    const { body } = (await publishState()).notifications.at(-1);

    expect(body).toMatch(/Based on the forecast of Tuesday,? 13 October\./);
  });

  it("warn of the target's usual closed season", async () => {
    const { phone, publishState } = await createDevice();
    phone.clock.at = Date.parse('2027-05-06T10:00Z');

    expect((await publishState()).notifications[0].body).toContain('Pike · Usually closed');
  });
});

describe('licence notifications', () => {
  it('give the last valid day and open the licence', async () => {
    const { phone, publishState } = await createTestDevice({ enabledKinds: ['licence'] });
    const licence = put('licences', buildLicence());
    await writeRecords(phone.db, [licence]);

    expect((await publishState()).notifications[0]).toMatchObject({
      body: expect.stringMatching(/^Fiskekort: the last valid day is Thursday,? 31 December\.$/),
      path: `/licences/${licence.id}`,
    });
  });

  it("stay within iOS's limit of 64 pending notifications", async () => {
    const { phone, publishState } = await createTestDevice({ enabledKinds: ['licence'] });
    const licences = Array.from({ length: 40 }, () => put('licences', buildLicence()));
    await writeRecords(phone.db, licences);

    expect((await publishState()).notifications).toHaveLength(60);
  });
});

describe('the session notification', () => {
  it('is due after ten hours without activity', async () => {
    const { phone, startSession, publishState } = await createTestDevice({
      enabledKinds: ['session'],
    });
    phone.clock.at = Date.parse('2026-10-14T06:00Z');
    await startSession();

    expect((await publishState()).notifications).toMatchObject([
      { title: 'Still fishing?', deliverAt: phone.clock.at + 10 * HOUR_MS },
    ]);
  });

  it('is removed when the session ends', async () => {
    const { phone, startSession, publishState } = await createTestDevice({
      enabledKinds: ['session'],
    });
    const { tripId } = await startSession();
    expect((await publishState()).notifications).toHaveLength(1);

    await endSession(phone, { id: tripId, start: phone.clock.at });

    expect((await publishState()).notifications).toEqual([]);
  });
});

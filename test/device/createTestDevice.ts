import { DEFAULT_NOTIFICATION_SETTINGS } from '@/constants/notifications';
import { writeForecasts } from '@/db/forecasts';
import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { createFakeSystem } from '@/dev/createFakeSystem';
import { createFormat } from '@/services/createFormat';
import { publishToDevice } from '@/services/device/publishToDevice';
import { startSession } from '@/services/log/sessions';
import { createTranslator } from '@/services/translator';

import { createTestPhone } from '../support/createTestPhone';
import { aSpot, put } from '../support/factories';
import { createSteadyWeather } from '../support/forecasts';

const TIME_ZONE = 'Europe/Amsterdam';

/** A phone with one lake spot, at 14:00 local time on 13 October 2026. */
export async function createTestDevice({ enabledKinds = [], spotFields = {} } = {}) {
  const { store, ports } = createFakeSystem();
  store.setState({ permission: 'granted' });
  const phone = createTestPhone(ports);
  const spotChange = put('spots', aSpot(spotFields));
  await writeRecords(phone.db, [spotChange]);
  const spot = await findRecord(phone.db, 'spots', spotChange.id);

  const { t } = await createTranslator('en');
  const format = createFormat(t, {
    language: 'en',
    locale: 'en-GB',
    units: 'metric',
    twelveHour: false,
  });
  const settings = {
    mode: 'freshwater',
    spotIds: { freshwater: null, marine: null },
    targets: { freshwater: 'pike', marine: 'cod' },
    isPro: false,
    notifications: { ...DEFAULT_NOTIFICATION_SETTINGS, enabledKinds },
  };
  let deliveryTimes = {};

  return {
    phone,
    spot,
    settings,
    format,
    systemStore: store,
    /** Returns what the fake system holds afterwards. */
    async publishState() {
      const options = { localization: { t, format }, settings, timeZone: TIME_ZONE, deliveryTimes };
      deliveryTimes = await publishToDevice(phone, options);
      return store.getState();
    },
    async storeWeather(readings) {
      const weather = { ...createSteadyWeather(readings), fetchedAt: phone.clock.at };
      await writeForecasts(phone.db, [spot], { [spot.id]: { weather } });
      return { weather };
    },
    startSession: (spotId = spot.id) =>
      startSession(phone, { spotId, targetSpeciesId: 'pike', timeZone: TIME_ZONE }),
  };
}

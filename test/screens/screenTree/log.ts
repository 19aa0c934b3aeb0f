import { defineRoute, defineSheet, defineTab } from './defineScreen';

const CSV_FILE = {
  name: 'diary.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Date;Time;Species;Length (cm);Place',
      '2025-05-17;05:40;Pike;92,5;Reed Bay',
      'last spring;06:15;Zander;61;Reed Bay',
    ].join('\n'),
  ),
};

/** Catch and trip rows are the only buttons that contain a time. */
const tapFirstRecord = (driver) => driver.tap(/\d\d:\d\d/);

function defineMenuRoute(name, route, key, fields) {
  async function open(driver) {
    await driver.tapKey('logbook.menu.title');
    await driver.tapKey(key);
  }
  return { name, route, open, ...fields };
}

const IMPORT_PREVIEW = {
  name: 'import-preview',
  async open(driver) {
    const fileChooser = driver.page.waitForEvent('filechooser');
    await driver.tapKey('transfer.import.choose');
    await (await fileChooser).setFiles(CSV_FILE);
    await driver.sees(CSV_FILE.name);
  },
};

export const LOG = defineTab('log-catches', 'common.tabs.log', {
  route: '/log',
  children: [
    {
      name: 'catch',
      route: '/catch/[id]',
      dataSet: 'season',
      open: tapFirstRecord,
      children: [defineRoute('catch-edit', '/catch/edit/[id]', 'common.edit')],
    },
    defineTab('log-trips', 'logbook.view.trips', {
      children: [
        {
          name: 'trip',
          route: '/trip/[id]',
          dataSet: 'season',
          open: tapFirstRecord,
          children: [defineRoute('trip-edit', '/trip/edit/[id]', 'common.edit')],
        },
      ],
    }),
    defineTab('log-map', 'logbook.view.map', {
      children: [
        defineSheet('map-legend', 'map.legend.title'),
        defineSheet('map-offline-areas', 'map.offline.title'),
      ],
    }),
    defineTab('log-insights', 'logbook.view.insights'),
    defineSheet('log-menu', 'logbook.menu.title'),
    defineMenuRoute('trip-new', '/trip/new', 'logbook.menu.pastTrip'),
    defineMenuRoute('import', '/import', 'logbook.menu.import', { children: [IMPORT_PREVIEW] }),
    defineMenuRoute('export', '/export', 'logbook.menu.export'),
  ],
});

export const CATCH_FORM = defineRoute('catch-new', '/catch/new', 'common.logCatch', {
  children: [
    defineSheet('lure-sheet', 'lures.picker.choose'),
    defineSheet('date-sheet', 'logbook.field.date'),
    defineSheet('time-sheet', 'logbook.field.time'),
    defineRoute('photo-identify', '/photo/identify', 'photo.identify.open'),
    defineRoute('photo-measure', '/photo/measure', 'photo.measure.open'),
    {
      name: 'discard-confirmation',
      async open(driver) {
        await driver.type(driver.t('logbook.field.length'), '54');
        await driver.tapKey('common.back');
      },
      close: (driver) => driver.tapKey('common.unsaved.discard'),
    },
  ],
});

export const SESSION = defineRoute('session', '/session', 'home.startSession', {
  children: [
    {
      name: 'cup-moment',
      async open(driver) {
        await driver.tapKey('common.logCatch');
        await driver.type(driver.t('logbook.field.length'), '121');
        await driver.tapKey('common.save');
        await driver.sees(driver.t('logbook.prize.cupName.gold'));
      },
      async close(driver) {
        await driver.tapKey('common.done');
        await driver.page.waitForURL('/session');
      },
    },
    defineSheet('session-end', 'session.end.title'),
    defineRoute('home-session', '/', 'common.back'),
  ],
});

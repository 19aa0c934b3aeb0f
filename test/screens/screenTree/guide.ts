import { defineRoute, defineSheet, defineTab } from './defineScreen';

const typeQuery = (driver, query) => driver.searchList(driver.t('guide.search.label'), query);

/** Defines a guide entry that is opened from the search results. */
function defineEntry(kind, id, fields) {
  return {
    name: kind,
    route: `/guide/${kind}/[id]`,
    async open(driver) {
      await typeQuery(driver, driver.getEntryName(kind, id));
      await driver.tapEntry(kind, id);
    },
    ...fields,
  };
}

const SEARCH = {
  name: 'guide-search',
  open: (driver) => typeQuery(driver, driver.getEntryName('fish', 'perch')),
  close: (driver) => driver.tapKey('common.clear'),
  children: [
    defineEntry('fish', 'pike', {
      children: [
        defineTab('fish-find', 'guide.fish.view.find'),
        defineTab('fish-catch', 'guide.fish.view.catch', {
          children: [defineSheet('shopping-list', 'guide.shopping.title')],
        }),
        defineTab('fish-rules', 'guide.fish.view.rules'),
      ],
    }),
    defineEntry('fish', 'rainbow-trout', { name: 'fish-long-name' }),
    defineEntry('lure', 'paddle-tail-shad', {
      children: [defineRoute('retrieve', '/guide/retrieve/[id]', 'lures.entry.aboutRetrieve')],
    }),
    defineEntry('rig', 'drop-shot'),
    defineEntry('knot', 'palomar'),
    defineEntry('bait', 'lugworm'),
    defineEntry('prey', 'stickleback'),
    defineEntry('insect', 'green-drake'),
    defineEntry('term', 'thermocline', { close: (driver) => driver.tapKey('common.close') }),
  ],
};

export const GUIDE = defineTab('guide-fish', 'common.tabs.guide', {
  route: '/guide',
  children: [
    defineTab('guide-lure', 'guide.kinds.lure', {
      children: [defineRoute('lure-key', '/guide/lure-key', 'lures.key.title')],
    }),
    ...['rig', 'bait', 'prey', 'insect'].map((kind) =>
      defineTab(`guide-${kind}`, `guide.kinds.${kind}`),
    ),
    defineRoute('glossary', '/guide/glossary', 'guide.glossary.title'),
    SEARCH,
  ],
});

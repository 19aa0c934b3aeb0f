import { expect, it } from 'vitest';

import { findProblems } from '@/scripts/locales/findProblems';

const checkMessage = (source, translation) =>
  findProblems(new Map([['key', source]]), new Map([['key', translation]]));

it('accepts a translation that reorders placeholders and rewords links', () => {
  const source = '{{count}} [pike](fish:pike) at {2-4 m}';
  expect(checkMessage(source, 'På {2-4 m}: {{count}} [gäddor](fish:pike)')).toEqual([]);
});

it('accepts a short label that is the same in both languages', () => {
  expect(checkMessage('Evenrise Pro', 'Evenrise Pro')).toEqual([]);
});

it.each([
  ['an absent message', 'Save', undefined, 'missing'],
  ['a blank message', 'Save', ' ', 'missing'],
  ['a renamed placeholder', '{{count}} trips', '{{antal}} turer', 'expected placeholders'],
  ['a changed measure', 'At {2 m}', 'På {3 m}', 'expected placeholders'],
  ['a changed link target', '[pike](fish:pike)', '[gädda](fish:gadda)', 'expected placeholders'],
  ['a broken link', '[pike](fish:pike)', 'gädda](fish:pike)', 'unbalanced brackets'],
  ['an untranslated sentence', 'Log more trips', 'Log more trips', 'left in English'],
  ['a half-translated sentence', 'Cast far.', 'Kasta långt with the wind.', 'left in English'],
])('reports %s', (_, source, translation, expected) => {
  expect(checkMessage(source, translation)).toEqual([expect.stringContaining(expected)]);
});

it('reports a key that English lacks', () => {
  expect(findProblems(new Map(), new Map([['old', 'Gammal']]))).toEqual([
    'old: not an English key',
  ]);
});

import { expect, it } from 'vitest';

import { GUIDE_ENTRIES } from '@/data/guide/entries';
import { FISH_GUIDES } from '@/data/guide/fish';
import { parseProse } from '@/domain/guide/parseProse';
import { GUIDE_TEXT } from '@/locales/en/guide/index';
import { TEXT as FISH_TEXT } from '@/locales/en/guide/fish';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import { foldText } from '@/utils/foldText';
import { keysOf } from '@/utils/keysOf';

import { listNodes } from './listNodes';

const SHARED_RUN_WORD_COUNT = 11;

function listParagraphs(text: unknown) {
  const paragraphs = listNodes(text).flatMap(({ value }) =>
    typeof value === 'string' ? [value] : [],
  );
  if (paragraphs.length === 0) throw new Error('`text` contains no strings.');
  return paragraphs;
}

/** Replaces links, measures and the fish's own name with placeholders, to expose a name swap. */
function normalizeParagraph(paragraph: string, fishId: FishId) {
  const text = parseProse(paragraph)
    .map((piece) => (piece.type === 'text' ? piece.text : 'x'))
    .join('');
  return foldText(text).replaceAll(foldText(GUIDE_ENTRIES.fish[fishId].names.en), 'x');
}

/** Returns the keys that `getKeys` derives from the paragraphs of more than one fish. */
function findSharedKeys(getKeys: (paragraph: string) => string[]) {
  const fishIdByKey = new Map<string, FishId>();
  const sharedKeys: string[] = [];
  for (const fishId of FISH_IDS) {
    const paragraphs = listParagraphs(FISH_TEXT[fishId]).map((paragraph) =>
      normalizeParagraph(paragraph, fishId),
    );
    for (const key of new Set(paragraphs.flatMap(getKeys))) {
      if (fishIdByKey.has(key)) sharedKeys.push(`${fishIdByKey.get(key)}/${fishId}: ${key}`);
      fishIdByKey.set(key, fishId);
    }
  }
  return sharedKeys;
}

it.each(keysOf(GUIDE_TEXT))('resolves every link and measure in %s prose', async (kind) => {
  const { TEXT } = await GUIDE_TEXT[kind]();
  const unparsed = listParagraphs(TEXT)
    .flatMap(parseProse)
    .filter((piece) => piece.type === 'text' && /[[\]{}]/.test(piece.text));
  expect(unparsed).toEqual([]);
});

it.each(keysOf(GUIDE_TEXT))('marks up every metric measure in %s prose', async (kind) => {
  const { TEXT } = await GUIDE_TEXT[kind]();
  const unconvertible = listParagraphs(TEXT)
    .flatMap(parseProse)
    .filter((piece) => piece.type === 'text' && /\d ?(mm|cm|m|g|kg|°C)\b/.test(piece.text));
  expect(unconvertible).toEqual([]);
});

it('shares no paragraph between two fish', () => {
  expect(findSharedKeys((paragraph) => [paragraph])).toEqual([]);
});

it(`shares no run of ${SHARED_RUN_WORD_COUNT} words between two fish`, () => {
  function listWordRuns(paragraph: string) {
    const words = paragraph.split(' ');
    return words
      .slice(SHARED_RUN_WORD_COUNT - 1)
      .map((_, index) => words.slice(index, index + SHARED_RUN_WORD_COUNT).join(' '));
  }
  expect(findSharedKeys(listWordRuns)).toEqual([]);
});

it.each(FISH_IDS)('describes exactly the setups of %s', (id) => {
  const methods = FISH_GUIDES[id].setups.map(({ method }) => method);
  expect(Object.keys(FISH_TEXT[id].setups).sort()).toEqual(methods.sort());
});

it.each(FISH_IDS)('describes exactly the look-alikes of %s', (id) => {
  expect(Object.keys(FISH_TEXT[id].lookAlikes).sort()).toEqual(
    [...FISH_GUIDES[id].lookAlikes].sort(),
  );
});

it.each(['prey', 'insect'] as const)(
  'describes exactly the life stages of every %s',
  async (kind) => {
    const { TEXT } = await GUIDE_TEXT[kind]();
    const described = Object.entries(TEXT).map(([id, { stages }]) => [id, Object.keys(stages)]);
    const expected = Object.values(GUIDE_ENTRIES[kind]).map(({ id, stages }) => [id, stages]);
    expect(Object.fromEntries(described)).toEqual(Object.fromEntries(expected));
  },
);

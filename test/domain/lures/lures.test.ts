import { describe, expect, it } from 'vitest';

import { FISH_GUIDES } from '@/data/guide/fish';
import { LURE_KEY } from '@/data/guide/lureKey';
import { LURES, STOCK_LIST } from '@/data/guide/lures';
import { bedY, FRAME, getRetrieveDiagram, RETRIEVE_DIAGRAMS } from '@/data/guide/retrieveDiagrams';
import { ANY_LURE, filterLures } from '@/domain/lures/filterLures';
import { listSpeciesOfferings } from '@/domain/lures/lureOfferings';
import { distinctLures, readTypedLure } from '@/domain/lures/lureUse';
import { resolveKeyAnswers } from '@/domain/lures/resolveKeyAnswers';
import { traceRetrieve } from '@/domain/lures/traceRetrieve';
import { TEXT as RETRIEVE_TEXT } from '@/locales/en/guide/retrieve';
import { LURE_IDS, RETRIEVE_IDS } from '@/types/guideIds';

describe('filterLures', () => {
  it.each([
    ['family', { family: 'spoon' }, 'casting-spoon', 'popper'],
    ['species', { fish: FISH_GUIDES.pike }, 'glide-bait', 'sabiki'],
    ['the surface', { depth: 'surface' }, 'popper', 'floating-minnow'],
    ['depth', { depth: 'deepest' }, 'pirk', 'inline-spinner'],
    ['water', { water: 'open-sea' }, 'pirk', 'hollow-frog'],
    ['season', { season: 'winter' }, 'balance-jig', 'popper'],
  ])('filters by %s', (_, filter, includedId, excludedId) => {
    const lureIds = filterLures(STOCK_LIST, { ...ANY_LURE, ...filter }).map(({ id }) => id);

    expect(lureIds).toContain(includedId);
    expect(lureIds).not.toContain(excludedId);
  });
});

describe('listSpeciesOfferings', () => {
  const guides = Object.values(FISH_GUIDES);

  it('has a size for at least one species for every lure', () => {
    const unusedIds = LURE_IDS.filter(
      (id) => listSpeciesOfferings(id, guides, 'pike').length === 0,
    );

    expect(unusedIds).toEqual([]);
  });

  it('lists the target first', () => {
    expect(listSpeciesOfferings('paddle-tail-shad', guides, 'cod')[0].fishId).toBe('cod');
  });
});

describe('identification key', () => {
  function listLeaves(step, questionCount = 0) {
    if (step.lures) return [{ lures: step.lures, questionCount }];
    return step.answers.flatMap((answer) => listLeaves(answer.next, questionCount + 1));
  }
  const leaves = listLeaves(LURE_KEY);

  it('reaches every lure', () => {
    expect(new Set(leaves.flatMap(({ lures }) => lures))).toEqual(new Set(LURE_IDS));
  });

  it('always asks two or three questions', () => {
    expect(new Set(leaves.map(({ questionCount }) => questionCount))).toEqual(new Set([2, 3]));
  });

  it('ends in at most four lures', () => {
    expect(leaves.filter(({ lures }) => lures.length > 4)).toEqual([]);
  });

  it('ignores answers from the first invalid id onwards', () => {
    const answers = resolveKeyAnswers(LURE_KEY, ['metal', 'paddle', 'plate']);

    expect(answers.map(({ id }) => id)).toEqual(['metal']);
  });
});

describe.each(RETRIEVE_IDS)('diagram of %s', (id) => {
  const diagram = RETRIEVE_DIAGRAMS[id];
  const { xs, ys, steps } = traceRetrieve(diagram);
  const stepNumbers = RETRIEVE_TEXT[id].steps.map((_, index) => index + 1);

  it('has a mark for each step of the text', () => {
    expect(diagram.marks).toHaveLength(stepNumbers.length);
  });

  it('plays the steps in order', () => {
    expect([...new Set(steps)]).toEqual(stepNumbers);
  });

  it('keeps the lure inside the frame and above the bed', () => {
    const outsidePoints = xs
      .map((x, index) => ({ x, y: ys[index] }))
      .filter(({ x, y }) => x < 0 || x > FRAME.width || y < 0 || y > bedY(x));

    expect(outsidePoints).toEqual([]);
  });
});

describe('getRetrieveDiagram', () => {
  it('keeps a dry fly on the surface', () => {
    const { ys } = traceRetrieve(getRetrieveDiagram('dead-drift', LURES['parachute-dun']));

    expect(Math.max(...ys)).toBeCloseTo(FRAME.surfaceY);
  });

  it('draws every retrieve of an ice lure through the ice', () => {
    const origins = STOCK_LIST.filter(({ family }) => family === 'ice').flatMap((lure) =>
      lure.retrieves.map((id) => getRetrieveDiagram(id, lure).from),
    );

    expect(new Set(origins)).toEqual(new Set(['ice']));
  });
});

describe('lure picker', () => {
  const box = [{ id: 'box-1', stockId: 'popper', name: 'Old red' }];

  it.each([
    ['  ', null],
    ['casting SPOON', { stockId: 'casting-spoon', boxId: null, name: null }],
    ['Popper, blue', { stockId: 'popper', boxId: null, name: 'Popper, blue' }],
    ['old red', { stockId: 'popper', boxId: 'box-1', name: 'Old red' }],
    ['Spinner 5 g', { stockId: null, boxId: null, name: 'Spinner 5 g' }],
  ])('parses the text %j', (text, expected) => {
    expect(readTypedLure(text, box, STOCK_LIST, 'en')).toEqual(expected);
  });

  it('lists a recent lure once, under its current name in the box', () => {
    const recentLure = { stockId: 'popper', boxId: 'box-1', name: 'Red' };

    expect(distinctLures([recentLure, recentLure], box)).toEqual([
      { ...recentLure, name: 'Old red' },
    ]);
  });
});

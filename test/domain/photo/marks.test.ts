import { expect, it } from 'vitest';

import { INITIAL_MARKING, MAX_FISH_POINTS, reduceMarking } from '@/domain/photo/marks';

const createPlaceAction = (x) => ({ type: 'place', point: { x, y: 0 } });

/** Returns the x of each fish point after marking a fish from 0 to 100 and applying `actions`. */
function markFish(...actions) {
  const setup = [
    { type: 'setTarget', target: 'fish' },
    createPlaceAction(0),
    createPlaceAction(100),
  ];
  return [...setup, ...actions].reduce(reduceMarking, INITIAL_MARKING).marks.fish.map(({ x }) => x);
}

it('moves the selected point to a tap once both ends are placed', () => {
  expect(markFish({ type: 'select', index: 0 }, createPlaceAction(7))).toEqual([7, 100]);
});

it('adds a bend in the middle of the longest segment', () => {
  expect(markFish({ type: 'addBend' }, createPlaceAction(20), { type: 'addBend' })).toEqual([
    0, 20, 60, 100,
  ]);
});

it('adds no bend beyond the limit', () => {
  expect(markFish(...Array(20).fill({ type: 'addBend' }))).toHaveLength(MAX_FISH_POINTS);
});

it('removes the selected bend', () => {
  expect(markFish({ type: 'addBend' }, { type: 'removeBend' })).toEqual([0, 100]);
});

it('never removes the tail', () => {
  expect(markFish({ type: 'removeBend' })).toEqual([0, 100]);
});

import { expect, it } from 'vitest';

import { KNOT_ART } from '@/components/knots/drawings';
import { FULL_WIDTH, layoutRig } from '@/components/rigs/layoutRig';
import { FISH_GUIDES } from '@/data/guide/fish';
import { KNOTS } from '@/data/guide/knots';
import { RIGS } from '@/data/guide/rigs';
import { everyPart, hasWire, isLine, knotOf, knotsOf } from '@/domain/rigs/rigParts';
import { sizeRig } from '@/domain/rigs/sizeRig';
import { TEXT as KNOT_TEXT } from '@/locales/en/guide/knot';
import { KNOT_IDS } from '@/types/guideIds';

const sizedRigs = Object.values(FISH_GUIDES).flatMap(({ id, setups }) =>
  setups.map((setup) => ({
    label: `${id}/${setup.method}`,
    setup,
    rig: sizeRig(RIGS[setup.rig], setup),
  })),
);
const allRigs = [...Object.values(RIGS).map((rig) => ({ label: rig.id, rig })), ...sizedRigs];

function listLabels(rigs: { label: string }[]) {
  return rigs.map(({ label }) => label);
}

it('uses exactly the knots of the guide', () => {
  const usedIds = new Set(allRigs.flatMap(({ rig }) => knotsOf(rig.parts)));
  expect(usedIds).toEqual(new Set(KNOT_IDS));
});

it.each(KNOT_IDS)('draws every step of the %s knot', (id) => {
  expect(KNOT_ART[id].steps).toHaveLength(KNOT_TEXT[id].steps.length);
});

it('ties no knot in braid that slips in braid', () => {
  const slipping = allRigs.filter(({ rig: { parts } }) =>
    parts.some((part, index) => {
      const knotId = knotOf(part);
      const material = parts.slice(0, index).findLast(isLine)?.line.material;
      return knotId !== null && material === 'braid' && !KNOTS[knotId].holdsIn.includes('braid');
    }),
  );
  expect(listLabels(slipping)).toEqual([]);
});

it('draws wire exactly when the setup has a wire leader', () => {
  const mismatched = sizedRigs.filter(
    ({ rig, setup }) => hasWire(rig.parts) !== (setup.leader.material === 'wire'),
  );
  expect(listLabels(mismatched)).toEqual([]);
});

it('starts a sized rig with the main line of its setup', () => {
  const mismatched = sizedRigs.filter(
    ({ rig, setup }) => rig.parts.find(isLine)?.line !== setup.line,
  );
  expect(listLabels(mismatched)).toEqual([]);
});

it('gives a sized rig the hook of its setup', () => {
  const mismatched = sizedRigs.filter(
    ({ rig, setup }) =>
      !everyPart(rig.parts).some((part) => part.kind === 'hook' && part.hook === setup.hook),
  );
  expect(listLabels(mismatched)).toEqual([]);
});

it('gives a sized rig the sinker weight of its setup', () => {
  const mismatched = sizedRigs.filter(
    ({ rig, setup }) =>
      setup.sinkerG &&
      !rig.parts.some((part) => 'weightG' in part && part.weightG === setup.sinkerG),
  );
  expect(listLabels(mismatched)).toEqual([]);
});

it.each([288, FULL_WIDTH])('lays out labels without overlap at a width of %i px', (width) => {
  const overlapping = allRigs.filter(({ rig }) => {
    const { labels, height } = layoutRig(rig, width);
    return labels.some(
      (label, index) => label.top + label.height > (labels[index + 1]?.top ?? height),
    );
  });
  expect(listLabels(overlapping)).toEqual([]);
});

import { expect, it } from 'vitest';

import { countFishByLure } from '@/domain/log/countFishByLure';
import { summarizeCatches } from '@/domain/log/summarizeCatches';
import { LIMITS } from '@/domain/records/limits';
import { measureFormat } from '@/domain/units/measureFormat';
import { parseMeasure } from '@/domain/units/parseMeasure';

import { aCatch } from '../../support/factories';

const createLure = (name) => ({ stockId: null, boxId: null, name });

it.each([
  ['3,5', 'metric', '3.5 kg'],
  ['0,8', 'metric', '800 g'],
  ['1’250 g', 'metric', '1.25 kg'],
  ['1\u00a0250 g', 'metric', '1.25 kg'],
  ['1\u202f250 g', 'metric', '1.25 kg'],
  ['0 lb 12 oz', 'metric', '340 g'],
  ['22 lb', 'metric', '9.98 kg'],
  ['1.81', 'imperial', '4 lb 0 oz'],
])('reports a heaviest fish typed as "%s" in %s units as %s', (text, units, expected) => {
  const { value: weightKg } = parseMeasure(text, {
    assumed: 'kg',
    stored: 'kg',
    bounds: LIMITS.fishWeightKg,
  });
  const { maxWeightKg } = summarizeCatches([aCatch(), aCatch({ weightKg })]);
  expect(
    measureFormat('en-GB', units).measure('fishKg', maxWeightKg).replaceAll('\u00a0', ' '),
  ).toBe(expected);
});

it('credits a lure with fish rather than entries, whatever the spelling of its name', () => {
  const catches = [
    aCatch({ lure: createLure('Spinner 5 g') }),
    aCatch({ lure: createLure('spinner 5g'), count: 5 }),
  ];
  expect(countFishByLure([], catches, [])).toMatchObject([{ fishCount: 6 }]);
});

it('lists a lure that was fished and caught nothing', () => {
  const lure = createLure('Red spoon');
  expect(countFishByLure([lure], [], [])).toEqual([{ lure, fishCount: 0 }]);
});

import { describe, expect, it } from 'vitest';

import { buildShoppingList, formatShoppingList } from '@/components/guide/fish/formatShoppingList';
import { RHYTHMS } from '@/data/bite/habits';
import { FISH_GUIDES } from '@/data/guide/fish';
import { listBaitUses, listPredators } from '@/domain/guide/fishRelations';
import { sampleRhythm } from '@/domain/guide/sampleRhythm';
import { getTemperatureBand } from '@/domain/guide/temperatureBand';
import { createFormat } from '@/services/createFormat';
import { createTranslator } from '@/services/translator';

const guides = Object.values(FISH_GUIDES);
const { t } = await createTranslator('en');

it.each([
  [7.4, 'cold'],
  [7.6, 'mild'],
  [18.4, 'mild'],
  [18.6, 'warm'],
])('classifies %d °C as %s for a mild range of 8 to 18 °C', (waterTempC, expectedBand) => {
  expect(getTemperatureBand(waterTempC, [8, 18])).toBe(expectedBand);
});

it('places the peak of a night rhythm after sunset', () => {
  const [peak] = sampleRhythm(RHYTHMS.night).sort((a, b) => b.activity - a.activity);
  expect(peak.dayFraction).toBeGreaterThan(0.75);
});

it('orders predators by the rank of the food in their diet', () => {
  const frog = { kind: 'prey', id: 'frog' };
  const diets = [
    { id: 'pike', eats: [{ kind: 'fish', id: 'roach' }, frog] },
    { id: 'roach', eats: [] },
    { id: 'chub', eats: [frog] },
  ];
  expect(listPredators(diets, frog)).toEqual(['chub', 'pike']);
});

it('lists only the first setup of a fish that uses a bait', () => {
  expect(listBaitUses([FISH_GUIDES.carp], 'boilie')).toMatchObject([
    { fishId: 'carp', method: 'feeder' },
  ]);
});

describe('shopping list', () => {
  const formats = Object.fromEntries(
    ['metric', 'imperial'].map((units) => [
      units,
      createFormat(t, { language: 'en', locale: 'en-GB', units, twelveHour: false }),
    ]),
  );

  function getListText(fishId, method, units = 'metric') {
    const guide = FISH_GUIDES[fishId];
    const setup = guide.setups.find((candidate) => candidate.method === method);
    return formatShoppingList(
      'Heading',
      buildShoppingList(guide, setup, t, formats[units]),
    ).replaceAll('\u00a0', ' ');
  }

  it('includes the wire trace for pike', () => {
    expect(getListText('pike', 'spinning')).toContain('- Trace, 40–50 cm · Wire, 15–20 kg');
  });

  it('includes jig heads for a soft lure', () => {
    expect(getListText('pike', 'spinning')).toContain(
      '- Jig head, 7–15 g · Jig hook, size 5/0–8/0',
    );
  });

  it('omits hooks that are sold on the lure', () => {
    expect(getListText('pike', 'jerkbait')).not.toContain('Treble hook');
  });

  it('includes the shock leader for surfcasting', () => {
    expect(getListText('cod', 'surfcasting')).toContain('- Shock leader, 8–10 m');
  });

  it('rates a casting link for the shock leader', () => {
    expect(getListText('cod', 'surfcasting')).toContain('- Bait clip · Rated for at least 36 kg');
  });

  it('converts to imperial units', () => {
    expect(getListText('pike', 'spinning', 'imperial')).toContain('- Spinning rod, 7.9–8.9 ft');
  });

  it('contains no markup or translation key for any setup', () => {
    const lines = guides.flatMap(({ id, setups }) =>
      setups.flatMap(({ method }) => getListText(id, method).split('\n')),
    );
    expect(lines.filter((line) => /[[\]{}]|[a-z]\.[a-z]|undefined/.test(line))).toEqual([]);
  });
});

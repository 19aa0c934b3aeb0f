import { expect, it } from 'vitest';

import { findAdviceWindow } from '@/domain/advice/findAdviceWindow';

import { parseUtcTime } from '../../support/forecasts';

const DAWN_WINDOW = { start: parseUtcTime('06:00'), end: parseUtcTime('08:00') };
const TIMELINE = { points: [], windows: [DAWN_WINDOW] };

it('returns the dawn window during the night before it', () => {
  expect(findAdviceWindow(TIMELINE, parseUtcTime('02:00'))).toBe(DAWN_WINDOW);
});

it.each([
  ['during the window', parseUtcTime('06:30')],
  ['over 24 hours before the window', parseUtcTime('05:00', -1)],
  ['after the last window', parseUtcTime('09:00')],
])('returns null %s', (_, now) => {
  expect(findAdviceWindow(TIMELINE, now)).toBeNull();
});

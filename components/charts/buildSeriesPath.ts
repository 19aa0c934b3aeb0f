import type { Series } from '@/types/forecast';
import type { Span } from '@/types/measures';
import { lerp } from '@/utils/maths';

import { smoothLine } from './smoothLine';

/** Keeps the stroke inside the plot. */
const INSET = 3;

/** Returns the range of `series`, widened to `minSpan` so that small changes look small. */
export function getValueRange(series: Series, minSpan: number): Span {
  const values = series.filter((value) => value !== null);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

export function scaleY(value: number, [min, max]: Span, height: number): number {
  return lerp(height - INSET, INSET, (value - min) / (max - min));
}

/** Returns path data for `series`, spread evenly over `width`. */
export function buildSeriesPath(series: Series, range: Span, width: number, height: number) {
  return smoothLine(
    series.map((value, index) => [
      (index / (series.length - 1)) * width,
      value === null ? null : scaleY(value, range, height),
    ]),
  );
}

/** Whether `series` has enough values for a line. */
export function isDrawable(series: Series): boolean {
  return series.filter((value) => value !== null).length > 1;
}

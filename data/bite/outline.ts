import type { Span } from '@/types/measures';
import type { Outline } from '@/types/species';

export function box([south, north]: Span, [west, east]: Span): Outline {
  return [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
  ];
}

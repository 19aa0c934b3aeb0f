import type { Span } from '@/types/measures';

export function middleOf([low, high]: Span): number {
  return (low + high) / 2;
}

/** How much two ranges have in common. Negative is the gap between them. */
export function overlapOf(a: Span, b: Span): number {
  return Math.min(a[1], b[1]) - Math.max(a[0], b[0]);
}

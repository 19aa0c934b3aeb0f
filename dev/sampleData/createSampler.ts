import { v4 } from 'uuid';

import type { Span } from '@/types/measures';
import { lerp, sum } from '@/utils/maths';
import { seededRandom } from '@/utils/seededRandom';

/** Random draws that repeat for the same `seed`. */
export function createSampler(seed: number) {
  const random = seededRandom(seed);
  return {
    drawBoolean: (probability: number) => random() < probability,
    drawNumber: ([low, high]: Span) => lerp(low, high, random()),
    drawId: () => v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) }),

    /** Draws one of `items`, with a probability proportional to its weight. */
    drawItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
      const weights = items.map(getWeight);
      let remainingWeight = random() * sum(weights);
      for (const [index, item] of items.entries()) {
        remainingWeight -= weights[index] ?? 0;
        if (remainingWeight < 0 || index === items.length - 1) return item;
      }
      throw new RangeError('items is empty');
    },
  };
}

export type Sampler = ReturnType<typeof createSampler>;

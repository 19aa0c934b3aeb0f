import { clamp, lerp } from '@/utils/maths';

import { itemNear } from './trace';

/** The white of teeth, highlights and pale markings: a little brighter than the paper. */
export const CHALK = '#FCFAF2';

/** Colours are written as #RRGGBB. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const read = (colour: string) => parseInt(colour.slice(at, at + 2), 16);
    return Math.round(lerp(read(from), read(to), share));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function colourAlong(colours: readonly string[], share: number): string {
  const position = clamp(share) * (colours.length - 1);
  const index = Math.floor(position);
  return mix(itemNear(colours, index), itemNear(colours, index + 1), position - index);
}

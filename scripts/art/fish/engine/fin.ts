import { lerp } from '@/utils/maths';

import { INK } from '../../ink/drawing';
import { polyline, shares, type Point } from '../../ink/geometry';
import { clipped, filled, groupLayer, stroked, swell } from './burin';
import { CHALK, colourAlong } from './colour';
import { paintMarkings, type Marking } from './markings';
import { turned, wash, type Surface } from './surface';
import { distance, itemNear } from './trace';

export interface FinLook {
  /** Stiff spines, which come before any soft rays. */
  spines?: number;
  rays?: number;
  /** How far the membrane is cut back between spines, as a share of their length. */
  notch?: number;
  /** Colours from root to edge, where they differ from the fish's other fins. */
  wash?: readonly string[];
  markings?: readonly Marking[];
}

interface Ray {
  across: number;
  /** The share of the fin between this ray and the next. */
  gap: number;
  spiny: boolean;
}

/** Up to three spines lie close against the soft rays. More than that spread into a comb. */
const isComb = ({ spines = 0 }: FinLook) => spines > 3;

function raysOf(look: FinLook): Ray[] {
  const { spines = 0, rays = 0 } = look;
  const spineGapInRays = isComb(look) ? 1.6 : 0.7;
  const slotOf = (index: number) => index + Math.min(index, spines) * (spineGapInRays - 1);
  const slots = slotOf(spines + rays - 1);
  return Array.from({ length: spines + rays }, (_, index) => ({
    across: slotOf(index) / slots,
    gap: (slotOf(index + 1) - slotOf(index)) / slots,
    spiny: index < spines,
  }));
}

const rayLine = (surface: Surface, across: number, to = 1) =>
  shares(12).map((share) => surface(share * to, across));

function edgeOf(surface: Surface, rays: Ray[], notch: number): Point[] {
  return rays.slice(0, -1).flatMap(({ across, gap, spiny }) => {
    const depth = spiny ? notch : 1.3 / (8 + distance(surface(0, across), surface(1, across)));
    // Behind a spine the membrane sags, and meets the next spine well below its point.
    const sag = (share: number) => Math.sin(Math.PI * share ** (spiny ? 1.5 : 1)) ** 0.7;
    return shares(8).map((share) => surface(1 - depth * sag(share), across + gap * share));
  });
}

function cutSoftRay(surface: Surface, { across, gap }: Ray): string {
  const room = distance(surface(1, across - gap / 2), surface(1, across + gap / 2));
  if (room < 6.5) return swell(rayLine(surface, across), [1.3, 1, 0.5]);
  const branch = (side: number) =>
    shares(8).map((share) => surface(lerp(0.42, 1, share), across + side * gap * 0.2 * share));
  return (
    swell(rayLine(surface, across, 0.5), [1.5, 1.3, 1]) +
    swell(branch(-1), [0.9, 0.5]) +
    swell(branch(1), [0.9, 0.5])
  );
}

export function drawFin(surface: Surface, look: FinLook, usualWash: readonly string[]): string {
  const rays = raysOf(look);
  const [first, last] = [rayLine(surface, 0), rayLine(surface, 1)];
  const notch = look.notch ?? (isComb(look) ? 0.2 : 0.08);
  const rim = polyline([...first, ...edgeOf(surface, rays, notch), ...last.reverse()]);
  const root = shares(60).map((share) => surface(0, 1 - share));
  const colours = look.wash ?? usualWash;
  const folds = (offset: number, reach: number, widths: number[]) =>
    rays.map(({ across, gap }) => {
      const room = distance(surface(0.5, across), surface(0.5, across + gap));
      const scaled = widths.map((width) => width * Math.min(room, 12));
      return swell(rayLine(surface, across + gap * offset, reach), scaled);
    });
  const membrane = [
    stroked(rim, 8, colourAlong(colours, 1)),
    wash(turned(surface), colours, 14),
    filled(folds(0.68, 1, [0, 0.25, 0.3, 0.1]).join(''), CHALK, 0.22),
    filled(folds(0.3, 0.75, [0.4, 0.22, 0]).join(''), INK, 0.3),
    paintMarkings(surface, look.markings),
    filled(rays.map((ray) => (ray.spiny ? '' : cutSoftRay(surface, ray))).join(''), INK, 0.85),
  ];
  const spines = rays
    .filter(({ spiny }) => spiny)
    .map(({ across }) => swell(rayLine(surface, across, 1.04), [3.6, 2.6, 0.5]));
  const parts = [
    clipped(`${rim}${polyline(root).replace('M', 'L')}Z`, membrane.join('')),
    groupLayer('outline', stroked(rim, 1.3)),
    filled(spines.join('')),
    itemNear(rays, 0).spiny ? '' : filled(swell(first, [2.4, 2.2, 1])),
  ];
  return groupLayer('fin', parts.join(''));
}

import type { KnotId } from '@/types/guideIds';
import type { LinePart, Tie } from '@/types/rig';
import type { Leader, Line } from '@/types/tackle';

/** The turns of a clinch knot do not close in thicker nylon, nor does it double through an eye. */
const SUPPLE_UP_TO_MM = 0.45;
/** Nylon thicker than this is crimped. */
const KNOTTABLE_UP_TO_MM = 1.2;
/** From this thickness a double uni is too bulky to pass through rod rings. */
const BULKY_FROM_MM = 0.4;
/** Knots that treat both lines alike slip when one is this many times thicker. */
const UNEQUAL_RATIO = 1.6;

/** Zero for wire, braided hooklink and fly line, which are not sold by diameter. */
export function thicknessMm(line: Line | Leader): number {
  return line.material === 'fly' ? 0 : (line.diameterMm?.[1] ?? 0);
}

/** Fly anglers use a supple wire that takes knots. All other wire is crimped. */
const needsCrimp = ({ role, line }: LinePart) =>
  (line.material === 'wire' && role !== 'bite-tippet') || thicknessMm(line) > KNOTTABLE_UP_TO_MM;

/** The rig's usual tie, unless one of the lines tied with it needs something else. */
export function tieFor(usual: Tie, lines: readonly LinePart[]): Tie {
  const knotted = lines.filter((part) => !needsCrimp(part)).map(({ line }) => line);
  if (knotted.length === 0) return 'crimp';
  if (knotted.some(({ material }) => material === 'wire')) return 'non-slip-loop';
  if (usual === 'crimp') return 'uni';
  if (usual !== 'improved-clinch' && usual !== 'palomar') return usual;
  if (knotted.some((line) => thicknessMm(line) > SUPPLE_UP_TO_MM)) return 'uni';
  return knotted.some(({ material }) => material === 'braid') ? 'palomar' : usual;
}

/** The knot that joins two lines, or a swivel where no knot is safe. */
export function joinFor(usual: KnotId, above: LinePart, below: LinePart): KnotId | 'swivel' {
  const materials = [above.line.material, below.line.material];
  if (materials.includes('fly')) return 'loop-to-loop';
  if (needsCrimp(below) || below.line.material === 'braid') return 'swivel';
  if (materials.includes('wire')) return 'albright';

  const thicknesses = [thicknessMm(above.line), thicknessMm(below.line)];
  const thickestMm = Math.max(...thicknesses);
  if (materials.includes('braid')) return thickestMm >= BULKY_FROM_MM ? 'albright' : 'double-uni';
  if (usual === 'loop-to-loop') return usual;
  return thickestMm >= UNEQUAL_RATIO * Math.min(...thicknesses) ? 'albright' : usual;
}

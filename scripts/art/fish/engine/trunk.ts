import { INK } from '../../ink/drawing';
import { polyline, shares } from '../../ink/geometry';
import { drawBarbel, type Barbel } from './barbels';
import type { Body, Outline } from './body';
import { filled, groupLayer } from './burin';
import { drawEye, type Eye } from './eye';
import { drawFin } from './fin';
import { pairedFinSurface, type PairedFin } from './finShapes';
import { shapeHead, type Head } from './head';
import { drawLateralLine, type LateralLine } from './lateralLine';
import { drawMouth, type Mouth } from './mouth';
import { drawScales, type Scales } from './scales';
import { countershading, drawSkin, type Skin } from './skin';
import { follow, heightsOf, travel } from './trace';

/** What all bony fish have, whatever the shape of their back, anal and tail fins. */
export interface Trunk extends Outline, Skin {
  head: Head;
  eye: Eye;
  mouth: Mouth;
  barbels?: readonly Barbel[];
  scales?: Scales;
  lateralLine?: LateralLine;
  /** Colours from root to edge of every fin that names none of its own. */
  finWash: readonly string[];
  pectoral: PairedFin;
  pelvic?: PairedFin;
}

function drawShadowOf(fin: PairedFin): string {
  const surface = pairedFinSurface(fin);
  const edge = shares(16).map((across) => travel(surface(0.97, across), 80, 8));
  return filled(polyline([surface(0, 0), ...edge, surface(0, 1)]), INK, 0.2);
}

export function drawTrunk(body: Body, fish: Trunk, tone = countershading(fish.shade)): string {
  const { scales, lateralLine } = fish;
  const head = shapeHead(body, fish.head, fish.eye);
  const scaleRowAt =
    lateralLine?.style === 'pores'
      ? heightsOf(follow(lateralLine.trace))
      : (x: number) => (body.backAt(x) + body.bellyAt(x)) / 2;
  const relief = [
    scales ? groupLayer('scales', drawScales(body, scales, head.gillAt, scaleRowAt)) : '',
    lateralLine ? drawLateralLine(body, lateralLine, scales?.count) : '',
    head.relief,
    groupLayer('pectoral', drawShadowOf(fish.pectoral)),
  ].join('');
  const paired = (fin: PairedFin, rays: number) =>
    drawFin(pairedFinSurface(fin), { rays, ...fin }, fish.finWash);
  return [
    drawSkin(body.surface, fish, head.model(tone), relief),
    fish.pelvic ? paired(fish.pelvic, 8) : '',
    groupLayer('pectoral', paired(fish.pectoral, 11)),
    drawMouth(fish.mouth, fish.wash),
    groupLayer('eye', drawEye(fish.eye)),
    ...(fish.barbels ?? []).map(drawBarbel),
  ].join('');
}

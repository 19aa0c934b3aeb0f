import sharp from 'sharp';

import type { Size } from '@/types/map';

export function formatPathData(rings: number[][][]): string {
  return rings.map((ring) => `M${ring.join(' ')}`).join('');
}

/** Draws SVG `elements` on black. Returns three bytes a pixel. */
export function rasterizeSvg(elements: string, viewBox: string, { width, height }: Size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${elements}</svg>`;
  return sharp(Buffer.from(svg), { unlimited: true }).flatten().raw().toBuffer();
}

/** Parses #RRGGBB or #RRGGBBAA. */
export function parseColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

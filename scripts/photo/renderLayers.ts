// tsx scripts/photo/renderLayers.ts OUTPUT_DIRECTORY writes each fish drawing as separate PNG
// layers, plus species.json. model/build_model.py calls it and composes training images from them.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { SPECIES } from '@/data/species';

import { DRAWINGS } from '../art/fish';
import { INK } from '../art/ink/drawing';

const LAYER_WIDTH_PX = 960;

/** Replaces the blue engraving ink, which no real fish has. */
const NEUTRAL_DARK = '#1E1E19';

const ART_CLASSES = ['skin', 'hatching', 'markings', 'scales', 'fin', 'pectoral', 'eye'];

function showOnly(className: string): string {
  return `path { visibility: hidden } clipPath path, mask path, .${className} path { visibility: visible }`;
}

function hide(...classNames: string[]): string {
  return classNames
    .map((className) => `g.${className} > path, g.${className} > g path { visibility: hidden }`)
    .join('');
}

const LAYER_STYLESHEETS = {
  skin: showOnly('skin'),
  hatching: showOnly('hatching'),
  markings: showOnly('markings'),
  scales: showOnly('scales'),
  fins: showOnly('fin') + hide('pectoral'),
  pectoral: showOnly('pectoral'),
  eye: showOnly('eye'),
  details: hide(...ART_CLASSES),
};

async function renderLayers(outputDirectory: string) {
  await mkdir(outputDirectory, { recursive: true });
  for (const [speciesId, draw] of Object.entries(DRAWINGS)) {
    const svg = Buffer.from(draw().replaceAll(INK, NEUTRAL_DARK));
    for (const [layer, stylesheet] of Object.entries(LAYER_STYLESHEETS)) {
      await sharp(svg, { svg: { stylesheet: stylesheet + hide('outline') } })
        .resize({ width: LAYER_WIDTH_PX })
        .toFile(join(outputDirectory, `${speciesId}.${layer}.png`));
    }
  }
  const scientificNames = Object.values(SPECIES).map((fish) => [fish.id, fish.scientificNames]);
  await writeFile(
    join(outputDirectory, 'species.json'),
    JSON.stringify(Object.fromEntries(scientificNames)),
  );
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Missing argument OUTPUT_DIRECTORY.');
void renderLayers(outputDirectory);

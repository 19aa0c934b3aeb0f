// npm run -s photo:eval -- DIRECTORY [--details] measures the bundled models on
// DIRECTORY/Genus_species/*.jpg and prints JSON.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SPECIES } from '@/data/species';
import { MIN_CONFIDENCE, rankSpecies, type PhotoExample } from '@/domain/photo/rankSpecies';
import type { AnalysisPorts, PhotoAnalysis } from '@/services/photo/analyzePhoto';
import { FISH_IDS, type FishId } from '@/types/guideIds';
import { mean, roundTo } from '@/utils/maths';

import { analyzeFile, listJpegFiles, runWithPhotoPorts } from './photoFiles';

const EXAMPLES_PER_SPECIES = 5;

interface LabelledPhoto extends PhotoAnalysis {
  speciesId: FishId;
  scientificName: string;
}

interface Outcome {
  speciesId: FishId;
  hasFish: boolean;
  /** The index of the true species among the candidates. It is -1 after "No fish found". */
  rank: number;
  /** Of the first candidate. */
  confidence: number;
}

async function analyzeDirectory(ports: AnalysisPorts, directory: string) {
  const photos: LabelledPhoto[] = [];
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    if (entry.isFile()) continue;
    const scientificName = entry.name.replaceAll('_', ' ');
    const species = Object.values(SPECIES).find((fish) =>
      fish.scientificNames.includes(scientificName),
    );
    if (!species) {
      console.error(`Skipped ${entry.name}: no species has this scientific name.`);
      continue;
    }
    for (const file of await listJpegFiles(path.join(directory, entry.name))) {
      photos.push({ speciesId: species.id, scientificName, ...(await analyzeFile(ports, file)) });
    }
  }
  return photos;
}

/** Ranks all species without weighting by water or region. */
function getOutcome(photo: LabelledPhoto, examples: PhotoExample[]): Outcome {
  const { speciesId, scientificName, hasFish } = photo;
  const candidates = rankSpecies(Object.values(SPECIES), photo, null, examples);
  // Compared by scientific name, because brown trout and sea trout share one.
  const rank = candidates.findIndex(({ species }) =>
    species.scientificNames.includes(scientificName),
  );
  return {
    speciesId,
    hasFish,
    rank: hasFish ? rank : -1,
    confidence: candidates[0]?.confidence ?? 0,
  };
}

/** Returns the first `EXAMPLES_PER_SPECIES` photos of each species, other than `excluded`. */
function selectExamples(photos: LabelledPhoto[], excluded: LabelledPhoto): PhotoExample[] {
  const usable = photos.filter((photo) => photo !== excluded && photo.hasFish);
  return FISH_IDS.flatMap((id) =>
    usable.filter(({ speciesId }) => speciesId === id).slice(0, EXAMPLES_PER_SPECIES),
  );
}

function getMean(outcomes: Outcome[], getValue: (outcome: Outcome) => number | boolean): number {
  return roundTo(mean(outcomes.map(getValue).map(Number)), 3);
}

function summarizeOutcomes(outcomes: Outcome[]) {
  return {
    photos: outcomes.length,
    top1: getMean(outcomes, ({ rank }) => rank === 0),
    top3: getMean(outcomes, ({ rank }) => rank >= 0),
  };
}

function getVerdict({ hasFish, confidence }: Outcome): string {
  if (!hasFish) return 'noFish';
  return confidence >= MIN_CONFIDENCE ? 'likely' : 'notSure';
}

function summarizeGroups(outcomes: Outcome[], getKey: (outcome: Outcome) => string) {
  const groups = [...new Set(outcomes.map(getKey))].map((key) => {
    const group = outcomes.filter((outcome) => getKey(outcome) === key);
    const meanConfidence = getMean(group, ({ confidence }) => confidence);
    return [key, { ...summarizeOutcomes(group), meanConfidence }] as const;
  });
  return Object.fromEntries(groups);
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { details: { type: 'boolean' } },
  });
  const [directory] = positionals;
  if (!directory) throw new Error('Usage: npm run -s photo:eval -- DIRECTORY [--details]');

  const photos = await runWithPhotoPorts((ports) => analyzeDirectory(ports, directory));
  if (photos.length === 0) throw new Error(`No files match ${directory}/Genus_species/*.jpg.`);
  const outcomes = photos.map((photo) => getOutcome(photo, []));
  const details = values.details && {
    withExamples: summarizeOutcomes(
      photos.map((photo) => getOutcome(photo, selectExamples(photos, photo))),
    ),
    byVerdict: summarizeGroups(outcomes, getVerdict),
    bySpecies: summarizeGroups(outcomes, ({ speciesId }) => speciesId),
  };
  console.log(JSON.stringify({ ...summarizeOutcomes(outcomes), ...details }));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

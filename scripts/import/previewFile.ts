import { pathToFileURL } from 'node:url';

import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { FileRefusedError } from '@/domain/transfer/FileRefusedError';
import type { ImportContext } from '@/domain/transfer/ImportContext';
import { NO_CHOICES, previewImport, type ImportPreview } from '@/domain/transfer/previewImport';
import { countFishByTrip } from '@/domain/transfer/records/planImport';
import { CATALOG } from '@/services/transfer/catalog';
import {
  describeProblem,
  describeQuestion,
  describeRefusal,
} from '@/services/transfer/describeImport';
import { parseImportFile } from '@/services/transfer/parseImportFile';
import { createTranslator } from '@/services/translator';
import type { Instant } from '@/types/measures';
import { wallClock } from '@/utils/localTime';
import { ignoreProgress } from '@/utils/progress';
import { HOUR_MS } from '@/utils/time';

const EMPTY_PREVIEW: ImportPreview = {
  sheets: [],
  questions: [],
  problems: [],
  unlocatedPlaces: [],
  plan: { spots: [], trips: [], catches: [], updates: [], duplicateCount: 0 },
};

const formatLocalTime = (at: Instant, timeZone: string) =>
  wallClock(at, timeZone).toISOString().slice(0, 16);

/** Previews a file for a metric, freshwater user in UTC whose log is empty. */
async function runPreview(filePath: string) {
  const files = createNodeFileStore('.');
  const uri = pathToFileURL(filePath).href;
  const context: ImportContext = {
    now: Date.now(),
    timeZone: 'UTC',
    units: 'metric',
    mode: 'freshwater',
    catalog: CATALOG,
    existing: { spots: [], trips: [], catches: [], lures: [] },
  };
  try {
    const source = await parseImportFile(
      (offset, length) => files.readRange(uri, offset, length),
      ignoreProgress,
    );
    return {
      preview: await previewImport(source, NO_CHOICES, context, ignoreProgress),
      refusal: null,
    };
  } catch (error) {
    if (error instanceof FileRefusedError) return { preview: EMPTY_PREVIEW, refusal: error };
    throw error;
  }
}

/** The app's reading of a file as plain data, with the app's own English messages. */
export async function previewFile(filePath: string) {
  const { t } = await createTranslator('en');
  const { preview, refusal } = await runPreview(filePath);
  const { plan } = preview;
  const fishCountsByTripId = countFishByTrip(plan);

  const reading = {
    catches: plan.catches.map(({ fields }) => ({
      scientificName: fields.speciesId && CATALOG.species[fields.speciesId].scientificNames[0],
      speciesName: fields.speciesName,
      localTime: formatLocalTime(fields.caughtAt, fields.timeZone),
      isTimeUnknown: fields.isTimeUnknown,
      timeZone: fields.timeZone,
      lengthCm: fields.lengthCm,
      weightKg: fields.weightKg,
      count: fields.count,
      lat: fields.position?.lat ?? null,
      lon: fields.position?.lon ?? null,
      depthM: fields.depthM,
      lure: fields.lure && (fields.lure.name ?? fields.lure.stockId),
      fate: fields.fate,
    })),
    trips: plan.trips.map(({ id, fields }) => ({
      localStart: formatLocalTime(fields.start, fields.timeZone),
      localEnd: formatLocalTime(fields.end, fields.timeZone),
      isTimeUnknown: fields.isTimeUnknown,
      hours: (fields.end - fields.start) / HOUR_MS,
      fishCount: fishCountsByTripId.get(id) ?? 0,
    })),
    spots: plan.spots.map(({ name, lat, lon }) => ({ name, lat, lon })),
    questions: preview.questions
      .filter(({ kind }) => kind !== 'unknownSpecies')
      .map((question) => ({
        kind: question.kind,
        message: describeQuestion(t, question),
        options: question.options,
        suggestion: question.answer,
      })),
    problems: refusal
      ? [{ code: refusal.reason, row: refusal.rowNumber, message: describeRefusal(t, refusal) }]
      : preview.problems.map((problem) => ({
          code: problem.code,
          row: problem.rowNumber,
          message: describeProblem(t, problem),
        })),
  };
  return { reading, isRefused: refusal !== null };
}

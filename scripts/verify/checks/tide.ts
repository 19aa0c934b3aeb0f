// Compares the tide that the server sends with the tables of four hydrographic offices.
import { predictTide } from '@/server/tide/predictTide';
import { tideLibraries } from '@/server/tide/tideLibraries';
import type { TideTurn } from '@/types/forecast';
import { percentile } from '@/utils/percentile';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import type { Figure } from '../../figures';
import { readTable, type Row } from '../../readTable';
import type { Check } from '../main';

/** The errors of the tide library when it is called directly, in whole minutes and centimetres. */
type ErrorLimits = [medianMinutes: number, p95Minutes: number, medianCm: number];

interface Reference {
  high: ErrorLimits;
  low: ErrorLimits;
  /** The table's heights are the gauge's multiplied by this factor. */
  heightFactor?: number;
  /** The table's datum is close to mean sea level, not the station's chart datum. */
  isRelativeToMeanLevel?: boolean;
}

const REFERENCES_BY_STATION_ID: Record<string, Reference> = {
  'noaa/9447130': { high: [1, 4, 3], low: [1, 4, 3] },
  'noaa/9447905': { high: [2, 5, 3], low: [3, 9, 3] },
  'kartverket/TOS': { high: [2, 2, 3], low: [3, 3, 3], heightFactor: 1.07 },
  'ticon/cuxhaven-825-deu-uhslc_fd': { high: [8, 20, 6], low: [9, 24, 22] },
  'ticon/hoek_van_holland-hoekvhld-nld-rws_hist': {
    high: [19, 38, 12],
    low: [29, 103, 12],
    isRelativeToMeanLevel: true,
  },
};

function parseTurn(row: Row): TideTurn {
  const type = row.type === 'H' ? 'high' : 'low';
  return { at: Date.parse(row.utc_time ?? ''), levelM: Number(row.height_m), type };
}

function findNearestTurn(turns: TideTurn[], { at, type }: TideTurn): TideTurn {
  return turns
    .filter((turn) => turn.type === type)
    .reduce((nearest, turn) =>
      Math.abs(turn.at - at) < Math.abs(nearest.at - at) ? turn : nearest,
    );
}

async function compareStation(
  stationId: string,
  reference: Reference,
  expectedTurns: TideTurn[],
): Promise<Figure[]> {
  const station = (await tideLibraries()).stationsById.get(stationId);
  if (!station) throw new Error(`Unknown stationId "${stationId}"`);
  const { datums, chart_datum: datum = 'MSL' } = station;
  const datumOffsetM = reference.isRelativeToMeanLevel
    ? (datums.MSL ?? NaN) - (datums[datum] ?? NaN)
    : 0;
  const times = expectedTurns.map(({ at }) => at);
  const { turns } = await predictTide(
    stationId,
    Math.min(...times) - DAY_MS,
    Math.max(...times) + DAY_MS,
  );

  return (['high', 'low'] as const).flatMap((type) => {
    const errors = { min: [] as number[], cm: [] as number[] };
    for (const expected of expectedTurns.filter((turn) => turn.type === type)) {
      const actual = findNearestTurn(turns, expected);
      const actualLevelM = (actual.levelM - datumOffsetM) * (reference.heightFactor ?? 1);
      errors.min.push(Math.abs(actual.at - expected.at) / MINUTE_MS);
      errors.cm.push(100 * Math.abs(actualLevelM - expected.levelM));
    }
    const createFigure = (
      statistic: string,
      unit: 'min' | 'cm',
      quantile: number,
      atMost: number,
    ) => ({
      name: `${station.name}, ${errors[unit].length} ${type} waters, ${statistic}`,
      value: Math.round(percentile(errors[unit], quantile)),
      unit,
      atMost,
    });
    const [medianMinutes, p95Minutes, medianCm] = reference[type];
    return [
      createFigure('median time error', 'min', 0.5, medianMinutes),
      createFigure('95th percentile', 'min', 0.95, p95Minutes),
      createFigure('median height error', 'cm', 0.5, medianCm),
    ];
  });
}

export const check: Check = async (dataDirectory) => {
  const rows = readTable(dataDirectory, 'tides/reference.csv');
  const figuresByStation = Object.entries(REFERENCES_BY_STATION_ID).map(([stationId, reference]) =>
    compareStation(
      stationId,
      reference,
      rows.filter((row) => row.neaps_id === stationId).map(parseTurn),
    ),
  );
  return (await Promise.all(figuresByStation)).flat();
};

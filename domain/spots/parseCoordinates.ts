import type { Position } from '@/types/measures';
import { roundTo } from '@/utils/maths';

export type CoordinatesProblem = 'unreadable' | 'ambiguous' | 'east-or-west' | 'out-of-range';
export type ParsedCoordinates = { position: Position } | { problem: CoordinatesProblem };

/** Hemisphere letters in the app's languages. "O" is east in German and west in French. */
const LETTERS: Record<string, { isLat: boolean; sign: number }> = {
  N: { isLat: true, sign: 1 },
  S: { isLat: true, sign: -1 },
  Z: { isLat: true, sign: -1 },
  E: { isLat: false, sign: 1 },
  Ö: { isLat: false, sign: 1 },
  Ø: { isLat: false, sign: 1 },
  W: { isLat: false, sign: -1 },
  V: { isLat: false, sign: -1 },
};

const isLetter = (token = '') => token in LETTERS;

function tokensOf(text: string): string[] {
  // A comma between digits is a decimal mark unless a dot already is, or it alone splits the pair.
  const commaIsDecimal = !text.includes('.') && !/^-?\d+,-?\d+$/.test(text);
  const dotted = commaIsDecimal ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text;
  return dotted.match(/-?\d+(?:\.\d+)?|[^\s,;/°º˚'’′"”″()+]/g) ?? [];
}

/** Where the second coordinate starts: by its letter if there are letters, and otherwise halfway. */
function splitOf(tokens: string[]): number {
  if (isLetter(tokens[0])) return tokens.findLastIndex(isLetter);
  return tokens.some(isLetter) ? tokens.findIndex(isLetter) + 1 : tokens.length / 2;
}

function angleOf(tokens: string[]) {
  const letters = tokens.filter(isLetter).map((token) => LETTERS[token]);
  const figures = tokens.filter((token) => !isLetter(token));
  if (letters.length > 1 || !/^-?(\d+ ){0,2}[\d.]+$/.test(figures.join(' '))) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = figures.map((figure) => Math.abs(Number(figure)));
  const sign = figures[0]?.startsWith('-') ? -1 : (letters[0]?.sign ?? 1);
  const angle = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : Infinity;
  return { isLat: letters[0]?.isLat, value: roundTo(sign * angle, 6) + 0 };
}

/** Reads decimal degrees, or degrees with minutes and seconds. Latitude is first unless letters say otherwise. */
export function parseCoordinates(typed: string): ParsedCoordinates {
  const text = typed.trim().toUpperCase().replace(/[−–]/g, '-');
  if (/^-?\d+,\d+$/.test(text)) return { problem: 'ambiguous' };
  const tokens = tokensOf(text);
  if (/(^|[^A-Z])O($|[^A-Z])/.test(text)) return { problem: 'east-or-west' };
  const split = splitOf(tokens);
  const [first, second] = [angleOf(tokens.slice(0, split)), angleOf(tokens.slice(split))];
  if (!Number.isInteger(split) || !first || !second) return { problem: 'unreadable' };
  if (first.isLat !== undefined && first.isLat === second.isLat) return { problem: 'unreadable' };

  const [{ value: lat }, { value: lon }] =
    first.isLat === false ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? { position: { lat, lon } }
    : { problem: 'out-of-range' };
}

/** With dots in every language, as chart plotters and map apps expect. About a metre fine. */
export function writeCoordinates({ lat, lon }: Position): string {
  return `${roundTo(lat, 5)}, ${roundTo(lon, 5)}`;
}

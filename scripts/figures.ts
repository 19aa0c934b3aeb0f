import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** One measured number, with the bounds that it must keep. Without bounds it is only reported. */
export interface Figure {
  name: string;
  value: number;
  unit?: string;
  atLeast?: number;
  atMost?: number;
}

function isMet({ value, atLeast = -Infinity, atMost = Infinity }: Figure): boolean {
  return value >= atLeast && value <= atMost;
}

const show = (value: number) => String(Number(value.toPrecision(4)));

/** Prints the figures, and fails the process if one misses its bounds. */
export function report(title: string, figures: Figure[]): void {
  console.log(`\n${title}`);
  for (const figure of figures) {
    const bounds = [
      ...(figure.atLeast === undefined ? [] : [`at least ${show(figure.atLeast)}`]),
      ...(figure.atMost === undefined ? [] : [`at most ${show(figure.atMost)}`]),
    ];
    const verdict = !isMet(figure) ? 'MISS' : bounds.length > 0 ? 'ok' : '';
    const value = `${show(figure.value)} ${figure.unit ?? ''}`.trim();
    const goal = bounds.length > 0 ? ` (${bounds.join(', ')})` : '';
    console.log(`  ${verdict.padEnd(5)}${figure.name}: ${value}${goal}`);
  }
  if (!figures.every(isMet)) process.exitCode = 1;
}

/** The modules in a folder by name: all of them, or the chosen ones. */
export async function modulesIn(folder: string, chosen: string[]): Promise<string[]> {
  const files = await readdir(folder);
  const names = files.filter((file) => file.endsWith('.ts')).map((file) => path.parse(file).name);
  const unknown = chosen.find((name) => !names.includes(name));
  if (unknown) throw new Error(`There is no "${unknown}". Choose from: ${names.join(', ')}.`);
  return chosen.length > 0 ? chosen : names;
}

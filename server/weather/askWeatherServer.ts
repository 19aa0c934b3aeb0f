import type { Weather } from '@/types/forecast';
import type { Position } from '@/types/measures';

import { gridCellOf } from './gridCellOf';
import { readReply, type Readings, type Step } from './readReply';
import type { Variable } from './variables';
import { WeatherFault } from './WeatherFault';

type Api = 'forecast' | 'marine' | 'archive';

/** A server that speaks the Open-Meteo protocol. */
export interface WeatherSource extends Pick<Weather, 'credit' | 'sample'> {
  /** Base addresses. A self-hosted server has one for all three. */
  urls: Record<Api, string>;
  key?: string;
  timeoutMs: number;
}

interface Question<Field extends string> {
  api: Api;
  position: Position;
  step: Step;
  variables: Record<Field, Variable>;
  /** The span of time, and any other parameter of the protocol. */
  parameters: Record<string, string>;
}

/** Asks for readings at the position's grid cell. Every failure is a `WeatherFault`. */
export async function askWeatherServer<Field extends string>(
  { urls, key, timeoutMs }: WeatherSource,
  { api, position, step, variables, parameters }: Question<Field>,
): Promise<Readings<Field>> {
  const cell = gridCellOf(position);
  const url = new URL(urls[api]);
  // An address copied from the protocol's documentation ends in a path of its own.
  url.pathname = url.pathname.replace(/(\/v1(\/\w+)?)?\/?$/, `/v1/${api}`);
  url.search = new URLSearchParams({
    latitude: String(cell.lat),
    longitude: String(cell.lon),
    [step]: Object.values<Variable>(variables)
      .map(({ names }) => names[0])
      .join(),
    timeformat: 'unixtime',
    ...parameters,
    ...(key && { apikey: key }),
  }).toString();

  const unanswered = (cause: unknown) => {
    const code = cause instanceof SyntaxError ? 'garbled' : 'no-answer';
    throw new WeatherFault(code, 'The weather server gave no whole answer.', { cause });
  };
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch(unanswered);
  if (!response.ok) {
    await response.body?.cancel().catch(unanswered);
    throw new WeatherFault(`status-${response.status}`, 'The weather server refused.');
  }
  return readReply(await response.json().catch(unanswered), step, variables);
}

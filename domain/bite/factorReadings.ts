import type { BiteModel, Rhythm } from '@/types/bite';
import type { Instant, Span } from '@/types/measures';

import { nearestNewOrFull } from '../sky/moon';
import { isMorning, lightPhaseOf, type LightPhase, type SunPosition } from '../sky/sun';
import { tideAt, type TideReading } from '../tide/tideAt';
import type { WaterTemperature } from '../water/waterTemperature';
import { weatherAt } from '../weather/weatherAt';
import { BEST_PRESSURE_CHANGE_HPA, BEST_WIND_MS, nearnessToPeak } from './fits';
import type { Site } from './site';

/** A barometer that moves less than this in three hours reads as steady. */
const STEADY_HPA = 0.3;
/** Beaufort 6. */
const STRONG_WIND_MS = 10.8;

/** A peak can reach past twilight: into the morning and evening, or into the dark. */
export type LightCode = LightPhase | 'morning' | 'evening' | 'before-dawn' | 'after-dusk';
export type TemperatureCode = 'cold' | 'ideal' | 'warm';
export type WindCode = 'calm' | 'ripple' | 'fresh' | 'strong';
export type PressureCode = 'falling-fast' | 'easing' | 'steady' | 'rising' | 'rising-fast';

/** What a factor read, with a code for how to word it. */
export type FactorReading =
  | { factor: 'light'; code: LightCode; sunAltitudeDeg: number }
  | ({ factor: 'temperature'; code: TemperatureCode; idealC: Span } & WaterTemperature)
  | { factor: 'tide'; code: TideReading['state']; levelM: number }
  | { factor: 'wind'; code: WindCode; windMs: number }
  | { factor: 'pressure'; code: PressureCode; changeHpa: number }
  /** `code` is the nearer of new and full moon, and `daysAway` how far off that is. */
  | { factor: 'moon'; code: 'new' | 'full'; daysAway: number };

export function windCodeOf(windMs: number): WindCode {
  if (windMs < BEST_WIND_MS[0]) return 'calm';
  if (windMs <= BEST_WIND_MS[1]) return 'ripple';
  return windMs < STRONG_WIND_MS ? 'fresh' : 'strong';
}

export function pressureCodeOf(changeHpa: number): PressureCode {
  if (Math.abs(changeHpa) < STEADY_HPA) return 'steady';
  const isFast = Math.abs(changeHpa) > -BEST_PRESSURE_CHANGE_HPA[0];
  if (changeHpa < 0) return isFast ? 'falling-fast' : 'easing';
  return isFast ? 'rising-fast' : 'rising';
}

function temperatureCodeOf(tempC: number, [low, high]: Span): TemperatureCode {
  if (tempC < low) return 'cold';
  return tempC > high ? 'warm' : 'ideal';
}

function lightCodeOf(sun: SunPosition, rhythm: Rhythm): LightCode {
  const phase = lightPhaseOf(sun);
  if (nearnessToPeak(sun, rhythm) < 0.5) return phase;
  if (phase === 'day') return isMorning(sun) ? 'morning' : 'evening';
  if (phase === 'night') return isMorning(sun) ? 'before-dawn' : 'after-dusk';
  return phase;
}

/** The factors that have a reading at the start of a step. */
export function factorReadings(site: Site, model: BiteModel, at: Instant): FactorReading[] {
  const { sun, water } = site.stepAt(at);
  const { windMs, pressureChangeHpa: changeHpa } = weatherAt(site.hourly, at);
  const tide = site.tide && tideAt(site.tide, at);
  const { moon, daysAway } = nearestNewOrFull(at);
  const idealC = model.tempOptC;
  const readings: (FactorReading | null)[] = [
    { factor: 'light', code: lightCodeOf(sun, model.rhythm), sunAltitudeDeg: sun.altitudeDeg },
    { factor: 'temperature', code: temperatureCodeOf(water.tempC, idealC), idealC, ...water },
    tide && { factor: 'tide', code: tide.state, levelM: tide.levelM },
    windMs === null ? null : { factor: 'wind', code: windCodeOf(windMs), windMs },
    changeHpa === null ? null : { factor: 'pressure', code: pressureCodeOf(changeHpa), changeHpa },
    { factor: 'moon', code: moon, daysAway },
  ];
  return readings.filter((reading) => reading !== null);
}

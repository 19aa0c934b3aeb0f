import type { TFunction } from 'i18next';

import type { Conditions } from '@/domain/bite/conditions';
import { pressureCodeOf } from '@/domain/bite/factorReadings';
import type { ZonedPosition } from '@/domain/sky/localDay';
import { sunDay } from '@/domain/sky/sun';
import type { Quantity } from '@/domain/units/quantities';
import { isEstimate, type WaterTemperature } from '@/domain/water/waterTemperature';
import type { Format } from '@/hooks/useFormat';
import type { Instant } from '@/types/measures';
import { compassPoint } from '@/utils/compassPoint';
import { localDateOf } from '@/utils/localTime';

export interface WordedReading {
  label: string;
  value: string;
  note?: string;
}

export const NO_VALUE = '–';

export function wordWaterTemp(format: Format, { tempC, origin }: WaterTemperature): string {
  return (isEstimate(origin) ? '≈\u00a0' : '') + format.measure('tempC', tempC);
}

/** Each reading as a label, a figure and a note. A missing one says so. */
export function wordConditions(
  t: TFunction,
  format: Format,
  conditions: Conditions,
  timeZone: string,
) {
  const { windDirDeg, gustMs, pressureHpa, pressureChangeHpa, cloudPct, water, moon, tide } =
    conditions;
  const missing = { value: NO_VALUE, note: t('forecast.noReading') };
  const measured = (quantity: Quantity, reading: number | null, note?: string) =>
    reading === null ? missing : { value: format.measure(quantity, reading), note };

  const windNote = [
    windDirDeg !== null && t(`forecast.compass.${compassPoint(windDirDeg)}`),
    gustMs !== null && t('forecast.gusts', { speed: format.parts('windMs', gustMs).figure }),
  ];

  function pressureNote(changeHpa: number) {
    if (pressureCodeOf(changeHpa) === 'steady') return t('forecast.pressureSteady');
    const change = format.parts('pressureChangeHpa', Math.abs(changeHpa)).figure;
    return t(changeHpa < 0 ? 'forecast.pressureDown' : 'forecast.pressureUp', { change });
  }

  return {
    wind: {
      label: t('forecast.reading.wind'),
      ...measured('windMs', conditions.windMs, windNote.filter(Boolean).join(', ')),
    },
    water: {
      label: t('forecast.reading.water'),
      value: wordWaterTemp(format, water),
      note: t(`forecast.waterOrigin.${water.origin}`),
    },
    pressure: {
      label: t('forecast.reading.pressure'),
      ...(pressureHpa === null
        ? missing
        : {
            value: format.parts('pressureHpa', pressureHpa).figure,
            note: pressureChangeHpa === null ? undefined : pressureNote(pressureChangeHpa),
          }),
    },
    moon: {
      label: t('forecast.reading.moon'),
      value: format.percent(moon.litPct / 100),
      note: t(
        `forecast.moonTrend.${moon.name === 'new' || moon.name === 'full' ? moon.name : moon.waxing ? 'waxing' : 'waning'}`,
      ),
    },
    tide: {
      label: t('forecast.reading.tide'),
      value: tide ? t(`forecast.tide.${tide.state}`) : NO_VALUE,
      note: !tide
        ? t('forecast.noTide')
        : tide.nextTurn
          ? t(`forecast.tideTurn.${tide.nextTurn.type}`, {
              time: format.time(tide.nextTurn.at, timeZone),
              height: format.measure('heightM', tide.nextTurn.levelM),
            })
          : undefined,
    },
    waves: {
      label: t('forecast.reading.waves'),
      ...measured('heightM', conditions.waveM, t('forecast.wavesNote')),
    },
    air: {
      label: t('forecast.reading.air'),
      ...measured(
        'tempC',
        conditions.airTempC,
        cloudPct === null
          ? undefined
          : t('forecast.cloud', { share: format.percent(cloudPct / 100) }),
      ),
    },
    rain: {
      label: t('forecast.reading.rain'),
      ...measured('smallMm', conditions.rainMm, t('forecast.rainNote')),
    },
  } satisfies Record<string, WordedReading>;
}

/** The day's sunrise and sunset, or why it has none. */
export function wordSunTimes(t: TFunction, format: Format, place: ZonedPosition, at: Instant) {
  const day = sunDay(place, localDateOf(at, place.timeZone));
  function word(event: 'sunrise' | 'sunset', edge: 'firstLight' | 'lastLight'): WordedReading {
    const label = t(`forecast.reading.${event}`);
    if (day[event] === null)
      return { label, value: NO_VALUE, note: t(`forecast.sunStays.${day.always ?? 'none'}`) };
    const note =
      day[edge] === null
        ? t('forecast.lightAllNight')
        : t(`forecast.${edge}`, { time: format.time(day[edge], place.timeZone) });
    return { label, value: format.time(day[event], place.timeZone), note };
  }
  return { sunrise: word('sunrise', 'firstLight'), sunset: word('sunset', 'lastLight') };
}

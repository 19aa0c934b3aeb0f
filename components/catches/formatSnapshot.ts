import type { TFunction } from 'i18next';

import { wordWaterTemp } from '@/components/forecast/wordConditions';
import type { IconName } from '@/constants/iconPaths';
import { pressureCodeOf } from '@/domain/bite/factorReadings';
import { moonPhaseName } from '@/domain/sky/moon';
import type { Quantity } from '@/domain/units/quantities';
import type { Format } from '@/hooks/useFormat';
import type { ConditionsSnapshot } from '@/types/records';
import { compassPoint } from '@/utils/compassPoint';

export interface FormattedReading {
  icon: IconName;
  label: string;
  /** `null` for a missing reading. */
  value: string | null;
  note?: string | false;
}

export function formatSnapshot(
  t: TFunction,
  format: Format,
  snapshot: ConditionsSnapshot,
): FormattedReading[] {
  const {
    waterTempC,
    waterTempOrigin,
    windDirDeg,
    cloudPct,
    pressureChangeHpa,
    moonPhase,
    tideState,
  } = snapshot;
  const formatReading = (quantity: Quantity, reading: number | null) =>
    reading === null ? null : format.measure(quantity, reading);
  const illuminatedFraction = (1 - Math.cos(2 * Math.PI * moonPhase)) / 2;

  const readings: FormattedReading[] = [
    {
      icon: 'weather-windy',
      label: t('forecast.reading.wind'),
      value: formatReading('windMs', snapshot.windMs),
      note: windDirDeg !== null && t(`forecast.compass.${compassPoint(windDirDeg)}`),
    },
    {
      icon: 'thermometer',
      label: t('forecast.reading.air'),
      value: formatReading('tempC', snapshot.airTempC),
      note: cloudPct !== null && t('forecast.cloud', { share: format.percent(cloudPct / 100) }),
    },
    {
      icon: 'gauge',
      label: t('forecast.reading.pressure'),
      value: formatReading('pressureHpa', snapshot.pressureHpa),
      note:
        pressureChangeHpa !== null &&
        t(`logbook.conditions.pressure.${pressureCodeOf(pressureChangeHpa)}`),
    },
    {
      icon: 'weather-rainy',
      label: t('forecast.reading.rain'),
      value: formatReading('smallMm', snapshot.rainMm),
    },
    {
      icon: 'water-outline',
      label: t('forecast.reading.water'),
      value:
        waterTempC === null
          ? null
          : wordWaterTemp(format, { tempC: waterTempC, origin: waterTempOrigin ?? 'measured' }),
      note: waterTempOrigin !== null && t(`forecast.waterOrigin.${waterTempOrigin}`),
    },
    {
      icon: 'weather-night',
      label: t('forecast.reading.moon'),
      value: format.percent(illuminatedFraction),
      note: t(`logbook.conditions.moon.${moonPhaseName(moonPhase)}`),
    },
  ];
  if (tideState !== 'unknown') {
    readings.push({
      icon: 'waves',
      label: t('forecast.reading.tide'),
      value: t(`forecast.tide.${tideState}`),
    });
  }
  return readings;
}

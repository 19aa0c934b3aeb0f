import type { TFunction } from 'i18next';

import { wordWaterTemp } from '@/components/forecast/wordConditions';
import type { FactorReading } from '@/domain/bite/factorReadings';
import type { Format } from '@/hooks/useFormat';

export function wordFactor(t: TFunction, format: Format, reading: FactorReading): string {
  switch (reading.factor) {
    case 'light':
      return t(`why.light.${reading.code}`);
    case 'temperature':
      return t('why.temperature', {
        water: wordWaterTemp(format, reading),
        ideal: format.measure('tempC', reading.idealC),
      });
    case 'tide':
      return t(`forecast.tide.${reading.code}`);
    case 'wind':
      return t(`why.wind.${reading.code}`, { speed: format.measure('windMs', reading.windMs) });
    case 'pressure':
      return t(`why.pressure.${reading.code}`, {
        change: format.measure('pressureChangeHpa', Math.abs(reading.changeHpa)),
      });
    case 'moon': {
      const count = Math.round(reading.daysAway);
      return count === 0
        ? t(`why.moon.${reading.code}`)
        : t(`why.moonAway.${reading.code}`, { count });
    }
  }
}

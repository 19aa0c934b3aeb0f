import { useTranslation } from 'react-i18next';

import { formatForecastStamp, type StampSource } from '@/services/formatForecastStamp';

import { useFormat } from './useFormat';

export function useForecastStamp(source: StampSource): string {
  const { t } = useTranslation();
  return formatForecastStamp(t, useFormat(), source);
}

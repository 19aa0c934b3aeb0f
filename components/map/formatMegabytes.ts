import type { TFunction } from 'i18next';

import { MB } from '@/domain/api/limits';
import type { Format } from '@/hooks/useFormat';

/** Rounds up to a tenth, so that a small download does not read as zero. */
export function formatMegabytes(t: TFunction, format: Format, sizeBytes: number): string {
  const size = format.number(Math.ceil((10 * sizeBytes) / MB) / 10, 1);
  return t('map.offline.megabytes', { size });
}

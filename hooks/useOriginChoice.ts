import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Spot } from '@/types/records';
import { WATER_MODES, type WaterMode } from '@/types/water';

import { useSetting } from './useSettings';
import { useChosenSpot, useSpots } from './useSpots';

type Origin = Spot | WaterMode | null;

export type OriginChoice = ReturnType<typeof useOriginChoice>;

/** The props of a picker for where a fish was caught. It starts on Home's spot, or else the mode. */
export function useOriginChoice() {
  const { t } = useTranslation();
  const mode = useSetting('mode');
  const homeSpot = useChosenSpot();
  const spots = useSpots() ?? [];
  const [selectedOrigin, setSelectedOrigin] = useState<Origin>();

  function formatOrigin(origin: Origin): string {
    if (origin === null) return t('photo.identify.anywhere');
    return typeof origin === 'string' ? t(`common.mode.${origin}`) : origin.name;
  }

  return {
    label: t('photo.identify.origin'),
    options: [null, ...WATER_MODES, ...spots],
    labelOf: formatOrigin,
    value: selectedOrigin === undefined ? (homeSpot ?? mode) : selectedOrigin,
    onChange: (origin: Origin) => setSelectedOrigin(origin),
  };
}

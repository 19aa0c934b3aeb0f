import type { TFunction } from 'i18next';

import { formatHookSizes } from '@/components/lures/formatLureSize';
import { formatBaitAmount } from '@/components/rigs/formatTackle';
import { BAITS } from '@/data/guide/baits';
import { LURES } from '@/data/guide/lures';
import { LURE_COLOURS } from '@/data/guide/lures/colours';
import { RETRIEVES } from '@/data/guide/retrieves';
import { RIGS } from '@/data/guide/rigs';
import type { Format } from '@/hooks/useFormat';
import type { FishLocation, LureAdvice, OfferingAdvice } from '@/types/advice';
import { dotted } from '@/utils/dotted';

export function formatLocation(
  { depthM, structure }: FishLocation,
  t: TFunction,
  format: Format,
): string {
  return dotted(format.measure('depthM', depthM), t(`structures.${structure}`));
}

export function formatReasons({ reasons }: OfferingAdvice, t: TFunction): string {
  return reasons.map((reason) => t(`advice.offering.${reason}`)).join(' ');
}

/** The pace is omitted if it is `steady`, or the only pace of the retrieve. */
function formatRetrieve({ id, pace }: LureAdvice['retrieve'], t: TFunction, format: Format) {
  const [slowestPace, fastestPace] = RETRIEVES[id].paces;
  const isPaceShown = pace !== 'steady' && slowestPace !== fastestPace;
  return dotted(format.name(RETRIEVES[id]), isPaceShown && t(`lures.pace.${pace}`));
}

/** Formats each part of `advice` as a short phrase. A part that does not apply is `null`. */
export function formatOffering(advice: OfferingAdvice, t: TFunction, format: Format) {
  const weight =
    advice.weight &&
    t(`lures.size.${advice.weight.part}`, {
      weight: format.measure('tackleG', advice.weight.weightG),
    });
  if (advice.kind === 'bait') {
    const size = formatBaitAmount(advice.offering, t, format);
    return {
      title: dotted(format.name(BAITS[advice.offering.id]), size),
      size,
      presentation: advice.setup && format.name(RIGS[advice.setup.rig]),
      weight,
      hook: null,
      colour: null,
    };
  }
  const { offering, lengthCm, retrieve, colour } = advice;
  const size = format.measure('tackleCm', lengthCm);
  return {
    title: t('advice.nameWithSize', { name: format.name(LURES[offering.id]), size }),
    size,
    presentation: formatRetrieve(retrieve, t, format),
    weight,
    hook: formatHookSizes(offering, t),
    colour: colour && format.name(LURE_COLOURS[colour]),
  };
}

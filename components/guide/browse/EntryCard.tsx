import { useTranslation } from 'react-i18next';

import { getEntry, GUIDE_ENTRIES } from '@/data/guide/entries';
import { useFormat } from '@/hooks/useFormat';
import { useTarget } from '@/hooks/useTarget';
import type { GuideRef } from '@/types/guideIds';
import { MODE_OF_WATER } from '@/types/water';
import { dotted } from '@/utils/dotted';
import { MINUTE_MS } from '@/utils/time';

import { EntryThumb } from '../EntryThumb';
import { openEntry } from '../openEntry';
import { PictureCard } from '../PictureCard';

export function EntryCard({ entry }: { entry: GuideRef }) {
  const { t } = useTranslation();
  const format = useFormat();
  const target = useTarget();

  function getDetail(): string | undefined {
    if (entry.kind === 'rig') {
      const { difficulty, minutes } = GUIDE_ENTRIES.rig[entry.id];
      return t('rigs.effort', {
        difficulty: t(`rigs.difficulty.${difficulty}`),
        time: format.duration(minutes * MINUTE_MS),
      });
    }
    if (entry.kind === 'knot') return t(`knots.purpose.${GUIDE_ENTRIES.knot[entry.id].purpose}`);
    if (entry.kind === 'bait') {
      const modes = new Set(
        GUIDE_ENTRIES.bait[entry.id].waters.map((water) => MODE_OF_WATER[water]),
      );
      return dotted(...[...modes].map((mode) => t(`common.mode.${mode}`)));
    }
    return getEntry(entry).scientificNames?.[0];
  }

  const detail = getDetail();
  return (
    <PictureCard
      picture={<EntryThumb entry={entry} />}
      title={format.name(getEntry(entry))}
      details={detail === undefined ? [] : [detail]}
      badge={entry.kind === 'fish' && entry.id === target.id ? t('guide.fish.isTarget') : undefined}
      onPress={() => openEntry(entry)}
    />
  );
}

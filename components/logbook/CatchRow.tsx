import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Cup } from '@/components/awards/Cup';
import { CatchThumb } from '@/components/catches/CatchThumb';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useCatchPrefetch } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { useAwards } from '@/hooks/useLogbook';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useLureWords } from '@/hooks/useLureWords';
import type { Catch } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { LogRow } from './LogRow';
import { openCatch } from './navigation';

export const CatchRow = memo(function CatchRow({ record }: { record: Catch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatCatchTitle, formatSize, getSpotName } = useLogFormat();
  const lureWords = useLureWords();
  const prefetchCatch = useCatchPrefetch(record.id);
  const award = useAwards()?.find(({ best }) => best.id === record.id);
  const { caughtAt, timeZone, spotId, lure } = record;
  const timeAndPlace = dotted(
    !record.isTimeUnknown && format.time(caughtAt, timeZone),
    getSpotName(spotId),
  );

  return (
    <LogRow
      thumbnail={<CatchThumb speciesId={record.speciesId} photoKey={record.photoKey} />}
      title={formatCatchTitle(record)}
      result={
        <Text variant="smallStrong" tone="accent">
          {formatSize(record)}
        </Text>
      }
      detail={[timeAndPlace, lure && lureWords.name(lure)].filter(Boolean).join('\n')}
      badge={
        award && (
          <>
            <Tag icon="star" label={t('logbook.personalBest')} />
            {award.tier && <Cup tier={award.tier} size={22} />}
          </>
        )
      }
      onPress={() => openCatch(record.id)}
      onPressIn={prefetchCatch}
    />
  );
});

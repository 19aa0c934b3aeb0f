import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { createPositionPlace } from '@/domain/log/catchPlace';
import type { PhotoMetadata } from '@/domain/log/photoMetadata';
import { toInstant } from '@/domain/log/wallTime';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';

interface PhotoOfferProps {
  metadata: PhotoMetadata;
  onAccept: () => void;
}

function getOfferKind({ takenAt, position }: PhotoMetadata) {
  if (takenAt) return position ? 'timeAndPlace' : 'time';
  return position ? 'place' : null;
}

/** Offers a photo's own time and position, and says which of them it lacks. */
export function PhotoOffer({ metadata, onAccept }: PhotoOfferProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatPlace } = useLogFormat();
  const spots = useSpots() ?? [];
  const kind = getOfferKind(metadata);
  if (!kind) return <Notice>{t('logbook.photo.noMetadata')}</Notice>;

  const { takenAt, position } = metadata;
  return (
    <Notice
      icon="image-outline"
      action={{ label: t(`logbook.photo.accept.${kind}`), onPress: onAccept }}
    >
      {t(`logbook.photo.offer.${kind}`, {
        date: takenAt && format.date(takenAt.date, 'withYear'),
        time: takenAt && format.time(toInstant(takenAt), takenAt.timeZone),
        place: position && formatPlace(createPositionPlace(position, spots)),
      })}
    </Notice>
  );
}

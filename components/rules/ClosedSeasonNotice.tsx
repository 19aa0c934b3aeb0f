import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/domain/water/waterTemperature';
import { useClosedSeason } from '@/hooks/useClosedSeason';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';
import type { Species } from '@/types/species';
import { dotted } from '@/utils/dotted';

import { formatClosedSeason } from './formatClosedSeason';

interface ClosedSeasonNoticeProps {
  place: Place;
  species: Species;
  dates: readonly LocalDate[];
}

/** Renders nothing unless `species` is usually closed on any of `dates` in the country of `place`. */
export function ClosedSeasonNotice({ place, species, dates }: ClosedSeasonNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const closure = useClosedSeason(place, species.id, dates);
  if (!closure) return null;
  const { season, jurisdictionId } = closure;

  const openRules = () =>
    router.push({
      pathname: '/guide/fish/[id]',
      params: { id: species.id, view: 'rules', jurisdictionId },
    });
  return (
    <Notice
      kind="caution"
      icon="gavel"
      action={{ label: t('planning.rules.check'), onPress: openRules }}
    >
      <Text variant="smallStrong">
        {dotted(format.name(species), t(`planning.jurisdiction.${jurisdictionId}.name`))}
      </Text>
      <Text variant="small">{formatClosedSeason(t, format, season)}</Text>
    </Notice>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { FISH_GUIDES } from '@/data/guide/fish';
import { JURISDICTIONS } from '@/data/jurisdictions';
import { checkSpecies } from '@/domain/planning/checkSpecies';
import { findClosedSeason } from '@/domain/rules/closedSeasons';
import type { Place } from '@/domain/water/waterTemperature';
import { useFormat } from '@/hooks/useFormat';
import type { JurisdictionId } from '@/types/jurisdiction';
import type { LocalDate } from '@/types/measures';
import type { Species } from '@/types/species';

const PRESENCE_TAGS = {
  present: { icon: 'check', tone: 'accent' },
  'other-water': { icon: 'close', tone: 'error' },
  'out-of-range': { icon: 'close', tone: 'error' },
  unknown: { icon: 'help-circle-outline', tone: 'soft' },
} as const;

interface SpeciesCheckRowProps {
  species: Species;
  place: Place;
  jurisdictionId: JurisdictionId | null;
  dates: readonly LocalDate[];
}

export function SpeciesCheckRow({ species, place, jurisdictionId, dates }: SpeciesCheckRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = species;
  const { presence, isInSeason, isSpawning } = checkSpecies(species, FISH_GUIDES[id], place, dates);
  const closedSeason =
    jurisdictionId && findClosedSeason(JURISDICTIONS[jurisdictionId], id, place.water, dates);
  const mayBePresent = presence === 'present' || presence === 'unknown';

  function renderSeasonTag() {
    if (closedSeason)
      return (
        <Tag tone="fair" icon="gavel" label={t(`planning.rules.scope.${closedSeason.scope}`)} />
      );
    if (isInSeason) return <Tag icon="check" label={t('planning.check.goodSeason')} />;
    return <Tag tone="soft" icon="minus" label={t('planning.check.slowSeason')} />;
  }
  return (
    <Row
      leading={<Plate picture={PICTURES[id]} width={72} />}
      title={format.name(species)}
      detail={
        <View style={styles.tags}>
          <Tag label={t(`planning.check.presence.${presence}`)} {...PRESENCE_TAGS[presence]} />
          {mayBePresent && renderSeasonTag()}
          {mayBePresent && isSpawning && (
            <Tag tone="soft" icon="egg-outline" label={t('planning.check.spawning')} />
          )}
        </View>
      }
      onPress={() => openEntry({ kind: 'fish', id })}
    />
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginVertical: 3 },
});

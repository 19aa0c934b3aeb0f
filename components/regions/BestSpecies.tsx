import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { BandMark } from '@/components/forecast/BandMark';
import { Plate } from '@/components/guide/Plate';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FISH_GUIDES } from '@/data/guide/fish';
import { JURISDICTIONS } from '@/data/jurisdictions';
import { SPECIES } from '@/data/species';
import type { Site } from '@/domain/bite/site';
import { rankSpecies } from '@/domain/planning/rankSpecies';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Region } from '@/types/region';

const COLLAPSED_ROW_COUNT = 5;

interface BestSpeciesProps {
  region: Region;
  site: Site;
  /** Off when the selected species has no forecast, so that no score can be taken for its own. */
  showScores: boolean;
}

export function BestSpecies({ region, site, showScores }: BestSpeciesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const [isExpanded, setExpanded] = useState(false);
  const jurisdiction = JURISDICTIONS[region.jurisdictionId];
  const ranking = useMemo(
    () => rankSpecies(site, Object.values(SPECIES), FISH_GUIDES, jurisdiction),
    [site, jurisdiction],
  );
  const rows = isExpanded ? ranking : ranking.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Panel label={t('planning.regions.bestSpecies')}>
      {rows.map(({ species, day, isInSeason, closedSeason }) => {
        const seasonNote = t(
          isInSeason ? 'planning.check.goodSeason' : 'planning.check.slowSeason',
        );
        const params = { regionId: region.id, speciesId: species.id };
        return (
          <Row
            key={species.id}
            leading={!isNarrow && <Plate picture={PICTURES[species.id]} width={72} />}
            title={format.name(species)}
            detail={closedSeason ? t(`planning.rules.scope.${closedSeason.scope}`) : seasonNote}
            trailing={
              showScores && (
                <View style={styles.score}>
                  <Text variant="figure">{day.score}</Text>
                  <BandMark band={day.band} />
                </View>
              )
            }
            onPress={() => router.push({ pathname: '/regions', params })}
          />
        );
      })}
      {rows.length < ranking.length && (
        <Button
          variant="quiet"
          label={t('planning.regions.showAll', { count: ranking.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });

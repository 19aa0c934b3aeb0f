import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { BandMark } from '@/components/forecast/BandMark';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { GAP } from '@/constants/theme';
import type { DayScores } from '@/hooks/useDayScores';
import { useFormat } from '@/hooks/useFormat';
import type { Species } from '@/types/species';

interface RegionScoreProps {
  species: Species;
  scores: DayScores;
  timeZone: string;
  onOpenChart: () => void;
}

export function RegionScore({
  species,
  scores: { day, peak },
  timeZone,
  onOpenChart,
}: RegionScoreProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel
      label={t('common.today')}
      action={<TextLink label={t('planning.regions.dayChart')} onPress={onOpenChart} />}
    >
      <PanelBody style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.rating}>
            <Text
              variant="display"
              role="heading"
              aria-level={3}
              aria-label={t('home.score', { score: day.score })}
            >
              {day.score}
            </Text>
            <BandMark band={day.band} label={t(`forecast.band.${day.band}`)} />
          </View>
          <Text variant="small" tone="soft">
            {t('planning.regions.peak', {
              score: peak.score,
              time: format.time(peak.at, timeZone),
            })}
          </Text>
        </View>
        <Tappable
          role="link"
          aria-label={format.name(species)}
          onPress={() => openEntry({ kind: 'fish', id: species.id })}
        >
          <Plate picture={PICTURES[species.id]} width={140} />
        </Tappable>
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, flexBasis: 105 },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
});

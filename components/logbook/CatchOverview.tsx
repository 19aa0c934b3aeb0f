import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { CupIcon } from '@/components/awards/Cup';
import { NO_VALUE } from '@/components/forecast/wordConditions';
import { Plate } from '@/components/guide/Plate';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { GAP } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import type { Award } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { useAwards, useFishTotals } from '@/hooks/useLogbook';
import { dotted } from '@/utils/dotted';

import { openCatch } from './navigation';

const TOTAL_PERIODS = ['today', 'year', 'allTime'] as const;
const MAX_PERSONAL_BESTS = 12;
const VISIBLE_CARD_COUNT = 3;

export const FishTotals = memo(function FishTotals() {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = useFishTotals();
  return (
    <Panel>
      <Cells>
        {TOTAL_PERIODS.map((period) => (
          <ReadingCell
            key={period}
            across={3}
            label={t(`logbook.totals.${period}`)}
            value={totals ? format.number(totals[period]) : NO_VALUE}
          />
        ))}
      </Cells>
    </Panel>
  );
});

function PersonalBestCard({ award: { best, tier } }: { award: Award }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tappable onPress={() => openCatch(best.id)} style={styles.card}>
      <Plate picture={PICTURES[best.speciesId]} width={132} />
      <View style={styles.caption}>
        <Text variant="strong" tone="accent">
          {format.measure('lengthCm', best.lengthCm)}
        </Text>
        {tier && <CupIcon tier={tier} size={20} />}
      </View>
      <Text variant="small" tone="soft">
        {dotted(format.name(SPECIES[best.speciesId]), tier && t(`logbook.cup.${tier}`))}
      </Text>
    </Tappable>
  );
}

export const PersonalBests = memo(function PersonalBests() {
  const { t } = useTranslation();
  const awards = useAwards();
  if (!awards?.length) return null;
  const cards = awards
    .slice(0, MAX_PERSONAL_BESTS)
    .map((award) => <PersonalBestCard key={award.best.id} award={award} />);
  return (
    <Panel
      label={t('logbook.personalBests')}
      action={
        <TextLink label={t('logbook.prize.title')} onPress={() => router.push('/prize-fish')} />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {cards.slice(0, VISIBLE_CARD_COUNT)}
        <WhenIdle>{cards.slice(VISIBLE_CARD_COUNT)}</WhenIdle>
      </ScrollView>
    </Panel>
  );
});

const styles = StyleSheet.create({
  strip: { gap: 12, padding: GAP },
  card: { gap: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',

    gap: 6,
    paddingTop: 5,
  },
});

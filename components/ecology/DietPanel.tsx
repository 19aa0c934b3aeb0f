import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EntryRow } from '@/components/guide/EntryRow';
import { EntryThumb } from '@/components/guide/EntryThumb';
import { openEntry } from '@/components/guide/openEntry';
import { Prose } from '@/components/guide/Prose';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { PANEL_PADDING } from '@/constants/theme';
import { getEntry } from '@/data/guide/entries';
import type { DietItem } from '@/hooks/useEcology';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { FishId } from '@/types/guideIds';
import { dotted } from '@/utils/dotted';

const MIN_IMITATION_WIDTH = 150;

/** Groups the foods that the same lures match, as prey fish usually are. */
function groupByImitations(diet: readonly DietItem[]) {
  const groups: { key: string; items: DietItem[]; imitations: DietItem['imitations'] }[] = [];
  for (const item of diet) {
    const key = item.imitations.map(({ id }) => id).join();
    const group = groups.find((other) => other.key === key);
    if (group) group.items.push(item);
    else groups.push({ key, items: [item], imitations: item.imitations });
  }
  return groups;
}

export function DietPanel({ speciesId, diet }: { speciesId: FishId; diet: readonly DietItem[] }) {
  const { t } = useTranslation();
  return (
    <Panel label={t('insights.ecology.diet.title')}>
      {groupByImitations(diet).map(({ key, items, imitations }) => (
        <View key={key} style={styles.section}>
          {items.map((item) => (
            <FoodRow key={item.food.id} item={item} isMostLikely={item === diet[0]} />
          ))}
          <Imitations imitations={imitations} />
        </View>
      ))}
      {diet.length === 0 && <DietDescription speciesId={speciesId} />}
    </Panel>
  );
}

/** The guide's own text, for a species that eats plants or does not feed in this water. */
function DietDescription({ speciesId }: { speciesId: FishId }) {
  return (
    <PanelBody>
      <Prose>{useGuideText('fish')[speciesId].diet}</Prose>
    </PanelBody>
  );
}

function FoodRow({ item, isMostLikely }: { item: DietItem; isMostLikely: boolean }) {
  const { t } = useTranslation();
  const { food, availability, dayParts } = item;
  const status =
    food.kind === 'fish'
      ? t(`insights.ecology.diet.${availability === 'peak' ? 'spawningPrey' : 'residentPrey'}`)
      : t(`insights.ecology.availability.${availability}`);
  return (
    <EntryRow
      entry={food}
      detail={
        <View style={styles.details}>
          <Text variant="small" tone="soft">
            {dotted(status, ...dayParts.map((dayPart) => t(`guide.dayPart.${dayPart}`)))}
          </Text>
          {isMostLikely && <Tag label={t('insights.ecology.diet.mostLikely')} />}
        </View>
      }
    />
  );
}

function Imitations({ imitations }: Pick<DietItem, 'imitations'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.imitations}>
      <Text variant="label" tone="soft">
        {t('insights.ecology.diet.match')}
      </Text>
      <View style={styles.imitationGrid}>
        {imitations.map((imitation) => (
          <Tappable
            key={`${imitation.kind}/${imitation.id}`}
            onPress={() => openEntry(imitation)}
            style={[styles.imitation, { flexBasis: MIN_IMITATION_WIDTH * fontScale }]}
          >
            <EntryThumb entry={imitation} width={56} />
            <Text variant="captionStrong" tone="accent">
              {format.name(getEntry(imitation))}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 5 },
  details: { alignItems: 'flex-start', gap: 4 },
  imitations: { paddingHorizontal: PANEL_PADDING, paddingTop: 2, gap: 2 },
  imitationGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  imitation: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});

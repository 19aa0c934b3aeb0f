import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openEntry } from '@/components/guide/openEntry';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Loading } from '@/components/ui/Loading';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { FISH_GUIDES } from '@/data/guide/fish';
import { LURES, STOCK_LIST } from '@/data/guide/lures';
import { RETRIEVES } from '@/data/guide/retrieves';
import { ANY_LURE, filterLures } from '@/domain/lures/filterLures';
import { useBoxAdvice, useSelectedAdvice } from '@/hooks/useAdvice';
import { useFormat } from '@/hooks/useFormat';
import { RETRIEVE_IDS } from '@/types/guideIds';
import { LURE_FAMILIES, type Lure } from '@/types/lure';

import { CardRow, splitIntoRows, useColumnCount } from './CardGrid';
import { EmptyLureList } from './EmptyLureList';
import { LureFilters, type BrowserFilter } from './LureFilters';
import { RankingInputs, RankingNotices } from './RankingInputs';
import { StockLureCard } from './StockLureCard';

type ListItem =
  { type: 'heading'; title: string } | { type: 'cards'; lures: Lure[] } | { type: 'tools' };

function getItemKey(item: ListItem): string {
  if (item.type === 'cards') return item.lures.map(({ id }) => id).join();
  return item.type === 'heading' ? item.title : item.type;
}

function SectionHeading({ title }: { title: string }) {
  return (
    <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.heading}>
      {title}
    </Text>
  );
}

function LureKeyRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon="help-circle-outline"
      title={t('lures.key.title')}
      onPress={() => router.push('/guide/lure-key')}
    />
  );
}

function RetrieveLinks() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.section}>
      <SectionHeading title={t('lures.browse.retrieves')} />
      <ChipRow>
        {RETRIEVE_IDS.map((id) => (
          <Chip
            key={id}
            label={format.name(RETRIEVES[id])}
            onPress={() => openEntry({ kind: 'retrieve', id })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** The Guide's Lures segment: a full-screen list with its own gutter. */
export function LureBrowser() {
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const [filter, setFilter] = useState<BrowserFilter>({ ...ANY_LURE, isRanked: true });
  const selected = useSelectedAdvice();
  const advice = filter.isRanked ? selected.advice : null;
  const boxAdvice = useBoxAdvice(advice);

  const isLoading = filter.isRanked && selected.isLoading;
  const fish = filter.isRanked ? FISH_GUIDES[selected.target.id] : filter.fish;
  const adviceByLureId = new Map(advice?.lures.map((entry) => [entry.offering.id, entry]));
  const sortedLures = advice?.lures.map(({ offering }) => LURES[offering.id]) ?? STOCK_LIST;
  const lures = isLoading ? [] : filterLures(sortedLures, { ...filter, fish });

  function buildSection(title: string | null, isMember: (lure: Lure) => boolean): ListItem[] {
    const rows = splitIntoRows(lures.filter(isMember), columnCount).map((rowLures): ListItem => ({
      type: 'cards',
      lures: rowLures,
    }));
    return title !== null && rows.length > 0 ? [{ type: 'heading', title }, ...rows] : rows;
  }

  const isUsable = ({ id }: Lure) => adviceByLureId.get(id)?.exclusion === null;
  const lureItems = advice
    ? [
        ...buildSection(null, isUsable),
        ...buildSection(t('lures.browse.notToday'), (lure) => !isUsable(lure)),
      ]
    : LURE_FAMILIES.flatMap((family) =>
        buildSection(t(`lures.family.${family}`), (lure) => lure.family === family),
      );

  // The tools follow the first row of cards, so that the best lures are at the top of the screen.
  const toolsIndex = lureItems.findIndex(({ type }) => type === 'cards') + 1;
  const items: ListItem[] =
    lures.length === 0
      ? []
      : [...lureItems.slice(0, toolsIndex), { type: 'tools' }, ...lureItems.slice(toolsIndex)];

  function getBadge(lure: Lure): string | undefined {
    if (!advice || !isUsable(lure)) return undefined;
    const lureAdvice = adviceByLureId.get(lure.id);
    if (lureAdvice === advice.start) return t('lures.browse.best');
    if (lureAdvice === advice.lures[0]) return t('lures.browse.bestLure');
    if (lureAdvice === boxAdvice?.best?.advice) return t('advice.box.best');
    return lureAdvice === boxAdvice?.gap?.advice ? t('advice.box.gap') : undefined;
  }

  const renderItem = ({ item }: { item: ListItem }) => (
    <View style={styles.section}>
      {item.type === 'heading' && <SectionHeading title={item.title} />}
      {item.type === 'tools' && (
        <Panel>
          {advice && selected.spotSite && (
            <RankingInputs
              spotSite={selected.spotSite}
              advice={advice}
              adviceWindow={selected.adviceWindow}
            />
          )}
          <LureKeyRow />
        </Panel>
      )}
      {item.type === 'cards' && (
        <CardRow>
          {item.lures.map((lure) => (
            <StockLureCard
              key={lure.id}
              lure={lure}
              advice={adviceByLureId.get(lure.id)}
              badge={getBadge(lure)}
            />
          ))}
        </CardRow>
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View style={styles.section}>
          <LureFilters
            value={filter}
            onChange={(changes) => setFilter({ ...filter, ...changes })}
          />
          {filter.isRanked && lures.length > 0 && (
            <RankingNotices spotSite={selected.spotSite} advice={advice} />
          )}
        </View>
      }
      ListEmptyComponent={
        isLoading ? (
          <Loading />
        ) : (
          <View style={styles.section}>
            <EmptyLureList
              fish={fish}
              onClear={() => setFilter({ ...ANY_LURE, isRanked: false })}
            />
            <Panel>
              <LureKeyRow />
            </Panel>
          </View>
        )
      }
      ListFooterComponent={isLoading ? null : <RetrieveLinks />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 28 },
  section: { gap: GAP, paddingBottom: GAP },
  heading: { paddingTop: 8 },
});

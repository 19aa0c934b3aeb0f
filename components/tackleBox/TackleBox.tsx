import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { Plate } from '@/components/guide/Plate';
import { LureThumb } from '@/components/lures/LureThumb';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { useLureWords } from '@/hooks/useLureWords';
import { useTackleBox } from '@/hooks/useTackleBox';
import type { BoxLure } from '@/types/records';
import { nameSearch } from '@/utils/nameSearch';

import { BoxAdvicePanel } from './BoxAdvicePanel';

const MIN_SEARCHABLE_COUNT = 8;

function BoxLureRow({ lure }: { lure: BoxLure }) {
  const { t } = useTranslation();
  const lureWords = useLureWords();
  const detail = [lureWords.details(lure), lure.stockId === null && t('lures.box.untyped')]
    .filter(Boolean)
    .join('\n');
  return (
    <Panel style={styles.lure}>
      <Row
        leading={<LureThumb stockId={lure.stockId} photoKey={lure.photoKey} />}
        title={lureWords.name(lure)}
        detail={detail || undefined}
        onPress={() => router.push({ pathname: '/tackle-box/[id]', params: { id: lure.id } })}
      />
    </Panel>
  );
}

function BoxLureList({ box }: { box: BoxLure[] }) {
  const { t } = useTranslation();
  const lureWords = useLureWords();
  const [query, setQuery] = useState('');
  const searchLures = useMemo(
    () => nameSearch(box, (lure) => [...lureWords.listSearchNames(lure), lureWords.details(lure)]),
    [box, lureWords],
  );

  if (box.length === 0)
    return (
      <EmptyState
        icon="toolbox-outline"
        illustration={<Plate large picture={PICTURES['inline-spinner']} />}
        title={t('lures.box.empty.title')}
        message={t('lures.box.empty.message')}
      />
    );
  return (
    <FlashList
      data={query.trim() === '' ? box : searchLures(query)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BoxLureRow lure={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <BoxAdvicePanel />
          <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.count}>
            {t('lures.box.count', { count: box.length })}
          </Text>
          {(box.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField label={t('lures.box.search')} value={query} onChange={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={<Text tone="soft">{t('lures.box.noMatch')}</Text>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

export function TackleBox() {
  const { t } = useTranslation();
  const box = useTackleBox();
  const addButton = (
    <Button icon="plus" label={t('lures.box.new')} onPress={() => router.push('/tackle-box/new')} />
  );
  return (
    <Screen title={t('lures.box.title')} scroll={box?.length === 0} footer={addButton}>
      {box ? <BoxLureList box={box} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: GAP, paddingBottom: GAP },
  count: { paddingTop: 8 },
  lure: { marginBottom: 6 },
});

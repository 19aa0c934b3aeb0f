import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Picker } from '@/components/ui/Picker';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER, PANEL_PADDING } from '@/constants/theme';
import { GUIDE_KINDS } from '@/data/guide/entries';
import { useFormat } from '@/hooks/useFormat';
import { findMatchedAlias } from '@/hooks/useGuideSearch';
import type { GuideKind, GuideRef } from '@/types/guideIds';
import { dotted } from '@/utils/dotted';

import { EntryRow } from '../EntryRow';
import { EMPTY_FILTER, filterEntries } from './filterEntries';
import { GuideFilters, NoFilterMatches } from './GuideFilters';

/** Has its own filter state, so that a filter set while browsing never hides a match. */
export function SearchResults({ query, matches }: { query: string; matches: readonly GuideRef[] }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const listRef = useRef<FlashListRef<GuideRef>>(null);
  const [kind, setKind] = useState<GuideKind | null>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = filterEntries(matches, filter).filter(
    (entry) => kind === null || entry.kind === kind,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function clearFilters() {
    setKind(null);
    setFilter(EMPTY_FILTER);
  }

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('guide.search.emptyTitle')}
        message={t('guide.search.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={({ item }) => (
        <EntryRow
          entry={item}
          detail={dotted(t(`guide.kind.${item.kind}`), findMatchedAlias(item, language, query))}
        />
      )}
      keyExtractor={(entry) => `${entry.kind}/${entry.id}`}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={
        <View style={styles.header}>
          <GuideFilters value={filter} onChange={setFilter}>
            <Picker
              look="filter"
              label={t('guide.browse.kind')}
              options={[null, ...GUIDE_KINDS]}
              labelOf={(option) => t(option ? `guide.kinds.${option}` : 'guide.browse.anyKind')}
              value={kind}
              onChange={(option) => setKind(option)}
            />
          </GuideFilters>
          <Text variant="label" tone="soft" aria-live="polite">
            {t('guide.search.count', { count: entries.length })}
          </Text>
        </View>
      }
      ListEmptyComponent={<NoFilterMatches onClear={clearFilters} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER - PANEL_PADDING, paddingBottom: 28 },
  header: { gap: GAP + 6, paddingHorizontal: PANEL_PADDING, paddingVertical: 4 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LureBrowser } from '@/components/lures/LureBrowser';
import { SearchField } from '@/components/ui/SearchField';
import { Segments } from '@/components/ui/Segments';
import { GAP, GUTTER } from '@/constants/theme';
import { useGuideSearch } from '@/hooks/useGuideSearch';
import { useGuideTextPreload } from '@/hooks/useGuideText';

import { EntryBrowser } from './EntryBrowser';
import { EMPTY_FILTER } from './filterEntries';
import { SearchResults } from './SearchResults';

const SEGMENTS = ['fish', 'lure', 'rig', 'bait', 'prey', 'insect'] as const;

/** The search field above either its results or the selected segment. */
export function GuideBrowser() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('fish');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const matches = useGuideSearch(query);
  useGuideTextPreload(segment);

  function renderList() {
    if (query !== '') return <SearchResults query={query} matches={matches} />;
    if (segment === 'lure') return <LureBrowser />;
    return <EntryBrowser key={segment} kind={segment} filter={filter} onFilterChange={setFilter} />;
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('guide.search.label')} value={searchText} onChange={setSearchText} />
        {query === '' && (
          <Segments
            label={t('guide.browse.sections')}
            options={SEGMENTS}
            labelOf={(kind) => t(`guide.kinds.${kind}`)}
            value={segment}
            onChange={setSegment}
          />
        )}
      </View>
      {renderList()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});

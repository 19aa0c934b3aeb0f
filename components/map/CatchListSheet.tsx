import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CatchRow } from '@/components/logbook/CatchRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { GAP, GUTTER } from '@/constants/theme';
import { useCatchPages } from '@/hooks/useCatchPages';

/** A longer list gets a full-height sheet. */
const MAX_COMPACT_COUNT = 5;

export function CatchListSheet({ catchIds, onClose }: { catchIds: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { catches = [], loadNextPage } = useCatchPages(catchIds);
  const isLong = catchIds.length > MAX_COMPACT_COUNT;
  return (
    <Sheet
      tall={isLong}
      title={t('map.catches.listTitle', { count: catchIds.length })}
      onClose={onClose}
    >
      {isLong ? (
        <FlashList
          data={catches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CatchRow record={item} />}
          onEndReached={loadNextPage}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Panel>
          {catches.map((record) => (
            <CatchRow key={record.id} record={record} />
          ))}
        </Panel>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER - GAP, paddingBottom: GUTTER },
});

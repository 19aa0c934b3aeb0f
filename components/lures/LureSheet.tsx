import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { STOCK_LIST } from '@/data/guide/lures';
import { fromBox, fromStock, readTypedLure } from '@/domain/lures/lureUse';
import { useFormat } from '@/hooks/useFormat';
import { useLureWords } from '@/hooks/useLureWords';
import { useRecentLures, useTackleBox } from '@/hooks/useTackleBox';
import type { LureUse } from '@/types/records';
import { nameSearch } from '@/utils/nameSearch';

import { AddToBox } from './AddToBox';
import { LureThumb } from './LureThumb';

const SECTIONS = ['recent', 'box', 'stock', 'typed'] as const;

interface Entry {
  section: (typeof SECTIONS)[number];
  lure: LureUse;
  detail: string;
  photoKey?: string | null;
}

interface LureSheetProps {
  /** Leaves out the angler's own lures and free text. */
  stockOnly?: boolean;
  onPick: (lure: LureUse) => unknown;
  onClose: () => void;
}

function useEntries(query: string, stockOnly: boolean): readonly Entry[] {
  const { t } = useTranslation();
  const { language } = useFormat();
  const words = useLureWords();
  const box = useTackleBox();
  const recent = useRecentLures();

  const findEntries = useMemo(() => {
    const createUserEntry = (section: Entry['section'], lure: LureUse): Entry => {
      const boxLure = box?.find(({ id }) => id === lure.boxId);
      return {
        section,
        lure,
        detail: boxLure ? words.details(boxLure) : '',
        photoKey: boxLure?.photoKey,
      };
    };
    const unused = box?.filter(({ id }) => !recent.some(({ boxId }) => boxId === id)) ?? [];
    const owned = [
      ...recent.map((lure) => createUserEntry('recent', lure)),
      ...unused.map((lure) => createUserEntry('box', fromBox(lure))),
    ];
    const stock = STOCK_LIST.map(({ id, family }): Entry => ({
      section: 'stock',
      lure: fromStock(id),
      detail: t(`lures.family.${family}`),
    }));
    const entries = stockOnly ? stock : [...owned, ...stock];
    const searchEntries = nameSearch(entries, ({ lure, detail }) => [
      ...words.listSearchNames(lure),
      detail,
    ]);
    const getSectionIndex = ({ section }: Entry) => SECTIONS.indexOf(section);
    return (text: string) =>
      text.trim() === ''
        ? entries
        : searchEntries(text).sort((a, b) => getSectionIndex(a) - getSectionIndex(b));
  }, [box, recent, stockOnly, words, t]);

  const typed = stockOnly ? null : readTypedLure(query, box ?? [], STOCK_LIST, language);
  const isNew = typed !== null && typed.name !== null && typed.boxId === null;
  return isNew
    ? [...findEntries(query), { section: 'typed', lure: typed, detail: t('lures.picker.useTyped') }]
    : findEntries(query);
}

/** Recent and box lures first, then the stock list, then whatever was typed. It closes on a pick. */
export function LureSheet({ stockOnly = false, onPick, onClose }: LureSheetProps) {
  const { t } = useTranslation();
  const words = useLureWords();
  const [query, setQuery] = useState('');
  const entries = useEntries(query, stockOnly);

  function pick(lure: LureUse) {
    onClose();
    onPick(lure);
  }

  function renderEntry({ item, index }: { item: Entry; index: number }) {
    const { section, lure, detail, photoKey } = item;
    return (
      <View>
        {entries[index - 1]?.section !== section && (
          <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.inset}>
            {t(`lures.picker.${section}`)}
          </Text>
        )}
        <Row
          role="button"
          leading={<LureThumb stockId={lure.stockId} photoKey={photoKey} />}
          title={words.name(lure)}
          detail={detail || undefined}
          onPress={() => pick(lure)}
        />
        {section === 'typed' && (
          <View style={styles.inset}>
            <ChipRow>
              <AddToBox lure={lure} onAdded={pick} />
            </ChipRow>
          </View>
        )}
      </View>
    );
  }

  return (
    <Sheet
      tall
      title={t(stockOnly ? 'lures.picker.chooseType' : 'lures.picker.choose')}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          label={t(stockOnly ? 'lures.picker.searchStock' : 'lures.picker.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={({ section, lure }) =>
          `${section} ${lure.boxId} ${lure.stockId} ${lure.name}`
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="soft" style={styles.inset}>
            {t('lures.picker.none')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  inset: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 4 },
});

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GAP, GUTTER, PANEL_PADDING, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { SpotSheet } from './SpotSheet';

export interface SpotListRow {
  spotId: string;
  render(onPress: () => void): ReactElement;
}

export interface SpotSection {
  heading: string;
  /** Right of the heading. */
  action?: ReactNode;
  rows: SpotListRow[];
}

type ListEntry =
  ({ type: 'heading' } & SpotSection) | ({ type: 'row'; isLast: boolean } & SpotListRow);

interface SpotListProps {
  /** A section without rows is not shown. */
  sections: SpotSection[];
  header?: ReactNode;
  footer: ReactNode;
}

/** A virtualized list of spots in panels. A tap on a row opens the spot's sheet. */
export function SpotList({ sections, header, footer }: SpotListProps) {
  const styles = useStyles();
  const [openSpotId, setOpenSpotId] = useState<string | null>(null);
  const entries = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section): ListEntry[] => [
      { type: 'heading', ...section },
      ...section.rows.map((row) => ({
        type: 'row' as const,
        isLast: row === section.rows.at(-1),
        ...row,
      })),
    ]);

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.type === 'row') {
      return (
        <View style={[styles.row, entry.isLast && styles.lastRow]}>
          {entry.render(() => setOpenSpotId(entry.spotId))}
        </View>
      );
    }
    return (
      <View style={[styles.row, styles.heading]}>
        <Text variant="label" tone="soft" role="heading" aria-level={2} style={styles.label}>
          {entry.heading}
        </Text>
        {entry.action}
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => (entry.type === 'row' ? entry.spotId : entry.heading)}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={header ? <View style={styles.notes}>{header}</View> : null}
        ListFooterComponent={<View style={styles.notes}>{footer}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {openSpotId !== null && <SpotSheet spotId={openSpotId} onClose={() => setOpenSpotId(null)} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: 28 },
  notes: { gap: GAP, paddingTop: GAP },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
  },
  lastRow: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginTop: GAP,
    paddingHorizontal: PANEL_PADDING,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  label: { paddingVertical: 11 },
}));

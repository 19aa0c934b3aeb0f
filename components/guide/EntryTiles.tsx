import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardGrid } from '@/components/lures/CardGrid';
import { Button } from '@/components/ui/Button';
import { PanelBody } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { getEntry } from '@/data/guide/entries';
import { useFormat } from '@/hooks/useFormat';
import type { GuideRef } from '@/types/guideIds';

import { EntryThumb } from './EntryThumb';
import { openEntry } from './openEntry';

const COLLAPSED_TILE_COUNT = 6;
const MAX_UNCOLLAPSED_TILE_COUNT = 8;

export interface EntryTile {
  entry: GuideRef;
  detail?: string;
  /** Defaults to opening `entry`. */
  onPress?: () => void;
}

/** A panel section with a grid of linked thumbnails. A long grid starts collapsed. */
export function EntryTiles({ tiles }: { tiles: readonly EntryTile[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(tiles.length <= MAX_UNCOLLAPSED_TILE_COUNT);
  const visibleTiles = isExpanded ? tiles : tiles.slice(0, COLLAPSED_TILE_COUNT);
  return (
    <PanelBody>
      <CardGrid>
        {visibleTiles.map(({ entry, detail, onPress = () => openEntry(entry) }) => (
          <Tappable key={`${entry.kind}/${entry.id}`} onPress={onPress}>
            <EntryThumb entry={entry} />
            <Text variant="smallStrong" align="center" style={styles.name}>
              {format.name(getEntry(entry))}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" tone="soft" align="center">
                {detail}
              </Text>
            )}
          </Tappable>
        ))}
      </CardGrid>
      {!isExpanded && (
        <Button
          variant="quiet"
          label={t('guide.showAll', { total: tiles.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </PanelBody>
  );
}

const styles = StyleSheet.create({ name: { marginTop: 4 } });

import { StyleSheet } from 'react-native';

import { PICTURES as BAIT_PICTURES } from '@/assets/guide/bait';
import { PICTURES as FISH_PICTURES } from '@/assets/guide/fish';
import { PICTURES as INSECT_PICTURES } from '@/assets/guide/insect';
import { PICTURES as LURE_PICTURES } from '@/assets/guide/lure';
import { PICTURES as PREY_PICTURES } from '@/assets/guide/prey';
import { KnotThumb } from '@/components/knots/KnotThumb';
import { RigThumb } from '@/components/rigs/RigThumb';
import { Icon } from '@/components/ui/Icon';
import type { GuideRef } from '@/types/guideIds';

import { Paper, Plate } from './Plate';

/** A thumbnail for any kind of entry. Without `width` it fills the width of its parent. */
export function EntryThumb({ entry, width }: { entry: GuideRef; width?: number }) {
  switch (entry.kind) {
    case 'fish':
      return <Plate picture={FISH_PICTURES[entry.id]} width={width} />;
    case 'lure':
      return <Plate picture={LURE_PICTURES[entry.id]} width={width} />;
    case 'bait':
      return <Plate picture={BAIT_PICTURES[entry.id]} width={width} />;
    case 'prey':
      return <Plate picture={PREY_PICTURES[entry.id]} width={width} />;
    case 'insect':
      return <Plate picture={INSECT_PICTURES[entry.id]} width={width} />;
    case 'rig':
      return <RigThumb id={entry.id} width={width} />;
    case 'knot':
      return <KnotThumb id={entry.id} width={width} />;
    case 'retrieve':
    case 'term':
      return (
        <Paper width={width} style={styles.iconPaper}>
          <Icon
            name={
              entry.kind === 'term' ? 'book-open-page-variant-outline' : 'chart-timeline-variant'
            }
            size={26}
            tone="ink"
          />
        </Paper>
      );
  }
}

const styles = StyleSheet.create({ iconPaper: { aspectRatio: 1.9, alignItems: 'center' } });

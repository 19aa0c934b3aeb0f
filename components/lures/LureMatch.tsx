import { StyleSheet } from 'react-native';

import { PICTURES } from '@/assets/guide/lure';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { Prose } from '@/components/guide/Prose';
import { Icon } from '@/components/ui/Icon';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { LURES } from '@/data/guide/lures';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { LureId } from '@/types/guideIds';

/** A result of the identification key, with a drawing large enough for comparison. */
export function LureMatch({ id }: { id: LureId }) {
  const name = useFormat().name(LURES[id]);
  const { summary } = useGuideText('lure')[id];
  return (
    <Panel>
      <Tappable onPress={() => openEntry({ kind: 'lure', id })}>
        <Plate large picture={PICTURES[id]} style={styles.plate} />
        <Row title={name} trailing={<Icon name="chevron-right" size={20} tone="soft" />} />
      </Tappable>
      <PanelBody>
        <Prose variant="small" tone="soft">
          {summary}
        </Prose>
      </PanelBody>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: 0, borderWidth: 0, paddingHorizontal: 44 },
});

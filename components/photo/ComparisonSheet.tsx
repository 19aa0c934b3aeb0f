import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { Prose } from '@/components/guide/Prose';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import type { Distinction } from '@/domain/photo/listDistinctions';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';

import { PhotoPreview, type PhotoPreviewProps } from './PhotoPreview';

interface ComparisonSheetProps {
  preview: PhotoPreviewProps;
  distinctions: readonly Distinction[];
  onChoose: (speciesId: FishId) => unknown;
  onClose: () => void;
}

/** Pairs of look-alikes side by side under the photo, with what tells them apart. */
export function ComparisonSheet({
  preview,
  distinctions,
  onChoose,
  onClose,
}: ComparisonSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  // A modal would otherwise cover the guide page that a link in the text opens.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={t('photo.identify.compare')} onClose={onClose}>
      <PhotoPreview {...preview} />
      <Text variant="small" tone="soft">
        {t('photo.identify.compareHint')}
      </Text>
      {distinctions.map(({ pair, text }) => (
        <Panel key={pair.join()}>
          <PanelBody>
            <View style={styles.pair}>
              {pair.map((speciesId) => (
                <Tappable key={speciesId} style={styles.fish} onPress={() => onChoose(speciesId)}>
                  <Plate picture={PICTURES[speciesId]} />
                  <Text variant="smallStrong" tone="accent" align="center">
                    {format.name(SPECIES[speciesId])}
                  </Text>
                </Tappable>
              ))}
            </View>
            <Prose variant="small">{text}</Prose>
          </PanelBody>
        </Panel>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: GAP },
  fish: { flex: 1, gap: 4 },
});

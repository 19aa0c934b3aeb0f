import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import { SPECIES } from '@/data/species';
import { listDistinctions } from '@/domain/photo/listDistinctions';
import {
  MIN_CONFIDENCE,
  rankSpecies,
  type PhotoExample,
  type PhotoFeatures,
} from '@/domain/photo/rankSpecies';
import type { OriginChoice } from '@/hooks/useOriginChoice';
import { useGuideText } from '@/hooks/useGuideText';
import type { FishId } from '@/types/guideIds';

import { AccuracyNotice } from './AccuracyNotice';
import { CandidateCard } from './CandidateCard';
import { ComparisonSheet } from './ComparisonSheet';
import type { PhotoPreviewProps } from './PhotoPreview';

interface CandidateListProps {
  preview: PhotoPreviewProps;
  features: PhotoFeatures & { hasFish: boolean };
  examples: readonly PhotoExample[];
  originChoice: OriginChoice;
  /** Called without a species for "None of these". */
  onChoose: (speciesId?: FishId) => unknown;
}

export function CandidateList({
  preview,
  features,
  examples,
  originChoice,
  onChoose,
}: CandidateListProps) {
  const { t } = useTranslation();
  const [isComparing, setComparing] = useState(false);
  const candidates = rankSpecies(Object.values(SPECIES), features, originChoice.value, examples);
  const candidateIds = candidates.map(({ species }) => species.id);
  const distinctions = listDistinctions(candidateIds, useGuideText('fish'));
  const isLikely =
    features.hasFish && candidates.some(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const verdict = isLikely ? 'likely' : 'unsure';

  const compareButton = distinctions.length > 0 && (
    <Button
      variant="outlined"
      icon="compare-horizontal"
      label={t('photo.identify.compare')}
      onPress={() => setComparing(true)}
    />
  );

  return (
    <>
      <Panel>
        <PanelBody>
          <View aria-live="polite">
            <Text variant="title" tone={isLikely ? 'accent' : 'fair'} role="heading" aria-level={2}>
              {t(`photo.identify.${verdict}.title`)}
            </Text>
            <Text variant="small" tone="soft">
              {t(`photo.identify.${verdict}.message`)}
            </Text>
          </View>
          {!isLikely && compareButton}
        </PanelBody>
        <View style={styles.origin}>
          <Text variant="label" tone="soft" aria-hidden>
            {originChoice.label}
          </Text>
          <Picker look="tag" icon="map-marker-outline" {...originChoice} />
        </View>
      </Panel>
      {candidates.map((candidate) => (
        <CandidateCard
          key={candidate.species.id}
          candidate={candidate}
          onChoose={() => onChoose(candidate.species.id)}
        />
      ))}
      {isLikely && compareButton}
      <Button variant="quiet" label={t('photo.identify.noneOfThese')} onPress={() => onChoose()} />
      {examples.length > 0 && (
        <Notice icon="history">{t('photo.identify.learned', { count: examples.length })}</Notice>
      )}
      <AccuracyNotice />
      {isComparing && (
        <ComparisonSheet
          preview={preview}
          distinctions={distinctions}
          onChoose={onChoose}
          onClose={() => setComparing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: PANEL_PADDING,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { openEntry } from '@/components/guide/openEntry';
import { Plate } from '@/components/guide/Plate';
import { Prose } from '@/components/guide/Prose';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { PANEL_PADDING } from '@/constants/theme';
import { MIN_CONFIDENCE, type Candidate } from '@/domain/photo/rankSpecies';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import { clamp } from '@/utils/maths';

interface CandidateCardProps {
  candidate: Candidate;
  onChoose: () => unknown;
}

/** The measured accuracy in docs/photo.md supports no figure outside this range. */
const SHOWN_CONFIDENCE = { min: 0.1, max: 0.6 };

function getConfidenceKey(confidence: number) {
  if (confidence < SHOWN_CONFIDENCE.min) return 'below';
  return confidence > SHOWN_CONFIDENCE.max ? 'above' : 'about';
}

export function CandidateCard({
  candidate: { species, confidence },
  onChoose,
}: CandidateCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fieldMarks } = useGuideText('fish')[species.id];
  const name = format.name(species);
  const shownConfidence = clamp(confidence, SHOWN_CONFIDENCE.min, SHOWN_CONFIDENCE.max);
  const percent = format.percent(shownConfidence);
  return (
    <Panel>
      <Row
        leading={<Plate picture={PICTURES[species.id]} style={styles.plate} />}
        title={name}
        detail={
          <View style={styles.confidence}>
            <Text variant="small" tone="soft">
              {t(`photo.identify.confidence.${getConfidenceKey(confidence)}`, { percent })}
            </Text>
            <Meter
              share={shownConfidence}
              tone={confidence >= MIN_CONFIDENCE ? 'accent' : 'soft'}
            />
          </View>
        }
        onPress={onChoose}
      />
      <View style={styles.marks}>
        {fieldMarks.map((mark) => (
          <View key={mark} style={styles.mark}>
            <Icon name="eye-outline" size={17} tone="soft" />
            <Prose variant="small">{mark}</Prose>
          </View>
        ))}
        <TextLink
          label={t('photo.identify.openGuide', { species: name })}
          onPress={() => openEntry({ kind: 'fish', id: species.id })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plate: { width: '42%' },
  confidence: { gap: 5 },
  marks: { paddingHorizontal: PANEL_PADDING, paddingTop: 5, alignItems: 'flex-start' },
  mark: { flexDirection: 'row', gap: 8, paddingTop: 6, alignSelf: 'stretch' },
});

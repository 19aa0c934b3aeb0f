import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GAP } from '@/constants/theme';
import { bandOf } from '@/domain/bite/score';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { BandMark } from './BandMark';

/** A headline longer than "16:45–19:00" takes a smaller size, to stay beside the score. */
const MAX_LARGE_HEADLINE_LENGTH = 12;

interface WindowSummaryProps {
  headline: string;
  detail: string;
  hasWindow: boolean;
  score: number;
  bandLabel: string;
}

/** The next bite window on the left, and the score with its band on the right. */
export function WindowSummary({
  headline,
  detail,
  hasWindow,
  score,
  bandLabel,
}: WindowSummaryProps) {
  const { t } = useTranslation();
  const isHeadlineSmall = useIsNarrow() || headline.length > MAX_LARGE_HEADLINE_LENGTH;
  return (
    <View>
      <View style={styles.figures}>
        <Text
          variant={isHeadlineSmall ? 'headline' : 'display'}
          tone={hasWindow ? 'accent' : 'text'}
        >
          {headline}
        </Text>
        <Text
          variant="display"
          aria-label={t('home.score', { score })}
          role="heading"
          aria-level={3}
          style={styles.score}
        >
          {score}
        </Text>
      </View>
      <View style={styles.captions}>
        <Text variant="small" tone="soft" style={styles.detail}>
          {detail}
        </Text>
        <BandMark band={bandOf(score)} label={bandLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
  score: { flexShrink: 0 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: GAP,
    marginBottom: 6,
  },
  detail: { flexGrow: 1, flexBasis: 140 },
});

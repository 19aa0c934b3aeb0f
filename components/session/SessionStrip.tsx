import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GAP, GUTTER } from '@/constants/theme';
import { summarizeCatches } from '@/domain/log/summarizeCatches';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useNow } from '@/hooks/useNow';
import { useSession, type Session } from '@/hooks/useSession';
import { themedStyles } from '@/hooks/useTheme';
import { dotted } from '@/utils/dotted';

/** Shows the running session above the tabs. */
export const SessionStrip = memo(function SessionStrip() {
  const session = useSession();
  return session ? <RunningSession session={session} /> : null;
});

function RunningSession({ session }: { session: Session }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { getSpotName } = useLogFormat();
  const now = useNow();

  const { trip, catches, isForgotten } = session;
  const { fishCount } = summarizeCatches(catches);
  const tone = isForgotten ? 'fair' : 'accent';
  return (
    <Tappable onPress={() => router.navigate('/session')} style={[styles.strip, styles[tone]]}>
      <Icon name={isForgotten ? 'alert-outline' : 'timer-outline'} tone={tone} />
      <View style={styles.summary}>
        <Text variant="captionStrong" tone={tone}>
          {t(isForgotten ? 'session.forgotten.title' : 'session.strip')}
        </Text>
        <Text variant="smallStrong">
          {dotted(getSpotName(trip.spotId), t('logbook.fishCount', { count: fishCount }))}
        </Text>
      </View>
      <Text variant="strong" tone={tone}>
        {format.duration(now - trip.start)}
      </Text>
      <Icon name="chevron-right" size={20} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  // The bottom padding clears the tab bar's raised button.
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: GUTTER,
    paddingRight: GAP,
    paddingTop: 7,
    paddingBottom: 9,
    borderTopWidth: 1,
  },
  accent: { backgroundColor: palette.accentTint, borderTopColor: palette.accent },
  fair: { backgroundColor: palette.fairTint, borderTopColor: palette.fair },
  summary: { flex: 1 },
}));

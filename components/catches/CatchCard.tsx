import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Cup } from '@/components/awards/Cup';
import { Plate } from '@/components/guide/Plate';
import { StoredPhoto } from '@/components/media/StoredPhoto';
import { Logo } from '@/components/ui/Logo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { GAP, PANEL_PADDING } from '@/constants/theme';
import type { StoredCatch } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useLureWords } from '@/hooks/useLureWords';
import { themedStyles } from '@/hooks/useTheme';
import { dotted } from '@/utils/dotted';

interface CatchCardProps extends Pick<StoredCatch, 'record' | 'award'> {
  ref: Ref<View>;
}

/** The view that is shared as an image. It must never show a spot, a position or notes. */
export function CatchCard({ record, award, ref }: CatchCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { formatCatchTitle, formatSize } = useLogFormat();
  const lureWords = useLureWords();
  const { speciesId, photoKey, lure, caughtAt, timeZone } = record;
  const size = formatSize(record);

  return (
    <View
      ref={ref}
      collapsable={false}
      role="group"
      aria-label={t('logbook.detail.card')}
      style={styles.card}
    >
      {photoKey ? (
        <StoredPhoto
          mediaKey={photoKey}
          alt={t('logbook.photo.alt')}
          contentFit="contain"
          style={styles.photo}
        />
      ) : (
        speciesId && <Plate large picture={PICTURES[speciesId]} />
      )}
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text variant="title">{formatCatchTitle(record)}</Text>
          {size !== '' && (
            <Text variant="headline" tone="accent">
              {size}
            </Text>
          )}
          <Text variant="small" tone="soft">
            {dotted(format.dateAt(caughtAt, timeZone, 'withYear'), lure && lureWords.name(lure))}
          </Text>
        </View>
        {award?.tier && <Cup isStacked tier={award.tier} size={52} />}
      </View>
      <View style={[styles.row, styles.footer]}>
        <View style={styles.brand}>
          <Logo size={24} />
          <Text variant="label" tone="soft">
            {t('common.appName')}
          </Text>
        </View>
        {award && <Tag icon="star" label={t('logbook.personalBest')} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 12, padding: PANEL_PADDING, backgroundColor: palette.panel },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  heading: { flex: 1, gap: 2 },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));

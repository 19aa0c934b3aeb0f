import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { getLicenceStatus } from '@/domain/licences/validity';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useFormat } from '@/hooks/useFormat';
import type { Licence } from '@/types/records';
import { countDaysBetween } from '@/utils/dateRange';

const STATUS_TAGS = {
  valid: { icon: 'check-circle', tone: 'accent' },
  expiring: { icon: 'clock-outline', tone: 'fair' },
  upcoming: { icon: 'calendar-outline', tone: 'soft' },
  expired: { icon: 'close-circle-outline', tone: 'error' },
} as const;

/** Today's status and the validity dates. */
export function LicenceValidity({ licence }: { licence: Licence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceDate();
  const { validFrom, validTo } = licence;
  const status = getLicenceStatus(licence, today);

  function formatStatus() {
    if (status !== 'expiring') return t(`licences.status.${status}`);
    const count = countDaysBetween(today, validTo ?? today);
    return count === 0 ? t('licences.status.lastDay') : t('licences.status.expiring', { count });
  }
  function formatPeriod() {
    const start = format.date(validFrom, 'withYear');
    if (validTo === null) return t('licences.validFrom', { date: start });
    return validTo === validFrom ? start : `${start} – ${format.date(validTo, 'withYear')}`;
  }
  return (
    <View style={styles.row}>
      <Tag label={formatStatus()} {...STATUS_TAGS[status]} />
      <Text variant="small" tone="soft">
        {formatPeriod()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});

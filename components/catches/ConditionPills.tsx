import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/useFormat';
import { useConditionsPreview } from '@/hooks/useLogbook';
import type { CatchContext } from '@/domain/log/catchDraft';
import type { FishId } from '@/types/guideIds';

import { formatSnapshot } from './formatSnapshot';

interface ConditionPillsProps {
  context: CatchContext;
  speciesId: FishId | null;
}

/** Previews the conditions that will be saved for `context`. */
export function ConditionPills({ context, speciesId }: ConditionPillsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const snapshot = useConditionsPreview({ ...context, speciesId }, context.caughtAt);
  if (!snapshot) return null;
  const readings = formatSnapshot(t, format, snapshot).filter(({ value }) => value !== null);
  return (
    <View role="group" aria-label={t('logbook.conditions.title')} style={styles.pills}>
      {readings.map(({ icon, label, value }) => (
        <Tag key={icon} tone="soft" icon={icon} label={`${label} ${value}`} />
      ))}
      {snapshot.airTempC === null && (
        <Tag tone="soft" icon="cloud-off-outline" label={t('logbook.conditions.noWeather')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

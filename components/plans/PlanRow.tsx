import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { SPECIES } from '@/data/species';
import { getPlanStatus } from '@/domain/planning/planStatus';
import { useDestination } from '@/hooks/useDestination';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';
import type { Plan } from '@/types/records';
import { countDaysBetween } from '@/utils/dateRange';
import { dotted } from '@/utils/dotted';

import { formatPlanDates } from './formatPlanDates';

export function PlanRow({ plan, today }: { plan: Plan; today: LocalDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useDestination(plan.destination);
  const { id, startDate, speciesIds, checklist } = plan;
  const status = getPlanStatus(plan, today);
  const statusLabel =
    status === 'upcoming'
      ? t('planning.status.upcoming', { count: countDaysBetween(today, startDate) })
      : t(`planning.status.${status}`);
  const progress = { done: checklist.filter(({ done }) => done).length, total: checklist.length };
  const speciesNames = speciesIds.map((speciesId) => format.name(SPECIES[speciesId]));

  return (
    <Row
      leading={<Plate picture={PICTURES[speciesIds[0]]} width={80} />}
      title={name}
      detail={
        <>
          <Text variant="small" tone="soft">
            {dotted(formatPlanDates(format, plan, today), ...speciesNames)}
          </Text>
          <View style={styles.tags}>
            <Tag tone={status === 'past' ? 'soft' : 'accent'} label={statusLabel} />
            {status !== 'past' && progress.total > 0 && (
              <Tag tone="soft" label={t('planning.checklist.progress', progress)} />
            )}
          </View>
        </>
      }
      onPress={() => router.push({ pathname: '/plans/[id]', params: { id } })}
    />
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 4 },
});

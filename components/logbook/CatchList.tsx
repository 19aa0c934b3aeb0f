import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/assets/guide/fish';
import { Plate } from '@/components/guide/Plate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  CATCH_CATEGORIES,
  EMPTY_FILTER,
  isFilterActive,
  type CatchCategory,
  type LogFilter,
} from '@/domain/log/logFilter';
import { useCatchLog } from '@/hooks/useLogbook';

import { FishTotals, PersonalBests } from './CatchOverview';
import { CatchRow } from './CatchRow';
import { DayList } from './DayList';
import { LogFilters, NoMatches } from './LogFilters';
import { TransferButtons } from './LogMenu';

export function CatchList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LogFilter<CatchCategory>>(EMPTY_FILTER);
  const log = useCatchLog(filter);
  const isFiltered = isFilterActive(filter);

  const header = (isFiltered || log.hasRecords) && (
    <>
      <LogFilters
        kind="catches"
        categories={CATCH_CATEGORIES}
        filter={filter}
        onChange={setFilter}
      />
      {!isFiltered && <FishTotals />}
      {!isFiltered && <PersonalBests />}
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatches onClear={() => setFilter(EMPTY_FILTER)} />
  ) : (
    <EmptyState
      icon="fish"
      illustration={<Plate large picture={PICTURES.perch} />}
      title={t('logbook.empty.catches')}
      message={t('logbook.empty.catchesHint')}
    >
      <Button
        icon="plus"
        label={t('logbook.empty.logFirst')}
        onPress={() => router.push('/catch/new')}
      />
      <TransferButtons />
    </EmptyState>
  );

  return (
    <DayList
      log={log}
      header={header}
      emptyState={emptyState}
      countFish={(record) => record.count}
      renderRow={(record) => <CatchRow record={record} />}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { WallTimeFields } from '@/components/catches/WallTimeFields';
import { resolveEndDate, setScheduleStart, type TripSchedule } from '@/domain/log/tripSchedule';

interface ScheduleFieldsProps {
  value: TripSchedule;
  timeZone: string;
  isTimeUnknown: boolean;
  allowsFuture: boolean;
  error?: string;
  onChange: (schedule: TripSchedule) => void;
}

export function ScheduleFields({
  value,
  timeZone,
  isTimeUnknown,
  allowsFuture,
  error,
  onChange,
}: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { start, end } = value;
  return (
    <>
      <WallTimeFields
        dateLabel={t('session.form.startDate')}
        timeLabel={t('session.form.startTime')}
        value={{ ...start, timeZone }}
        isTimeUnknown={isTimeUnknown}
        allowsFuture={allowsFuture}
        error={end ? undefined : error}
        onChange={(newStart) => onChange(setScheduleStart(value, newStart))}
      />
      {end && (
        <WallTimeFields
          dateLabel={t('session.form.endDate')}
          timeLabel={t('session.form.endTime')}
          value={{ ...resolveEndDate(start, end), timeZone }}
          isTimeUnknown={isTimeUnknown}
          error={error}
          // A new time keeps the entered date, so that the roll-over past midnight is re-evaluated.
          onChange={({ date, time }) =>
            onChange({ start, end: time === end.time ? { ...end, date } : { ...end, time } })
          }
        />
      )}
    </>
  );
}

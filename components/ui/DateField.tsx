import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeviceTimeZone } from '@/hooks/deviceCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { LocalDate } from '@/types/measures';
import { addDays, localDateOf } from '@/utils/localTime';

import { Calendar } from './Calendar';
import { Chip, ChipRow } from './Chip';
import { FieldButton } from './FieldButton';
import { Sheet } from './Sheet';

const DEFAULT_MIN_DATE = '1940-01-01';
const DEFAULT_DAYS_AHEAD = 15 * 365;

interface DateFieldProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  /** Determines which date is today. Defaults to the phone's zone. */
  timeZone?: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  error?: string;
}

export function DateField({ label, value, onChange, timeZone, error, ...bounds }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const today = localDateOf(useNow(), timeZone ?? getDeviceTimeZone());
  const { minDate = DEFAULT_MIN_DATE, maxDate = addDays(today, DEFAULT_DAYS_AHEAD) } = bounds;
  const shortcutDates = [addDays(today, -1), today, addDays(today, 1)].filter(
    (date) => date >= minDate && date <= maxDate,
  );

  function selectDate(date: LocalDate) {
    setOpen(false);
    onChange(date);
  }

  return (
    <>
      <FieldButton
        label={label}
        value={value ? format.day(value, today, 'withYear') : t('logbook.calendar.chooseDate')}
        isEmpty={!value}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Calendar
            value={value}
            today={today}
            minDate={minDate}
            maxDate={maxDate}
            onChange={selectDate}
          />
          <ChipRow>
            {shortcutDates.map((date) => (
              <Chip
                key={date}
                label={format.day(date, today, 'short')}
                onPress={() => selectDate(date)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}

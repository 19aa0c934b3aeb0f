import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_LABEL_SCALE } from '@/constants/theme';
import { getFirstWeekday } from '@/hooks/deviceCalendar';
import { useFormat } from '@/hooks/useFormat';
import type { LocalDate } from '@/types/measures';
import { getMonthStart, listCalendarDays } from '@/utils/calendarMonth';

import { IconButton } from './IconButton';
import { OptionGrid } from './OptionGrid';
import { Tag } from './Tag';
import { Text } from './Text';

interface CalendarProps {
  value: LocalDate | null;
  today: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

const getYear = (date: LocalDate) => Number(date.slice(0, 4));

/** A month of days. Its title opens a grid of years, then of months. */
export function Calendar({ value, today, minDate, maxDate, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(value ?? (today < minDate ? minDate : today)),
  );
  const [step, setStep] = useState<'year' | 'month' | 'day'>('day');
  const year = getYear(monthStart);
  const isMonthDisabled = (start: LocalDate) => start < getMonthStart(minDate) || start > maxDate;

  if (step === 'year') {
    const yearCount = getYear(maxDate) - getYear(minDate) + 1;
    const years = Array.from({ length: yearCount }, (_, index) => getYear(maxDate) - index);
    return (
      <OptionGrid
        label={t('logbook.calendar.year')}
        columnCount={4}
        options={years.map((option) => ({ value: option, label: String(option) }))}
        value={year}
        onChange={(selectedYear) => {
          setMonthStart(getMonthStart(monthStart, 12 * (selectedYear - year)));
          setStep('month');
        }}
      />
    );
  }

  if (step === 'month') {
    const monthStarts = Array.from({ length: 12 }, (_, index) =>
      getMonthStart(`${year}-01-01`, index),
    );
    return (
      <OptionGrid
        label={t('logbook.calendar.month')}
        columnCount={3}
        options={monthStarts.map((start) => ({
          value: start,
          label: format.date(start, 'monthLong'),
          isDisabled: isMonthDisabled(start),
        }))}
        value={monthStart}
        onChange={(start) => {
          setMonthStart(start);
          setStep('day');
        }}
      />
    );
  }

  const days = listCalendarDays(monthStart, getFirstWeekday());
  const title = t('logbook.calendar.title', { month: format.date(monthStart, 'monthLong'), year });
  const dayOptions = days.map((day) =>
    getMonthStart(day) === monthStart
      ? {
          value: day,
          label: String(Number(day.slice(8))),
          spokenLabel: format.date(day, 'long'),
          isDisabled: day < minDate || day > maxDate,
          isOutlined: day === today,
        }
      : null,
  );
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('logbook.calendar.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Tag opens label={title} onPress={() => setStep('year')} />
        <IconButton
          icon="chevron-right"
          label={t('logbook.calendar.nextMonth')}
          disabled={getMonthStart(monthStart, 1) > maxDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {days.slice(0, 7).map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="soft"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_LABEL_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.weekday}
          >
            {format.date(day, 'weekday')}
          </Text>
        ))}
      </View>
      <OptionGrid
        label={title}
        columnCount={7}
        options={dayOptions}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits seven 44 px targets on a 320 px screen.
  calendar: { marginHorizontal: -11, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});

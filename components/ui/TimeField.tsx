import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { localTimeOf } from '@/utils/localTime';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { Button } from './Button';
import { FieldButton } from './FieldButton';
import { IconButton } from './IconButton';
import { OptionGrid } from './OptionGrid';
import { Panel } from './Panel';
import { Sheet } from './Sheet';
import { Text } from './Text';

const HOUR_OPTIONS_MS = Array.from({ length: 24 }, (_, index) => index * HOUR_MS);
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5 * MINUTE_MS,
  label: `:${String(index * 5).padStart(2, '0')}`,
}));

interface TimeFieldProps {
  label: string;
  /** Wall-clock time as HH:mm. `instantAt` combines it with a date and a zone. */
  value: string;
  /** Hides `value`, which is then only the picker's starting point. */
  isUnknown?: boolean;
  onChange: (time: string) => void;
  error?: string;
}

export function TimeField({ label, value, isUnknown, onChange, error }: TimeFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const timeOfDayMs = Date.parse(`1970-01-01T${value}:00Z`);
  const minuteMs = timeOfDayMs % HOUR_MS;
  const hourMs = timeOfDayMs - minuteMs;
  const formattedTime = format.time(timeOfDayMs, 'UTC');
  const hourOptions = HOUR_OPTIONS_MS.map((ms) => ({ value: ms, label: format.hour(ms, 'UTC') }));
  const setTimeOfDay = (ms: number) => onChange(localTimeOf(ms, 'UTC'));
  const closeSheet = () => setOpen(false);

  return (
    <>
      <FieldButton
        label={label}
        value={isUnknown ? t('logbook.notRecorded') : formattedTime}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <View style={styles.stepper}>
            <IconButton
              icon="minus"
              label={t('logbook.clock.earlier')}
              onPress={() => setTimeOfDay(timeOfDayMs - MINUTE_MS)}
            />
            <Text variant="display" aria-live="polite">
              {formattedTime}
            </Text>
            <IconButton
              icon="plus"
              label={t('logbook.clock.later')}
              onPress={() => setTimeOfDay(timeOfDayMs + MINUTE_MS)}
            />
          </View>
          <Panel label={t('logbook.clock.hour')}>
            <OptionGrid
              label={t('logbook.clock.hour')}
              columnCount={6}
              options={hourOptions}
              value={hourMs}
              onChange={(ms) => setTimeOfDay(ms + minuteMs)}
            />
          </Panel>
          <Panel label={t('logbook.clock.minute')}>
            <OptionGrid
              label={t('logbook.clock.minute')}
              columnCount={6}
              options={MINUTE_OPTIONS}
              value={minuteMs}
              onChange={(ms) => setTimeOfDay(hourMs + ms)}
            />
          </Panel>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 20 },
});

import { DateField } from '@/components/ui/DateField';
import { FieldRow } from '@/components/ui/FieldButton';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { toInstant, type WallTime } from '@/domain/log/wallTime';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useNow } from '@/hooks/useNow';
import { localDateOf } from '@/utils/localTime';

interface WallTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: WallTime;
  isTimeUnknown?: boolean;
  allowsFuture?: boolean;
  error?: string;
  onChange: (value: WallTime) => void;
}

/** A date and a time on a place's clock. Names the zone if it differs from the phone's. */
export function WallTimeFields({
  dateLabel,
  timeLabel,
  value,
  isTimeUnknown,
  allowsFuture,
  error,
  onChange,
}: WallTimeFieldsProps) {
  const today = localDateOf(useNow(), value.timeZone);
  const foreignZone = useLogFormat().formatForeignZone(toInstant(value), value.timeZone);
  return (
    <>
      <FieldRow>
        <DateField
          label={dateLabel}
          value={value.date}
          timeZone={value.timeZone}
          maxDate={allowsFuture ? undefined : today}
          onChange={(date) => onChange({ ...value, date })}
        />
        <TimeField
          label={timeLabel}
          value={value.time}
          isUnknown={isTimeUnknown}
          onChange={(time) => onChange({ ...value, time })}
        />
      </FieldRow>
      {foreignZone !== undefined && (
        <Text variant="small" tone="soft">
          {foreignZone}
        </Text>
      )}
      {error !== undefined && (
        <Text variant="small" tone="error" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}

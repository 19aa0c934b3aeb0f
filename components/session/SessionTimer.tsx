import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { Instant } from '@/types/measures';
import { HOUR_MS, SECOND_MS } from '@/utils/time';

/** A component of its own, so that only this text renders every second. */
export function SessionTimer({ start }: { start: Instant }) {
  const format = useFormat();
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - start);
  const minutesAndSeconds = new Date(elapsedMs).toISOString().slice(14, 19);
  return (
    <Text
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      role="timer"
      aria-label={format.duration(elapsedMs)}
    >
      {`${Math.floor(elapsedMs / HOUR_MS)}:${minutesAndSeconds}`}
    </Text>
  );
}

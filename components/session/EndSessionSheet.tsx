import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WallTimeFields } from '@/components/catches/WallTimeFields';
import { replaceWithTrip } from '@/components/logbook/navigation';
import { LuresFishedField } from '@/components/trips/LuresFishedField';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { findTripTimeError, getLastActivity } from '@/domain/log/tripRules';
import { toInstant, toWallTime } from '@/domain/log/wallTime';
import { distinctLures } from '@/domain/lures/lureUse';
import { LIMITS } from '@/domain/records/limits';
import { useNow } from '@/hooks/useNow';
import type { Session } from '@/hooks/useSession';
import { useEndSession } from '@/hooks/useSessionActions';
import { useTackleBox } from '@/hooks/useTackleBox';
import { useDeleteTrip } from '@/hooks/useTrip';
import type { LureUse } from '@/types/records';

interface EndSessionSheetProps {
  session: Session;
  /** Held by the screen, so that closing the sheet loses no text. */
  notes: string;
  onNotesChange: (notes: string) => void;
  onClose: () => void;
}

export function EndSessionSheet({ session, notes, onNotesChange, onClose }: EndSessionSheetProps) {
  const { t } = useTranslation();
  const { trip, catches, isForgotten } = session;
  const now = useNow();
  const box = useTackleBox() ?? [];
  const endSession = useEndSession(() => {
    onClose();
    replaceWithTrip(trip.id);
  });
  const deleteTrip = useDeleteTrip(() => {
    onClose();
    goBack();
  });
  // `null` ends the session at the moment of saving.
  const [end, setEnd] = useState(isForgotten ? getLastActivity(trip, catches) : null);
  const [lures, setLures] = useState<LureUse[] | null>(catches.flatMap(({ lure }) => lure ?? []));
  const errorCode =
    end === null ? null : findTripTimeError({ start: trip.start, end }, catches, now);
  const isBlank = catches.length === 0;

  function saveTrip() {
    const luresFished = lures?.length ? distinctLures(lures, box) : null;
    return endSession.run(trip, { end, luresFished, notes: notes.trim() });
  }

  const footer = (
    <>
      <Button
        label={t(isBlank ? 'session.end.saveBlank' : 'session.end.save')}
        busy={endSession.isBusy}
        disabled={errorCode !== null}
        onPress={saveTrip}
      />
      {isBlank && (
        <Button
          variant="quiet"
          label={t('session.end.discard')}
          onPress={() => deleteTrip.run(trip.id, 0)}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={t(isForgotten ? 'session.forgotten.question' : 'session.end.title')}
      footer={footer}
      onClose={onClose}
    >
      {isBlank && <Text tone="soft">{t('session.trip.blankHint')}</Text>}
      <WallTimeFields
        dateLabel={t('session.form.endDate')}
        timeLabel={t('session.form.endTime')}
        value={toWallTime(end ?? now, trip.timeZone)}
        error={errorCode ? t(`session.timeError.${errorCode}`) : undefined}
        onChange={(wallTime) => setEnd(toInstant(wallTime))}
      />
      <LuresFishedField value={lures} onChange={setLures} />
      <TextField
        multiline
        label={t('logbook.field.notes')}
        value={notes}
        onChangeText={onNotesChange}
        maxLength={LIMITS.notesChars}
      />
    </Sheet>
  );
}

import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LurePicker } from '@/components/lures/LurePicker';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldRow } from '@/components/ui/FieldButton';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { RETRIEVES } from '@/data/guide/retrieves';
import type { CatchContext } from '@/domain/log/catchDraft';
import { isDuringTrip } from '@/domain/log/tripRules';
import { toWallTime } from '@/domain/log/wallTime';
import type { CatchFormApi } from '@/hooks/useCatchForm';
import type { CatchPhotoApi } from '@/hooks/useCatchPhoto';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useTrip } from '@/hooks/useTrip';
import { RETRIEVE_IDS } from '@/types/guideIds';
import type { Instant } from '@/types/measures';

import { ConditionPills } from './ConditionPills';
import { PhotoSection } from './PhotoSection';
import { PlaceField } from './PlaceField';
import { SpeciesField } from './SpeciesField';
import { WallTimeFields } from './WallTimeFields';

const FATES = ['released', 'kept'] as const;

function OutsideTripNotice({ tripId, caughtAt }: { tripId: string; caughtAt: Instant }) {
  const { t } = useTranslation();
  const trip = useTrip(tripId)?.trip;
  if (!trip || isDuringTrip(trip, caughtAt)) return null;
  return <Notice>{t('logbook.form.outsideTrip')}</Notice>;
}

interface CatchFieldsProps {
  control: CatchFormApi['control'];
  context: CatchContext;
  photo: CatchPhotoApi;
  tripId: string | null;
  isNew: boolean;
  isTimeUnknown: boolean;
}

export const CatchFields = memo(function CatchFields({
  control,
  context,
  photo,
  tripId,
  isNew,
  isTimeUnknown,
}: CatchFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { field: species } = useController({ control, name: 'species' });
  const { field: lure } = useController({ control, name: 'lure' });
  const { field: fate } = useController({ control, name: 'fate' });
  const { field: place } = useController({ control, name: 'place' });
  const { field: wallTime } = useController({ control, name: 'wallTime' });
  const { field: retrieve } = useController({ control, name: 'retrieve' });
  const photoKey = useWatch({ control, name: 'photoKey' });
  const { spotId, position, caughtAt, timeZone } = context;
  const isInFuture = wallTime.value !== null && caughtAt > now;
  const capturesConditions = isNew || place.value !== null || wallTime.value !== null;

  return (
    <>
      <SpeciesField
        allowsTypedName
        label={t('logbook.field.species')}
        value={species.value}
        spotId={spotId}
        onChange={species.onChange}
      />
      <FieldRow>
        <FormField
          control={control}
          name="lengthCm"
          quantity="lengthCm"
          label={t('logbook.field.length')}
          hint={t('logbook.form.lengthHint')}
        />
        <FormField
          control={control}
          name="weightKg"
          quantity="fishKg"
          label={t('logbook.field.weight')}
        />
      </FieldRow>
      <ChipRow>
        {FATES.map((option) => (
          <Chip
            key={option}
            kind="toggle"
            label={t(`logbook.fate.${option}`)}
            chosen={fate.value === option}
            onPress={() => fate.onChange(fate.value === option ? null : option)}
          />
        ))}
      </ChipRow>
      <LurePicker value={lure.value} onChange={lure.onChange} />
      <View style={styles.photo}>
        <Text variant="label" tone="soft">
          {t('logbook.field.photo')}
        </Text>
        <PhotoSection photoKey={photoKey} photo={photo} />
      </View>
      <PlaceField value={{ spotId, position }} onChange={place.onChange} />
      <WallTimeFields
        dateLabel={t('logbook.field.date')}
        timeLabel={t('logbook.field.time')}
        value={toWallTime(caughtAt, timeZone)}
        isTimeUnknown={isTimeUnknown}
        error={isInFuture ? t('logbook.form.futureTime') : undefined}
        onChange={wallTime.onChange}
      />
      {tripId && wallTime.value && <OutsideTripNotice tripId={tripId} caughtAt={caughtAt} />}
      <WhenIdle>
        {capturesConditions && !isTimeUnknown && (
          <ConditionPills context={context} speciesId={species.value.speciesId} />
        )}
        <FieldRow>
          <FormField
            control={control}
            name="depthM"
            quantity="depthM"
            label={t('logbook.field.depth')}
          />
          <FormField
            control={control}
            name="count"
            keyboardType="number-pad"
            selectTextOnFocus
            label={t('logbook.field.count')}
          />
        </FieldRow>
        <SelectField
          label={t('logbook.field.retrieve')}
          options={[null, ...RETRIEVE_IDS]}
          labelOf={(id) => (id ? format.name(RETRIEVES[id]) : t('logbook.notRecorded'))}
          value={retrieve.value}
          onChange={retrieve.onChange}
        />
        <FormField control={control} name="notes" multiline label={t('logbook.field.notes')} />
      </WhenIdle>
    </>
  );
});

const styles = StyleSheet.create({ photo: { gap: 8 } });

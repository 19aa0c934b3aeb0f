import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '@/components/ui/FieldButton';
import { Text } from '@/components/ui/Text';
import { findStationInUse, resolveTideStation } from '@/domain/spots/resolveTideStation';
import { useFormat } from '@/hooks/useFormat';
import type { SpotForm } from '@/hooks/useSpotForm';
import { useTideStations } from '@/hooks/useTideStations';
import type { Position } from '@/types/measures';

import { formatStationDetail, TideStationSheet } from './TideStationSheet';

export function TideStationField({ form, position }: { form: SpotForm; position: Position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isFocused = useIsFocused();
  const [isOpen, setOpen] = useState(false);
  const { field } = useController({ control: form.control, name: 'tideStation' });
  const choice = resolveTideStation(field.value, position);
  const station = findStationInUse(choice, useTideStations(position).stations ?? []);

  function formatValue(): string {
    if (!station)
      return t(choice.use === 'station' ? 'spotForm.tide.chosen' : `spotForm.tide.${choice.use}`);
    return choice.use === 'nearest'
      ? t('spotForm.tide.automatic', { name: station.name })
      : station.name;
  }

  return (
    <>
      <FieldButton
        icon="waves"
        label={t('spotForm.tide.label')}
        value={formatValue()}
        detail={station && formatStationDetail(t, format, station)}
        onPress={() => setOpen(true)}
      />
      {station && (
        <Text variant="caption" tone="soft">
          {station.credit}
        </Text>
      )}
      {isOpen && isFocused && (
        <TideStationSheet
          position={position}
          choice={choice}
          onChoose={(next) => {
            field.onChange({ choice: next, chosenAt: position });
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

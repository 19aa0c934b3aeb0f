import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RegionList } from '@/components/regions/RegionList';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldButton } from '@/components/ui/FieldButton';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { GAP, GUTTER } from '@/constants/theme';
import { useDestination } from '@/hooks/useDestination';
import { useSpots } from '@/hooks/useSpots';
import type { PlanDestination } from '@/types/records';

import { NewSpotForm } from './NewSpotForm';

const VIEWS = ['region', 'spot', 'pin'] as const;

interface DestinationFieldProps {
  value: PlanDestination | null;
  error?: string;
  onChange: (destination: PlanDestination) => void;
}

/** Picks a named region or a saved spot, or pins a new spot. */
export function DestinationField({ value, error, onChange }: DestinationFieldProps) {
  const { t } = useTranslation();
  const spots = useSpots() ?? [];
  const { name, region, spot } = useDestination(value);
  const [view, setView] = useState<(typeof VIEWS)[number] | null>(null);
  const label = t('planning.destination.label');

  function selectDestination(destination: PlanDestination) {
    setView(null);
    onChange(destination);
  }
  const selectSpot = (spotId: string) => selectDestination({ kind: 'spot', spotId });

  return (
    <>
      <FieldButton
        icon="map-marker-outline"
        label={label}
        value={value ? name : t('planning.destination.choose')}
        isEmpty={!value}
        error={error}
        onPress={() => setView(spot ? 'spot' : 'region')}
      />
      {view && (
        <Sheet tall title={label} onClose={() => setView(null)}>
          <View style={styles.segments}>
            <Segments
              label={label}
              options={VIEWS.filter((option) => option !== 'spot' || spots.length > 0)}
              labelOf={(option) => t(`planning.destination.view.${option}`)}
              value={view}
              onChange={setView}
            />
          </View>
          {view === 'region' && (
            <RegionList
              selectedId={region?.id ?? null}
              onSelect={(regionId) => selectDestination({ kind: 'region', regionId })}
            />
          )}
          {view === 'spot' && (
            <FlashList
              data={spots}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ChoiceRow
                  icon="map-marker-outline"
                  title={item.name}
                  detail={t(`common.water.${item.water}`)}
                  chosen={item.id === spot?.id}
                  onPress={() => selectSpot(item.id)}
                />
              )}
            />
          )}
          {view === 'pin' && <NewSpotForm onSaved={selectSpot} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: GAP },
});

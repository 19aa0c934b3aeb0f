import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocateButton } from '@/components/spots/LocateButton';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldButton } from '@/components/ui/FieldButton';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import {
  createPositionPlace,
  createSpotPlace,
  hasPlace,
  NO_PLACE,
  type CatchPlace,
} from '@/domain/log/catchPlace';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';
import type { Position } from '@/types/measures';

import { PinEntry } from './PinEntry';

interface PlaceFieldProps {
  value: CatchPlace;
  onChange: (place: CatchPlace) => void;
}

export function PlaceField({ value, onChange }: PlaceFieldProps) {
  const { t } = useTranslation();
  const { formatPlace } = useLogFormat();
  const spots = useSpots() ?? [];
  const [sheetPage, setSheetPage] = useState<'list' | 'pin' | null>(null);

  function selectPlace(place: CatchPlace) {
    setSheetPage(null);
    onChange(place);
  }
  const selectPosition = (position: Position) => selectPlace(createPositionPlace(position, spots));

  const positionButtons = (
    <>
      <LocateButton onFound={selectPosition} />
      <Button
        variant="outlined"
        icon="map-marker-plus-outline"
        label={t('logbook.place.pin')}
        onPress={() => setSheetPage('pin')}
      />
    </>
  );

  return (
    <>
      <FieldButton
        label={t('logbook.place.label')}
        icon={hasPlace(value) ? 'map-marker-outline' : 'map-marker-off-outline'}
        value={formatPlace(value)}
        onPress={() => setSheetPage('list')}
      />
      {sheetPage && (
        <Sheet
          title={t('logbook.place.choose')}
          footer={sheetPage === 'list' && positionButtons}
          onClose={() => setSheetPage(null)}
        >
          {sheetPage === 'pin' ? (
            <PinEntry initialPosition={value.position} onConfirm={selectPosition} />
          ) : (
            <View role="radiogroup" aria-label={t('logbook.place.label')}>
              <Panel>
                <ChoiceRow
                  icon="map-marker-off-outline"
                  title={t('logbook.place.none')}
                  chosen={!hasPlace(value)}
                  onPress={() => selectPlace(NO_PLACE)}
                />
                {spots.map((spot) => (
                  <ChoiceRow
                    key={spot.id}
                    icon="map-marker-outline"
                    title={spot.name}
                    detail={t(`common.water.${spot.water}`)}
                    chosen={spot.id === value.spotId}
                    onPress={() =>
                      selectPlace(spot.id === value.spotId ? value : createSpotPlace(spot))
                    }
                  />
                ))}
              </Panel>
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinEntry } from '@/components/catches/PinEntry';
import { ChipChoice } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { writeCoordinates } from '@/domain/spots/parseCoordinates';
import type { UnlocatedPlace } from '@/domain/transfer/records/listUnlocatedPlaces';
import { useSetting } from '@/hooks/useSettings';
import type { Position } from '@/types/measures';
import type { PlacePin } from '@/types/transfer';
import { DEFAULT_WATER_OF_MODE, WATER_KINDS, type WaterKind } from '@/types/water';
import { dotted } from '@/utils/dotted';

import { ListPanel } from './ListPanel';

interface UnlocatedPlacesPanelProps {
  places: UnlocatedPlace[];
  pins: PlacePin[];
  onChange: (pins: PlacePin[]) => unknown;
}

/** Lets the user pin the places that a file names without a position, which makes them spots. */
export function UnlocatedPlacesPanel({ places, pins, onChange }: UnlocatedPlacesPanelProps) {
  const { t } = useTranslation();
  const replacePin = (pin: PlacePin) =>
    onChange([...pins.filter(({ name }) => name !== pin.name), pin]);
  return (
    <ListPanel
      label={t('transfer.places.title')}
      note={t('transfer.places.detail')}
      items={places}
      visibleCount={6}
      renderItem={(place) => (
        <PlaceRow
          key={place.name}
          place={place}
          pin={pins.find(({ name }) => name === place.name)}
          onPin={replacePin}
        />
      )}
    />
  );
}

interface PlaceRowProps {
  place: UnlocatedPlace;
  pin: PlacePin | undefined;
  onPin: (pin: PlacePin) => unknown;
}

function PlaceRow({ place: { name, rowCount }, pin, onPin }: PlaceRowProps) {
  const { t } = useTranslation();
  const defaultWater = DEFAULT_WATER_OF_MODE[useSetting('mode')];
  const [water, setWater] = useState<WaterKind>(pin?.water ?? defaultWater);
  const [isOpen, setOpen] = useState(false);

  function confirmPosition(position: Position) {
    setOpen(false);
    onPin({ name, position, water });
  }

  return (
    <>
      <Row
        icon={pin ? 'check-circle' : 'map-marker-plus-outline'}
        title={name}
        detail={dotted(
          t('transfer.places.rowCount', { count: rowCount }),
          pin && t(`common.water.${pin.water}`),
          pin && writeCoordinates(pin.position),
        )}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <ChipChoice
            label={t('spotForm.water')}
            options={WATER_KINDS}
            labelOf={(kind) => t(`common.water.${kind}`)}
            value={water}
            onChange={setWater}
          />
          <PinEntry initialPosition={pin?.position ?? null} onConfirm={confirmPosition} />
        </Sheet>
      )}
    </>
  );
}

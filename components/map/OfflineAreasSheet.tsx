import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { containsBounds } from '@/domain/map/viewport';
import { useOfflineAreas } from '@/hooks/useOfflineAreas';
import type { Bounds } from '@/types/map';

import { AreaOffer } from './AreaOffer';
import { OfflineAreaRow } from './OfflineAreaRow';

interface OfflineAreasSheetProps {
  /** The area in view, and the name that its download gets. */
  bounds: Bounds;
  name: string;
  onShowArea: (bounds: Bounds) => void;
  onClose: () => void;
}

export function OfflineAreasSheet({ bounds, name, onShowArea, onClose }: OfflineAreasSheetProps) {
  const { t } = useTranslation();
  const areas = useOfflineAreas();
  const enclosingArea = areas.find((area) => containsBounds(area.bounds, bounds));
  return (
    <Sheet title={t('map.offline.title')} onClose={onClose}>
      <Text tone="soft">
        {enclosingArea
          ? t('map.offline.alreadySaved', { name: enclosingArea.name })
          : t('map.offline.builtIn')}
      </Text>
      {!enclosingArea && <AreaOffer name={name} bounds={bounds} />}
      {areas.length > 0 && (
        <Panel label={t('map.offline.onThisPhone')}>
          {areas.map((area) => (
            <OfflineAreaRow key={area.id} area={area} onShow={() => onShowArea(area.bounds)} />
          ))}
        </Panel>
      )}
    </Sheet>
  );
}

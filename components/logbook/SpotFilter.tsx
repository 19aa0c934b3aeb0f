import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';
import { useLogFormat } from '@/hooks/useLogFormat';
import { useSpots } from '@/hooks/useSpots';

interface SpotFilterProps {
  spotId: string | null;
  onChange: (spotId: string | null) => void;
}

export function SpotFilter({ spotId, onChange }: SpotFilterProps) {
  const { t } = useTranslation();
  const { getSpotName } = useLogFormat();
  const spots = useSpots() ?? [];
  return (
    <Picker
      look="filter"
      label={t('session.spot')}
      options={[null, ...spots.map(({ id }) => id)]}
      labelOf={(id) => getSpotName(id) ?? t('logbook.filter.allSpots')}
      value={spotId}
      onChange={onChange}
    />
  );
}

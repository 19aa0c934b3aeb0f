import { useTranslation } from 'react-i18next';

import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { ConditionsSnapshot } from '@/types/records';
import { dotted } from '@/utils/dotted';

import { formatSnapshot } from './formatSnapshot';

interface SavedConditionsProps {
  label: string;
  snapshot: ConditionsSnapshot | null;
  timeZone: string;
  hasPlace: boolean;
  isTimeUnknown?: boolean;
}

export function SavedConditions({
  label,
  snapshot,
  timeZone,
  hasPlace,
  isTimeUnknown,
}: SavedConditionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const missingReason = isTimeUnknown ? 'noTime' : 'weatherMissing';

  function formatSunTimes({ sunrise, sunset, sunAltitudeDeg }: ConditionsSnapshot): string {
    if (sunrise === null && sunset === null) {
      // Refraction keeps the sun visible down to about 0.8° below the horizon.
      return t(
        sunAltitudeDeg > -0.8 ? 'logbook.conditions.polarDay' : 'logbook.conditions.polarNight',
      );
    }
    return dotted(
      sunrise !== null && t('logbook.conditions.sunrise', { time: format.time(sunrise, timeZone) }),
      sunset !== null && t('logbook.conditions.sunset', { time: format.time(sunset, timeZone) }),
    );
  }

  return (
    <Panel label={label}>
      {snapshot && (
        <Cells>
          {formatSnapshot(t, format, snapshot).map(
            (reading) =>
              reading.value !== null && (
                <ReadingCell
                  key={reading.icon}
                  across={3}
                  label={reading.label}
                  value={reading.value}
                  note={reading.note || undefined}
                />
              ),
          )}
        </Cells>
      )}
      <PanelBody>
        {snapshot && <Text variant="small">{formatSunTimes(snapshot)}</Text>}
        {(!snapshot || snapshot.airTempC === null) && (
          <Text variant="small" tone="soft">
            {t(`logbook.conditions.${hasPlace ? missingReason : 'noPlace'}`)}
          </Text>
        )}
      </PanelBody>
    </Panel>
  );
}

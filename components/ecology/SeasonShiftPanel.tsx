import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WaterTempSheet } from '@/components/forecast/WaterTempSheet';
import { wordWaterTemp } from '@/components/forecast/wordConditions';
import { Cells, ReadingCell } from '@/components/ui/Cells';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { WaterTemperature } from '@/domain/water/waterTemperature';
import type { Ecology } from '@/hooks/useEcology';
import { useFormat } from '@/hooks/useFormat';
import type { Spot } from '@/types/records';

/** A smaller shift is within the error of the temperature. */
const MIN_NOTABLE_SHIFT_DAYS = 6;

interface SeasonShiftPanelProps {
  spot: Spot;
  water: WaterTemperature;
  ecology: Pick<Ecology, 'shiftDays' | 'referenceTempC'>;
}

export function SeasonShiftPanel({
  spot,
  water,
  ecology: { shiftDays, referenceTempC },
}: SeasonShiftPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isMeasuring, setMeasuring] = useState(false);
  const dayCount = Math.abs(shiftDays);
  return (
    <>
      <Panel label={t('insights.ecology.season.title')}>
        <Cells>
          <ReadingCell
            across={2}
            label={t('insights.ecology.season.water')}
            value={wordWaterTemp(format, water)}
            note={t(`forecast.waterOrigin.${water.origin}`)}
          />
          <ReadingCell
            across={2}
            label={t('insights.ecology.season.reference')}
            value={wordWaterTemp(format, { tempC: referenceTempC, origin: 'seasonal' })}
            note={t('insights.ecology.season.referenceNote')}
          />
        </Cells>
        <PanelBody>
          <Text>
            {dayCount < MIN_NOTABLE_SHIFT_DAYS
              ? t('insights.ecology.season.onTime')
              : t(`insights.ecology.season.${shiftDays > 0 ? 'early' : 'late'}`, {
                  count: dayCount,
                })}
          </Text>
        </PanelBody>
        <Row icon="thermometer" title={t('why.enterReading')} onPress={() => setMeasuring(true)} />
      </Panel>
      {isMeasuring && <WaterTempSheet spot={spot} onClose={() => setMeasuring(false)} />}
    </>
  );
}

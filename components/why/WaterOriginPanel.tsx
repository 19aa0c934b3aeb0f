import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WaterTempSheet } from '@/components/forecast/WaterTempSheet';
import { wordWaterTemp } from '@/components/forecast/wordConditions';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { WaterTemperature } from '@/domain/water/waterTemperature';
import { useFormat } from '@/hooks/useFormat';
import type { Spot } from '@/types/records';

export function WaterOriginPanel({ spot, water }: { spot: Spot; water: WaterTemperature }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isMeasuring, setMeasuring] = useState(false);
  return (
    <>
      <Panel label={t('forecast.measure.title')} action={wordWaterTemp(format, water)}>
        <PanelBody>
          <Text>{t(`why.waterOrigin.${water.origin}`)}</Text>
        </PanelBody>
        <Row icon="thermometer" title={t('why.enterReading')} onPress={() => setMeasuring(true)} />
      </Panel>
      {isMeasuring && <WaterTempSheet spot={spot} onClose={() => setMeasuring(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { wordWaterTemp } from '@/components/forecast/wordConditions';
import { ChipChoice } from '@/components/ui/Chip';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import {
  getTemperatureBand,
  TEMPERATURE_BANDS,
  type TemperatureBand,
} from '@/domain/guide/temperatureBand';
import { useFormat } from '@/hooks/useFormat';
import type { SpeciesConditions } from '@/hooks/useSpeciesConditions';
import type { SetupText } from '@/types/fishGuide';
import type { Span } from '@/types/measures';

import { Prose } from '../Prose';

interface PresentationPanelProps {
  text: SetupText;
  mildWaterC: Span;
  conditions: SpeciesConditions | null;
}

/** Initially shows the advice for the present water temperature, or for mild water without `conditions`. */
export function PresentationPanel({ text, mildWaterC, conditions }: PresentationPanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedBand, setSelectedBand] = useState<TemperatureBand>();
  const presentBand =
    conditions && getTemperatureBand(conditions.waterTemperature.tempC, mildWaterC);
  const band = selectedBand ?? presentBand ?? 'mild';
  const bandLimitsC = { cold: mildWaterC[0], mild: mildWaterC, warm: mildWaterC[1] };

  function getBandLabel(option: TemperatureBand): string {
    const name = t(`guide.catch.band.${option}`);
    return option === presentBand ? t('guide.catch.bandNow', { band: name }) : name;
  }

  const conditionsTag = conditions && (
    <Tag
      label={t('guide.catch.presentWater', {
        season: t(`common.season.${conditions.season}`),
        temperature: wordWaterTemp(format, conditions.waterTemperature),
      })}
    />
  );
  return (
    <Panel label={t('guide.catch.presentation')} action={conditionsTag}>
      <PanelBody>
        <ChipChoice
          label={t('guide.catch.waterTemperature')}
          options={TEMPERATURE_BANDS}
          labelOf={getBandLabel}
          value={band}
          onChange={setSelectedBand}
        />
        <Text variant="smallStrong" tone="soft">
          {t(`guide.catch.bandRange.${band}`, {
            temperature: format.measure('tempC', bandLimitsC[band]),
          })}
        </Text>
        <Prose>{text[band]}</Prose>
      </PanelBody>
    </Panel>
  );
}

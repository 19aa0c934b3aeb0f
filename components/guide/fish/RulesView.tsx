import { useTranslation } from 'react-i18next';

import { PermitPanel } from '@/components/rules/PermitPanel';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { FISH_GUIDES } from '@/data/guide/fish';
import { useGuideText } from '@/hooks/useGuideText';
import type { Species } from '@/types/species';

import { ProsePanel } from '../ProsePanel';

export function RulesView({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { hazards, status } = FISH_GUIDES[species.id];
  const text = useGuideText('fish')[species.id];
  return (
    <>
      {status === 'restricted' && (
        <Notice kind="caution">{t('guide.fish.status.restricted')}</Notice>
      )}
      <ProsePanel label={t('guide.rules.handling')}>{text.handling}</ProsePanel>
      {hazards.length > 0 && (
        <Panel label={t('guide.rules.hazards')}>
          {hazards.map((hazard) => (
            <Row
              key={hazard}
              leading={<Icon name="alert-outline" tone="fair" />}
              title={t(`guide.rules.hazard.${hazard}.name`)}
              detail={t(`guide.rules.hazard.${hazard}.advice`)}
            />
          ))}
        </Panel>
      )}
      <ProsePanel label={t('guide.rules.lookUp')}>{text.rules}</ProsePanel>
      <PermitPanel species={species} />
    </>
  );
}

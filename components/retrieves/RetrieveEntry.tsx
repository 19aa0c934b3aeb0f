import { useTranslation } from 'react-i18next';

import { Prose } from '@/components/guide/Prose';
import { ProsePanel } from '@/components/guide/ProsePanel';
import { LureRow } from '@/components/lures/LureRow';
import { Panel } from '@/components/ui/Panel';
import { LURES, STOCK_LIST } from '@/data/guide/lures';
import { useGuideText } from '@/hooks/useGuideText';
import type { Retrieve } from '@/types/retrieve';

import { RetrieveDiagram } from './RetrieveDiagram';
import { RetrieveSteps } from './RetrieveSteps';

const MAX_LURE_COUNT = 8;

export function RetrieveEntry({ retrieve: { id, typicalLure } }: { retrieve: Retrieve }) {
  const { t } = useTranslation();
  const text = useGuideText('retrieve')[id];
  const otherLures = STOCK_LIST.filter(
    (lure) => lure.id !== typicalLure && lure.retrieves.includes(id),
  ).sort((a, b) => a.retrieves.indexOf(id) - b.retrieves.indexOf(id));
  return (
    <>
      <Prose>{text.summary}</Prose>
      <Panel label={t('lures.retrieve.path')}>
        <RetrieveDiagram id={id} lure={LURES[typicalLure]} />
        <RetrieveSteps id={id} />
      </Panel>
      <ProsePanel label={t('lures.retrieve.when')}>{text.when}</ProsePanel>
      <ProsePanel label={t('lures.retrieve.take')}>{text.take}</ProsePanel>
      <ProsePanel label={t('lures.retrieve.mistake')}>{text.mistake}</ProsePanel>
      <Panel label={t('lures.retrieve.lures')}>
        {[LURES[typicalLure], ...otherLures].slice(0, MAX_LURE_COUNT).map((lure) => (
          <LureRow key={lure.id} lure={lure} />
        ))}
      </Panel>
    </>
  );
}

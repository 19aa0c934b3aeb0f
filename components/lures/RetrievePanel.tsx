import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { RetrieveDiagram } from '@/components/retrieves/RetrieveDiagram';
import { RetrieveSteps } from '@/components/retrieves/RetrieveSteps';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RETRIEVES } from '@/data/guide/retrieves';
import { useFormat } from '@/hooks/useFormat';
import type { RetrieveId } from '@/types/guideIds';
import type { Lure } from '@/types/lure';

interface RetrievePanelProps {
  lure: Lure;
  /** Selected by default. Without it, the lure's first retrieve is. */
  advisedId: RetrieveId | undefined;
}

export function RetrievePanel({ lure, advisedId }: RetrievePanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [selectedId, setSelectedId] = useState<RetrieveId>();
  const defaultId = advisedId ?? lure.retrieves[0];
  const id = selectedId ?? defaultId;
  const options = [...new Set([...lure.retrieves, defaultId])];
  const formatRetrieveName = (option: RetrieveId) => format.name(RETRIEVES[option]);
  const picker = (
    <Picker
      look="tag"
      label={t('lures.entry.retrieve')}
      options={options}
      labelOf={formatRetrieveName}
      value={id}
      onChange={setSelectedId}
    />
  );

  return (
    <Panel
      label={t('lures.entry.how')}
      action={options.length > 1 ? picker : formatRetrieveName(id)}
    >
      <RetrieveDiagram key={id} id={id} lure={lure} />
      <RetrieveSteps isCompact id={id} />
      {lure.depthM[1] === 0 && RETRIEVES[id].zone !== 'surface' && (
        <PanelBody>
          <Text variant="small" tone="soft">
            {t('lures.entry.staysOnTop')}
          </Text>
        </PanelBody>
      )}
      <Row
        title={t('lures.entry.aboutRetrieve')}
        onPress={() => openEntry({ kind: 'retrieve', id })}
      />
    </Panel>
  );
}

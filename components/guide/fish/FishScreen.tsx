import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/assets/guide/fish';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Tag } from '@/components/ui/Tag';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { useFormat } from '@/hooks/useFormat';
import { useSpeciesConditions } from '@/hooks/useSpeciesConditions';
import { chooseTarget, useTarget } from '@/hooks/useTarget';
import type { FishId } from '@/types/guideIds';
import type { Method } from '@/types/tackle';

import { EntryPlate } from '../EntryPlate';
import { ProvenanceNote } from '../ProvenanceNote';
import { CatchView } from './CatchView';
import { FindView } from './FindView';
import { KnowView } from './KnowView';
import { RulesView } from './RulesView';

export const FISH_VIEWS = ['know', 'find', 'catch', 'rules'] as const;

interface FishScreenProps {
  id: FishId;
  initialView?: (typeof FISH_VIEWS)[number];
  initialMethod?: Method;
}

export function FishScreen({ id, initialView = 'know', initialMethod }: FishScreenProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [view, setView] = useState(initialView);
  const [method, setMethod] = useState(initialMethod);
  const species = SPECIES[id];
  const guide = FISH_GUIDES[id];
  const conditions = useSpeciesConditions(species);
  const isTarget = useTarget().id === id;
  const targetTag = isTarget ? (
    <Tag icon="check" label={t('guide.fish.isTarget')} />
  ) : (
    <Tag icon="target" label={t('guide.fish.makeTarget')} onPress={() => chooseTarget(id)} />
  );
  return (
    <Screen title={format.name(species)} badge={targetTag}>
      <EntryPlate
        picture={PICTURES[id]}
        entry={species}
        size={format.measure('roundedLengthCm', species.usualCm)}
      />
      {guide.status === 'protected' && (
        <Notice kind="caution" icon="shield-alert-outline">
          {t('guide.fish.status.protected')}
        </Notice>
      )}
      {species.model === null && <Notice>{t('guide.fish.noForecast')}</Notice>}
      <Segments
        label={t('guide.fish.views')}
        options={FISH_VIEWS}
        labelOf={(option) => t(`guide.fish.view.${option}`)}
        value={view}
        onChange={setView}
      />
      <Suspense fallback={<Loading />}>
        {view === 'know' && <KnowView species={species} />}
        {view === 'find' && <FindView species={species} conditions={conditions} />}
        {view === 'catch' && (
          <CatchView
            guide={guide}
            conditions={conditions}
            method={method}
            onMethodChange={setMethod}
          />
        )}
        {view === 'rules' && <RulesView species={species} />}
        <ProvenanceNote />
      </Suspense>
    </Screen>
  );
}

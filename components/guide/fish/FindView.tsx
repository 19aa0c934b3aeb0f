import { useTranslation } from 'react-i18next';

import { EcologyLink } from '@/components/ecology/EcologyLink';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { FISH_GUIDES } from '@/data/guide/fish';
import { useGuideText } from '@/hooks/useGuideText';
import type { SpeciesConditions } from '@/hooks/useSpeciesConditions';
import type { Species } from '@/types/species';

import { EntryTiles } from '../EntryTiles';
import { MonthStrip } from '../MonthStrip';
import { Prose } from '../Prose';
import { ProsePanel } from '../ProsePanel';
import { RhythmChart } from './RhythmChart';
import { SeasonsPanel } from './SeasonsPanel';

interface FindViewProps {
  species: Species;
  conditions: SpeciesConditions | null;
}

export function FindView({ species, conditions }: FindViewProps) {
  const { t } = useTranslation();
  const guide = FISH_GUIDES[species.id];
  const text = useGuideText('fish')[species.id];
  const rhythm = species.model?.rhythm;
  return (
    <>
      <ProsePanel label={t('guide.habitat')}>{text.habitat}</ProsePanel>
      <MonthStrip
        bars={{ label: t('guide.months.best'), months: guide.bestMonths }}
        markers={{
          label: t('guide.months.spawning'),
          months: guide.spawningMonths,
          icon: 'egg-outline',
        }}
      />
      <SeasonsPanel species={species} conditions={conditions} text={text.seasons} />
      <Panel
        label={t('guide.find.rhythm')}
        action={rhythm && t(`guide.find.pattern.${rhythm.pattern}`)}
      >
        <PanelBody>
          {rhythm && <RhythmChart rhythm={rhythm} />}
          <Prose>{text.rhythm}</Prose>
        </PanelBody>
      </Panel>
      <Panel label={t('guide.find.diet')}>
        <PanelBody>
          <Prose>{text.diet}</Prose>
        </PanelBody>
        <EntryTiles tiles={guide.eats.map((entry) => ({ entry }))} />
      </Panel>
      <EcologyLink speciesId={species.id} />
    </>
  );
}

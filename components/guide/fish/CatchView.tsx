import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WhenIdle } from '@/components/shell/WhenIdle';
import { ChipChoice } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { RETRIEVES } from '@/data/guide/retrieves';
import { SPECIES } from '@/data/species';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { SpeciesConditions } from '@/hooks/useSpeciesConditions';
import type { FishGuide } from '@/types/fishGuide';
import type { Method, Offering } from '@/types/tackle';

import { EntryRow } from '../EntryRow';
import { EntryTiles } from '../EntryTiles';
import { ProsePanel } from '../ProsePanel';
import { formatOfferingSize } from './formatOfferingSize';
import { PresentationPanel } from './PresentationPanel';
import { ShoppingListButton } from './ShoppingListButton';
import { TacklePanel } from './TacklePanel';

interface CatchViewProps {
  guide: FishGuide;
  conditions: SpeciesConditions | null;
  /** The first setup is shown when `guide` has none with this method. */
  method?: Method;
  onMethodChange: (method: Method) => void;
}

export function CatchView({ guide, conditions, method, onMethodChange }: CatchViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [firstSetup] = guide.setups;
  const setup = guide.setups.find((candidate) => candidate.method === method) ?? firstSetup;
  // The method that the view opens on is listed first, so that its chip is never scrolled away.
  const [initialMethod] = useState(setup.method);
  const methods = new Set([initialMethod, ...guide.setups.map((candidate) => candidate.method)]);
  const text = useGuideText('fish')[guide.id].setups[setup.method];
  if (!text) throw new Error(`Fish "${guide.id}" has no prose for method "${setup.method}".`);

  function getMethodLabel(option: Method): string {
    const name = t(`tackle.method.${option}`);
    return option === firstSetup.method ? t('guide.catch.startHere', { method: name }) : name;
  }

  function openSizedRig() {
    router.push({
      pathname: '/guide/rig/[id]',
      params: { id: setup.rig, fish: guide.id, method: setup.method },
    });
  }

  return (
    <>
      <ChipStrip>
        <ChipChoice
          label={t('guide.catch.method')}
          options={[...methods]}
          labelOf={getMethodLabel}
          value={setup.method}
          onChange={onMethodChange}
        />
      </ChipStrip>
      <TacklePanel setup={setup} leaderNote={text.leaderNote} summary={text.summary} />
      <PresentationPanel text={text} mildWaterC={guide.mildWaterC} conditions={conditions} />
      <WhenIdle>
        <Panel
          label={t('guide.catch.offerings')}
          action={setup.offerings.length > 1 && t('guide.catch.bestFirst')}
        >
          {setup.offerings.map((offering) => (
            <OfferingRow key={`${offering.kind}/${offering.id}`} offering={offering} />
          ))}
        </Panel>
        <Panel label={t('guide.kind.rig')}>
          <EntryRow
            entry={{ kind: 'rig', id: setup.rig }}
            detail={t('rigs.sizedFor', { fish: format.name(SPECIES[guide.id]) })}
            onPress={openSizedRig}
          />
        </Panel>
        <ShoppingListButton guide={guide} setup={setup} />
        <ProsePanel label={t('guide.catch.bite')}>{text.bite}</ProsePanel>
        <ProsePanel label={t('rigs.mistake')}>{text.mistake}</ProsePanel>
        {guide.otherLures.length > 0 && (
          <Panel label={t('guide.catch.otherLures')}>
            <EntryTiles
              tiles={guide.otherLures.map((lure) => ({
                entry: lure,
                detail: formatOfferingSize(lure, t, format),
              }))}
            />
          </Panel>
        )}
      </WhenIdle>
    </>
  );
}

function OfferingRow({ offering }: { offering: Offering }) {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = (
    <>
      <Text variant="small">{formatOfferingSize(offering, t, format)}</Text>
      {offering.kind === 'lure' && (
        <Text variant="small" tone="soft">
          {format.name(RETRIEVES[offering.retrieves[0]])}
        </Text>
      )}
    </>
  );
  return <EntryRow entry={offering} detail={detail} />;
}

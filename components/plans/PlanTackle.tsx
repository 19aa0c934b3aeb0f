import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/guide/EntryRow';
import { EntryTiles } from '@/components/guide/EntryTiles';
import { formatOfferingSize } from '@/components/guide/fish/formatOfferingSize';
import { buildShoppingList } from '@/components/guide/fish/formatShoppingList';
import { Prose } from '@/components/guide/Prose';
import { formatLeader, formatLine, formatReel, formatRod } from '@/components/rigs/formatTackle';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import type { Site } from '@/domain/bite/site';
import { listTripSetups } from '@/domain/planning/checkSpecies';
import { useChecklist } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import type { FishId } from '@/types/guideIds';
import type { Plan } from '@/types/records';
import type { Method } from '@/types/tackle';
import { dotted } from '@/utils/dotted';

interface PlanTackleProps {
  plan: Plan;
  speciesId: FishId;
  site: Site;
}

/** The guide's methods for one species in the destination's kind of water, and what to pack. */
export function PlanTackle({ plan, speciesId, site }: PlanTackleProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { addItems } = useChecklist(plan.id);
  const [selectedMethod, setSelectedMethod] = useState<Method>();
  const name = format.name(SPECIES[speciesId]);
  const guide = FISH_GUIDES[speciesId];
  const setups = listTripSetups(guide, site, plan.startDate);
  const setup = setups.find(({ method }) => method === selectedMethod) ?? setups[0];
  if (!setup) {
    return (
      <Panel label={name}>
        <PanelBody>
          <Text tone="soft">{t('planning.tackle.noMethod')}</Text>
        </PanelBody>
      </Panel>
    );
  }

  const { method, from, rod, reel, line, leader, rig, offerings } = setup;
  const tackleItems = buildShoppingList(guide, setup, t, format).flatMap(({ items }) => items);
  const packingItems = [...new Set(tackleItems.map((item) => dotted(item.name, item.detail)))];
  const isListed = packingItems.every((item) =>
    plan.checklist.some((entry) => entry.item === item),
  );
  const openSetup = () =>
    router.push({ pathname: '/guide/fish/[id]', params: { id: speciesId, view: 'catch', method } });
  const openRig = () =>
    router.push({ pathname: '/guide/rig/[id]', params: { id: rig, fish: speciesId, method } });

  return (
    <Panel
      label={name}
      action={<TextLink label={t('planning.tackle.fullSetup')} onPress={openSetup} />}
    >
      <PanelBody>
        <ChipChoice
          label={t('guide.catch.method')}
          options={setups.map((option) => option.method)}
          labelOf={(option) => t(`tackle.method.${option}`)}
          value={method}
          onChange={setSelectedMethod}
        />
      </PanelBody>
      <FactRow
        label={t('guide.catch.rod')}
        value={formatRod(rod, t, format)}
        note={t(`tackle.from.${from}`)}
      />
      <FactRow label={t('guide.catch.reel')} value={<Prose>{formatReel(reel, t)}</Prose>} />
      <FactRow label={t('guide.catch.line')} value={formatLine(line, t, format)} />
      <FactRow label={t('guide.catch.leader')} value={formatLeader(leader, t, format)} />
      <EntryRow entry={{ kind: 'rig', id: rig }} onPress={openRig} />
      <EntryTiles
        tiles={offerings.map((entry) => ({ entry, detail: formatOfferingSize(entry, t, format) }))}
      />
      <PanelBody>
        {isListed ? (
          <Notice icon="check">{t('planning.tackle.listed')}</Notice>
        ) : (
          <Button
            variant="outlined"
            icon="clipboard-check-outline"
            label={t('planning.tackle.addToChecklist')}
            onPress={() => addItems(packingItems)}
          />
        )}
      </PanelBody>
    </Panel>
  );
}

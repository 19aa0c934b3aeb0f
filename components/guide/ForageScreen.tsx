import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { FISH_GUIDES } from '@/data/guide/fish';
import { listPredators } from '@/domain/guide/fishRelations';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { Forage, ForageText } from '@/types/forage';
import type { GuideRef } from '@/types/guideIds';
import { dotted } from '@/utils/dotted';
import { keysOf } from '@/utils/keysOf';

import { EntryPlate } from './EntryPlate';
import { EntryTiles } from './EntryTiles';
import { FieldMarks } from './FieldMarks';
import { MonthStrip } from './MonthStrip';
import { Prose } from './Prose';
import { ProvenanceNote } from './ProvenanceNote';

interface ForageScreenProps extends Pick<ComponentProps<typeof EntryPlate>, 'picture'> {
  entry: GuideRef<'prey' | 'insect'>;
  forage: Forage;
}

export function ForageScreen(props: ForageScreenProps) {
  return (
    <Screen title={useFormat().name(props.forage)}>
      <ForageContent {...props} />
    </Screen>
  );
}

function ForageContent({ entry, forage, picture }: ForageScreenProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const textById: Partial<Record<Forage['id'], ForageText>> = useGuideText(entry.kind);
  const text = textById[entry.id];
  if (!text) throw new Error(`No ${entry.kind} prose for id "${entry.id}".`);
  const predatorIds = listPredators(Object.values(FISH_GUIDES), entry);
  return (
    <>
      <EntryPlate
        picture={picture}
        entry={forage}
        size={format.measure('smallMm', forage.lengthMm)}
      />
      <Prose>{text.summary}</Prose>
      <FieldMarks marks={text.fieldMarks} />
      <MonthStrip
        bars={{ label: t(`guide.months.${entry.kind}`), months: forage.months }}
        markers={{ label: t('guide.months.peak'), months: forage.peakMonths, icon: 'star' }}
      />
      <Panel label={t('guide.forage.imitations')}>
        <PanelBody>
          <Prose>{text.matching}</Prose>
        </PanelBody>
        <EntryTiles tiles={forage.imitatedBy.map((imitation) => ({ entry: imitation }))} />
      </Panel>
      <HabitatPanel forage={forage} habitat={text.habitat} />
      <Panel label={t('guide.forage.stages')}>
        {forage.stages.map((stage) => (
          <FactRow
            key={stage}
            label={t(`guide.forage.stage.${stage}`)}
            value={<Prose>{text.stages[stage] ?? ''}</Prose>}
          />
        ))}
      </Panel>
      <Panel label={t('guide.forage.predators')}>
        <EntryTiles tiles={predatorIds.map((id) => ({ entry: { kind: 'fish', id } }))} />
      </Panel>
      <ProvenanceNote />
    </>
  );
}

function HabitatPanel({ forage, habitat }: { forage: Forage; habitat: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { waters, dayParts, activeFromC, foundIn } = forage;
  const ranges = keysOf(foundIn).map((continent) => {
    const presence = foundIn[continent];
    return presence && t(`guide.forage.range.${continent}.${presence}`);
  });
  return (
    <Panel label={t('guide.habitat')}>
      <PanelBody>
        <Prose>{habitat}</Prose>
      </PanelBody>
      <FactRow
        label={t('guide.forage.water')}
        value={dotted(...waters.map((water) => t(`common.water.${water}`)))}
      />
      <FactRow
        label={t('guide.forage.dayParts')}
        value={dotted(...dayParts.map((dayPart) => t(`guide.dayPart.${dayPart}`)))}
      />
      {activeFromC !== null && (
        <FactRow
          label={t('guide.forage.activeFrom')}
          value={t('guide.forage.activeFromValue', {
            temperature: format.measure('tempC', activeFromC),
          })}
        />
      )}
      <FactRow label={t('guide.forage.foundIn')} value={dotted(...ranges)} />
    </Panel>
  );
}

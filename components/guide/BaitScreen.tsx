import { useTranslation } from 'react-i18next';

import { PICTURES } from '@/assets/guide/bait';
import { formatBaitAmount, formatRange } from '@/components/rigs/formatTackle';
import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { FISH_GUIDES } from '@/data/guide/fish';
import { listBaitUses } from '@/domain/guide/fishRelations';
import { useFormat } from '@/hooks/useFormat';
import { useGuideText } from '@/hooks/useGuideText';
import type { Bait } from '@/types/bait';

import { EntryPlate } from './EntryPlate';
import { EntryTiles, type EntryTile } from './EntryTiles';
import { openSetup } from './openEntry';
import { Prose } from './Prose';
import { ProsePanel } from './ProsePanel';
import { ProvenanceNote } from './ProvenanceNote';
import { Steps } from './Steps';

export function BaitScreen({ bait }: { bait: Bait }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={useFormat().name(bait)}
      badge={<Tag label={t(`guide.bait.onHook.${bait.onHook}`)} />}
    >
      <BaitContent bait={bait} />
    </Screen>
  );
}

function BaitContent({ bait }: { bait: Bait }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useGuideText('bait')[bait.id];
  const fishTiles = listBaitUses(Object.values(FISH_GUIDES), bait.id).map(
    ({ fishId, method, offering }): EntryTile => ({
      entry: { kind: 'fish', id: fishId },
      detail: [t(`tackle.method.${method}`), formatBaitAmount(offering, t, format)].join('\n'),
      onPress: () => openSetup(fishId, method),
    }),
  );
  return (
    <>
      <EntryPlate picture={PICTURES[bait.id]} entry={bait} />
      <Prose>{text.summary}</Prose>
      <Steps label={t('guide.bait.hookIt')} steps={text.steps} />
      <ProsePanel label={t('rigs.mistake')}>{text.mistake}</ProsePanel>
      <ProsePanel label={t('guide.bait.getting')}>{text.getting}</ProsePanel>
      <Panel label={t('guide.bait.keeping')}>
        <PanelBody>
          <Prose>{text.keeping}</Prose>
        </PanelBody>
        <FactRow
          label={t('guide.bait.keeps')}
          value={t('guide.bait.days', {
            count: bait.keepsDays[1],
            range: formatRange(bait.keepsDays),
          })}
          note={t(bait.freezes ? 'guide.bait.freezes' : 'guide.bait.doesNotFreeze')}
        />
      </Panel>
      <Panel label={t('rigs.catches')}>
        <EntryTiles tiles={fishTiles} />
      </Panel>
      <ProvenanceNote />
    </>
  );
}

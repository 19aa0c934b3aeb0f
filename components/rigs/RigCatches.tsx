import { useTranslation } from 'react-i18next';

import { EntryTiles, type EntryTile } from '@/components/guide/EntryTiles';
import { openSetup } from '@/components/guide/openEntry';
import { Panel } from '@/components/ui/Panel';
import { FISH_GUIDES } from '@/data/guide/fish';
import { setupOnRig } from '@/domain/rigs/setupOnRig';
import { FISH_IDS, type RigId } from '@/types/guideIds';

/** The fish that have a setup on this rig. Each leads to that setup. */
export function RigCatches({ rigId }: { rigId: RigId }) {
  const { t } = useTranslation();
  const tiles = FISH_IDS.flatMap((id): EntryTile[] => {
    const method = setupOnRig(FISH_GUIDES[id].setups, rigId)?.method;
    if (!method) return [];
    return [
      {
        entry: { kind: 'fish', id },
        detail: t(`tackle.method.${method}`),
        onPress: () => openSetup(id, method),
      },
    ];
  });
  if (tiles.length === 0) return null;
  return (
    <Panel label={t('rigs.catches')}>
      <EntryTiles tiles={tiles} />
    </Panel>
  );
}

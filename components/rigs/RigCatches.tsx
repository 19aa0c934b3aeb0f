import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { FISH_GUIDES } from '@/data/guide/fish';
import { SPECIES } from '@/data/species';
import { setupOnRig } from '@/domain/rigs/setupOnRig';
import { useFormat } from '@/hooks/useFormat';
import { FISH_IDS, type RigId } from '@/types/guideIds';

/** The fish that have a setup on this rig. Each leads to that setup. */
export function RigCatches({ rigId }: { rigId: RigId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const catches = FISH_IDS.flatMap((id) => {
    const setup = setupOnRig(FISH_GUIDES[id]?.setups ?? [], rigId);
    return setup ? [{ id, view: 'catch', method: setup.method }] : [];
  });
  if (catches.length === 0) return null;
  return (
    <Panel label={t('rigs.catches')}>
      {catches.map((params) => (
        <Row
          key={params.id}
          title={format.name(SPECIES[params.id])}
          onPress={() => router.push({ pathname: '/guide/fish/[id]', params })}
        />
      ))}
    </Panel>
  );
}

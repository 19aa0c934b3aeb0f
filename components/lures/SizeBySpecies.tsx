import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { Panel } from '@/components/ui/Panel';
import { SPECIES } from '@/data/species';
import type { SpeciesOffering } from '@/domain/lures/lureOfferings';
import { useFormat } from '@/hooks/useFormat';

import { formatLureSize } from './formatLureSize';

const COLLAPSED_ROW_COUNT = 4;

export function SizeBySpecies({ offerings }: { offerings: readonly SpeciesOffering[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(offerings.length <= COLLAPSED_ROW_COUNT + 1);
  return (
    <Panel label={t('lures.entry.sizes')}>
      {(isExpanded ? offerings : offerings.slice(0, COLLAPSED_ROW_COUNT)).map(
        ({ fishId, offering }) => (
          <FactRow
            key={fishId}
            label={format.name(SPECIES[fishId])}
            value={formatLureSize(offering, t, format)}
            onPress={() => openEntry({ kind: 'fish', id: fishId })}
          />
        ),
      )}
      {!isExpanded && (
        <Button
          variant="quiet"
          label={t('lures.entry.allSpecies', { total: offerings.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Panel>
  );
}

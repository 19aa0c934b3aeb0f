import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '@/components/forecast/wordConditions';
import { Cell, Cells } from '@/components/ui/Cells';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAwards } from '@/hooks/useLogbook';
import { CUP_TIERS } from '@/types/species';

import { Cup } from './Cup';

/** The number of cups in each tier. */
export function CupTotals({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const awards = useAwards();
  return (
    <Panel label={t('logbook.prize.cups')} action={action}>
      <Cells>
        {CUP_TIERS.map((tier) => (
          <Cell key={tier} across={3}>
            <Cup isStacked tier={tier} size={52} />
            <Text variant="figure">
              {awards?.filter((award) => award.tier === tier).length ?? NO_VALUE}
            </Text>
          </Cell>
        ))}
      </Cells>
    </Panel>
  );
}

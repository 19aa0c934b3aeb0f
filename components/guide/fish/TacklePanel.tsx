import { useTranslation } from 'react-i18next';

import {
  formatHook,
  formatLeader,
  formatLine,
  formatReel,
  formatRod,
  formatRodRating,
} from '@/components/rigs/formatTackle';
import { FactRow } from '@/components/ui/FactRow';
import { Panel, PanelBody } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/useFormat';
import type { Setup } from '@/types/tackle';

import { Prose } from '../Prose';

interface TacklePanelProps {
  setup: Setup;
  leaderNote: string;
  summary: string;
}

export function TacklePanel({ setup, leaderNote, summary }: TacklePanelProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, rod, reel, line, shockLeader, leader, hook, sinkerG } = setup;
  return (
    <Panel label={t('guide.catch.tackle')} action={t(`tackle.from.${from}`)}>
      <FactRow
        label={t('guide.catch.rod')}
        value={formatRod(rod, t, format)}
        note={
          <Prose variant="small" tone="soft">
            {formatRodRating(rod, t, format)}
          </Prose>
        }
      />
      <FactRow label={t('guide.catch.reel')} value={<Prose>{formatReel(reel, t)}</Prose>} />
      <FactRow label={t('guide.catch.line')} value={formatLine(line, t, format)} />
      {shockLeader && (
        <FactRow
          label={t('guide.catch.shockLeader')}
          value={formatLeader(shockLeader, t, format)}
        />
      )}
      <FactRow
        label={t('guide.catch.leader')}
        value={formatLeader(leader, t, format)}
        note={
          <Prose variant="small" tone="soft">
            {leaderNote}
          </Prose>
        }
      />
      <FactRow label={t('guide.catch.hook')} value={formatHook(hook, t)} />
      {sinkerG && (
        <FactRow label={t('guide.catch.weight')} value={format.measure('tackleG', sinkerG)} />
      )}
      <PanelBody>
        <Prose>{summary}</Prose>
      </PanelBody>
    </Panel>
  );
}

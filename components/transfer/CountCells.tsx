import { useTranslation } from 'react-i18next';

import { Cells, ReadingCell } from '@/components/ui/Cells';
import { useFormat } from '@/hooks/useFormat';
import type { RecordKind } from '@/types/records';
import { keysOf } from '@/utils/keysOf';

export type Counts = Partial<Record<RecordKind | 'files', number>>;

/** Catches, trips and spots, then every other kind of which there are any. */
export function CountCells({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const kinds = new Set<keyof Counts>([
    'catches',
    'trips',
    'spots',
    ...keysOf(counts).filter((kind) => counts[kind]),
  ]);
  return (
    <Cells>
      {[...kinds].map((kind) => (
        <ReadingCell
          key={kind}
          across={kinds.size === 4 ? 4 : 3}
          label={t(`transfer.kind.${kind}`)}
          value={format.number(counts[kind] ?? 0)}
          tone={counts[kind] ? 'accent' : 'soft'}
        />
      ))}
    </Cells>
  );
}

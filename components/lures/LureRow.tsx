import { openEntry } from '@/components/guide/openEntry';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useLureWords } from '@/hooks/useLureWords';
import type { Lure } from '@/types/lure';

import { LureThumb } from './LureThumb';

/** A panel row that opens the entry for `lure`. */
export function LureRow({ lure }: { lure: Lure }) {
  return (
    <Row
      leading={<LureThumb stockId={lure.id} />}
      title={useFormat().name(lure)}
      detail={useLureWords().formatDepthAndPace(lure)}
      onPress={() => openEntry({ kind: 'lure', id: lure.id })}
    />
  );
}

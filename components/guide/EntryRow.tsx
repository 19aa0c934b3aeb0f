import { Row, type RowProps } from '@/components/ui/Row';
import { getEntry } from '@/data/guide/entries';
import { useFormat } from '@/hooks/useFormat';
import type { GuideRef } from '@/types/guideIds';

import { EntryThumb } from './EntryThumb';
import { openEntry } from './openEntry';

interface EntryRowProps extends Pick<RowProps, 'detail' | 'onPress'> {
  entry: GuideRef;
}

export function EntryRow({ entry, detail, onPress = () => openEntry(entry) }: EntryRowProps) {
  return (
    <Row
      leading={<EntryThumb entry={entry} width={92} />}
      title={useFormat().name(getEntry(entry))}
      detail={detail}
      onPress={onPress}
    />
  );
}

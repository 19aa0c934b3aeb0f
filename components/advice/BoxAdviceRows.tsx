import { useTranslation } from 'react-i18next';

import { openEntry } from '@/components/guide/openEntry';
import { LureThumb } from '@/components/lures/LureThumb';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { BoxGap, OwnedLureAdvice } from '@/domain/advice/computeBoxAdvice';
import { useFormat } from '@/hooks/useFormat';
import { useLureWords } from '@/hooks/useLureWords';
import type { LureId } from '@/types/guideIds';
import { dotted } from '@/utils/dotted';

import { formatOffering } from './formatAdvice';

interface AdviceRowProps {
  lureId: LureId;
  photoKey?: string | null;
  title: string;
  label: string;
  note: string;
}

function AdviceRow({ lureId, photoKey, title, label, note }: AdviceRowProps) {
  const detail = (
    <>
      <Text variant="smallStrong" tone="accent">
        {label}
      </Text>
      <Text variant="small" tone="soft">
        {note}
      </Text>
    </>
  );
  return (
    <Row
      leading={<LureThumb stockId={lureId} photoKey={photoKey} />}
      title={title}
      detail={detail}
      onPress={() => openEntry({ kind: 'lure', id: lureId })}
    />
  );
}

export function BestOwnedRow({ boxLure, advice }: OwnedLureAdvice) {
  const { t } = useTranslation();
  const name = useLureWords().name(boxLure);
  const { presentation, weight } = formatOffering(advice, t, useFormat());
  // The weight of a one-piece lure is fixed, so only a jig head or sinker is advised.
  const isWeightAdjustable = advice.weight?.part !== 'lure';
  return (
    <AdviceRow
      lureId={advice.offering.id}
      photoKey={boxLure.photoKey}
      title={dotted(name, boxLure.colour)}
      label={t('advice.box.best')}
      note={dotted(presentation, isWeightAdjustable && weight)}
    />
  );
}

export function BoxGapRow({ advice, reason }: BoxGap) {
  const { t } = useTranslation();
  const { title, weight } = formatOffering(advice, t, useFormat());
  return (
    <AdviceRow
      lureId={advice.offering.id}
      title={dotted(title, weight)}
      label={t('advice.box.gap')}
      note={t(`advice.box.${reason}`)}
    />
  );
}

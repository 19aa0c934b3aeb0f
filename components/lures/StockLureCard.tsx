import { useTranslation } from 'react-i18next';

import { formatOffering } from '@/components/advice/formatAdvice';
import { openEntry } from '@/components/guide/openEntry';
import { useFormat } from '@/hooks/useFormat';
import { useLureWords } from '@/hooks/useLureWords';
import type { LureAdvice } from '@/types/advice';
import type { Lure } from '@/types/lure';
import { dotted } from '@/utils/dotted';

import { LureCard } from './LureCard';

interface StockLureCardProps {
  lure: Lure;
  /** Adds today's reason and, unless the lure is excluded, its size, weight and colour. */
  advice?: LureAdvice;
  badge?: string;
}

export function StockLureCard({ lure, advice, badge }: StockLureCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const depthAndPace = useLureWords().formatDepthAndPace(lure);
  const advised = advice?.exclusion === null ? formatOffering(advice, t, format) : null;
  return (
    <LureCard
      pictureId={lure.id}
      title={format.name(lure)}
      details={
        advised
          ? [depthAndPace, dotted(advised.size, advised.weight, advised.colour)]
          : [depthAndPace]
      }
      note={advice && t(`advice.offering.${advice.reason}`)}
      badge={badge}
      onPress={() => openEntry({ kind: 'lure', id: lure.id })}
    />
  );
}

import { PICTURES } from '@/assets/guide/lure';
import { PictureCard, type PictureCardProps } from '@/components/guide/PictureCard';
import { Plate } from '@/components/guide/Plate';
import type { LureId } from '@/types/guideIds';

interface LureCardProps extends Omit<PictureCardProps, 'picture'> {
  pictureId: LureId;
}

export function LureCard({ pictureId, ...card }: LureCardProps) {
  return <PictureCard picture={<Plate picture={PICTURES[pictureId]} />} {...card} />;
}

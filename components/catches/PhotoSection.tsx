import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoButtons } from '@/components/media/PhotoButtons';
import { StoredPhoto } from '@/components/media/StoredPhoto';
import { PhotoToolChips } from '@/components/photo/PhotoToolChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { CatchPhotoApi } from '@/hooks/useCatchPhoto';

import { PhotoOffer } from './PhotoOffer';

interface PhotoSectionProps {
  photoKey: string | null;
  photo: CatchPhotoApi;
}

/** A screen opened from here returns its result with `fillCatchForm`. */
export function PhotoSection({ photoKey, photo }: PhotoSectionProps) {
  const { t } = useTranslation();
  if (!photoKey) {
    return (
      <>
        <PhotoButtons onPick={photo.attachPhoto} />
        <ChipRow>
          <PhotoToolChips photoKey={null} />
        </ChipRow>
      </>
    );
  }
  return (
    <>
      {photo.offer && <PhotoOffer metadata={photo.offer} onAccept={photo.acceptOffer} />}
      <StoredPhoto mediaKey={photoKey} alt={t('logbook.photo.alt')} style={styles.photo} />
      <ChipRow>
        <PhotoToolChips photoKey={photoKey} />
        <Chip icon="delete-outline" label={t('logbook.photo.remove')} onPress={photo.removePhoto} />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 16 / 9 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoButtons } from '@/components/media/PhotoButtons';
import { StoredPhoto } from '@/components/media/StoredPhoto';
import { Button } from '@/components/ui/Button';

interface BoxLurePhotoProps {
  photoKey: string | null;
  onPick: (uri: string) => Promise<void>;
  onRemove: () => void;
}

export function BoxLurePhoto({ photoKey, onPick, onRemove }: BoxLurePhotoProps) {
  const { t } = useTranslation();
  if (photoKey === null) return <PhotoButtons onPick={({ uri }) => onPick(uri)} />;
  return (
    <>
      <StoredPhoto
        mediaKey={photoKey}
        alt={t('lures.box.photo')}
        contentFit="contain"
        style={styles.photo}
      />
      <Button variant="quiet" icon="close" label={t('lures.box.removePhoto')} onPress={onRemove} />
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 16 / 9 } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import type { PhotoSource, PickedPhoto } from '@/types/photos';

interface PhotoButtonsProps {
  /** A rejection is shown as an unreadable photo. */
  onPick: (photo: PickedPhoto) => unknown;
}

/** Camera and library buttons, with the denied and unreadable states. */
export function PhotoButtons({ onPick }: PhotoButtonsProps) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<'denied' | 'cancelled' | 'unreadable' | null>(null);
  const openSettings = useAction(async () => Linking.openSettings());
  const pickPhoto = useAction(async (phone, source: PhotoSource) => {
    setFailure(null);
    try {
      const result = await phone.photos.pickPhoto(source);
      if ('failure' in result) setFailure(result.failure);
      else await onPick(result.photo);
    } catch {
      setFailure('unreadable');
    }
  });

  return (
    <>
      <ButtonRow>
        <Button
          variant="outlined"
          icon="camera-outline"
          label={t('media.takePhoto')}
          disabled={pickPhoto.isBusy}
          onPress={() => pickPhoto.run('camera')}
        />
        <Button
          variant="outlined"
          icon="image-outline"
          label={t('media.choosePhoto')}
          disabled={pickPhoto.isBusy}
          onPress={() => pickPhoto.run('library')}
        />
      </ButtonRow>
      {failure === 'denied' && (
        <Notice
          kind="caution"
          action={{ label: t('common.openSettings'), onPress: openSettings.run }}
        >
          {t('media.denied')}
        </Notice>
      )}
      {failure === 'unreadable' && <Notice kind="error">{t('media.unreadable')}</Notice>}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoButtons } from '@/components/media/PhotoButtons';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { PhotoInput } from '@/hooks/usePhotoInput';

interface PhotoPromptProps {
  title: string;
  input: PhotoInput;
  /** Advice on taking the photo. */
  children: ReactNode;
}

/** A photo screen until it has a readable photo. */
export function PhotoPrompt({ title, input, children }: PhotoPromptProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {input.isUnreadable && <Notice kind="error">{t('photo.unreadable')}</Notice>}
      <PhotoButtons onPick={input.pickPhoto} />
    </>
  );
  return (
    <Screen title={title} footer={input.isLoading ? undefined : footer}>
      {input.isLoading ? <Loading /> : children}
    </Screen>
  );
}

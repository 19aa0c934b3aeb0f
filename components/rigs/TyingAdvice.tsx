import { useTranslation } from 'react-i18next';

import { ProsePanel } from '@/components/guide/ProsePanel';
import type { TyingText } from '@/types/knot';

export function TyingAdvice({ text }: { text: TyingText }) {
  const { t } = useTranslation();
  return (
    <>
      <ProsePanel label={t('rigs.whenToUse')}>{text.summary}</ProsePanel>
      <ProsePanel label={t('rigs.mistake')}>{text.mistake}</ProsePanel>
    </>
  );
}

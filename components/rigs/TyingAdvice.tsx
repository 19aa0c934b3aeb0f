import { useTranslation } from 'react-i18next';

import { Prose } from '@/components/guide/Prose';
import { Panel, PanelBody } from '@/components/ui/Panel';
import type { TyingText } from '@/types/knot';

export function TyingAdvice({ text }: { text: TyingText }) {
  const { t } = useTranslation();
  return (
    <>
      <Panel label={t('rigs.whenToUse')}>
        <PanelBody>
          <Prose>{text.summary}</Prose>
        </PanelBody>
      </Panel>
      <Panel label={t('rigs.mistake')}>
        <PanelBody>
          <Prose>{text.mistake}</Prose>
        </PanelBody>
      </Panel>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Glossary } from '@/components/guide/Glossary';
import { Screen } from '@/components/ui/Screen';

export default function GlossaryRoute() {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} title={t('guide.glossary.title')}>
      <Glossary />
    </Screen>
  );
}

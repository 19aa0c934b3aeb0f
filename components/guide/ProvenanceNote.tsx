import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function ProvenanceNote() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="soft">
      {t('guide.provenance')}
    </Text>
  );
}

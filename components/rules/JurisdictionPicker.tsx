import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';
import { JURISDICTION_IDS, type JurisdictionId } from '@/types/jurisdiction';

const OPTIONS = [...JURISDICTION_IDS, null];

interface JurisdictionPickerProps {
  look: 'row' | 'tag';
  /** `null` is any other country. */
  value: JurisdictionId | null;
  onChange: (jurisdictionId: JurisdictionId | null) => void;
}

export function JurisdictionPicker(props: JurisdictionPickerProps) {
  const { t } = useTranslation();
  return (
    <Picker
      icon="earth"
      label={t('planning.rules.country')}
      options={OPTIONS}
      labelOf={(id) => t(id ? `planning.jurisdiction.${id}.name` : 'planning.rules.otherCountry')}
      {...props}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Picker } from '@/components/ui/Picker';
import { changeSettings, useSetting } from '@/hooks/useSettings';
import { LANGUAGE_NAMES, LANGUAGES } from '@/types/language';
import { UNIT_SYSTEMS } from '@/types/measures';

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <Picker
      look="row"
      icon="translate"
      label={t('appearance.language')}
      options={LANGUAGES}
      labelOf={(each) => LANGUAGE_NAMES[each]}
      value={useSetting('language')}
      onChange={(language) => changeSettings({ language })}
    />
  );
}

export function UnitsRow() {
  const { t } = useTranslation();
  return (
    <Picker
      look="row"
      icon="ruler"
      label={t('appearance.units')}
      options={UNIT_SYSTEMS}
      labelOf={(each) => t(`appearance.choice.${each}`)}
      value={useSetting('units')}
      onChange={(units) => changeSettings({ units })}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Picker } from '@/components/ui/Picker';
import { changeSettings, useSetting, type Settings } from '@/hooks/useSettings';
import { WATER_MODES } from '@/types/water';

import { LanguageRow, UnitsRow } from './SettingRows';

export function AppearancePanel() {
  const { t } = useTranslation();
  const labelOf = (choice: Settings['theme' | 'contrast' | 'motion']) =>
    t(`appearance.choice.${choice}`);
  return (
    <Panel label={t('appearance.title')}>
      <Picker
        look="row"
        icon="theme-light-dark"
        label={t('appearance.theme')}
        options={['system', 'daylight', 'night'] as const}
        labelOf={labelOf}
        value={useSetting('theme')}
        onChange={(theme) => changeSettings({ theme })}
      />
      <Picker
        look="row"
        icon="contrast-circle"
        label={t('appearance.contrast')}
        options={['system', 'normal', 'high'] as const}
        labelOf={labelOf}
        value={useSetting('contrast')}
        onChange={(contrast) => changeSettings({ contrast })}
      />
      <Picker
        look="row"
        icon="motion-outline"
        label={t('appearance.motion')}
        options={['system', 'full', 'reduced'] as const}
        labelOf={labelOf}
        value={useSetting('motion')}
        onChange={(motion) => changeSettings({ motion })}
      />
      <LanguageRow />
      <UnitsRow />
      <Picker
        look="row"
        icon="waves"
        label={t('appearance.mode')}
        options={WATER_MODES}
        labelOf={(each) => t(`common.mode.${each}`)}
        value={useSetting('mode')}
        onChange={(mode) => changeSettings({ mode })}
      />
    </Panel>
  );
}

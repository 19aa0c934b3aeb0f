import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { keysOf } from '@/utils/keysOf';

export const PRO_FEATURE_ICONS = {
  windows: 'weather-sunset',
  sixWeeks: 'calendar-month-outline',
  ranking: 'podium',
  box: 'toolbox-outline',
  ecology: 'bug-outline',
  drift: 'sail-boat',
  verification: 'check-decagram-outline',
} as const;
export type ProFeature = keyof typeof PRO_FEATURE_ICONS;

export function ProFeatures() {
  const { t } = useTranslation();
  return (
    <Panel label={t('pro.adds')}>
      {keysOf(PRO_FEATURE_ICONS).map((feature) => (
        <Row
          key={feature}
          icon={PRO_FEATURE_ICONS[feature]}
          title={t(`pro.features.${feature}.title`)}
          detail={t(`pro.features.${feature}.detail`)}
        />
      ))}
    </Panel>
  );
}

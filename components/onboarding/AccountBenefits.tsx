import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';

const BENEFIT_ICONS = {
  weather: 'weather-partly-cloudy',
  tide: 'waves',
  backup: 'cloud-check-outline',
  local: 'weather-sunset',
  private: 'lock-outline',
} as const;

function BenefitRow({ benefit }: { benefit: keyof typeof BENEFIT_ICONS }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={BENEFIT_ICONS[benefit]}
      title={t(`onboarding.account.${benefit}.title`)}
      detail={t(`onboarding.account.${benefit}.detail`)}
    />
  );
}

export function AccountBenefits() {
  const { t } = useTranslation();
  return (
    <>
      <Panel label={t('onboarding.account.with')}>
        <BenefitRow benefit="weather" />
        <BenefitRow benefit="tide" />
        <BenefitRow benefit="backup" />
      </Panel>
      <Panel label={t('onboarding.account.without')}>
        <BenefitRow benefit="local" />
        <BenefitRow benefit="private" />
      </Panel>
    </>
  );
}

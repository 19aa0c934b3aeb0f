import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { keysOf } from '@/utils/keysOf';

const TOPIC_ICONS = {
  localOnly: 'cellphone',
  account: 'cloud-check-outline',
  spots: 'map-marker-outline',
  crashes: 'shield-check-outline',
} as const;

export function PrivacyPanel() {
  const { t } = useTranslation();
  return (
    <Panel label={t('account.privacy.title')}>
      {keysOf(TOPIC_ICONS).map((topic) => (
        <Row
          key={topic}
          icon={TOPIC_ICONS[topic]}
          title={t(`account.privacy.${topic}.title`)}
          detail={t(`account.privacy.${topic}.detail`)}
        />
      ))}
    </Panel>
  );
}

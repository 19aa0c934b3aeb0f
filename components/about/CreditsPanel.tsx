import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { CREDITS } from '@/data/credits';
import { dotted } from '@/utils/dotted';

export function CreditsPanel() {
  const { t } = useTranslation();
  return (
    <Panel label={t('account.about.credits')}>
      <Row title={t('account.about.science.title')} detail={t('account.about.science.detail')} />
      {CREDITS.map(({ id, name, licence, url }) => (
        <Row
          key={id}
          role="link"
          title={name}
          detail={dotted(t(`account.about.credit.${id}`), licence)}
          trailing={<Icon name="open-in-new" size={18} tone="soft" />}
          onPress={() => openURL(url)}
        />
      ))}
    </Panel>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IdentityRow } from '@/components/account/IdentityRow';
import { CupTotals } from '@/components/awards/CupTotals';
import { Avatar } from '@/components/profile/Avatar';
import { LogStatistics } from '@/components/profile/LogStatistics';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { useSetting } from '@/hooks/useSettings';

export default function ProfileRoute() {
  const { t } = useTranslation();
  const isPro = useSetting('isPro');
  return (
    <Screen title={t('profile.title')}>
      <Panel>
        <IdentityRow avatar={<Avatar />} />
      </Panel>
      <LogStatistics />
      <CupTotals
        action={
          <TextLink label={t('logbook.prize.title')} onPress={() => router.push('/prize-fish')} />
        }
      />
      <Panel>
        <Row
          icon="toolbox-outline"
          title={t('lures.box.title')}
          trailing={isPro ? undefined : t('pro.tag')}
          onPress={() => router.push('/tackle-box')}
        />
        <Row
          icon="card-account-details-outline"
          title={t('licences.title')}
          onPress={() => router.push('/licences')}
        />
      </Panel>
      <Panel>
        <Row
          icon="star"
          title={t('pro.title')}
          trailing={t(isPro ? 'profile.proActive' : 'profile.free')}
          onPress={() => router.push('/pro')}
        />
        <Row
          icon="cog-outline"
          title={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      </Panel>
    </Screen>
  );
}

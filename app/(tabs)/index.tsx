import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StartHere } from '@/components/advice/StartHere';
import { SignInOffer } from '@/components/account/SignInOffer';
import { EcologyLink } from '@/components/ecology/EcologyLink';
import { ForecastCredits } from '@/components/forecast/ForecastCredits';
import { Greyed } from '@/components/forecast/Greyed';
import { NoSpot } from '@/components/forecast/NoSpot';
import { BiteNow } from '@/components/home/BiteNow';
import { DayStrip } from '@/components/home/DayStrip';
import { MainActions } from '@/components/home/MainActions';
import { SkyPanel } from '@/components/home/SkyPanel';
import { SpotSwitcher } from '@/components/home/SpotSwitcher';
import { NextPlanPanel } from '@/components/plans/NextPlanPanel';
import { WhenIdle } from '@/components/shell/WhenIdle';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { useOutlook } from '@/hooks/useOutlook';
import { useChosenSpot } from '@/hooks/useSpots';
import { useTarget } from '@/hooks/useTarget';

export default function HomeRoute() {
  const { t } = useTranslation();
  const spot = useChosenSpot();
  const outlook = useOutlook(spot, useTarget());
  const profile = (
    <IconButton
      icon="account-circle-outline"
      size={30}
      tone="soft"
      label={t('profile.title')}
      onPress={() => router.push('/profile')}
    />
  );

  return (
    <Screen
      tab
      title={t('common.appName')}
      subtitle={<SpotSwitcher known={outlook} />}
      action={profile}
    >
      {outlook ? (
        <>
          <BiteNow outlook={outlook} />
          <MainActions />
          <SignInOffer />
          <WhenIdle>
            <StartHere outlook={outlook} />
            <Greyed when={outlook.isStale}>
              {outlook.own && <DayStrip outlook={{ ...outlook, own: outlook.own }} />}
              {outlook.forecast?.weather && <SkyPanel known={outlook} />}
            </Greyed>
            <EcologyLink />
            <NextPlanPanel />
            <ForecastCredits forecast={outlook.forecast} />
          </WhenIdle>
        </>
      ) : spot === null ? (
        <>
          <NoSpot />
          <MainActions />
          <SignInOffer />
          <NextPlanPanel />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

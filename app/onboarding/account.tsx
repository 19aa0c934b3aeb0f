import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SignInOffer } from '@/components/account/SignInOffer';
import { AccountBenefits } from '@/components/onboarding/AccountBenefits';
import { finishOnboarding } from '@/components/onboarding/finishOnboarding';
import { StepPage } from '@/components/onboarding/StepPage';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';

function finishWithSignIn(): void {
  finishOnboarding();
  router.push('/sign-in');
}

export default function AccountStepRoute() {
  const { t } = useTranslation();
  const { canSignIn } = useAccount();
  if (!canSignIn) {
    const continueButton = <Button label={t('common.continue')} onPress={finishOnboarding} />;
    return (
      <StepPage step="account" footer={continueButton}>
        <SignInOffer />
      </StepPage>
    );
  }

  const buttons = (
    <ButtonRow>
      <Button variant="outlined" label={t('onboarding.notNow')} onPress={finishOnboarding} />
      <Button label={t('onboarding.account.signIn')} onPress={finishWithSignIn} />
    </ButtonRow>
  );
  return (
    <StepPage step="account" footer={buttons}>
      <AccountBenefits />
    </StepPage>
  );
}

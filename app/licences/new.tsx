import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LicenceForm } from '@/components/licences/LicenceForm';
import { Loading } from '@/components/ui/Loading';
import { useDefaultJurisdiction } from '@/hooks/useDefaultJurisdiction';
import { useSetting } from '@/hooks/useSettings';
import { useSharedFile } from '@/hooks/useSharedFile';
import { showToast } from '@/hooks/useToast';
import { goBack } from '@/components/ui/Screen';

export default function NewLicenceRoute() {
  const { t } = useTranslation();
  const sharedFile = useSharedFile();
  const isOnboarded = useSetting('onboarded');
  const jurisdictionId = useDefaultJurisdiction();
  if (jurisdictionId === undefined) return <Loading />;

  function leaveForm() {
    showToast({ message: t('licences.saved') });
    if (isOnboarded) router.dismissTo('/licences');
    else goBack();
  }
  return (
    <LicenceForm
      sharedFile={sharedFile}
      defaultJurisdictionId={jurisdictionId}
      onSaved={leaveForm}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LicenceCard } from '@/components/licences/LicenceCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PanelList } from '@/components/ui/PanelList';
import { Screen } from '@/components/ui/Screen';
import { sortLicences } from '@/domain/licences/validity';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useLicences } from '@/hooks/useLicences';

export default function LicencesRoute() {
  const { t } = useTranslation();
  const licences = useLicences();
  const today = useDeviceDate();
  return (
    <Screen
      title={t('licences.title')}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('licences.add')}
          onPress={() => router.push('/licences/new')}
        />
      }
    >
      <PanelList
        items={licences && sortLicences(licences, today)}
        renderItem={(licence) => <LicenceCard licence={licence} />}
        emptyState={
          <EmptyState
            icon="card-account-details-outline"
            title={t('licences.empty.title')}
            message={t('licences.empty.message')}
          />
        }
      />
    </Screen>
  );
}

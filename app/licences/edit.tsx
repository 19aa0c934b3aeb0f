import { useLocalSearchParams } from 'expo-router';

import { LicenceForm } from '@/components/licences/LicenceForm';
import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { goBack } from '@/components/ui/Screen';
import { useLicences } from '@/hooks/useLicences';

export default function EditLicenceRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const licences = useLicences();
  if (!licences) return <Loading />;
  const licence = licences.find(({ id }) => id === params.id);
  return licence ? <LicenceForm saved={licence} onSaved={goBack} /> : <NotFound />;
}

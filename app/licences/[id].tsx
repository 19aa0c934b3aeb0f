import { useLocalSearchParams } from 'expo-router';

import { LicenceViewer } from '@/components/licences/LicenceViewer';
import { NotFound } from '@/components/shell/NotFound';
import { Loading } from '@/components/ui/Loading';
import { useLicences } from '@/hooks/useLicences';

export default function LicenceRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const licences = useLicences();
  if (!licences) return <Loading />;
  const licence = licences.find(({ id }) => id === params.id);
  return licence ? <LicenceViewer licence={licence} /> : <NotFound />;
}

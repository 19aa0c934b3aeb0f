import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ProOnly } from '@/components/pro/ProOnly';
import { NotFound } from '@/components/shell/NotFound';
import { BoxLureForm } from '@/components/tackleBox/BoxLureForm';
import { Loading } from '@/components/ui/Loading';
import { useTackleBox } from '@/hooks/useTackleBox';

export default function BoxLureRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const box = useTackleBox();
  const storedLure = box?.find((lure) => lure.id === id);
  // Keeps the last value, so that removing the lure does not unmount the form before it navigates.
  const [lure, setLure] = useState(storedLure);
  if (storedLure && storedLure !== lure) setLure(storedLure);

  if (!lure) return box ? <NotFound /> : <Loading />;
  return (
    <ProOnly feature="box">
      <BoxLureForm savedLure={lure} />
    </ProOnly>
  );
}

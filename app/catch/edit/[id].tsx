import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatchForm } from '@/components/catches/CatchForm';
import { LoadingScreen } from '@/components/logbook/LoadingScreen';
import { NotFound } from '@/components/shell/NotFound';
import { createFormValues } from '@/domain/log/catchDraft';
import { useCatch } from '@/hooks/useCatch';
import { useFormat } from '@/hooks/useFormat';
import { useSetting } from '@/hooks/useSettings';
import type { Catch } from '@/types/records';

function EditCatchForm({ record }: { record: Catch }) {
  const { entryText } = useFormat();
  const units = useSetting('units');
  // Edits are compared with the record as it was opened, even if sync changes it meanwhile.
  const [saved] = useState(record);
  const values = createFormValues(saved, entryText);
  const draft = { catchId: saved.id, tripId: saved.tripId, defaultContext: saved, units, values };
  return <CatchForm draft={draft} saved={saved} isLive={false} />;
}

export default function EditCatchRoute() {
  const { t } = useTranslation();
  const stored = useCatch(useLocalSearchParams<{ id: string }>().id);
  if (stored === undefined) return <LoadingScreen title={t('logbook.form.editTitle')} />;
  return stored ? <EditCatchForm record={stored.record} /> : <NotFound />;
}

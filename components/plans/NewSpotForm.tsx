import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SpotFields } from '@/components/spots/SpotFields';
import { Button } from '@/components/ui/Button';
import { GAP, GUTTER } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useSpotForm } from '@/hooks/useSpotForm';
import type { Region } from '@/types/region';

interface NewSpotFormProps {
  /** Gives the form its initial map position, name and kind of water. */
  region?: Region;
  onSaved: (spotId: string) => void;
}

/** Pins a spot inside a tall sheet, and leaves Home on the spot that it shows. */
export function NewSpotForm({ region, onSaved }: NewSpotFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, submit, isBusy } = useSpotForm({
    name: region && format.name(region),
    defaultWater: region?.water,
    showOnHome: false,
    onSaved,
  });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <SpotFields form={form} mapCenter={region} />
      <Button label={t('planning.destination.useSpot')} busy={isBusy} onPress={submit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

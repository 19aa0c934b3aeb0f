import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SpotFields } from '@/components/spots/SpotFields';
import { Button } from '@/components/ui/Button';
import { GAP, GUTTER } from '@/constants/theme';
import { useSpotForm } from '@/hooks/useSpotForm';

/** Pins a spot inside a tall sheet, and leaves Home on the spot that it shows. */
export function NewSpotForm({ onSaved }: { onSaved: (spotId: string) => void }) {
  const { t } = useTranslation();
  const { form, submit, isBusy } = useSpotForm({ showOnHome: false, onSaved });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <SpotFields form={form} />
      <Button label={t('planning.destination.useSpot')} busy={isBusy} onPress={submit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

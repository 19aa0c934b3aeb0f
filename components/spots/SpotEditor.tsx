import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { useDeleteSpot } from '@/hooks/useDeleteSpot';
import { useFormPosition, useSpotForm } from '@/hooks/useSpotForm';
import type { Spot } from '@/types/records';
import { MODE_OF_WATER } from '@/types/water';

import { SpotFields } from './SpotFields';
import { TideStationField } from './TideStationField';

/** Creates a spot, or edits `saved`. */
export function SpotEditor({ saved }: { saved?: Spot }) {
  const { t } = useTranslation();
  const { form, submit, isBusy } = useSpotForm({ saved, onSaved: goBack });
  const deletion = useDeleteSpot(goBack);
  const position = useFormPosition(form);
  const isMarine = MODE_OF_WATER[useWatch({ control: form.control, name: 'water' })] === 'marine';
  return (
    <Screen
      title={t(saved ? 'spotForm.editTitle' : 'spotForm.newTitle')}
      footer={<Button label={t('spotForm.save')} busy={isBusy} onPress={submit} />}
    >
      <SpotFields form={form} />
      {isMarine && position && <TideStationField form={form} position={position} />}
      {saved && (
        <View style={styles.deletion}>
          <Button
            variant="danger"
            icon="delete-outline"
            label={t('spotForm.delete')}
            busy={deletion.isBusy}
            onPress={() => deletion.run(saved)}
          />
          <Text variant="small" tone="soft" align="center">
            {t('spotForm.deleteHint')}
          </Text>
        </View>
      )}
      <UnsavedGuard when={form.formState.isDirty && !isBusy && !deletion.isBusy} />
    </Screen>
  );
}

const styles = StyleSheet.create({ deletion: { gap: 6, marginTop: 14 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { hasPlace } from '@/domain/log/catchPlace';
import { useAction } from '@/hooks/useAction';
import { useCatchForm, type CatchFormOptions } from '@/hooks/useCatchForm';
import { useCatchFormPatch } from '@/hooks/useCatchFormPatch';
import { useCatchPhoto } from '@/hooks/useCatchPhoto';
import { useFormat } from '@/hooks/useFormat';
import type { PickedPhoto } from '@/types/photos';

import { CatchFields } from './CatchFields';
import { SaveFeedback } from './SaveFeedback';

interface CatchFormProps extends CatchFormOptions {
  /** Set for a restored draft. Called after the user has discarded it. */
  onRestart?: () => unknown;
}

export function CatchForm({ onRestart, ...options }: CatchFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { saved, isLive } = options;
  const { form, context, result, isSaving, submitForm, discardDraft } = useCatchForm(options);
  const photo = useCatchPhoto(form, context, isLive);
  const attachPhoto = useAction((_phone, picked: PickedPhoto) => photo.attachPhoto(picked));

  useCatchFormPatch(saved?.id ?? null, ({ speciesId, lengthCm, photo: picked }) => {
    if (speciesId)
      form.setValue('species', { speciesId, speciesName: null }, { shouldDirty: true });
    if (lengthCm)
      form.setValue('lengthCm', format.entryText('lengthCm', lengthCm), { shouldDirty: true });
    if (picked) void attachPhoto.run(picked);
  });

  const footer = (
    <>
      {!hasPlace(context) && <Notice kind="caution">{t('logbook.place.warning')}</Notice>}
      <Button
        label={t('common.save')}
        busy={isSaving || attachPhoto.isBusy}
        disabled={result !== null}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t(saved ? 'logbook.form.editTitle' : 'common.logCatch')} footer={footer}>
      <View style={styles.fields}>
        {onRestart && (
          <Notice
            icon="restore"
            action={{
              label: t('logbook.form.restart'),
              onPress: () => discardDraft().then(onRestart),
            }}
          >
            {t('logbook.form.restored')}
          </Notice>
        )}
        <CatchFields control={form.control} context={context} photo={photo} isNew={!saved} />
      </View>
      <UnsavedGuard
        when={(form.formState.isDirty || onRestart !== undefined) && !result}
        onDiscard={discardDraft}
      />
      {result && <SaveFeedback result={result} lure={form.getValues('lure')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14 } });

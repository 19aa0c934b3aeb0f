import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldStack } from '@/components/ui/FieldStack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { hasPlace } from '@/domain/log/catchPlace';
import { isCatchTimeUnknown } from '@/domain/log/unknownTime';
import { useAction } from '@/hooks/useAction';
import { useCatchForm, type CatchFormOptions } from '@/hooks/useCatchForm';
import { useCatchFormPatch } from '@/hooks/useCatchFormPatch';
import { useCatchPhoto } from '@/hooks/useCatchPhoto';
import { useFormat } from '@/hooks/useFormat';
import { useLogFormat } from '@/hooks/useLogFormat';
import type { PickedPhoto } from '@/types/photos';
import { dotted } from '@/utils/dotted';

import { CatchFields } from './CatchFields';
import { SaveFeedback } from './SaveFeedback';

interface CatchFormProps extends CatchFormOptions {
  /** Called after the user has discarded a restored draft. */
  onRestart?: () => unknown;
}

export function CatchForm({ onRestart, ...options }: CatchFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatPlace } = useLogFormat();
  const { saved, isLive, isRestored = false } = options;
  const { form, context, result, isSaving, submitForm, discardDraft } = useCatchForm(options);
  const isTimeUnknown = saved !== undefined && isCatchTimeUnknown(saved, context);
  const photo = useCatchPhoto(form, context, isLive);
  const attachPhoto = useAction((_phone, picked: PickedPhoto) => photo.attachPhoto(picked));

  useCatchFormPatch(saved?.id ?? null, ({ speciesId, lengthCm, photo: picked }) => {
    if (speciesId)
      form.setValue('species', { speciesId, speciesName: null }, { shouldDirty: true });
    if (lengthCm)
      form.setValue('lengthCm', format.entryText('lengthCm', lengthCm), { shouldDirty: true });
    if (picked) void attachPhoto.run(picked);
  });

  // The place field is below the fold on a small phone, and a two-tap save never scrolls to it.
  const subtitle = dotted(
    formatPlace(context),
    !isTimeUnknown && format.time(context.caughtAt, context.timeZone),
  );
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
    <Screen
      title={t(saved ? 'logbook.form.editTitle' : 'common.logCatch')}
      subtitle={subtitle}
      footer={footer}
    >
      <FieldStack>
        {isRestored && (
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
        <CatchFields
          control={form.control}
          context={context}
          photo={photo}
          tripId={options.draft.tripId}
          isNew={!saved}
          isTimeUnknown={isTimeUnknown}
        />
      </FieldStack>
      <UnsavedGuard
        when={(form.formState.isDirty || isRestored) && !result}
        onDiscard={discardDraft}
      />
      {result && <SaveFeedback result={result} lure={form.getValues('lure')} />}
    </Screen>
  );
}

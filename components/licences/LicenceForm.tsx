import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { JurisdictionPicker } from '@/components/rules/JurisdictionPicker';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateField } from '@/components/ui/DateField';
import { FieldButton, FieldRow } from '@/components/ui/FieldButton';
import { FormField } from '@/components/ui/FormField';
import { Panel } from '@/components/ui/Panel';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldStack } from '@/components/ui/FieldStack';
import { Screen } from '@/components/ui/Screen';
import { UnsavedGuard } from '@/components/ui/UnsavedGuard';
import { API_LIMITS, MB } from '@/domain/api/limits';
import { getTermEnd, LICENCE_TERMS } from '@/domain/licences/terms';
import { useLicenceForm, type LicenceFormOptions } from '@/hooks/useLicenceForm';

export function LicenceForm(options: LicenceFormOptions) {
  const { t } = useTranslation();
  const { saved } = options;
  const { form, pdf, submit, isBusy } = useLicenceForm(options);
  const { control, formState } = form;
  const { field: jurisdictionId } = useController({ control, name: 'jurisdictionId' });
  const { field: validFrom } = useController({ control, name: 'validFrom' });
  const { field: validTo } = useController({ control, name: 'validTo' });
  const { field: isPermanent } = useController({ control, name: 'isPermanent' });
  const selectedTerm = LICENCE_TERMS.find(
    (term) => getTermEnd(term, validFrom.value) === validTo.value,
  );

  return (
    <Screen
      title={t(saved ? 'licences.form.editTitle' : 'licences.form.newTitle')}
      footer={
        <Button label={t('licences.form.save')} busy={isBusy || pdf.isLoading} onPress={submit} />
      }
    >
      <FieldStack>
        <FieldButton
          icon="file-pdf-box"
          label={t('licences.form.file')}
          value={pdf.name ?? t(saved ? 'licences.form.replaceFile' : 'licences.form.chooseFile')}
          isEmpty={pdf.name === undefined}
          error={
            pdf.problem &&
            t(`licences.form.problem.${pdf.problem}`, { megabytes: API_LIMITS.mediaBytes / MB })
          }
          onPress={pdf.pickFile}
        />
        <FormField
          control={control}
          name="title"
          label={t('licences.form.title')}
          selectTextOnFocus
        />
        <FieldRow>
          <DateField
            label={t('licences.form.validFrom')}
            value={validFrom.value}
            onChange={validFrom.onChange}
          />
          {!isPermanent.value && (
            <DateField
              label={t('licences.form.validTo')}
              value={validTo.value}
              minDate={validFrom.value}
              error={formState.errors.validTo?.message}
              onChange={validTo.onChange}
            />
          )}
        </FieldRow>
        {!isPermanent.value && (
          <ChipRow>
            {LICENCE_TERMS.map((term) => (
              <Chip
                key={term}
                label={t(`licences.form.term.${term}`)}
                chosen={term === selectedTerm}
                onPress={() => validTo.onChange(getTermEnd(term, validFrom.value))}
              />
            ))}
          </ChipRow>
        )}
        <Panel>
          <ChoiceRow
            role="switch"
            icon="calendar-outline"
            title={t('licences.form.permanent')}
            chosen={isPermanent.value}
            onPress={() => isPermanent.onChange(!isPermanent.value)}
          />
          <JurisdictionPicker
            look="row"
            value={jurisdictionId.value}
            onChange={jurisdictionId.onChange}
          />
        </Panel>
        <FormField
          control={control}
          name="region"
          label={t('licences.form.region')}
          hint={t('licences.form.regionHint')}
        />
      </FieldStack>
      <UnsavedGuard when={(formState.isDirty || pdf.bytes !== undefined) && !isBusy} />
    </Screen>
  );
}

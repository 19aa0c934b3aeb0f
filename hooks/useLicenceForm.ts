import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LIMITS } from '@/domain/records/limits';
import { createLicence, updateLicence, type LicenceDetails } from '@/services/licences';
import type { ExternalFile } from '@/types/files';
import { JURISDICTION_IDS, type JurisdictionId } from '@/types/jurisdiction';
import type { Licence } from '@/types/records';

import { useAction } from './useAction';
import { useDeviceDate } from './useDeviceDate';
import { useFieldRules } from './useFieldRules';
import { usePdfFile } from './usePdfFile';

export interface LicenceFormOptions {
  saved?: Licence;
  sharedFile?: ExternalFile | null;
  defaultJurisdictionId?: JurisdictionId | null;
  onSaved: () => void;
}

function getDefaultTitle({ name }: ExternalFile): string {
  return name
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .slice(0, LIMITS.nameChars);
}

export function useLicenceForm({
  saved,
  sharedFile = null,
  defaultJurisdictionId = null,
  onSaved,
}: LicenceFormOptions) {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const today = useDeviceDate();

  const schema = z
    .object({
      title: rules.name,
      jurisdictionId: z.enum(JURISDICTION_IDS).nullable(),
      region: rules.text(LIMITS.nameChars),
      validFrom: z.string(),
      validTo: z.string().nullable(),
      isPermanent: z.boolean(),
    })
    .superRefine(({ validFrom, validTo, isPermanent }, context) => {
      if (isPermanent || (validTo !== null && validTo >= validFrom)) return;
      const message = t(validTo ? 'licences.form.endBeforeStart' : 'licences.form.needsEnd');
      context.addIssue({ code: 'custom', path: ['validTo'], message });
    })
    .transform(({ isPermanent, ...details }) =>
      isPermanent ? { ...details, validTo: null } : details,
    );
  const form = useForm<z.input<typeof schema>, unknown, LicenceDetails>({
    resolver: zodResolver(schema),
    defaultValues: {
      title: saved?.title ?? (sharedFile ? getDefaultTitle(sharedFile) : ''),
      jurisdictionId: saved ? saved.jurisdictionId : defaultJurisdictionId,
      region: saved?.region ?? '',
      validFrom: saved?.validFrom ?? today,
      validTo: saved?.validTo ?? null,
      isPermanent: saved?.validTo === null,
    },
  });

  const pdf = usePdfFile(sharedFile, (file) => {
    if (saved || form.getFieldState('title').isTouched) return;
    form.setValue('title', getDefaultTitle(file), { shouldValidate: true });
  });

  const save = useAction(async (phone, details: LicenceDetails) => {
    if (pdf.problem) return;
    if (saved) await updateLicence(phone, saved.id, details, pdf.bytes);
    else if (pdf.bytes) await createLicence(phone, details, pdf.bytes);
    else return;
    onSaved();
  });
  const isFileMissing = form.formState.isSubmitted && !saved && pdf.name === undefined;
  return {
    form,
    pdf: { ...pdf, problem: isFileMissing ? ('missing' as const) : pdf.problem },
    submit: form.handleSubmit((details) => save.run(details)),
    isBusy: save.isBusy,
  };
}

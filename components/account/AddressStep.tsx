import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { CodeSent } from '@/domain/api/account';
import { CHANNELS, normaliseAddress } from '@/domain/api/addresses';
import { sendSignInCode, type Recipient } from '@/hooks/accountActions';
import { useAccountRequest } from '@/hooks/useAccountRequest';
import { useSignInOptions } from '@/hooks/useSignInOptions';

import { StepHeading } from './StepHeading';

export type SignInValues = Recipient & { adoptGuestData: boolean };

const INPUT_PROPS = {
  email: { keyboardType: 'email-address', autoComplete: 'email', icon: 'email-outline' },
  sms: { keyboardType: 'phone-pad', autoComplete: 'tel', icon: 'cellphone' },
} as const;

interface AddressStepProps {
  defaultValues: SignInValues;
  onCodeSent(values: SignInValues, sentCode: CodeSent): void;
}

export function AddressStep({ defaultValues, onCodeSent }: AddressStepProps) {
  const { t } = useTranslation();
  const { channels, guestRecordCount } = useSignInOptions();
  const schema = z
    .object({ channel: z.enum(CHANNELS), address: z.string(), adoptGuestData: z.boolean() })
    .transform((values, context) => {
      const address = normaliseAddress(values.channel, values.address);
      if (address) return { ...values, address };
      const message = t(`account.signIn.${values.channel}.invalid`);
      context.addIssue({ code: 'custom', path: ['address'], message });
      return z.NEVER;
    });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [channel, adoptGuestData] = useWatch({
    control: form.control,
    name: ['channel', 'adoptGuestData'],
  });

  const codeRequest = useAccountRequest(async (phone, values: SignInValues) => {
    const recipient = { channel: values.channel, address: values.address };
    onCodeSent(values, await sendSignInCode(phone, recipient));
  });
  const submitForm = form.handleSubmit((values) => codeRequest.run(values));
  const submitButton = (
    <Button label={t('account.signIn.sendCode')} busy={codeRequest.isBusy} onPress={submitForm} />
  );

  return (
    <Screen title={t('account.signIn.title')} footer={submitButton}>
      <StepHeading
        icon="weather-partly-cloudy"
        title={t('account.signIn.heading')}
        message={t('account.signIn.message')}
      />
      {channels.length > 1 && (
        <Segments
          label={t('account.signIn.channel')}
          options={channels}
          labelOf={(option) => t(`account.signIn.${option}.name`)}
          value={channel}
          onChange={(option) => form.reset({ channel: option, address: '', adoptGuestData })}
        />
      )}
      <FormField
        control={form.control}
        name="address"
        label={t(`account.signIn.${channel}.label`)}
        hint={t(`account.signIn.${channel}.hint`)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
        {...INPUT_PROPS[channel]}
      />
      {codeRequest.errorMessage !== undefined && (
        <Notice kind="error">{codeRequest.errorMessage}</Notice>
      )}
      {guestRecordCount > 0 && (
        <Panel>
          <ChoiceRow
            role="checkbox"
            icon="cloud-upload-outline"
            title={t('account.adopt.title')}
            detail={t(adoptGuestData ? 'account.adopt.included' : 'account.adopt.excluded', {
              count: guestRecordCount,
            })}
            chosen={adoptGuestData}
            onPress={() => form.setValue('adoptGuestData', !adoptGuestData)}
          />
        </Panel>
      )}
      <Notice icon="lock-outline">{t('account.signIn.privacy')}</Notice>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { CodeAnswer, CodeSent } from '@/domain/api/account';
import { useAccountRequest, type AccountRequest } from '@/hooks/useAccountRequest';
import { showToast } from '@/hooks/useToast';

import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  title: string;
  address: string;
  initialCode: CodeSent;
  submitLabel: string;
  /** Requires a tap on the button. Otherwise the last digit submits the code. */
  isDestructive?: boolean;
  sendCode: AccountRequest<[], CodeSent>;
  submitCode: AccountRequest<[CodeAnswer], void>;
  onBack(): void;
}

/** The screen on which the user enters a one-time code, for sign-in and for account deletion. */
export function CodeStep({
  title,
  address,
  initialCode,
  submitLabel,
  isDestructive,
  sendCode,
  submitCode,
  onBack,
}: CodeStepProps) {
  const { t } = useTranslation();
  const [{ requestId, digits, validMinutes }, setSentCode] = useState(initialCode);
  const [code, setCode] = useState('');
  const submission = useAccountRequest(submitCode);

  function handleChangeText(text: string): void {
    const typedCode = text.replace(/\D/g, '').slice(0, digits);
    if (typedCode === code) return;
    setCode(typedCode);
    submission.clearError();
    if (typedCode.length === digits && !isDestructive)
      void submission.run({ requestId, code: typedCode });
  }

  function handleCodeSent(sentCode: CodeSent): void {
    setSentCode(sentCode);
    setCode('');
    submission.clearError();
    showToast({ message: t('account.code.resent') });
  }

  const submitButton = (
    <Button
      variant={isDestructive ? 'danger' : 'filled'}
      label={submitLabel}
      busy={submission.isBusy}
      disabled={code.length < digits}
      onPress={() => submission.run({ requestId, code })}
    />
  );
  return (
    <Screen title={title} footer={submitButton} onBack={onBack}>
      <StepHeading
        icon="message-text-outline"
        title={t('account.code.heading')}
        message={t('account.code.sent', { address, minutes: validMinutes })}
      />
      <TextField
        autoFocus
        label={t('account.code.label')}
        hint={t('account.code.hint', { digits })}
        error={submission.errorMessage}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChangeText}
      />
      <ResendButton key={requestId} sendCode={sendCode} onCodeSent={handleCodeSent} />
    </Screen>
  );
}

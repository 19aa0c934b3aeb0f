import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CodeSent } from '@/domain/api/account';
import { useAccountRequest, type AccountRequest } from '@/hooks/useAccountRequest';
import { useNow } from '@/hooks/useNow';
import { SECOND_MS } from '@/utils/time';

/** An address gets five codes an hour, which repeated taps would use up before the first arrives. */
const COOLDOWN_MS = 30 * SECOND_MS;

interface ResendButtonProps {
  sendCode: AccountRequest<[], CodeSent>;
  onCodeSent(sentCode: CodeSent): void;
}

/** The cooldown starts on mount, so give each code a new `key`. */
export function ResendButton({ sendCode, onCodeSent }: ResendButtonProps) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const [mountedAt] = useState(now);
  const seconds = (mountedAt + COOLDOWN_MS - now) / SECOND_MS;
  const request = useAccountRequest(async (phone) => onCodeSent(await sendCode(phone)));
  if (seconds > 0) {
    return (
      <Text variant="small" tone="soft">
        {t('account.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="quiet"
        icon="refresh"
        label={t('account.code.resend')}
        busy={request.isBusy}
        onPress={() => request.run()}
      />
      {request.errorMessage !== undefined && <Notice kind="error">{request.errorMessage}</Notice>}
    </>
  );
}

import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiRequestError } from '@/services/api/ApiRequestError';
import type { Phone } from '@/services/phone';

import { useAction } from './useAction';

export type AccountRequest<Args extends unknown[], Result> = (
  phone: Phone,
  ...args: Args
) => Promise<Result>;

function describeError(t: TFunction, { code, retryAfterSeconds = 60 }: ApiRequestError): string {
  switch (code) {
    case 'bad-address':
    case 'channel-unavailable':
    case 'code-expired':
    case 'delivery-failed':
    case 'wrong-code':
      return t(`account.error.${code}`);
    case 'rate-limited':
      return t('account.error.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
    case 'timeout':
    case 'unreachable':
      return t('account.error.offline');
    default:
      return t('account.error.server');
  }
}

/** `useAction` for an account request: a failure that the API explains becomes `errorMessage`. */
export function useAccountRequest<Args extends unknown[], Result>(
  request: AccountRequest<Args, Result>,
) {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<ApiRequestError>();
  const action = useAction(async (phone, ...args: Args) => {
    setRequestError(undefined);
    try {
      return await request(phone, ...args);
    } catch (error) {
      if (!(error instanceof ApiRequestError)) throw error;
      setRequestError(error);
      return undefined;
    }
  });
  return {
    ...action,
    errorMessage: requestError && describeError(t, requestError),
    clearError: () => setRequestError(undefined),
  };
}

import { skipToken, useQuery } from '@tanstack/react-query';

import type { AccountSettings } from '@/domain/api/account';
import { updateAccountSettings } from '@/services/account/accountRequests';
import type { ApiClient } from '@/services/api/apiClient';
import { accountRepository } from '@/store/accountStore';

import { useAccount } from './useAccount';
import { usePhone } from './usePhone';
import { useSetting } from './useSettings';

async function uploadSettings(api: ApiClient, settings: AccountSettings) {
  const account = await updateAccountSettings(api, settings);
  await accountRepository.saveState({ account });
  return account;
}

/** Sends a changed language or mode to the account. As a query, it retries on reconnecting. */
export function useAccountSettingsUpload(): void {
  const { api } = usePhone();
  const uploaded = useAccount().account?.settings;
  const language = useSetting('language');
  const mode = useSetting('mode');
  const hasChanged = language !== uploaded?.language || mode !== uploaded.mode;
  useQuery({
    queryKey: ['accountSettingsUpload', language, mode],
    queryFn: api && hasChanged ? () => uploadSettings(api, { language, mode }) : skipToken,
  });
}

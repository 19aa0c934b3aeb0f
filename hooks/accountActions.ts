// The account use cases that also read or write the settings store.
import type { CodeAnswer } from '@/domain/api/account';
import type { Channel } from '@/domain/api/addresses';
import { createSession, requestSignInCode } from '@/services/account/accountRequests';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import type { Phone } from '@/services/phone';
import { settingsStore } from '@/store/settingsStore';

import { getOwnerManager } from './useOwnerData';

export interface Recipient {
  channel: Channel;
  address: string;
}

function createAnonymousClient({ apiTransport }: Phone): ApiClient {
  if (!apiTransport) throw new Error('apiTransport is null: EXPO_PUBLIC_API_URL was not set');
  return createApiClient(apiTransport);
}

export function sendSignInCode(phone: Phone, recipient: Recipient) {
  const { language } = settingsStore.getState();
  return requestSignInCode(createAnonymousClient(phone), { ...recipient, language });
}

/** An existing account's settings replace those chosen in onboarding. */
export async function signInWithCode(
  phone: Phone,
  { adoptGuestData, ...answer }: CodeAnswer & { adoptGuestData: boolean },
): Promise<void> {
  const { language, mode } = settingsStore.getState();
  const body = { ...answer, settings: { language, mode } };
  const session = await createSession(createAnonymousClient(phone), body);
  settingsStore.setState(session.account.settings);
  await getOwnerManager(phone).signIn(session, { adoptGuestData });
}

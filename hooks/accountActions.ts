// The account use cases that need the owner manager or the settings store.
import type { CodeAnswer } from '@/domain/api/account';
import type { Channel } from '@/domain/api/addresses';
import {
  createSession,
  deleteAccount,
  fetchAccountExport,
  fetchChannels,
  requestDeletionCode,
  requestSignInCode,
} from '@/services/account/accountRequests';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import { ApiRequestError } from '@/services/api/ApiRequestError';
import { stopDrift } from '@/services/log/drift';
import type { Phone } from '@/services/phone';
import { readSyncBacklog } from '@/services/sync/syncBacklog';
import { accountStore } from '@/store/accountStore';
import { deliveryStore } from '@/store/deliveryStore';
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

function requireApi({ api }: Phone): ApiClient {
  if (!api) throw new ApiRequestError('signed-out');
  return api;
}

export async function listSignInChannels(phone: Phone): Promise<Channel[]> {
  return (await fetchChannels(createAnonymousClient(phone))).channels;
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
  // A running drift track belongs to a trip in the database that is about to close.
  const isSameAccount = session.account.id === accountStore.getState().account?.id;
  if (!adoptGuestData && !isSameAccount) await stopDrift(phone);
  await getOwnerManager(phone).signIn(session, { adoptGuestData });
}

/** Erases the account's copy on this phone, unless it holds unsynced changes that are to be kept. */
export async function signOut(phone: Phone, { keepUnsynced }: { keepUnsynced: boolean }) {
  // A running drift track is not in the database yet.
  await stopDrift(phone);
  const { unsyncedCount } = await readSyncBacklog(phone.db);
  await getOwnerManager(phone).signOut({ keepData: keepUnsynced && unsyncedCount > 0 });
}

export function sendDeletionCode(phone: Phone) {
  return requestDeletionCode(requireApi(phone));
}

export function deleteAccountOnServer(phone: Phone, answer: CodeAnswer) {
  return deleteAccount(requireApi(phone), answer);
}

export async function shareAccountExport(phone: Phone): Promise<void> {
  const chunks = [await fetchAccountExport(requireApi(phone))];
  await phone.shareFile({ name: 'evenrise-account.json', mimeType: 'application/json', chunks });
}

/** Keeps `isPro`, which belongs to the store account, and the language, to keep the app readable. */
export async function wipeDevice(phone: Phone): Promise<void> {
  await stopDrift(phone);
  await getOwnerManager(phone).wipeDevice();
  deliveryStore.setState(deliveryStore.getInitialState());
  const { isPro, language } = settingsStore.getState();
  settingsStore.setState({ ...settingsStore.getInitialState(), isPro, language });
}

import type { z } from 'zod';

import {
  accountSchema,
  channelsReplySchema,
  codeSentSchema,
  signInReplySchema,
  type AccountSettings,
  type CodeAnswer,
  type codeRequestSchema,
  type signInRequestSchema,
} from '@/domain/api/account';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { BINARY_REPLY, EMPTY_REPLY, type ApiClient } from '../api/apiClient';

export function fetchChannels(api: ApiClient) {
  return api.request({ path: '/auth/channels', reply: channelsReplySchema });
}

export function requestSignInCode(api: ApiClient, body: z.infer<typeof codeRequestSchema>) {
  return api.request({ method: 'POST', path: '/auth/code', body, reply: codeSentSchema });
}

export function createSession(api: ApiClient, body: z.infer<typeof signInRequestSchema>) {
  return api.request({ method: 'POST', path: '/auth/session', body, reply: signInReplySchema });
}

export function revokeSession(api: ApiClient) {
  const timeoutMs = 5 * SECOND_MS;
  return api.request({ method: 'DELETE', path: '/auth/session', reply: EMPTY_REPLY, timeoutMs });
}

export function updateAccountSettings(api: ApiClient, body: AccountSettings) {
  return api.request({ method: 'PATCH', path: '/account', body, reply: accountSchema });
}

export function fetchAccountExport(api: ApiClient) {
  return api.request({ path: '/account/export', reply: BINARY_REPLY, timeoutMs: 10 * MINUTE_MS });
}

export function requestDeletionCode(api: ApiClient) {
  const path = '/account/deletion-code';
  // An explicit JSON body stops the platform's HTTP client from choosing a content type.
  return api.request({ method: 'POST', path, body: {}, reply: codeSentSchema });
}

export function deleteAccount(api: ApiClient, body: CodeAnswer) {
  return api.request({ method: 'POST', path: '/account/deletion', body, reply: EMPTY_REPLY });
}

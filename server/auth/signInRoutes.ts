import {
  channelsReplySchema,
  codeRequestSchema,
  codeSentSchema,
  signInReplySchema,
  signInRequestSchema,
} from '@/domain/api/account';
import { CHANNELS, normaliseAddress } from '@/domain/api/addresses';

import { findOrCreateAccount } from '../accounts/accounts';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { clientOf } from '../http/clientOf';
import { redeemCode, sendCode } from './codes';
import { openSession } from './sessions';

const NO_ADDRESS = {
  email: 'That is not an e-mail address.',
  sms: 'That is not a phone number with a country code.',
};

export const signInRoutes: Routes = async (app, { context }) => {
  app.get(
    '/auth/channels',
    { schema: { summary: 'How codes can be delivered', response: { 200: channelsReplySchema } } },
    async () => ({ channels: CHANNELS.filter((channel) => channel === 'email' || context.sms) }),
  );

  app.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: { 200: codeSentSchema },
      },
    },
    async (request) => {
      const { channel, language } = request.body;
      const address = normaliseAddress(channel, request.body.address);
      if (!address) throw new ApiError('bad-address', NO_ADDRESS[channel]);
      const client = clientOf(request);
      return sendCode(context, { purpose: 'sign-in', channel, address, language, client });
    },
  );

  app.post(
    '/auth/session',
    {
      schema: {
        summary: 'Sign in with a code, making the account if it is new',
        body: signInRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    async (request) => {
      const { settings, ...answer } = request.body;
      const attempt = { ...answer, purpose: 'sign-in', client: clientOf(request) } as const;
      return redeemCode(context, attempt, async (db, recipient) => {
        const now = context.clock.now();
        const account = await findOrCreateAccount(db, recipient, settings, now);
        return { token: await openSession(db, account.id, now), account };
      });
    },
  );
};

import { Readable } from 'node:stream';

import { z } from 'zod';

import {
  accountSchema,
  accountSettingsSchema,
  codeAnswerSchema,
  codeSentSchema,
  exportReplySchema,
} from '@/domain/api/account';

import { redeemCode, sendCode } from '../auth/codes';
import { closeSession } from '../auth/sessions';
import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { clientOf } from '../http/clientOf';
import { sendJson } from '../http/json';
import { purgeDeletedAccounts } from '../media/cleanUp';
import { changeSettings, deleteAccount, readAccount } from './accounts';
import { exportAccount } from './exportAccount';

const NO_CONTENT = { 204: z.null().describe('Done.') };

export const accountRoutes: Routes = async (app, { context }) => {
  const { db, rates } = context;

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign this phone out', response: NO_CONTENT } },
    async ({ session }, reply) => {
      await closeSession(db, session);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/account',
    { schema: { summary: 'The signed-in account', response: { 200: accountSchema } } },
    ({ session }) => readAccount(db, session.accountId),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change settings',
        body: accountSettingsSchema.partial(),
        response: { 200: accountSchema },
      },
    },
    async ({ session, body }) => {
      await changeSettings(db, session.accountId, body);
      return readAccount(db, session.accountId);
    },
  );

  app.get(
    '/account/export',
    { schema: { summary: 'All that the account holds', response: { 200: exportReplySchema } } },
    async ({ session }, reply) => {
      await rates.spend('exportsPerAccount', session.accountId);
      const pieces = exportAccount(context, await readAccount(db, session.accountId));
      reply.header('content-disposition', 'attachment; filename="evenrise-account.json"');
      return sendJson(reply, Readable.from(pieces, { objectMode: false }));
    },
  );

  app.post(
    '/account/deletion-code',
    { schema: { summary: 'Send the code that deletion needs', response: { 200: codeSentSchema } } },
    async (request) => {
      const { channel, address, settings } = await readAccount(db, request.session.accountId);
      const { language } = settings;
      const client = clientOf(request);
      return sendCode(context, { purpose: 'deletion', channel, address, language, client });
    },
  );

  app.post(
    '/account/deletion',
    {
      schema: {
        summary: 'Delete the account with all its records and files',
        body: codeAnswerSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const account = await readAccount(db, request.session.accountId);
      const attempt = { ...request.body, purpose: 'deletion', client: clientOf(request) } as const;
      await redeemCode(context, attempt, async (transaction, { address }) => {
        if (address !== account.address) {
          throw new ApiError('wrong-code', 'That code was not sent to this account.');
        }
        await deleteAccount(transaction, account.id);
      });
      await purgeDeletedAccounts(context);
      return reply.code(204).send(null);
    },
  );
};

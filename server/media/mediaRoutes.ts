import { open } from 'node:fs/promises';

import { z } from 'zod';

import {
  MEDIA_TYPES,
  mediaListSchema,
  mediaPathSchema,
  storedMediaSchema,
} from '@/domain/api/media';

import type { Routes } from '../context';
import { ApiError } from '../http/ApiError';
import { mediaPath, nullIfGone } from './folder';
import { storeUpload } from './storeUpload';

const FILE_REPLY = {
  description: 'The file as it was uploaded.',
  content: Object.fromEntries(MEDIA_TYPES.map((type) => [type, { schema: z.unknown() }])),
};

export const mediaRoutes: Routes = async (app, { context }) => {
  const { db, rates, mediaDir } = context;

  // Bodies are left unread for the route to stream, whatever type they claim.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    '/media/:key',
    {
      schema: {
        summary: 'Upload a photo or a PDF',
        description: 'The body is the file itself. Choose a new random UUID for each file.',
        params: mediaPathSchema,
        response: { 200: storedMediaSchema },
      },
    },
    async ({ session: { accountId }, params: { key }, raw }) => {
      await rates.spend('uploadsPerAccount', accountId);
      return storeUpload(context, { accountId, key }, raw);
    },
  );

  app.get(
    '/media',
    { schema: { summary: "The keys of the account's files", response: { 200: mediaListSchema } } },
    async ({ session: { accountId } }) => {
      await rates.spend('mediaListsPerAccount', accountId);
      const query = db.selectFrom('media').select('key').where('account_id', '=', accountId);
      return { keys: (await query.execute()).map(({ key }) => key) };
    },
  );

  app.get(
    '/media/:key',
    { schema: { summary: 'Fetch a file', params: mediaPathSchema, response: { 200: FILE_REPLY } } },
    async ({ session: { accountId }, params: { key } }, reply) => {
      await rates.spend('downloadsPerAccount', accountId);
      const media = await db
        .selectFrom('media')
        .select(['type', 'bytes'])
        .where((row) => row.and({ account_id: accountId, key }))
        .executeTakeFirst();
      const file = media && (await open(mediaPath(mediaDir, accountId, key)).catch(nullIfGone));
      if (!file) throw new ApiError('not-found', 'The account has no file with that key.');
      return reply
        .headers({
          'content-type': media.type,
          'content-length': media.bytes,
          'content-disposition': 'attachment',
          'x-content-type-options': 'nosniff',
        })
        .send(file.createReadStream());
    },
  );
};

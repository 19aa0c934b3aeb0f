import { z } from 'zod';

import { LANGUAGES } from '@/types/language';
import { WATER_MODES } from '@/types/water';

import { CHANNELS } from './addresses';
import { storedMediaSchema } from './media';
import { syncRecordSchema } from './sync';

/** `GET /auth/channels`: how this server can deliver a code. */
export const channelsReplySchema = z.object({ channels: z.array(z.enum(CHANNELS)) });

/** The body of `POST /auth/code`. */
export const codeRequestSchema = z.object({
  channel: z.enum(CHANNELS),
  address: z.string().describe('An e-mail address, or a phone number with its country code.'),
  language: z.enum(LANGUAGES),
});

/** The reply of `POST /auth/code` and `POST /account/deletion-code`. */
export const codeSentSchema = z.object({
  requestId: z.uuid(),
  digits: z.int().describe('8, or 20 for an address that has seen 100 wrong codes in a row.'),
  validMinutes: z.int(),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

/** The body of `POST /account/deletion`. */
export const codeAnswerSchema = z.object({
  requestId: z.uuid(),
  code: z.string().max(100).describe('Only its digits count.'),
});
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

/** The settings that follow an angler from phone to phone. `PATCH /account` takes any of them. */
export const accountSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  mode: z.enum(WATER_MODES),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

/** The reply of `GET /account` and `PATCH /account`. */
export const accountSchema = z.object({
  id: z.uuid(),
  channel: z.enum(CHANNELS),
  address: z.string(),
  createdAt: z.int(),
  settings: accountSettingsSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** The body of `POST /auth/session`. `DELETE /auth/session` signs out. */
export const signInRequestSchema = codeAnswerSchema.extend({
  settings: accountSettingsSchema.describe('For a new account. An existing one keeps its own.'),
});

export const signInReplySchema = z.object({ token: z.string(), account: accountSchema });

/** `GET /account/export`: all that the server holds, less tombstones. Files are fetched by key. */
export const exportReplySchema = z.object({
  exportedAt: z.int(),
  account: accountSchema,
  media: z.array(storedMediaSchema),
  records: z.array(syncRecordSchema),
});

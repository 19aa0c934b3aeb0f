import { z } from 'zod';

/** Every way that a request can fail, with its HTTP status. The app translates the codes. */
export const STATUS_OF_ERROR = {
  'bad-request': 400,
  'bad-address': 400,
  'channel-unavailable': 400,
  'wrong-code': 400,
  /** Too old, used already or out of tries: only a new code helps. */
  'code-expired': 400,
  'signed-out': 401,
  /** The token's account is gone, so the phone may offer to wipe its copy. */
  'account-deleted': 401,
  /** Also the answer for anything that belongs to another account. */
  'not-found': 404,
  /** The key already holds other bytes. */
  'media-key-taken': 409,
  'too-large': 413,
  'media-quota-full': 413,
  'unsupported-type': 415,
  'rate-limited': 429,
  'server-error': 500,
  /** The mail or text server did not take the message. */
  'delivery-failed': 502,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof STATUS_OF_ERROR;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(STATUS_OF_ERROR) as ApiErrorCode[]),
  message: z.string().describe('In English, for developers.'),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

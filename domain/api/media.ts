import { z } from 'zod';

import { lowerCaseUuid } from './sync';

export const MEDIA_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'application/pdf',
] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** The path of `PUT /media/{key}` and `GET /media/{key}`. */
export const mediaPathSchema = z.object({ key: lowerCaseUuid });

/** The reply of `PUT /media/{key}`. The type is read from the bytes, not from a header. */
export const storedMediaSchema = mediaPathSchema.extend({
  type: z.enum(MEDIA_TYPES),
  bytes: z.int(),
});
export type StoredMedia = z.infer<typeof storedMediaSchema>;

/** The reply of `GET /media`. */
export const mediaListSchema = z.object({ keys: z.array(lowerCaseUuid) });

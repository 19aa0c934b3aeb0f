import { z } from 'zod';

import { forecastReplySchema } from './forecast';
import { API_LIMITS } from './limits';

/** The body of `POST /forecast/batch`. */
export const forecastBatchRequestSchema = z.object({
  spotIds: z.array(z.uuid()).max(API_LIMITS.forecastBatchSpots),
});

export const forecastBatchReplySchema = z.object({
  forecasts: z
    .record(z.string(), forecastReplySchema)
    .describe('Keyed by spot id. A spot that the account does not have is omitted.'),
});

import { errorSchema } from '@neven/domain/records/error';
import { z } from 'zod';

export const idParams = z.object({ id: z.string().max(64) });

/** A route's answers, for OpenAPI. */
export const answers = (schema, statusCode = 200) => ({
  [statusCode]: schema,
  default: errorSchema,
});

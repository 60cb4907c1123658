import { pharmacySchema } from '@neven/domain/records/pharmacy';
import { settlementSchema } from '@neven/domain/records/settlement';
import { z } from 'zod';
import { createMirror } from '../database/mirror.js';
import { prepareJson, sendPrepared } from '../http/prepared.js';
import { answers } from '../http/schemas.js';
import { createDirectory } from './directory.js';
import { loadSettlements } from './loadSettlements.js';

const bboxSchema = z
  .string()
  .regex(
    /^ *-?\d+(\.\d+)? *(, *-?\d+(\.\d+)? *){3}$/,
    'must be west,south,east,north',
  )
  .transform(text => text.split(',').map(Number))
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'must be west,south,east,north',
  );

export const pharmacyRoutes = async (app, parts) => {
  const currentDirectory = await createDirectory(app, parts);
  const settlements = await createMirror(app, ['settlements'], async () =>
    prepareJson(await loadSettlements(parts.db)),
  );

  app.get(
    '/settlements',
    {
      schema: {
        tags: ['Pharmacies'],
        summary: "The country's towns and villages",
        response: answers(z.array(settlementSchema)),
      },
      compress: false,
    },
    (request, reply) => sendPrepared(reply, settlements.value),
  );

  app.get(
    '/pharmacies',
    {
      schema: {
        tags: ['Pharmacies'],
        summary: 'The pharmacies in an area, or in the whole country',
        querystring: z.object({ bbox: bboxSchema.optional() }),
        response: answers(z.array(pharmacySchema)),
      },
      compress: false,
    },
    async ({ query: { bbox } }, reply) => {
      const { country, inArea } = await currentDirectory();
      return sendPrepared(reply, bbox ? await inArea(bbox) : country);
    },
  );
};

import { normaliseBarcode } from '@neven/domain/barcodes';
import { barcodeSchema } from '@neven/domain/records/barcode';
import { z } from 'zod';
import { answers } from '../http/schemas.js';
import { Refusal } from '../refusal.js';

export const barcodeRoutes = async (app, { db }) => {
  app.get(
    '/barcodes/:code',
    {
      schema: {
        tags: ['Catalogue'],
        summary: 'The pack that an EAN-13 or GTIN-14 stands for',
        params: z.object({ code: z.string().max(64) }),
        response: answers(barcodeSchema),
      },
    },
    async ({ params }) => {
      const { rows } = await db.query(
        `SELECT product_id AS "productId", pack_id AS "packId"
         FROM barcodes JOIN packs ON packs.id = pack_id WHERE barcode = $1`,
        [normaliseBarcode(params.code)],
      );
      if (rows.length === 0) {
        throw new Refusal('not_found', 'No known pack has this barcode.', 404);
      }
      return rows[0];
    },
  );
};

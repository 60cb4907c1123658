import { z } from 'zod';

export const barcodeSchema = z.object({
  productId: z.string(),
  packId: z.string(),
});

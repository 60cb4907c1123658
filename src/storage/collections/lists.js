import { shoppingListSchema } from '@neven/domain/basket/lists';
import { watchSchema } from '@neven/domain/basket/watches';
import { offerSchema } from '@neven/domain/records/catalogue';
import { pharmacySchema } from '@neven/domain/records/pharmacy';
import { z } from 'zod';
import { defineCollection } from '../defineCollection';

export const shoppingLists = defineCollection({
  name: 'shoppingLists',
  schema: shoppingListSchema,
});

export const watches = defineCollection({
  name: 'watches',
  schema: watchSchema,
});

// The pharmacies that a list last showed, under its id. All its offers may not fit in the cache.
export const comparisons = defineCollection({
  name: 'comparisons',
  schema: z.object({
    id: z.string(),
    savedAt: z.number(),
    pharmacies: pharmacySchema.array(),
    offersByPack: z.record(z.string(), offerSchema.array()),
  }),
  inBackup: false,
});

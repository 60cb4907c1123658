import { z } from 'zod';
import { defineCollection } from '../defineCollection';

// One record for each setting, so that changing one can never reset another.
export const settings = defineCollection({
  name: 'settings',
  schema: z.object({
    id: z.string(),
    value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
  }),
  inBackup: false,
});

export const recentSearches = defineCollection({
  name: 'recentSearches',
  schema: z.object({
    id: z.string(),
    term: z.string().min(1),
    at: z.iso.datetime(),
  }),
});

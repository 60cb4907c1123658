import { newsletterRequestSchema } from '@neven/domain/records/newsletter';
import { z } from 'zod';
import { defineCollection } from '../defineCollection';

export const newsletterSubscriptions = defineCollection({
  name: 'newsletterSubscriptions',
  schema: newsletterRequestSchema.extend({
    id: z.string(),
    email: z.string(),
    updatedAt: z.iso.datetime(),
  }),
  // Whoever had the file could unsubscribe with its token.
  inBackup: false,
});

import { z } from 'zod';

const BAD_EMAIL = 'more.newsletter.badEmail';

export const subscribeSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    // A phone's keyboard adds a space after a dot.
    .overwrite(text => text.replace(/\s*([@.])\s*/g, '$1'))
    .max(254, BAD_EMAIL)
    .regex(z.regexes.email, BAD_EMAIL),
});

export const newsletterToken = z.string().regex(/^[\da-f]{32}$/);

export const newsletterStatusSchema = z.object({
  status: z.enum(['pending', 'subscribed', 'unsubscribed']),
});

export const newsletterRequestSchema = newsletterStatusSchema.extend({
  token: newsletterToken.describe('Reads and ends this request, and no other'),
});

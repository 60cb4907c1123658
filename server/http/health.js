import { z } from 'zod';
import { answers } from './schemas.js';

const optionsFor = summary => ({
  config: { rateLimit: false },
  schema: {
    tags: ['Operations'],
    summary,
    response: answers(z.object({ status: z.literal('ok') })),
  },
});

export const healthRoutes = async (app, { db }) => {
  app.get('/health', optionsFor('The process answers'), async () => ({
    status: 'ok',
  }));

  app.get('/health/ready', optionsFor('The database answers too'), async () => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  });
};

import { crashReportSchema } from '@neven/domain/records/crashReport';
import { sofiaDate } from '@neven/domain/sofiaTime';
import { z } from 'zod';
import { answers } from '../http/schemas.js';
import { countCrash } from './crashCounts.js';
import { expireUsage } from './expiry.js';

const FLUSH_MS = 10000;

export const usageRoutes = async (app, { db, clock }) => {
  const flush = () =>
    app.searchCounts
      .flush()
      .catch(err => app.log.error({ err }, 'saving search counts failed'));
  const timer = setInterval(flush, FLUSH_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await flush();
  });
  await app.jobs.schedule('expire-usage', '0 * * * *', () =>
    expireUsage(db, clock.now()),
  );

  app.post(
    '/crashes',
    {
      bodyLimit: 8 * 1024,
      config: { rateLimit: { max: 60, timeWindow: 60000 } },
      schema: {
        tags: ['Operations'],
        summary: 'Count a crash of the app',
        body: crashReportSchema,
        response: answers(z.object({}), 202),
      },
    },
    async (request, reply) => {
      await countCrash(db, sofiaDate(clock.now()), request.body);
      return reply.code(202).send({});
    },
  );
};

import {
  newsletterRequestSchema,
  newsletterStatusSchema,
  newsletterToken,
  subscribeSchema,
} from '@neven/domain/records/newsletter';
import { z } from 'zod';
import { sendError } from '../http/errors.js';
import { languageOf } from '../http/language.js';
import { answers } from '../http/schemas.js';
import { switchedOff } from '../http/switchedOff.js';
import { Refusal } from '../refusal.js';
import { positiveInteger, readSettings } from '../settings.js';
import { linkRoutes } from './linkRoutes.js';
import { startSending } from './sending.js';
import { readMailSettings } from './settings.js';
import { createSubscriptions } from './subscriptions.js';
import { TEXTS } from './texts.js';

const tags = ['Newsletter'];
const tokenBody = z.object({ token: newsletterToken });

const refusalCodeOf = ({ statusCode, validation }) => {
  if (validation?.some(({ instancePath }) => instancePath === '/email')) {
    return 'bad_email';
  }
  return statusCode === 429 ? 'rate_limited' : 'bad_request';
};

// The app shows these messages as they are.
const sendTranslatedError = (error, request, reply) => {
  const code = refusalCodeOf(error);
  const message = TEXTS[languageOf(request)].refusals[code];
  return sendError(
    error.statusCode < 500
      ? new Refusal(code, message, error.statusCode)
      : error,
    request,
    reply,
  );
};

export const newsletterRoutes = async (app, { db, clock, env }) => {
  const { NEWSLETTER_REQUESTS_PER_HOUR } = readSettings(env, {
    NEWSLETTER_REQUESTS_PER_HOUR: positiveInteger(60),
  });
  const settings = readMailSettings(env);
  const subscriptions = createSubscriptions({ db, clock });
  await app.jobs.schedule(
    'expire-newsletter',
    '0 * * * *',
    subscriptions.expire,
  );

  // Only what sends mail is switched off. Unsubscribing always works.
  const isOn = settings.missing.length === 0;
  const sendSoon = isOn && (await startSending(app, { db, clock, settings }));
  const sendingMail = {
    preValidation: isOn
      ? []
      : switchedOff(app, 'The newsletter', settings.missing),
    config: {
      rateLimit: { max: NEWSLETTER_REQUESTS_PER_HOUR, timeWindow: '1 hour' },
    },
  };

  app.setErrorHandler(sendTranslatedError);
  app.addHook('onRoute', route => {
    route.bodyLimit = 4096;
  });

  app.post(
    '/newsletter',
    {
      ...sendingMail,
      schema: {
        tags,
        summary: 'Ask to subscribe. The answer is alike for every address.',
        body: subscribeSchema,
        response: answers(newsletterRequestSchema, 202),
      },
    },
    async (request, reply) => {
      const token = await subscriptions.request(
        request.body.email,
        languageOf(request),
      );
      sendSoon();
      return reply.code(202).send({ status: 'pending', token });
    },
  );

  app.post(
    '/newsletter/resend',
    {
      ...sendingMail,
      schema: {
        tags,
        summary: "Send a pending request's confirmation again",
        body: tokenBody,
        response: answers(newsletterStatusSchema),
      },
    },
    async ({ body: { token } }) => {
      await subscriptions.resend(token);
      sendSoon();
      return { status: await subscriptions.statusOf(token) };
    },
  );

  app.post(
    '/newsletter/status',
    {
      schema: {
        tags,
        summary: "A request's status",
        body: tokenBody,
        response: answers(newsletterStatusSchema),
      },
    },
    async ({ body }) => ({ status: await subscriptions.statusOf(body.token) }),
  );

  await app.register(linkRoutes, { subscriptions });
};

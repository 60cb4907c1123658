import {
  newsletterStatusSchema,
  newsletterToken,
} from '@neven/domain/records/newsletter';
import { z } from 'zod';
import { BUTTON_STYLE, markup, paragraph, sendDocument } from '../http/html.js';
import { languageOf } from '../http/language.js';
import { answers } from '../http/schemas.js';
import { Refusal } from '../refusal.js';
import { TEXTS } from './texts.js';

const withToken = z.looseObject({ token: newsletterToken });

const sendPage = (reply, name) => {
  const language = languageOf(reply.request);
  const { title, text, action } = TEXTS[language].pages[name];
  return sendDocument(reply.header('cache-control', 'no-store'), {
    language,
    title,
    body: [
      paragraph(text),
      action &&
        markup`<form method="post" action="${name}?token=${reply.request.query.token}&amp;lang=${language}"><button style="${BUTTON_STYLE}">${action}</button></form>`,
    ],
  });
};

/** Where the links in mail lead. Scanners open every link, so a GET only shows a button. */
export const linkRoutes = async (app, { subscriptions }) => {
  // RFC 8058 allows two encodings of one fixed field, which needs no reading.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    async () => null,
  );

  for (const name of ['confirm', 'unsubscribe']) {
    app.get(
      `/newsletter/${name}`,
      { schema: { hide: true } },
      async (request, reply) =>
        withToken.safeParse(request.query).success
          ? sendPage(reply, name)
          : sendPage(reply.code(400), 'broken'),
    );
  }

  app.post(
    '/newsletter/confirm',
    { schema: { hide: true, querystring: withToken } },
    async (request, reply) =>
      (await subscriptions.confirm(request.query.token))
        ? sendPage(reply, 'subscribed')
        : sendPage(reply.code(410), 'expired'),
  );

  app.post(
    '/newsletter/unsubscribe',
    {
      schema: {
        tags: ['Newsletter'],
        summary:
          "Unsubscribe, with a mail's token in the address or the app's in the body",
        querystring: withToken.partial(),
        body: withToken.partial().nullish(),
        response: answers(newsletterStatusSchema),
      },
    },
    async ({ query, body, headers }, reply) => {
      const token = query.token ?? body?.token;
      if (!token) {
        throw new Refusal('bad_request', 'A token is needed.');
      }
      await subscriptions.unsubscribe(token);
      return headers.accept?.includes('text/html')
        ? sendPage(reply, 'unsubscribed')
        : { status: 'unsubscribed' };
    },
  );
};

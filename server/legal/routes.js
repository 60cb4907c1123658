import { legalDocument } from '@neven/domain/legal/documents';
import { aboutSchema } from '@neven/domain/records/about';
import { holdsDemo } from '../database/demoMark.js';
import {
  heading,
  LINK_STYLE,
  markup,
  paragraph,
  sendDocument,
} from '../http/html.js';
import { languageOf } from '../http/language.js';
import { answers } from '../http/schemas.js';
import { switchedOff } from '../http/switchedOff.js';
import { OPERATOR_SETTINGS, readOperator } from './operator.js';

// The council has several registers, and the oldest of them dates the whole.
const SOURCE_DATES = `SELECT
  (SELECT coalesce(edition, imported_at::date) FROM registers WHERE kind = 'bda') AS bda,
  (SELECT min(coalesce(edition, imported_at::date)) FROM registers WHERE kind LIKE 'ncpr%') AS ncpr,
  (SELECT max(priced_at) AT TIME ZONE 'Europe/Sofia' FROM price_sources)::date AS prices,
  (SELECT max(updated_at) AT TIME ZONE 'Europe/Sofia' FROM pharmacies WHERE NOT approximate)::date AS pharmacies`;

const OTHER_LANGUAGE = {
  bg: markup`<a href="?lang=en" lang="en" style="${LINK_STYLE}">English</a>`,
  en: markup`<a href="?lang=bg" lang="bg" style="${LINK_STYLE}">Български</a>`,
};

export const legalRoutes = async (app, { db, env }) => {
  const operator = readOperator(env);
  const preHandler = operator
    ? []
    : switchedOff(
        app,
        'Publishing the terms and privacy pages',
        Object.keys(OPERATOR_SETTINGS),
      );

  for (const name of ['terms', 'privacy']) {
    app.get(
      `/${name}`,
      { preHandler, schema: { hide: true } },
      async (request, reply) => {
        const language = languageOf(request);
        const { title, edition, sections } = legalDocument(
          name,
          language,
          operator,
        );
        return sendDocument(reply.header('vary', 'accept-language'), {
          language,
          title,
          body: [
            paragraph([edition, ' · ', OTHER_LANGUAGE[language]]),
            sections.map(section => [
              heading(section.heading),
              section.body.map(paragraph),
            ]),
          ],
        });
      },
    );
  }

  app.get(
    '/about',
    {
      schema: {
        tags: ['Operations'],
        summary: "The operator's details, and the date of each source's data",
        response: answers(aboutSchema),
      },
    },
    async () => ({
      operator,
      isDemo: await holdsDemo(db),
      sourceDates: (await db.query(SOURCE_DATES)).rows[0],
    }),
  );
};

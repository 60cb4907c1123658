import { isUtf8 } from 'node:buffer';
import pLimit from 'p-limit';
import { answers } from '../http/schemas.js';
import { saveScratchFile } from '../imports/tables/scratchFile.js';
import { MEGABYTE } from '../imports/tables/zip.js';
import { queueLateReading } from '../prices/schedule.js';
import { Refusal } from '../refusal.js';
import { positiveInteger, readSettings } from '../settings.js';
import { applyChanges } from './applyChanges.js';
import { findChain } from './keys.js';
import {
  changesMessage,
  changesQuery,
  feedAnswerSchema,
  pricesQuery,
  shopsQuery,
} from './schemas.js';

const CHANGES_AT_ONCE = 5;

const describe = (summary, schema) => ({
  schema: {
    tags: ['Feed'],
    summary,
    description: "Needs `Authorization: Bearer` and a chain's key.",
    response: { ...answers(feedAnswerSchema), 202: feedAnswerSchema },
    ...schema,
  },
});

const companyOf = ({ chain: { name, eiks }, query }) => {
  const eik = query.eik ?? (eiks.length === 1 && eiks[0]);
  if (!eik) {
    throw new Refusal(
      'no_company',
      'This key covers several companies. Say which, with ?eik=.',
    );
  }
  if (!eiks.includes(eik)) {
    throw new Refusal('forbidden', `This key does not cover ${eik}.`, 403);
  }
  return { eik, brand: name };
};

const inLineOrder = (rows = []) => [...rows].sort((a, b) => a.line - b.line);

const sendReport = (reply, report, counts = report.counts) => {
  const unheld = report.skipped ? 'ignored' : 'applied';
  return reply.code(report.held ? 202 : 200).send({
    status: report.held ? 'held' : unheld,
    reason: report.skipped ?? null,
    dryRun: reply.request.query.dryRun,
    counts: { ...counts, rejected: report.rejectedCount },
    rejected: inLineOrder(report.rejected),
    unmatched: inLineOrder(report.unmatched),
    heldPrices: inLineOrder(report.heldPrices),
    warnings: inLineOrder(report.warnings),
  });
};

const fileRoutes = async (app, { env }) => {
  const { FEED_MAX_UPLOAD_MB } = readSettings(env, {
    FEED_MAX_UPLOAD_MB: positiveInteger(256),
  });

  // A file's format is told from its bytes, which the routes stream to disk.
  app.addContentTypeParser('*', async () => null);
  app.addContentTypeParser('multipart/form-data', async () => {
    throw new Refusal(
      'unsupported_type',
      'Send the file itself as the body, as curl does with --data-binary.',
      415,
    );
  });

  const importUpload = async ({ raw, headers, query }, task, input) => {
    const { path, remove } = await saveScratchFile(
      // The connection must outlive a refusal, to carry it.
      raw.iterator({ destroyOnReturn: false }),
      {
        declaredBytes: headers['content-length'],
        mostBytes: FEED_MAX_UPLOAD_MB * MEGABYTE,
      },
    ).catch(error => {
      throw raw.errored
        ? new Refusal('cut_short', 'The upload was cut short.')
        : error;
    });
    try {
      return await app.importWorkers.run(task, {
        ...input,
        path,
        isDryRun: query.dryRun,
      });
    } finally {
      await remove();
    }
  };

  app.post(
    '/feed/shops',
    describe("The chain's pharmacies, as CSV or XLSX", {
      querystring: shopsQuery,
    }),
    async (request, reply) => {
      const { name, eiks } = request.chain;
      const input = { source: `feed:${name}`, eiks };
      return sendReport(
        reply,
        await importUpload(request, 'takeShopList', input),
      );
    },
  );

  app.post(
    '/feed/prices',
    describe("All of a company's prices, as CSV or XLSX in the КЗП columns", {
      querystring: pricesQuery,
    }),
    async (request, reply) => {
      const { at: pricedAt, dryRun } = request.query;
      const report = await importUpload(request, 'takePriceFile', {
        company: companyOf(request),
        pricedAt,
      });
      if (!dryRun && !report.skipped) {
        await queueLateReading(app.jobs, pricedAt);
      }
      const {
        rows,
        medicines: taken = 0,
        matched = 0,
        ...rest
      } = report.counts;
      const counts = { rows, taken, unmatched: taken - matched, ...rest };
      return sendReport(reply, report, counts);
    },
  );
};

const changeRoutes = async (app, { db }) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) =>
    isUtf8(body)
      ? parseJson(request, body.toString(), done)
      : done(new Refusal('bad_request', 'Send the JSON in UTF-8.')),
  );

  // Changes may have to wait for an import. They do so here, and leave the pool to readers.
  const withConnection = pLimit(CHANGES_AT_ONCE);
  const lines = new Map();
  const lineOf = ({ eik }) =>
    lines.get(eik) ?? lines.set(eik, pLimit(1)).get(eik);

  app.post(
    '/feed/changes',
    describe('Changes to price or stock', {
      querystring: changesQuery,
      body: changesMessage,
    }),
    async (request, reply) => {
      const company = companyOf(request);
      const options = { company, isDryRun: request.query.dryRun };
      const report = await lineOf(company)(() =>
        withConnection(() => applyChanges(db, request.body, options)),
      );
      return sendReport(reply, report);
    },
  );
};

export const feedRoutes = async (app, parts) => {
  app.decorateRequest('chain', null);
  app.addHook('preParsing', async (request, reply) => {
    const [, key] =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    request.chain = key && (await findChain(parts.db, key));
    if (!request.chain) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal(
        'unauthorised',
        'Send a key that is in force, as "Authorization: Bearer KEY".',
        401,
      );
    }
  });
  // Or else the rest of a refused upload would be read, however long.
  app.addHook('onError', async (request, reply) => {
    reply.header('connection', 'close');
  });
  app.removeAllContentTypeParsers();
  await app.register(fileRoutes, parts);
  await app.register(changeRoutes, parts);
};

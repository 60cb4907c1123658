import { availableParallelism } from 'node:os';
import multipart from '@fastify/multipart';
import {
  ANALYSIS_TIMEOUT_MS,
  MOST_FILE_BYTES,
  MOST_PAGES,
} from '@neven/domain/lab/limits';
import {
  ANALYSIS_LANGUAGES,
  analysisSchema,
} from '@neven/domain/records/analysis';
import { z } from 'zod';
import { createPassGuard } from '../entitlement/passGuard.js';
import { answers } from '../http/schemas.js';
import { positiveInteger, readSettings } from '../settings.js';
import { createReader } from './createReader.js';
import { REFUSAL_CODES, bodyOf, refuse } from './refusals.js';

const RETRY_AFTER_SECONDS = 15;

const SETTINGS = {
  LAB_WORKERS: positiveInteger(Math.min(2, availableParallelism())),
  LAB_MOST_REPORTS: positiveInteger(8),
};

const LIMIT_CODES = {
  FST_FILES_LIMIT: 'too_many_pages',
  FST_INVALID_MULTIPART_CONTENT_TYPE: 'no_pages',
};

/** The uploaded files in order, in memory only. */
const receiveFiles = async request => {
  const files = [];
  try {
    for await (const part of request.files()) {
      files.push(await part.toBuffer());
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? refuse('file_too_large', files.length + 1)
      : refuse(LIMIT_CODES[error.code] ?? 'bad_request');
  }
  return files;
};

const sendRefusal = (error, request, reply) => {
  const { code, statusCode, cause } = error;
  if (!REFUSAL_CODES.includes(code)) {
    throw error;
  }
  if (cause) {
    request.log.error({ err: cause }, 'the lab reader failed');
  }
  if (statusCode === 503) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  return reply.code(statusCode).send(bodyOf(error));
};

export const labRoutes = async (app, parts) => {
  const settings = readSettings(parts.env, SETTINGS);
  const reader = createReader({
    workers: settings.LAB_WORKERS,
    clock: parts.clock,
  });
  let reportsInHand = 0;
  app.metrics.gauge({
    name: 'neven_lab_reports_in_hand',
    help: 'Reports being received, waiting or being read',
    read: () => reportsInHand,
  });
  app.metrics.gauge({
    name: 'neven_lab_reports_limit',
    help: 'Reports in hand at which the next is refused',
    read: () => settings.LAB_MOST_REPORTS,
  });

  app.addHook('onClose', reader.close);
  app.setErrorHandler(sendRefusal);
  await app.register(multipart, {
    limits: { files: MOST_PAGES, fileSize: MOST_FILE_BYTES, fields: 10 },
  });

  app.post(
    '/lab/analyse',
    {
      onRequest: createPassGuard(app, parts),
      schema: {
        tags: ['Lab'],
        summary: 'Read a blood test',
        description: `Takes one PDF, or up to ${MOST_PAGES} page images in order, as file parts.`,
        consumes: ['multipart/form-data'],
        querystring: z.object({
          lang: z.enum(ANALYSIS_LANGUAGES).default('bg'),
        }),
        response: answers(analysisSchema),
      },
    },
    async (request, reply) => {
      if (reportsInHand >= settings.LAB_MOST_REPORTS) {
        throw refuse('busy');
      }
      const caller = new AbortController();
      reply.raw.once('close', () => caller.abort(refuse('timeout')));
      // A stalled upload must not hold its place in the queue.
      const stalled = setTimeout(
        () => request.raw.destroy(),
        ANALYSIS_TIMEOUT_MS,
      );
      reportsInHand++;
      try {
        const files = await receiveFiles(request).finally(() =>
          clearTimeout(stalled),
        );
        return await reader.read(files, {
          language: request.query.lang,
          signal: caller.signal,
        });
      } finally {
        reportsInHand--;
      }
    },
  );
};

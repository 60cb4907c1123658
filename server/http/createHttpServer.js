import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { createMetrics } from '../metrics/createMetrics.js';
import { positiveInteger, readSettings } from '../settings.js';
import {
  clientOptions,
  closeConnectionsAsTheyFinish,
  spareWaitingClients,
} from './clients.js';
import { sendError, sendNotFound } from './errors.js';
import { loggerOptions } from './logging.js';

const SETTINGS = {
  // A carrier puts thousands of phones behind one address.
  RATE_LIMIT_PER_MINUTE: positiveInteger(12000),
};

/** Fastify with what every route shares: validation, errors, headers, limits, compression and OpenAPI. */
export const createHttpServer = async ({ env, logStream }) => {
  const settings = readSettings(env, SETTINGS);
  const app = Fastify({
    logger: logStream ? loggerOptions(logStream) : false,
    logController: new LogController({ disableRequestLogging: true }),
    ...clientOptions(env),
    // A stopping server answers whatever still reaches it.
    return503OnClosing: false,
    frameworkErrors: sendError,
    // Subjects load their data as they register.
    pluginTimeout: 0,
  });
  spareWaitingClients(app);
  closeConnectionsAsTheyFinish(app);
  app.decorate('metrics', createMetrics());
  app.setValidatorCompiler(validatorCompiler);
  // Answers are held to their schemas by tests, not on every request.
  app.setSerializerCompiler(() => value => JSON.stringify(value));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);

  // Made once: @fastify/helmet would build it again for every request.
  const secure = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, done),
  );
  await app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60000,
  });
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: { info: { title: 'Невен API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () =>
    app.swagger(),
  );
  return app;
};

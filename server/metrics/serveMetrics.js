import Fastify from 'fastify';
import { collectDefaultMetrics, Histogram } from 'prom-client';
import { z } from 'zod';
import { portNumber, readSettings } from '../settings.js';

const SETTINGS = {
  METRICS_PORT: portNumber(undefined),
  METRICS_HOST: z.string().default('127.0.0.1'),
};

// From a search to an import.
const SECONDS = [
  0.0005, 0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 2.5, 10, 30, 90,
];

const timeRequests = app => {
  const durations = new Histogram({
    name: 'neven_http_request_duration_seconds',
    help: 'Time to answer, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [app.metrics.registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    durations.observe(
      {
        method: request.method,
        route: request.routeOptions.url ?? 'unknown',
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });
};

const watchCatalogue = ({ metrics }, db) => {
  // The other metrics matter most when the database is away.
  const rowsOf = query =>
    db.query(query).then(
      ({ rows }) => rows,
      () => [],
    );
  metrics.gauge({
    name: 'neven_database_up',
    help: '1 if the database answers',
    read: async () => (await rowsOf('SELECT 1')).length,
  });
  metrics.gauge({
    name: 'neven_feed_age_seconds',
    help: "Age of a company's newest price file or change",
    labelNames: ['source', 'eik'],
    read: () =>
      rowsOf(
        `SELECT source, eik, date_part('epoch', now() - greatest(priced_at, changed_at)) AS value
         FROM price_files WHERE held_cause IS NULL AND greatest(priced_at, changed_at) IS NOT NULL`,
      ),
  });
  metrics.gauge({
    name: 'neven_held_price_files',
    help: 'Price files that wait for the operator',
    labelNames: ['source'],
    read: () =>
      rowsOf(
        'SELECT source, count(held_cause)::integer AS value FROM price_files GROUP BY source',
      ),
  });
  metrics.gauge({
    name: 'neven_failing_pulls',
    help: 'Addresses whose last pull failed',
    labelNames: ['kind'],
    read: () =>
      rowsOf(
        'SELECT kind, count(problem)::integer AS value FROM pulls WHERE NOT retired GROUP BY kind',
      ),
  });
};

/** Prometheus metrics on a port of their own, which a proxy to the API cannot expose by mistake. */
export const serveMetrics = (app, { db, env }) => {
  const { METRICS_PORT: port, METRICS_HOST: host } = readSettings(
    env,
    SETTINGS,
  );
  if (port === undefined) {
    return;
  }
  const { registry } = app.metrics;
  collectDefaultMetrics({ register: registry });
  timeRequests(app);
  watchCatalogue(app, db);

  const server = Fastify({ forceCloseConnections: true });
  server.get('/metrics', async (request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onReady', async () => {
    app.log.info(`Metrics at ${await server.listen({ port, host })}/metrics`);
  });
  app.addHook('onClose', () => server.close());
};

import { catalogueRoutes } from './catalogue/routes.js';
import { watchChanges } from './database/changes.js';
import { entitlementRoutes } from './entitlement/routes.js';
import { feedRoutes } from './feeds/routes.js';
import { createHttpServer } from './http/createHttpServer.js';
import { healthRoutes } from './http/health.js';
import { createImportWorkers } from './imports/workers.js';
import { createJobs } from './jobs.js';
import { labRoutes } from './lab/routes.js';
import { legalRoutes } from './legal/routes.js';
import { barcodeRoutes } from './matching/routes.js';
import { serveMetrics } from './metrics/serveMetrics.js';
import { newsletterRoutes } from './newsletter/routes.js';
import { pharmacyRoutes } from './pharmacies/routes.js';
import { scheduleDailyPrices } from './prices/schedule.js';
import { schedulePulls } from './pulls/schedule.js';
import { usageRoutes } from './usage/routes.js';
import { createSearchCounts } from './usage/searchCounts.js';

const SUBJECTS = [
  healthRoutes,
  catalogueRoutes,
  barcodeRoutes,
  pharmacyRoutes,
  feedRoutes,
  schedulePulls,
  scheduleDailyPrices,
  usageRoutes,
  entitlementRoutes,
  labRoutes,
  legalRoutes,
  newsletterRoutes,
];

/** Builds the API from its parts, without listening. Each subject takes the parts that it needs. */
export const buildApp = async ({ env = {}, clock = Date, ...given }) => {
  const parts = { env, clock, ...given };
  const app = await createHttpServer(parts);
  serveMetrics(app, parts);
  app.decorate('changes', await watchChanges(parts.db, app.log));
  app.decorate('jobs', createJobs(parts.db, app.log));
  app.addHook('preClose', () => app.jobs.close());
  app.addHook('preClose', () => app.changes.close());
  app.decorate('importWorkers', createImportWorkers(parts.db));
  app.addHook('onClose', () => app.importWorkers.close());
  app.decorate('searchCounts', createSearchCounts(parts));
  for (const subject of SUBJECTS) {
    await app.register(subject, parts);
  }
  return app;
};

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemo } from '../../../dev/demo/seed.js';
import { writeBundle } from '../../../dev/web/bundle.js';
import { createTestDatabase } from '../../support/database.js';

/**
 * Bundles the app and fills a demo database once. Tests find both through the environment.
 * `E2E_TEMPLATE` may name an idle demo database to copy, which is quicker.
 */
export default async () => {
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  const demo = await createTestDatabase(process.env.E2E_TEMPLATE);
  const cleanUp = () =>
    Promise.all([demo.drop(), rm(folder, { recursive: true })]);
  Object.assign(process.env, {
    E2E_BUNDLE: join(folder, 'app.js'),
    E2E_TEMPLATE: demo.name,
  });

  const outcomes = await Promise.allSettled([
    writeBundle(process.env.E2E_BUNDLE),
    seedDemo(demo.db),
  ]);
  const failure = outcomes.find(({ reason }) => reason);
  await demo.db.end();
  if (failure) {
    await cleanUp();
    throw failure.reason;
  }
  return cleanUp;
};

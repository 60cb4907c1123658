import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sofiaDate } from '@neven/domain/sofiaTime';
import { runCatalogue } from './commands.js';

/** A path among the real files, which are not ours to publish and so lie beside the project. */
export const sharedPath = (...parts) =>
  join(import.meta.dirname, '../../../shared', ...parts);

/** A test's `skip` option. */
export const WITHOUT_SHARED =
  !existsSync(sharedPath('data')) && 'the real files are not in ../shared';

export const sharedRegisterPaths = () =>
  readdirSync(sharedPath('data/registers')).map(name =>
    sharedPath('data/registers', name),
  );

export const importSharedRegisters = url =>
  runCatalogue(url, 'import', 'medicines', ...sharedRegisterPaths());

/** Imports the real files as an operator would, with the prices dated today. Gives each command's result. */
export const importSharedData = async url => [
  await importSharedRegisters(url),
  await runCatalogue(
    url,
    'import',
    'settlements',
    sharedPath('data/places/settlements_loc.csv'),
  ),
  await runCatalogue(
    url,
    'import',
    'prices',
    '--date',
    sofiaDate(Date.now()),
    sharedPath('data/prices/2026-05-13'),
    sharedPath('data/prices/not-pharmacies'),
  ),
];

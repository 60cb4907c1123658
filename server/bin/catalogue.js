import { Command } from 'commander';
import { openDatabase } from '../database/open.js';
import { addKeyCommands } from '../feeds/commands.js';
import { addMedicineCommands } from '../imports/medicines/commands.js';
import { addPriceCommands } from '../imports/prices/commands.js';
import { addListingCommands } from '../matching/commands.js';
import { addNewsletterCommands } from '../newsletter/commands.js';
import { addPharmacyCommands } from '../pharmacies/commands.js';
import { addSourceCommands } from '../prices/commands.js';
import { addPullCommands } from '../pulls/commands.js';
import { readDatabaseUrl } from '../settings.js';
import { addUsageCommands } from '../usage/commands.js';
import { runProgram } from './runProgram.js';

const withDatabase =
  action =>
  async (...args) => {
    const db = await openDatabase(readDatabaseUrl(process.env));
    try {
      await action(db, ...args);
    } finally {
      await db.end();
    }
  };

const program = new Command('catalogue').description(
  "The operator's commands. They take DATABASE_URL.",
);
const importCommand = program
  .command('import')
  .description('read outside data into the catalogue');

for (const addCommands of [
  addMedicineCommands,
  addPharmacyCommands,
  addPriceCommands,
  addPullCommands,
  addSourceCommands,
  addKeyCommands,
  addListingCommands,
  addUsageCommands,
  addNewsletterCommands,
]) {
  addCommands({ program, importCommand, withDatabase });
}
await runProgram(() => program.parseAsync());

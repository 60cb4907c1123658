import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { describeCounts } from '../imports/report.js';
import { runImports } from '../imports/runImports.js';
import { importSettlements } from '../imports/settlements.js';
import { filesAt } from '../imports/tables/files.js';
import { listPharmacies } from './listPharmacies.js';
import { printRows } from './printRows.js';
import { restorePharmacies, retirePharmacies } from './retire.js';
import {
  acceptHeldList,
  forgetSource,
  listPharmacySources,
} from './sources.js';
import { addShopCommands } from './ties/commands.js';

const addImports = ({ importCommand, withDatabase }) => {
  importCommand
    .command('settlements <file>')
    .description('towns and villages, with their codes and positions')
    .action(
      withDatabase((db, path) =>
        runImports(db, filesAt([path]), file => importSettlements(db, file)),
      ),
    );
  importCommand
    .command('pharmacies <file>')
    .description('an OpenStreetMap export, or a CSV or XLSX list')
    .option(
      '--source <name>',
      "whose earlier list this one replaces (default: the file's name)",
    )
    .option(
      '--eiks <numbers>',
      "a chain's own list, for these comma-separated companies only",
      text => text.split(',').map(eik => eik.trim()),
    )
    .option('--dry-run', 'report, and change nothing')
    .action(
      withDatabase(async (db, path, { source, eiks, dryRun: isDryRun }) => {
        await runImports(db, filesAt([path]), file =>
          importPharmacies(db, file, { source, eiks, isDryRun }),
        );
        if (isDryRun) {
          console.log('This was a dry run: nothing changed.');
        }
      }),
    );
};

const printStates = pharmacies =>
  printRows(pharmacies, {}, ({ id, isRetired, name, city, address }) => [
    [id, isRetired ? 'retired' : 'working', name, city, address],
  ]);

const printCounts = counts => console.log(describeCounts(counts));

const CHANGES = [
  [
    'retire <ids...>',
    'take closed pharmacies off the map, whatever lists say',
    retirePharmacies,
    printStates,
  ],
  ['restore <ids...>', 'undo "retire"', restorePharmacies, printStates],
  ['accept <source>', 'apply a held list', acceptHeldList, printCounts],
  [
    'forget <source>',
    'drop a source, and retire the pharmacies that only it lists',
    forgetSource,
    printCounts,
  ],
];

const addUpkeep = ({ program, withDatabase }) => {
  const pharmacies = program
    .command('pharmacies')
    .description('look after the pharmacies and their sources');
  pharmacies
    .command('list [words...]', { isDefault: true })
    .description('all pharmacies, or those with these words')
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, words, options) =>
        printRows(
          await listPharmacies(db, words),
          options,
          ({ id, state, name, city, address, sources }) => [
            [id, state, name, city, address, sources.join(', ')],
          ],
        ),
      ),
    );
  pharmacies
    .command('sources')
    .description("each source's last import, rows and held list")
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, options) =>
        printRows(
          await listPharmacySources(db),
          options,
          ({ name, kind, importedAt, rows, heldAt }) => [
            [
              name,
              kind,
              importedAt.toISOString(),
              `${rows} rows${heldAt ? ', and a later list is held' : ''}`,
            ],
          ],
        ),
      ),
    );
  for (const [usage, description, change, print] of CHANGES) {
    pharmacies
      .command(usage)
      .description(description)
      .action(
        withDatabase(async (db, named) => print(await change(db, named))),
      );
  }
};

export const addPharmacyCommands = parts =>
  [addImports, addUpkeep, addShopCommands].forEach(add => add(parts));

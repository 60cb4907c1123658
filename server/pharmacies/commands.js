import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { runImports } from '../imports/runImports.js';
import { importSettlements } from '../imports/settlements.js';
import { fileAt } from '../imports/tables/files.js';

export const addPharmacyCommands = ({ importCommand, withDatabase }) => {
  importCommand
    .command('settlements <file>')
    .description('towns and villages, with their codes and positions')
    .action(
      withDatabase((db, path) =>
        runImports(db, [fileAt(path)], file => importSettlements(db, file)),
      ),
    );
  importCommand
    .command('pharmacies <file>')
    .description('a list of pharmacies')
    .action(
      withDatabase((db, path) =>
        runImports(db, [fileAt(path)], file => importPharmacies(db, file)),
      ),
    );
};

import { describeCounts } from '../report.js';
import { runImports } from '../runImports.js';
import { filesAt } from '../tables/files.js';
import { importRegisters } from './importMedicines.js';

export const addMedicineCommands = ({ importCommand, withDatabase }) => {
  importCommand
    .command('medicines <files...>')
    .description('the BDA and NCPR workbooks or their addresses, in any order')
    .action(
      withDatabase(async (db, places) => {
        const totals = await importRegisters(db, importFile =>
          runImports(db, filesAt(places), importFile),
        );
        if (totals) {
          console.log(`The catalogue has ${describeCounts(totals)}.`);
        }
      }),
    );
};

import { runImports } from '../runImports.js';
import { fileAt } from '../tables/files.js';
import { importMedicines } from './importMedicines.js';

export const addMedicineCommands = ({ importCommand, withDatabase }) => {
  importCommand
    .command('medicines <files...>')
    .description('the BDA and NCPR workbooks, in any order')
    .action(
      withDatabase((db, paths) =>
        runImports(db, paths.map(fileAt), file => importMedicines(db, file)),
      ),
    );
};

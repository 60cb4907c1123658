import { printRows } from '../printRows.js';
import { listShops, resetShop, tieShop, untieShop } from './decisions.js';

const shopLines = ({
  id,
  eik,
  city,
  label,
  isTied,
  pharmacyId,
  candidates,
}) => [
  [id, eik, city, label, isTied ? (pharmacyId ?? 'retired') : 'untied'],
  ...candidates.map(each => ['', each.id, each.name, each.address]),
];

export const addShopCommands = ({ program, withDatabase }) => {
  const shops = program
    .command('shops')
    .description("tie the price files' shops to pharmacies");
  shops
    .command('list', { isDefault: true })
    .description(
      'untied shops with their candidates, and shops of retired pharmacies',
    )
    .option('--all', 'the tied shops too')
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, options) =>
        printRows(
          (await listShops(db)).filter(
            ({ isTied, pharmacyId }) => options.all || !isTied || !pharmacyId,
          ),
          options,
          shopLines,
        ),
      ),
    );
  shops
    .command('tie <shop> <pharmacy>')
    .description("show a shop's prices at a pharmacy")
    .action(
      withDatabase(async (db, shop, pharmacy) =>
        console.log(
          `${await tieShop(db, shop, pharmacy)}: tied to ${pharmacy}`,
        ),
      ),
    );
  shops
    .command('untie <shop>')
    .description('keep a shop approximate')
    .action(
      withDatabase(async (db, shop) =>
        console.log(`${await untieShop(db, shop)}: untied`),
      ),
    );
  shops
    .command('reset <shop>')
    .description('undo "tie" or "untie"')
    .action(
      withDatabase(async (db, shop) =>
        console.log(`${await resetShop(db, shop)}: its address decides again`),
      ),
    );
};

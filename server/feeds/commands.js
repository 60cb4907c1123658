import { sofiaDate } from '@neven/domain/sofiaTime';
import { printRows } from '../pharmacies/printRows.js';
import {
  createKey,
  listKeys,
  revokeKey,
  rotateKey,
  setCompanies,
} from './keys.js';

const splitAtCommas = eiks =>
  eiks.flatMap(each => each.match(/[^,]+/g) ?? each);

const showKey = key => {
  console.error('This is the only time that the key is shown:');
  console.log(key);
};

const describeKey = ({ name, eiks, issuedAt, revokedAt }) => [
  name,
  `${revokedAt ? 'revoked' : 'issued'} ${sofiaDate(revokedAt ?? issuedAt)}`,
  eiks.join(' '),
];

export const addKeyCommands = ({ program, withDatabase }) => {
  const keys = program.command('keys').description("chains' keys to the feed");
  keys
    .command('create <chain> <eiks...>')
    .description('a key that can touch only these companies')
    .action(
      withDatabase(async (db, chain, eiks) =>
        showKey(await createKey(db, chain, splitAtCommas(eiks))),
      ),
    );
  keys
    .command('list')
    .description('each chain and its companies')
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, options) =>
        printRows(await listKeys(db), options, key => [describeKey(key)]),
      ),
    );
  keys
    .command('rotate <chain>')
    .description('a new key; the old one stops working at once')
    .action(
      withDatabase(async (db, chain) => showKey(await rotateKey(db, chain))),
    );
  keys
    .command('companies <chain> <eiks...>')
    .description('replace the companies that a key can touch')
    .action(
      withDatabase(async (db, chain, eiks) => {
        await setCompanies(db, chain, splitAtCommas(eiks));
        console.log('The companies are changed.');
      }),
    );
  keys
    .command('revoke <chain>')
    .description('stop a key; what it sent stays until it expires')
    .action(
      withDatabase(async (db, chain) => {
        await revokeKey(db, chain);
        console.log('The key is revoked.');
      }),
    );
};

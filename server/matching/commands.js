import { listListings } from './listings.js';

export const addListingCommands = ({ program, withDatabase }) => {
  program
    .command('listings')
    .description('each shop listing, and the pack that it is matched to')
    .option('--json', 'one JSON object a line')
    .action(
      withDatabase(async (db, { json }) => {
        for (const listing of await listListings(db)) {
          const { eik, code, name, packId } = listing;
          console.log(
            json
              ? JSON.stringify(listing)
              : [eik, code, packId ?? 'unmatched', name].join('\t'),
          );
        }
      }),
    );
};

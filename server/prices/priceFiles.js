import { distinct } from '../collections.js';
import { inTransaction, lock } from '../database/transaction.js';
import { Refusal } from '../refusal.js';
import { announceFile } from './announce.js';
import { updateBounds } from './bounds.js';
import { carryOver, keepSoldOut, lendStatePrices } from './carryOver.js';

/** A transaction in which nobody else changes a company's offers. A dry run is undone at its end. */
export const changingCompany = (db, { eik, isDryRun }, work) =>
  inTransaction(db, async client => {
    await lock(client, 'medicines', { shared: true });
    await lock(client, `prices:${eik}`);
    const result = await work(client);
    if (isDryRun) {
      await client.query('ROLLBACK AND CHAIN');
    }
    return result;
  });

/** A source's file in force, and the one that waits for the operator. Either may be absent. */
export const findFiles = async (client, eik, source) => {
  const { rows } = await client.query(
    'SELECT * FROM price_files WHERE eik = $1 AND source = $2',
    [eik, source],
  );
  return {
    current: rows.find(file => !file.held_cause),
    held: rows.find(file => file.held_cause),
  };
};

export const deleteFile = (client, { id }) =>
  client.query(
    `WITH offer AS (DELETE FROM offers WHERE file_id = $1),
          summary AS (DELETE FROM listing_prices WHERE file_id = $1)
     DELETE FROM price_files WHERE id = $1`,
    [id],
  );

/** Only the newest held file of a source is kept. */
export const holdFile = async (client, file, cause, held) => {
  await client.query('UPDATE price_files SET held_cause = $2 WHERE id = $1', [
    file.id,
    cause,
  ]);
  if (held) {
    await deleteFile(client, held.priced_at > file.priced_at ? file : held);
  }
};

/** The packs of one or two files. One `differs` unless both price its listings alike. */
const packsInFiles = async (client, fileIds) => {
  const { rows } = await client.query(
    `SELECT (SELECT pack_id FROM listings WHERE id = listing_id) AS id, count(*) = 1 AS differs
     FROM listing_prices WHERE file_id = ANY($1)
     GROUP BY listing_id, shop_count, lowest_minor, median_minor, highest_minor`,
    [distinct(fileIds)],
  );
  return rows;
};

const announceCompany = async (client, eik, packs) => {
  const idsOf = some => distinct(some.map(({ id }) => id));
  await announceFile(client, eik, idsOf(packs));
  await updateBounds(client, idsOf(packs.filter(({ differs }) => differs)));
};

/** Puts a stored file in force, in place of its source's `current` file and an older `held` one. */
export const publishFile = async (client, file, { current, held }) => {
  if (current) {
    await carryOver(client, file, current);
  }
  if (current && file.source === 'feed') {
    const state = await findFiles(client, file.eik, 'state');
    if (state.current) {
      await keepSoldOut(client, file, current, state.current);
    }
  }
  const packs = await packsInFiles(client, [file.id, current?.id]);
  for (const outdated of [current, held]) {
    if (outdated && outdated.priced_at <= file.priced_at) {
      await deleteFile(client, outdated);
    }
  }
  await client.query(
    'UPDATE price_files SET held_cause = NULL, changed_at = $2 WHERE id = $1',
    [file.id, current?.changed_at],
  );
  if (file.source === 'state') {
    const feed = await findFiles(client, file.eik, 'feed');
    if (feed.current) {
      await lendStatePrices(client, file, feed.current);
    }
  }
  await announceCompany(client, file.eik, packs);
};

const withdrawFile = async (client, file) => {
  const packs = await packsInFiles(client, [file.id]);
  await deleteFile(client, file);
  await announceCompany(client, file.eik, packs);
};

const VERDICTS = {
  accept: {
    of: 'held',
    apply: (client, { held, current }) =>
      publishFile(client, held, { current }),
  },
  reject: { of: 'held', apply: (client, { held }) => deleteFile(client, held) },
  withdraw: {
    of: 'current',
    apply: (client, { current }) => withdrawFile(client, current),
  },
};

/** The operator accepts or rejects a source's held file, or withdraws the one in force. */
export const settleFile = (db, { eik, source }, verdict) =>
  changingCompany(db, { eik }, async client => {
    const { of, apply } = VERDICTS[verdict];
    const files = await findFiles(client, eik, source);
    if (!files[of]) {
      throw new Refusal(
        'not_found',
        `Company ${eik} has no ${of} ${source} file.`,
        404,
      );
    }
    await apply(client, files);
  });

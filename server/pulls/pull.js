import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';
import { importMedicines } from '../imports/medicines/importMedicines.js';
import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { importPrices } from '../imports/prices/importPrices.js';
import { dateOfZip, startOfPricedDay } from '../imports/prices/pricedAt.js';
import { companyOfFile } from '../imports/prices/priceRows.js';
import { describeCounts } from '../imports/report.js';
import { withDigest } from '../imports/tables/digest.js';
import { download, withDate } from '../imports/tables/download.js';
import { filesUnder, wholeFile } from '../imports/tables/files.js';
import { recordDailyPrices } from '../prices/dailyPrices.js';
import { Refusal } from '../refusal.js';

// `slotOf` says which earlier file of the same address a file is compared with.
const KINDS = {
  medicines: { unpack: wholeFile, slotOf: () => '', take: importMedicines },
  pharmacies: {
    unpack: wholeFile,
    slotOf: () => '',
    // Two queries to one service are two sources.
    take: (db, file, { id, address, label }) =>
      importPharmacies(db, file, {
        source: address.includes('?') ? `${label} ${id}` : label,
      }),
  },
  prices: {
    unpack: filesUnder,
    slotOf: file => companyOfFile(file.name).eik,
    take: (db, file, { pricedAt }) => importPrices(db, file, { pricedAt }),
  },
};

/** Makes these the addresses that `status` shows. Resolves to whether any was new. */
export const enterPulls = async (db, pulls) => {
  await db.query('UPDATE pulls SET retired = id <> ALL($1)', [
    pulls.map(({ id }) => id),
  ]);
  const { rowCount } = await db.query(
    `INSERT INTO pulls (id, kind, label)
     SELECT id, kind, label FROM json_populate_recordset(null::pulls, $1) ON CONFLICT DO NOTHING`,
    [JSON.stringify(pulls.map(({ address, ...shown }) => shown))],
  );
  return rowCount > 0;
};

/** An address with a date is tried for today, and for yesterday while today's file is not out. */
const downloadLatest = async (address, now) => {
  if (withDate(address, now) === address) {
    const fetched = await download(address);
    const modifiedAt = Math.min(fetched.modifiedAt ?? now, now);
    return {
      ...fetched,
      date: dateOfZip(fetched.name) ?? sofiaDate(modifiedAt),
    };
  }
  const downloadFor = async time => ({
    ...(await download(withDate(address, time))),
    date: sofiaDate(time),
  });
  return downloadFor(now).catch(error => {
    if (error.code !== 'not_published') {
      throw error;
    }
    return downloadFor(inSofia(now).subtract(1, 'day'));
  });
};

/** A company's prices may have come from another address, or by the import command. */
const isStored = async (db, eik, digest) =>
  (
    await db.query('SELECT FROM price_files WHERE eik = $1 AND digest = $2', [
      eik,
      digest,
    ])
  ).rowCount > 0;

const outcomeOf = ({ held, skipped }) =>
  (held && 'held') || (skipped ? 'skipped' : 'imported');

const noting = async (problems, subject, work) => {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    problems.push(subject + error.message);
  }
};

const pullOne = async (db, pull, { now, maxAgeMs }, { counts, problems }) => {
  const { unpack, slotOf, take } = KINDS[pull.kind];
  const {
    rows: [{ digests }],
  } = await db.query('SELECT digests FROM pulls WHERE id = $1', [pull.id]);

  const takeIfChanged = async (file, pricedAt) => {
    const [slot, { digest }] = [slotOf(file), file];
    if (digests[slot] === digest) {
      return 'unchanged';
    }
    const outcome = (await isStored(db, slot, digest))
      ? 'unchanged'
      : outcomeOf(await take(db, file, { ...pull, pricedAt }));
    await db.query(
      'UPDATE pulls SET digests = digests || $2, changed_at = now() WHERE id = $1',
      [pull.id, { [slot]: digest }],
    );
    return outcome;
  };

  const { path, name, date, remove } = await downloadLatest(pull.address, now);
  try {
    const pricedAt = startOfPricedDay(date);
    for await (const file of unpack(path, name)) {
      await noting(problems, `${file.name}: `, async () => {
        counts[await takeIfChanged(await withDigest(file), pricedAt)] += 1;
      });
    }
    if (pull.kind === 'prices' && counts.imported > 0) {
      await recordDailyPrices(db, pricedAt, maxAgeMs);
    }
  } finally {
    await remove();
  }
};

/**
 * Imports what has changed at each address, and gives `{summary, hasFailed}` for each. An
 * address has failed when nothing there could be read; one bad file in a ZIP is only noted.
 */
export const pullAll = async (db, { pulls, ...context }) => {
  await enterPulls(db, pulls);
  const outcomes = [];
  for (const pull of pulls) {
    const counts = { imported: 0, unchanged: 0, held: 0, skipped: 0 };
    const problems = [];
    await noting(problems, '', () =>
      pullOne(db, pull, context, { counts, problems }),
    );
    const hasFailed = !Object.values(counts).some(Boolean);
    const problem =
      problems.slice(0, 3).join(' ') ||
      (hasFailed ? 'There is no CSV or XLSX file there.' : null);
    await db.query('UPDATE pulls SET problem = $2 WHERE id = $1', [
      pull.id,
      problem,
    ]);
    outcomes.push({
      hasFailed,
      summary:
        `${pull.label}: ${describeCounts({ ...counts, refused: problems.length })}. ${problem ?? ''}`.trim(),
    });
  }
  return outcomes;
};

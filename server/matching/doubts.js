import { currentRegisters } from './currentRegisters.js';
import { IGNORED } from './decide.js';

const HELD_CAUSES = {
  over_ceiling: 'over the legal ceiling',
  over_median: "far over the pack's median",
  under_median: "far under the pack's median",
};

// Sister companies share their names, so the operator sees each name once for a chain.
const BY_NAME = `min(id) AS id, chain, name, sum(shop_count)::integer AS shops,
  min(lowest_minor) AS "lowestMinor", max(highest_minor) AS "highestMinor"`;

const QUERIES = {
  unmatched: {
    text: `SELECT ${BY_NAME}, min(cause) AS cause, null AS "packId"
           FROM listings JOIN listing_reach ON listing_id = id
           WHERE pack_id IS NULL AND cause <> $1
           GROUP BY chain, name ORDER BY shops DESC, name, chain`,
    values: [IGNORED],
  },
  held: {
    text: `SELECT ${BY_NAME}, min(held.cause) AS cause, held.pack_id AS "packId",
                  min(median_minor) AS "medianMinor"
           FROM listings JOIN held_listings AS held ON listing_id = id
           GROUP BY chain, name, held.pack_id ORDER BY shops DESC, name, chain`,
  },
};

export const DOUBT_KINDS = Object.keys(QUERIES);

export const euros = minor => (minor / 100).toFixed(2);

const describePack = ({ product, size, unit, content, ceilingMinor }) =>
  [
    product.name,
    product.strength,
    product.form,
    `${size} ${unit}${content ? ` of ${content.amount} ${content.unit}` : ''}`,
    ceilingMinor === null ? 'no state price' : `ceiling ${euros(ceilingMinor)}`,
  ]
    .filter(Boolean)
    .join(', ');

/** The `unmatched` or `held` listings, most widespread first, each with the packs that it may be. */
export const listDoubts = async (db, kind) => {
  const { matchText, packsById } = await currentRegisters(db);
  const { rows } = await db.query(QUERIES[kind]);
  return rows.map(({ medianMinor, ...row }) => ({
    ...row,
    kind,
    cause:
      kind === 'held'
        ? `${HELD_CAUSES[row.cause]}${medianMinor ? `; the median is ${euros(medianMinor)}` : ''}`
        : row.cause,
    candidates: [...new Set([row.packId, ...matchText(row.name).candidates])]
      .flatMap(id => packsById.get(id) ?? [])
      .map(pack => ({
        packId: pack.id,
        nationalNumbers: pack.nationalNumbers,
        description: describePack(pack),
      })),
  }));
};

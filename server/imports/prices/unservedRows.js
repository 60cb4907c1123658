const MOST_LISTED = 1000;

const euro = minor => (minor / 100).toFixed(2);

const HELD_CAUSES = {
  over_ceiling: held =>
    `${euro(held.highest_minor)} is more than 10% over the legal ceiling of ${euro(held.ceiling_minor)}`,
  over_median: held =>
    `${euro(held.highest_minor)} is over three times the usual price of ${euro(held.median_minor)}`,
  under_median: held =>
    `${euro(held.lowest_minor)} is under a third of the usual price of ${euro(held.median_minor)}`,
};

export const countRows = listings =>
  listings.reduce((sum, { rowCount }) => sum + rowCount, 0);

/** When there are too many to list, each product's first row goes before any second row. */
export const listUnmatched = listings =>
  listings
    .filter(({ packId }) => !packId)
    .slice(0, MOST_LISTED)
    .flatMap(({ lines, code, name, cause }) =>
      lines.map((line, rank) => ({ rank, row: { line, code, name, cause } })),
    )
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_LISTED)
    .map(({ row }) => row);

/** The listings with a price that waits for the operator, each at its first line. */
export const listHeldPrices = async (client, listings) => {
  const byId = new Map(listings.map(listing => [listing.id, listing]));
  const { rows } = await client.query(
    'SELECT * FROM held_listings WHERE listing_id = ANY($1) LIMIT $2',
    [[...byId.keys()], MOST_LISTED],
  );
  return rows.map(held => {
    const { lines, code, name } = byId.get(held.listing_id);
    const cause = HELD_CAUSES[held.cause](held);
    return { line: lines[0], code, name, cause };
  });
};

import { wordsOf } from '@neven/domain/text/fold';

/** For the operator: the pharmacies that have all of `words`, with their state and sources. */
export const listPharmacies = async (db, words) => {
  const { rows } = await db.query(
    `SELECT id, name, chain, eik, city, address,
            CASE WHEN retired_at IS NOT NULL THEN 'retired' WHEN approximate THEN 'approximate' ELSE 'placed' END AS state,
            ARRAY(SELECT DISTINCT source FROM pharmacy_entries WHERE pharmacy_id = id AND is_listed ORDER BY 1) AS sources
     FROM pharmacies ORDER BY city, name, address`,
  );
  const sought = wordsOf(words.join(' '));
  return rows.filter(({ id, name, chain, eik, city, address }) => {
    const text = wordsOf([name, chain, eik, city, address].join(' '));
    return (
      words.includes(id) ||
      sought.every(start => text.some(word => word.startsWith(start)))
    );
  });
};

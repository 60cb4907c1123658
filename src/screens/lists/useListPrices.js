import { useMemo } from 'react';
import { unexpiredOffers } from '@neven/domain/offers';
import { getOffers } from '../../api/medicines';
import { useAnswers } from '../../hooks/useAnswers';
import { useCollection } from '../../hooks/useCollection';
import { useNow } from '../../hooks/useNow';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';
import { comparisons } from '../../storage/collections/lists';

const keptOffers = ({ offersByPack }, { id }, now) =>
  offersByPack[id] && unexpiredOffers(offersByPack[id], now);

/**
 * `prices` is `{items, pharmaciesById}`, each item with its `offers`, or null until all are known.
 * When they can't be had, those of the last comparison stand in, and `isKept` is true.
 */
export const useListPrices = ({ id, items }) => {
  const directory = usePharmacyDirectory();
  const offers = useAnswers(
    getOffers,
    items.map(({ pack }) => pack.id),
  );
  const answers = [directory, ...offers.answers];
  const last = useCollection(comparisons).records.find(
    record => record.id === id,
  );
  const kept = answers.some(({ problem }) => problem) ? last : undefined;
  const now = useNow();
  const keptAsOf = kept && now;
  const allPharmacies = directory.value && directory.byId;

  const prices = useMemo(() => {
    const pharmaciesById = kept
      ? new Map(kept.pharmacies.map(pharmacy => [pharmacy.id, pharmacy]))
      : allPharmacies;
    const priced = items.map((item, at) => ({
      ...item,
      offers: kept ? keptOffers(kept, item.pack, keptAsOf) : offers.values[at],
    }));
    return pharmaciesById && priced.every(item => item.offers)
      ? { items: priced, pharmaciesById }
      : null;
  }, [items, offers.values, allPharmacies, kept, keptAsOf]);

  const isKept = Boolean(kept && prices);
  const retry = () => answers.forEach(answer => answer.retry());
  return {
    prices,
    isKept,
    answers: isKept ? [{ offlineSince: kept.savedAt, retry }] : answers,
  };
};

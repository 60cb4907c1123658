import { lock } from '../database/transaction.js';
import { loadGazetteer } from './gazetteer.js';
import { mergeEntries } from './mergeEntries.js';
import { loadEntries, PHARMACIES_LOCK, saveEntries } from './store.js';

/** Gives a settlement to the pharmacies that were imported before theirs was known. */
export const placeStrayPharmacies = async client => {
  await lock(client, PHARMACIES_LOCK);
  const { likeliest, named } = await loadGazetteer(client);
  const placed = (await loadEntries(client))
    .filter(({ facts }) => !facts.ekatte)
    .flatMap(entry => {
      const { position, city } = entry.facts;
      const { ekatte, name } =
        likeliest(position, named(city, {})) ?? likeliest(position) ?? {};
      return ekatte
        ? { ...entry, facts: { ...entry.facts, ekatte, city: name } }
        : [];
    });
  await saveEntries(client, placed);
  await mergeEntries(client);
};

import { announceChange } from '../database/changes.js';

// A notification holds under 8,000 bytes.
const PACKS_IN_A_NOTICE = 400;

const announceInParts = async (client, subject, packIds, eik) => {
  for (let at = 0; at < packIds.length; at += PACKS_IN_A_NOTICE) {
    await announceChange(client, subject, {
      eik,
      packIds: packIds.slice(at, at + PACKS_IN_A_NOTICE),
    });
  }
};

/** Tells every server that these packs' offers changed: one company's, or anyone's without `eik`. */
export const announcePacks = (client, packIds, eik) =>
  announceInParts(client, 'offers', packIds, eik);

/** Other shops may have prices now, and so be on the map, but each is still the pharmacy that it was. */
export const announcePricedShops = client =>
  announceChange(client, 'pharmacies', { areTiesKept: true });

/** A company's file was replaced. Its totals are reloaded once and whole, rather than for each part of `packIds`. */
export const announceFile = async (client, eik, packIds) => {
  await announceInParts(client, 'filedPacks', packIds);
  await announceChange(client, 'offers', { eik, arePacksAnnounced: true });
  await announcePricedShops(client);
};

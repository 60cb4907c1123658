import { announceChange } from '../database/changes.js';

// A notification holds under 8,000 bytes.
const PACKS_IN_A_NOTICE = 400;

/** Tells every server that these packs' offers changed: one company's, or anyone's without `eik`. */
export const announcePacks = async (client, packIds, eik) => {
  for (let at = 0; at < packIds.length; at += PACKS_IN_A_NOTICE) {
    await announceChange(client, 'offers', {
      eik,
      packIds: packIds.slice(at, at + PACKS_IN_A_NOTICE),
    });
  }
};

import { isInRange } from './chooseByPrice.js';

const matched = (packId, witnessedPackId) => ({
  packId,
  cause: null,
  witnessedPackId,
});

export const IGNORED = 'the operator found no such pack in the registers';

/** One chain may be wrong, so its barcode only settles what another's text leaves open. */
const barcodeDecides = (known, byText, chain) =>
  known.chains.length > 1 ||
  (!byText.packId &&
    (byText.fitting.includes(known.packId) ||
      (known.chains[0] === chain && byText.candidates.length === 0)));

/**
 * Weighs what is known of a listing: the operator's decision, then its national number, its
 * barcode, its text and its price. `witnessedPackId` is what the listing may teach about its barcode.
 */
export const decide = ({
  decision,
  numberedPackId,
  known,
  byText,
  chain,
  price,
}) => {
  if (decision) {
    return decision.packId
      ? matched(decision.packId, decision.packId)
      : { packId: null, cause: IGNORED, witnessedPackId: null };
  }
  if (numberedPackId) {
    const isDisputed = byText.packId && byText.packId !== numberedPackId;
    return matched(numberedPackId, isDisputed ? null : numberedPackId);
  }
  if (known && barcodeDecides(known, byText, chain)) {
    return matched(known.packId, byText.packId);
  }
  const { packId, cause, byPrice } = byText;
  if (byPrice && isInRange(price(), byPrice)) {
    return matched(byPrice.packId, null);
  }
  return { packId, cause, witnessedPackId: packId };
};

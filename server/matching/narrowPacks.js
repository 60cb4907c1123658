import { sizeOf } from './compareFigures.js';
import { isOftenOmitted, marksStrongerKind } from './vocabulary.js';
import { byDoubt } from './weighName.js';

/** A bottle with no count is one bottle, though the state may price only the crate. */
const isCrateOf = (crate, { pack, named, figures }) =>
  crate.named === named &&
  figures.size &&
  !crate.figures.size &&
  sizeOf(crate.pack).count > 1 &&
  sizeOf(pack).content?.amount >= 100;

/** A shop that omits a word of Express Forte would still name the Compact of Express Forte Compact. */
const isElaborationOf = (longer, plain) =>
  longer.named.missing.length > plain.named.missing.length &&
  byDoubt(longer, plain) === 0 &&
  !plain.named.isGeneric &&
  !plain.named.profile.product.rxRequired &&
  longer.named.profile.strength === plain.named.profile.strength &&
  plain.named.profile.names.some(({ words }) =>
    words.every(word => longer.named.profile.nameWords.includes(word.meaning)),
  );

/** A shop may drop the Emulgel of Voltaren Emulgel, but would name the Forte of Voltaren Forte. */
const isStrongerKindOf = (stronger, plain) =>
  byDoubt(stronger, plain) === 0 &&
  stronger.named.missing.some(marksStrongerKind) &&
  !plain.named.hasUnknownWord &&
  plain.named.missing.every(isOftenOmitted);

const OUTRANKED = [isCrateOf, isElaborationOf, isStrongerKindOf];

/** Of the packs that a text allows, those that a shop would have written so. */
export const narrowPacks = allowed =>
  allowed.filter(
    each => !allowed.some(other => OUTRANKED.some(rule => rule(each, other))),
  );

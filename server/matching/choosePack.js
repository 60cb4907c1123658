import { chooseByPrice } from './chooseByPrice.js';
import { doubtAbout, mayBePiece, SIZE_UNSTATED } from './doubtAbout.js';
import { narrowPacks } from './narrowPacks.js';
import { weighPacks } from './weighPacks.js';

/** The packs that a listing may be, and the `cause` of doubt if the first of `fitting` is not certain. */
export const choosePack = (listing, index) => {
  const weighed = weighPacks(listing, index);
  const isBundle =
    listing.isBundle ||
    (listing.isSum && !weighed[0]?.named.profile.hasTwoParts);
  const faultless = weighed.filter(
    ({ faults }) => faults === 0 && !isBundle && !listing.isPartOfPack,
  );
  const fitting = narrowPacks(faultless);

  const causeOf = () => {
    if (weighed.length === 0) {
      return 'no registered medicine has this name';
    }
    if (isBundle) {
      return 'a bundle, not one pack';
    }
    if (listing.isPartOfPack) {
      return 'a part of a pack';
    }
    if (fitting.length === 0) {
      return 'no registered pack has this name, form, strength and size';
    }
    return (
      doubtAbout(fitting, weighed, listing) ??
      (mayBePiece(fitting[0]) ? SIZE_UNSTATED : null)
    );
  };
  const cause = causeOf();
  return {
    weighed,
    fitting,
    cause,
    byPrice:
      cause && fitting.length > 0
        ? chooseByPrice(faultless, weighed, listing)
        : undefined,
  };
};

import { RowFault } from '../imports/report.js';

/**
 * A feed's offer after a change, or null if the change is no newer than what is known. Price and
 * stock each keep their own time, so the order in which messages arrive does not matter.
 * `fed` and `state` are the two sources' offers, and `filedAt` the time of the feed's last full file.
 */
export const mergeChange = ({ fed, state, filedAt }, change) => {
  const { priceMinor, stock } = change;
  // On a clock that counts seconds, a change just after the export bears the file's own time.
  const at = change.at - filedAt === 0 ? new Date(+filedAt + 1) : change.at;
  if (!fed && filedAt > at) {
    return null;
  }
  // Within one message, a later line may overrule an earlier one of the same time.
  const isNewerThan = (time, isOfThisMessage) =>
    !time || at > time || Boolean(isOfThisMessage);
  const takesPrice =
    priceMinor &&
    (fed?.has_state_price
      ? isNewerThan(filedAt)
      : isNewerThan(fed?.priced_at, fed?.isJustPriced));
  const takesStock = stock && isNewerThan(fed?.stocked_at, fed?.isJustStocked);
  if (!takesPrice && !takesStock) {
    return null;
  }
  if (!takesPrice && !fed && !state) {
    throw new RowFault('this shop has no price for the product yet');
  }
  return {
    ...(fed ?? {
      price_minor: state?.price_minor,
      priced_at: state?.priced_at,
      has_state_price: true,
      stock: state?.stock ?? 'unknown',
      stocked_at: null,
    }),
    ...(takesPrice && {
      price_minor: priceMinor,
      priced_at: at,
      has_state_price: false,
      isJustPriced: true,
    }),
    ...(takesStock && { stock, stocked_at: at, isJustStocked: true }),
  };
};

/** The items that fit, or all of them when none does. */
export const preferring = (items, fits) =>
  items.some(fits) ? items.filter(fits) : items;

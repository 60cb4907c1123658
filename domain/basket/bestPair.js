/** The cost of what a shop lacks: above any real total, yet small enough for sums to stay exact. */
export const LACKING = 1e13;

const meanCosts = shops => {
  const sums = shops[0].costs.map(() => 0);
  const counts = [...sums];
  for (const { costs } of shops) {
    for (let item = 0; item < costs.length; item++) {
      if (costs[item] < LACKING) {
        sums[item] += costs[item];
        counts[item]++;
      }
    }
  }
  return sums.map((sum, item) =>
    counts[item] ? Math.round(sum / counts[item]) : LACKING,
  );
};

/** What a shop saves, against the mean, on the items that it sells below it. */
const discountOf = ({ costs }, means) => {
  let twice = 0;
  for (let item = 0; item < costs.length; item++) {
    const gap = means[item] - costs[item];
    twice += gap + Math.abs(gap);
  }
  return twice / 2;
};

/** Members, with the best that any of them has: each item's cost, the discount and the effort. */
const groupOf = members => {
  const lows = members[0].costs.slice();
  const highs = lows.slice();
  let { shop: easiest, discount } = members[0];
  for (let at = 1; at < members.length; at++) {
    const { shop, costs } = members[at];
    for (let item = 0; item < costs.length; item++) {
      if (costs[item] < lows[item]) {
        lows[item] = costs[item];
      } else if (costs[item] > highs[item]) {
        highs[item] = costs[item];
      }
    }
    discount = Math.max(discount, members[at].discount);
    easiest = shop.effort < easiest.effort ? shop : easiest;
  }

  let widest = 0;
  let spread = 0;
  for (let item = 0; item < lows.length; item++) {
    if (highs[item] - lows[item] > spread) {
      widest = item;
      spread = highs[item] - lows[item];
    }
  }
  return { members, lows, discount, easiest, widest, spread, halves: null };
};

/** Cuts a group, on first need, at the middle of the item whose cost varies most. The more promising half is first. */
const halvesOf = group => {
  if (!group.halves) {
    const { members, lows, widest, spread } = group;
    const middle = lows[widest] + spread / 2;
    const cheaper = [];
    const dearer = [];
    for (const member of members) {
      (member.costs[widest] < middle ? cheaper : dearer).push(member);
    }
    const low = groupOf(cheaper);
    const high = groupOf(dearer);
    group.halves = low.discount >= high.discount ? [low, high] : [high, low];
  }
  return group.halves;
};

const sumOfLesser = (first, second) => {
  // The lesser of two, written without a branch, which is several times faster.
  let twice = 0;
  for (let item = 0; item < first.length; item++) {
    twice += first[item] + second[item] - Math.abs(first[item] - second[item]);
  }
  return twice / 2;
};

/**
 * The two shops that together sell everything for the least, or null if no two beat `totalToBeat`.
 * A shop is `{costs, effort}`. Ties go to the least effort.
 *
 * An exact branch and bound over groups of shops. No pair from two groups costs less than their lowest
 * costs together, or than the mean total less both their best discounts.
 */
export const bestPair = (shops, totalToBeat) => {
  if (shops.length < 2) {
    return null;
  }
  const means = meanCosts(shops);
  const meanTotal = means.reduce((sum, mean) => sum + mean);
  let best = { pair: null, total: totalToBeat, effort: -Infinity };

  const search = (a, b) => {
    if (meanTotal - a.discount - b.discount > best.total) {
      return;
    }
    const total = sumOfLesser(a.lows, b.lows);
    if (total > best.total) {
      return;
    }
    const effort = a.easiest.effort + b.easiest.effort;
    if (total === best.total && effort >= best.effort) {
      return;
    }
    if (a.spread === 0 && b.spread === 0) {
      best = { pair: [a.easiest, b.easiest], total, effort };
    } else if (a === b) {
      const [first, second] = halvesOf(a);
      search(first, second);
      search(first, first);
      search(second, second);
    } else {
      const narrower = a.spread < b.spread ? a : b;
      const halves = halvesOf(narrower === a ? b : a);
      search(halves[0], narrower);
      search(halves[1], narrower);
    }
  };

  const all = groupOf(
    shops.map(shop => ({
      shop,
      costs: shop.costs,
      discount: discountOf(shop, means),
    })),
  );
  search(all, all);
  return best.pair;
};

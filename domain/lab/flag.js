const flagBelow = (limit, inclusive, low, high) => {
  if (inclusive ? limit < low : limit <= low) {
    return 'low';
  }
  return low <= 0 && limit <= high ? 'normal' : 'unknown';
};

const flagAbove = (limit, inclusive, low, high) => {
  if (inclusive ? limit > high : limit >= high) {
    return 'high';
  }
  return high === Infinity && limit >= low ? 'normal' : 'unknown';
};

/**
 * Where a result lies against its own printed range, whose ends count as normal.
 * Unknown without a number or a range, and when `<10` could be on either side of 5.
 */
export const flagOf = ({ value, comparator, refLow, refHigh }) => {
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;
  const hasRange = Number.isFinite(low) || Number.isFinite(high);
  if (!Number.isFinite(value) || !hasRange || low > high) {
    return 'unknown';
  }
  if (comparator) {
    const flag = comparator.startsWith('<') ? flagBelow : flagAbove;
    return flag(value, comparator.endsWith('='), low, high);
  }
  if (value < low) {
    return 'low';
  }
  return value > high ? 'high' : 'normal';
};

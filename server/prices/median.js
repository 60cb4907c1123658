export const medianOfSorted = values =>
  (values[Math.floor((values.length - 1) / 2)] +
    values[Math.floor(values.length / 2)]) /
  2;

const ROUNDING_ERROR = 1e-12;

/** The median of `{value, weight}` points. Between two equal halves it is their midpoint. */
export const weightedMedian = points => {
  const sorted = [...points].sort((a, b) => a.value - b.value);
  let remaining = sorted.reduce((sum, { weight }) => sum + weight, 0) / 2;
  const at = sorted.findIndex(
    ({ weight }) => (remaining -= weight) < ROUNDING_ERROR,
  );
  return remaining > -ROUNDING_ERROR
    ? (sorted[at].value + sorted[at + 1].value) / 2
    : sorted[at].value;
};

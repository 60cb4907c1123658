const FIELDS = ['code', 'value', 'comparator', 'unit', 'refLow', 'refHigh'];

const agree = (a, b, fields) => fields.every(field => a[field] === b[field]);

/**
 * Compares an answer with the truth. A value is `wrong` when no true row has it under that marker.
 * A row kept as printed claims no marker, so its number need only be on the page.
 */
export const score = (truth, answer) => {
  const wrong = answer.markers.filter(
    marker =>
      marker.value !== null &&
      !truth.markers.some(
        row =>
          agree(row, marker, ['value', 'comparator']) &&
          [row.code, 'unknown'].includes(marker.code),
      ),
  );
  return {
    missed: truth.markers.filter(
      row => !answer.markers.some(marker => agree(row, marker, FIELDS)),
    ),
    doubted: answer.markers.filter(({ needsCheck }) => needsCheck),
    silentlyWrong: wrong.filter(({ needsCheck }) => !needsCheck),
    silentlyWrongRanges: answer.markers.filter(
      marker =>
        !marker.needsCheck &&
        marker.flag !== 'unknown' &&
        !truth.markers.some(row =>
          agree(row, marker, ['code', 'refLow', 'refHigh']),
        ),
    ),
  };
};

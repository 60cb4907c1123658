import { UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { textOf } from './lines.js';
import { namesMarker } from './names.js';

const UNSEEN = { kind: 'unseen', text: '' };

export const hasResult = ({ value, valueText }) =>
  value !== null || valueText !== null;

/** On a picture, an empty cell can't be told from a result that the engines missed, so the row is kept. */
export const withUnseenResult = row =>
  !row.value &&
  [...row.unit, ...row.range, ...row.flag].length > 0 &&
  namesMarker(textOf(row.name))
    ? { ...row, value: UNSEEN }
    : row;

/** Each page's markers, where a row without a result stays only for a marker that was read nowhere. */
export const withoutNeedlessBlanks = pages => {
  const read = new Set(
    pages
      .flat()
      .filter(hasResult)
      .map(({ code }) => code),
  );
  return pages.map(markers =>
    markers.filter(
      marker =>
        hasResult(marker) ||
        (marker.code !== UNKNOWN_CODE && !read.has(marker.code)),
    ),
  );
};

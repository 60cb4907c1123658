import { UNKNOWN_CODE } from '@neven/domain/records/analysis';

const SAME_PAGE_SHARE = 0.6;

const sameFields = (a, b, fields) => fields.every(key => a[key] === b[key]);

const sameResult = (a, b) =>
  sameFields(a, b, ['value', 'valueText', 'comparator']);

const sameRange = (a, b) => sameFields(a, b, ['refLow', 'refHigh']);

const sameTest = (a, b) =>
  a.code === b.code && (a.code !== UNKNOWN_CODE || a.name === b.name);

const sameFigures = (a, b) =>
  (a.code === UNKNOWN_CODE || b.code === UNKNOWN_CODE) &&
  sameResult(a, b) &&
  sameRange(a, b);

const isRepeat = (a, b) => sameTest(a, b) && sameResult(a, b);

const trust = ({ code, needsCheck }) =>
  (code === UNKNOWN_CODE ? 0 : 2) + (needsCheck ? 0 : 1);

const reconcile = (first, second) => {
  if (trust(first) !== trust(second)) {
    return trust(first) > trust(second) ? first : second;
  }
  const agree = sameResult(first, second) && sameRange(first, second);
  return agree ? first : { ...first, needsCheck: true };
};

/** All pages' markers, each once. Where two photos of one page disagree, the row needs a check. */
export const withoutRepeats = pages =>
  pages.reduce((kept, markers) => {
    const repeated = kept.filter(a =>
      markers.some(
        b => isRepeat(a, b) || (a.refHigh !== null && sameFigures(a, b)),
      ),
    );
    const earlier = kept.filter(({ page }) => page === repeated[0]?.page);
    const isSamePage =
      repeated.length >= 2 &&
      repeated.length >=
        SAME_PAGE_SHARE * Math.min(markers.length, earlier.length);
    // On a second photo of a page, a row is also known by its figures alone, or its name alone.
    const fresh = new Set(markers);
    const twins = new Map();
    for (const matches of isSamePage
      ? [isRepeat, sameFigures, sameTest]
      : [isRepeat]) {
      for (const marker of kept.filter(own => !twins.has(own))) {
        const twin = [...fresh].find(other => matches(marker, other));
        if (fresh.delete(twin)) {
          twins.set(marker, reconcile(marker, twin));
        }
      }
    }
    return [...kept.map(marker => twins.get(marker) ?? marker), ...fresh];
  }, []);

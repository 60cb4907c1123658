// How the label before a range starts, as parts of a pattern.
export const BULGARIAN_RANGE_LABEL = '(?:реф|норма)';
const RANGE_LABEL = `(?:${BULGARIAN_RANGE_LABEL}|ref)`;

const BARE = new RegExp(`^${RANGE_LABEL}`, 'i');
const BRACKETED = new RegExp(`^[([]${RANGE_LABEL}`, 'i');
const SPELT_OUT =
  /^[([/]?(реф\.|референт(ни|ен)|ref(erence|\.|$| )|норма:|normal range)/i;

/** After a result, the first letters are enough to tell the label. */
export const mayLabelRange = (text = '') => BARE.test(text);

export const mayLabelRangeInBrackets = (text = '') => BRACKETED.test(text);

/** Text under this label is a range, however much of it was misread. */
export const opensAsRange = text => SPELT_OUT.test(text);

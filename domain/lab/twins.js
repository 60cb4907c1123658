const CYRILLIC = 'аеорсхукмтнвіѕ';
const LATIN = 'aeopcxykmthbis';

/** Lower-case text with each Cyrillic letter that has a Latin look-alike replaced by it. */
export const toLatinTwins = text =>
  text.replace(/[а-яіѕ]/g, letter => LATIN[CYRILLIC.indexOf(letter)] ?? letter);

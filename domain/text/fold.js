const LATIN_TWINS = 'aeopcxykmthb';
const CYRILLIC_TWINS = 'аеорсхукмтнв';

const swapLetters = (word, from, to) =>
  [...word].map(letter => to[from.indexOf(letter)] ?? letter).join('');

const toOneScript = word => {
  const cyrillicCount = word.replace(/[a-z]/g, '').length;
  return cyrillicCount * 2 >= word.length
    ? swapLetters(word, LATIN_TWINS, CYRILLIC_TWINS)
    : swapLetters(word, CYRILLIC_TWINS, LATIN_TWINS);
};

const MIXED_SCRIPTS = /[a-z][а-я]|[а-я][a-z]/;

/** Lower case, no Latin accents, and one script in each word: `Aналгин` has a Latin A. */
export const foldText = text => {
  const lower = text
    .toLowerCase()
    .replace(/[à-ž]/g, letter => letter.normalize('NFD')[0]);
  return MIXED_SCRIPTS.test(lower)
    ? lower.replace(/[a-zа-я]+/g, word =>
        MIXED_SCRIPTS.test(word) ? toOneScript(word) : word,
      )
    : lower;
};

/** Folded runs of letters, and numbers with a decimal point. */
export const wordsOf = text =>
  (foldText(text).match(/[a-zа-яѝё]+|\d+(?:[.,]\d+)?/g) ?? []).map(word =>
    word.replace(',', '.'),
  );

export const squeezeSpaces = text => text.replace(/\s+/g, ' ').trim();

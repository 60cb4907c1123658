import { MARKERS } from '@neven/domain/lab/lookup';
import { distance } from 'fastest-levenshtein';
import { isMarkerWord, keyWordsOf } from '../report/nameIndex.js';

const OTHER_WORDS = `до над под от на за мъже жени мъж жена пол дата пациент урина седимент серум
  кръв плазма резултат единици реф референтни стойности граници норма метод материал флаг изследване
  показател отрицателен положителен пушачи непушачи оптимално препоръчителни нива раждане проба ммол мкмол нмол пмол`;

const WORDS = new Set(
  [OTHER_WORDS, ...MARKERS.flatMap(({ names }) => names)].flatMap(
    (text, i) =>
      text.toLowerCase().match(i === 0 ? /[а-я]+/g : /[а-я]{3,}/g) ?? [],
  ),
);

const SPELLINGS = new Set(
  MARKERS.flatMap(({ names }) => names.join(' ').split(/[ ()]/)),
);

/** Whether Cyrillic letters spell a word of lab reports, or miss a long one by a letter. */
export const isReportWord = text => {
  const word = text.toLowerCase();
  return (
    WORDS.has(word) ||
    (word.length >= 6 && [...WORDS].some(known => distance(known, word) === 1))
  );
};

/** Whether Paddle could have written this for Cyrillic, as `Ha` for `на` or `6pon` for `брой`. */
export const mayBeCyrillic = text =>
  /^[aeopcxyrnuk036AEOPCXYHTBMKN.,]+$|[a-z](?<!pro)[A-Z]|JI|^[aAn][oO0]\d/.test(
    text,
  ) || fromLookAlikes(text.replace(/[.,]$/, '')) !== null;

const isKnown = text => isMarkerWord(keyWordsOf(text).join(''));

/** `BAS0`, `Tnl` and `lgE` are `BASO`, `TnI` and `IgE`. */
export const withLetters = text => {
  const respelt = text
    .replace(/(?<=^[A-Za-z].*)0/g, 'O')
    .replace(/^l(?=[rg])|(?<=^[A-Z].+)l$/, 'I');
  return !isKnown(text) && isKnown(respelt) ? respelt : text;
};

/** Whether a token is a flag, a part of a unit or a word of a marker's name. */
export const isLatinWord = text =>
  /^(up|to|of|max|non|no\.|edta)$/i.test(text) ||
  /^[A-Z]$|^[munpμ]mo|^HbA|^[munpμ]?(mol|g|I?U)$|^[mdu]?[lL]$/.test(text) ||
  (/^(?=.*[DFGLSVZ]).{3}/.test(text) && SPELLINGS.has(text.toUpperCase())) ||
  (isKnown(withLetters(text)) &&
    (/^[A-Z\d]+$|[bf]/.test(text) ||
      SPELLINGS.has(text) ||
      !mayBeCyrillic(text)));

const LOOK_ALIKES = {
  а: '[aа]',
  б: '[6бb]',
  в: '[bв]',
  г: '[rtfiгeе]',
  д: '[aniд]',
  е: '[eе]',
  ж: '(\\)?[x*kж])?',
  з: '[3з]',
  и: '[unmhwи]',
  й: '[unmhwiй]?',
  к: '[kк]',
  л: '(ji|ni|[nал])',
  м: '[mм]',
  н: '[hн]',
  о: '[o0о]',
  п: '(ii|[niп])',
  р: '[pр]',
  с: '[cс]',
  т: '[tт]',
  у: '[yу]',
  ф: '[odpфо]?',
  х: '[xх]',
  ц: '[ulц]',
  ч: '[4uyч]',
  щ: '(ii|[uwmщ])',
  ъ: '[bъ]',
  я: '[raя]',
};

const PATTERNS = [...WORDS].map(word => ({
  word,
  pattern: new RegExp(
    `^${[...word].map(letter => LOOK_ALIKES[letter] ?? letter).join('')}$`,
    'i',
  ),
}));

/** The one Bulgarian word that look-alikes spell, such as `общ` for `06щ` and `алат` for `AJIAT`. Otherwise null. */
export const fromLookAlikes = text => {
  const [found, other] = PATTERNS.filter(({ pattern }) => pattern.test(text));
  return found && !other ? found.word : null;
};

const LIMIT_WORDS = PATTERNS.filter(({ word }) => /^(до|над|под)$/.test(word));

/** Whether look-alikes spell a word that goes before a limit, as `non` does `под`. */
export const mayBeLimitWord = text =>
  LIMIT_WORDS.some(({ pattern }) => pattern.test(text));

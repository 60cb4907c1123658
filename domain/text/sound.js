// A word's sound is a spelling that Cyrillic, pharmaceutical Latin and informal
// Latin share: ксарелто, Xarelto and ksarelto are all `ksarelto`. Capitals stand
// for the sounds that Latin has no letter for: C ц, H ч, S ш, J ж.

const CYRILLIC = 'абвгдежзийклмнопрстуфхцчшщъьюяѝыэё';
const CYRILLIC_SOUNDS =
  'a b v g d e J s i i k l m n o p r s t u f h C H S St a i iu ia i i e e'.split(
    ' ',
  );
const soundOfLetter = new Map(
  [...CYRILLIC].map((letter, at) => [letter, CYRILLIC_SOUNDS[at]]),
);

const spelling = (pattern, sounds) => word =>
  word.replace(pattern, (letters, at) =>
    letters === 'c' && /[eiy]/.test(word[at + 1] ?? '') ? 'C' : sounds[letters],
  );

const readPharmaceutical = spelling(
  /sch|ph|th|ch|sh|zh|ck|qu|ae|oe|ee|oo|ou|rh|[cxywzjq]/g,
  {
    sch: 'S',
    ph: 'f',
    th: 't',
    ch: 'h',
    sh: 'S',
    zh: 'J',
    ck: 'k',
    qu: 'kv',
    ae: 'e',
    oe: 'e',
    ee: 'i',
    oo: 'u',
    ou: 'u',
    rh: 'r',
    c: 'k',
    x: 'ks',
    y: 'i',
    w: 'v',
    z: 's',
    j: 'dJ',
    q: 'k',
  },
);

const readInformal = spelling(/ch|sh|zh|[46cxywzjq]/g, {
  ch: 'H',
  sh: 'S',
  zh: 'J',
  4: 'H',
  6: 'S',
  c: 'C',
  x: 'h',
  y: 'i',
  w: 'v',
  z: 's',
  j: 'J',
  q: 'ia',
});

const settle = sounds =>
  sounds
    .replace(/[а-яѝё]/g, letter => soundOfLetter.get(letter))
    .replace(/ts/g, 'C')
    .replace(/([a-zA-Z])\1+/g, '$1')
    // Solpadeine and loratadine lose their last letter in Bulgarian.
    .replace(/(.{3}[^aeiou])e$/, '$1');

/** The sound of a lower-case word as registers and shops spell it. */
export const soundOf = word => settle(readPharmaceutical(word));

/** Every sound that a typed lower-case word may stand for. */
export const readingsOf = word => [
  ...new Set([soundOf(word), settle(readInformal(word))]),
];

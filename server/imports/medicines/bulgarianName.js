import { foldText, wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { distance } from 'fastest-levenshtein';

const FORM_WORD =
  /^(филм|табл|обвит|капсул|твърд|мек[иа]$|прах|гранул|сироп|разтвор|инж|инфуз|перорал|капки|гел$|крем$|маз$|спрей|стомашно|ефервес|дермал|супозит|концентрат|вагинал|ректал|сублингв|дъвчащ|диспергир|трансдерм|лечеб|лиофилиз|пилули|песари|пастил|пресовани|суспензия|емулсия|шампоан|медицински|промивка|билков|течност|паста$|очн[аи]$|назал[ен]+|mg$|[xх]\d*$)/;

const soundOfName = words => soundOf(wordsOf(words.join(' ')).join(''));

const opensName = (words, name) => {
  const expected = soundOfName([name]).slice(0, 6);
  return (
    distance(soundOfName(words).slice(0, expected.length), expected) <=
    expected.length / 2
  );
};

/** Picks `Аналгин Макс` out of `1000 mg powder Аналгин Макс 1000 mg прах`. Null if it isn't there. */
export const findBulgarianName = (name, description) => {
  const words = description
    .replace(
      /(?<=[а-я]{3}\.?|[A-Z.]{3})(?=\d)|(?<=[a-z\d]{2})(?=[А-Я][а-яА-Я]{2})/g,
      ' ',
    )
    .split(/[\s;®]+/)
    .map(word => word.replace(/,$/, ''));
  const isCyrillic = word => /[а-я]{2}/i.test(word);
  const bySound = words.findIndex(
    (word, at) =>
      isCyrillic(word) &&
      (/^[А-ЯA-Z]/.test(word) || /^[a-z\d]/.test(name)) &&
      opensName(words.slice(at, at + 3), name),
  );
  const start =
    bySound >= 0
      ? bySound
      : words.findIndex(
          word =>
            isCyrillic(word) &&
            /^[А-Я]/.test(word) &&
            !FORM_WORD.test(foldText(word)),
        );
  if (start < 0) {
    return null;
  }
  const nameWords = wordsOf(name);
  const endsName = (word, next = '') => {
    const isOwnNumber =
      nameWords.includes(word) && !/^(mg|g|ml|%|iu|мг|микро)/i.test(next);
    return (
      FORM_WORD.test(foldText(word)) || (/^[\d(]/.test(word) && !isOwnNumber)
    );
  };
  // `Етанолов разтвор на йод` is all name: an adjective needs its noun.
  const shortest =
    /ов$/i.test(words[start]) && words[start + 1] === 'разтвор' ? 2 : 1;
  const end = words.findIndex(
    (word, at) => at >= start + shortest && endsName(word, words[at + 1]),
  );
  return words
    .slice(start, end < 0 ? undefined : end)
    .join(' ')
    .replace(/( за|[\s,–-])+$/, '');
};

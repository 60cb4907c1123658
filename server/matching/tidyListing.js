import { foldText, squeezeSpaces } from '@neven/domain/text/fold';

const NOISE = [
  // Shelf codes follow the name: `СОФ 1 #10 S4\ST3\F2`. `РАФТ 150МЛ` is a name and a size.
  /(?:(?<![xх×*])\s\d)?\s(?:#|\S*\\|(?:st|s|f|рафт) ?-?\d(?![\d.,/]* ?(?:%|(?:мг|mg|мл|ml|гр?|g|iu|ме|бр)(?![a-zа-я])))).*$/,
  /(?<=\d ?(?:бр|мл|гр?) (?:.* )?)(?![xn])[a-z]{1,2}-?\d.*$/,
  /(?<=\d ?бр (?:.* )?)n-?\d.*$/,
  /\S*inn:.*$/,
  /\*{2,}|[®™©]/g,
  // One box is no count of tablets.
  /(?<![a-zа-я\d])(?:[xх] ?)?1 ?(?:оп|опак[а-я]*|кут[а-я]*)(?![а-я])/,
  // A pen's needles are in its box.
  /(?:\+|(?<= )с) ?\d+ ?игли/,
  // Article numbers and barcodes. A strength as long as these is round: `КРЕОН 25000`.
  /^[a-z]?\d{4,} |^\d+[.)] |(?<![а-я])(?:код|арт)[ .:№]*\d+|(?<![\d.,])\d{5,}(?<!00)(?![\d.,]* ?[a-zа-я]{1,3}(?![a-zа-я]))(?!\d)/g,
  // An expiry date or a discount.
  /(?<![а-я])(?:ср(?:ок)?[. ]*(?:на )?г[а-я]*|год(?:ен|ност))[ .:до]*[\d./-]+(?: ?г(?![а-я]))?/,
  /(?<=^|[ /(])-\d+ ?%|(?:\d\d[./])?[01]\d[./]20[2-9]\d(?: ?г)?/g,
  // Ages: `6+`, `6-12 ГОД`, `3М+`, `от 2 до 6 г.`, `над 12 г.`
  /\d+ ?(?:м(?:ес[а-я]*)?\.? ?)?(?:-|до) ?\d+ ?(?:год[а-я]*|г|мес[а-я]*)(?![а-я])|над \d+ ?(?:г|м|кг)[а-я]*|\d+\+? ?(?:год|мес)[а-я]*|(?<= )\d{1,2}(?:м|г\.?)?\+(?=[ /),]|$)(?! ?\d+(?![\d.,]* ?[мmг]))(?<![xх] ?\d+\+)/g,
];

const RESPELLINGS = [
  // `ОТРИВИН + спрей` is Otrivin Plus. At the end of a name a plus is only a mark.
  [/^([^a-zа-я]*[a-zа-я]+) ?\+(?! ?(?:вит|vit|[сcц](?![а-я])|$))/, '$1 плюс '],
  // An Х after the brand that counts nothing is the H of Lorista H.
  [/^([^a-zа-я]*[а-я]+)[ -]х (?=тб|таб|\d+ ?(?:мг|\/\d))/, '$1 h '],
  [/(?<![а-я])р[-/](?:в?о)?р(?![а-я])/g, 'разтвор'],
  // Apart from the form, a Ф is Forte.
  [/(?<![а-я])(?:ф\.(?:т|тбл?|табл?)(?![а-я])|т\.(?= ?[\dxх*]))/, 'табл '],
  [/(?<![а-я])в(?= ?(?:1|6|12)(?![\d.,]))(?<!\d ?в)/g, 'b'],
  [/(?<=\d ?)(?:милиграма?|м\.г\.?)(?![а-я])/g, 'мг'],
  [/(?<=\d ?)милилит[ъра]+/g, 'мл'],
  [/(?<=\d ?)литра/g, 'л'],
  [/(?<=\d ?)(?:°|градуса)/g, '%'],
  [/(?<=\d ?)(?:[мi]\.[еu]\.?|единици)(?![a-zа-я])/g, 'iu'],
  [/(?<=\d ?)мкгр|(?<=\d ?)микрогр(?![а-я])/g, 'мкг'],
  [/(?<=% ?)\(?[vw]\/[vw]\)?/g, ' '],
  [/(?<=[а-я]), (?=\d)/g, ' '],
];

const CYRILLIC_ONLY = /[бгджзийлпфцчшщъьюя]/;

// Beside a Cyrillic letter, folding turns a Latin look-alike into its twin.
const twinOf = letter => foldText(`${letter}я`)[0];

/** One letter that Latin lacks shows `HУPOФEH` to be Cyrillic, however many look-alikes it has. */
const unmixScripts = text =>
  text.replace(/[a-zа-я]+/g, word => {
    const cyrillic = CYRILLIC_ONLY.test(word) && word.replace(/[a-z]/g, twinOf);
    return cyrillic && !/[a-z]/.test(cyrillic) ? cyrillic : word;
  });

/** A shop's text in lower case and common spellings, without its codes, dates and ages. */
export const tidyListing = name => {
  const folded = foldText(
    unmixScripts(
      name
        .normalize()
        .toLowerCase()
        .replace(/[\s_]+/g, ' '),
    ),
  );
  return RESPELLINGS.reduce(
    (text, [spelling, common]) => text.replace(spelling, common),
    squeezeSpaces(
      NOISE.reduce((text, noise) => text.replace(noise, ' '), folded),
    ),
  );
};

import { foldText, squeezeSpaces } from '@neven/domain/text/fold';

const NOISE = [
  // Shelf codes follow the name: `СОФ 1 #10 S4\ST3\F2`. `РАФТ 150МЛ` is a name and a size.
  /(?:(?<![xх×*])\s\d)?\s(?:#|\S*\\|(?:st|s|f|(?<=\d.*)рафт) ?-?\d(?![\d.,/]* ?(?:%|(?:мг|mg|мл|ml|гр?|g|iu|ме|бр)(?![a-zа-я])))).*$/,
  /(?<=\d ?(?:бр|мл|гр?) (?:.* )?)(?![xn])[a-z]{1,2}-?\d.*$/,
  /(?<=\d ?бр (?:.* )?)n-?\d.*$/,
  // Marks that sort a name in a list, or warn staff off it.
  /^[^a-zа-я\d]*(?:\([a-zа-я]{1,2}\)|(?:я+|z+|не)(?![a-zа-я])|яя+|zz+)/,
  /(?<=купро)[ -]?94/,
  /(?<=[xх] ?\d+ (?:.* )?)[(/]?(?:(?![xхndд])[a-zа-я]-?\d{1,3}|\d{3,}(?=\/))[)/]?$/,
  /\S*inn:.*$/,
  // The insurance fund's code.
  /(?<![a-z])[a-z]f\d{3}(?!\d)/,
  /\*{2,}|[®™©]/g,
  // One box is no count of tablets.
  /(?<![a-zа-я\d])(?:[xх] ?)?1 ?(?:оп|опак[а-я]*|кут[а-я]*)(?![а-я])/,
  // A pen's needles are in its box.
  /(?:\+|(?<= )с) ?\d+ ?игли/,
  // Article numbers and barcodes. A strength as long as these is round: `КРЕОН 25000`.
  /^[a-z]?(?:\d+-)?\d{3,} |^\d+[.)] |(?<![а-я])(?:код|арт|парт|партида)[ .:№]*\d+|(?<![\d.,])\d{5,}(?<!00)(?![\d.,]* ?[a-zа-я]{1,3}(?![a-zа-я]))(?!\d)/g,
  // A price or its tax.
  /ддс ?\d+ ?%?|\d+ ?% ?ддс|\d+[.,]\d\d ?(?:лв|€|евро|eur)|(?:лв|€)[. ]*\d+[.,]\d\d/g,
  // An expiry date or a discount.
  /(?<![а-я])(?:ср(?:ок)?[. ]*(?:на )?г[а-я]*|год(?:ен|ност))[ .:до]*[\d./-]+(?: ?г(?![а-я]))?/,
  /(?<=^|[ /(])-\d+ ?%|(?:\d\d[./])?[01]\d[./]20[2-9]\d(?: ?г)?/g,
  /(?<=(?:[xх] ?\d+|\d ?(?:бр|мл|гр?))\D* )(?:0[1-9]|1[0-2])[./](?:2[5-9]|3\d)$/,
  // A vaccine's season.
  /(?<!\d)20[2-9]\d ?[/-] ?(?:20)?[2-9]\d(?!\d)/,
  // Ages: `6+`, `6-12 ГОД`, `3М+`, `от 2 до 6 г.`, `над 12 г.`
  /\d+ ?(?:м(?:ес[а-я]*)?\.? ?)?(?:-|до) ?\d+ ?(?:год[а-я]*|г|мес[а-я]*)(?![а-я])|над \d+ ?(?:г|м|кг)[а-я]*|\d+\+? ?(?:год|мес)[а-я]*|(?<= )\d{1,2}(?:м|г\.?)?\+(?=[ /),]|$)(?! ?\d+(?![\d.,]* ?[мmг]))(?<![xх] ?\d+\+)/g,
];

const RESPELLINGS = [
  // `ОТРИВИН + спрей` is Otrivin Plus. At the end of a name a plus is only a mark.
  [/^([^a-zа-я]*[a-zа-я]+) ?\+(?! ?(?:вит|vit|[сcц](?![а-я])|$))/, '$1 плюс '],
  // An Х after the brand that counts nothing is the H of Lorista H.
  [/^([^a-zа-я]*[а-я]+)[ -]х (?=тб|таб|\d+ ?(?:мг|\/\d))/, '$1 h '],
  [/(?<![а-я])р[-/](?:в?о)?р(?![а-я])/g, 'разтвор'],
  // One wholesaler marks Химакс with its first letter: `СПИРТ 70% 1Л Х`.
  [/(?<=\d ?(?:мл|л|кг|гр?)[ ./)]+)х(?![а-я.]| бр)(?=\D*$)/, 'химакс'],
  // Apart from the form, a Ф is Forte.
  [
    /(?<![а-я])(?:ф\.(?:т|тбл?|табл?)(?![а-я])|(?<=[а-я]{3} )т\.|(?<!\d)т\.(?= ?[\dxх*]))/,
    'табл ',
  ],
  [/(?<=[а-я]{3} )к\.(?= ?[\dxх*]|$)/, 'кап '],
  // Elsewhere CR is controlled release.
  [/ cr\.?(?= ?[\d.,]+ ?(?:%|gr?(?![a-z])))/, ' cream '],
  [/1 ?: ?1000|1 ?‰/, '0.1%'],
  [/(?<![а-я])в(?= ?(?:1|6|12)(?![\d.,]))(?<!\d ?в)/g, 'b'],
  [/(?<=\d ?)(?:милиграма?|м\.г\.?)(?![а-я])/g, 'мг'],
  [/(?<=\d ?)(?:милилит[ъра]+|мил|cc|сс)(?![a-zа-я])/g, 'мл'],
  [/(?<=\d\d ?)(?:дз|доз|dos|d)(?![a-zа-я])/g, 'д'],
  [/(?<=мг ?\/ ?)мг/g, 'мл'],
  [/(?<=\d ?)литра/g, 'л'],
  [/(?<=експекторанс )[кn] ?(?=5)/, '№'],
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

// `100МЛГАЛЕН`, but not the units `МГР` and `МЛН`.
const WORD_AFTER_UNIT =
  /(?<=\d ?(?:мк?г|мл|кг))(?!р(?![а-я])|н(?![а-я])|рд|рам)(?=[а-я])|(?<=\dгр?)(?!р|од|ад|ан|ел|ам)(?=[а-я]{2})/gi;

/** Typists write О for 0 and З for 3, and leave spaces out, as in `АНАЛГИНтабл`. */
const mendTyping = name =>
  name
    .replace(/(?<=[А-Я]{4})(?=[а-я]{2})/g, ' ')
    .replace(WORD_AFTER_UNIT, ' ')
    .replace(/(?<=[ .xх])З(?=[ОO\d]+ ?(?:м[гл]|бр|$))/gi, '3')
    .replace(/(?<=\d)[ОO]+(?=м[гл]|гр|бр|[^a-zа-я]|$)/gi, letters =>
      '0'.repeat(letters.length),
    );

/** A shop's text in lower case and common spellings, without its codes, dates and ages. */
export const tidyListing = name => {
  const folded = foldText(
    unmixScripts(
      mendTyping(name.normalize())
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

const NO_UNIT_NEXT = String.raw`(?![\d.,]*\d)(?! ?(?:мг|mg|мкг|mcg|мл|ml|л|гр?|g|д|доз[аи]?|%)(?![a-zа-я]))`;
const PIECES = String.raw`(?:(?:филм|обв|тв|мек|ефер|еф|дъвч|ваг|стом|уст|лечеб|предв|напълн)[а-я]*[. -]+)*(?:таблетк[аи]|табл?|тбл?|капсул[аи]|капс|кпс|сашет[аи]|саше?|пак|пакетчета|прахчета|паст|пастили|др|дражета|амп|ампул[аи]|суп|супозитории|свещи|свещички|песари|овули|пластир[аи]|писалк[аи]|флакона|спринцовки|tablets|tab[ls]?|tbl|fct|capsules|caps|cps|sach|sachets|amp|supp?)(?![a-zа-я])`;

const COUNT = new RegExp(
  String.raw`(?:(?<![a-zа-я])|(?<=мг|мл|mg|ml|тб|тбл|табл|капс))[xх×*][ .,:-]*(\d+)${NO_UNIT_NEXT}(?: ?бр(?:оя)?)?`,
  'g',
);
const COUNT_IN_PIECES = /(?<!\d[.,]?)(\d+) ?(?:броя|брой|бр|pcs)(?![a-zа-я])/g;

// Tried in turn on a text with no plain count. Each must be the text's last bare number.
const RARER_COUNTS = [
  // `табл. N20`, but the N of `ХЕКСОРАЛЕТЕН N 16` and the № of `ЕКСПЕКТОРАНС №5` are in the name.
  /(?<=\S [^ ].*)(?<![a-zа-я])(?:№|n[or]?|оп)\.? ?(\d+)(?=\D*$)(?! ?(?:мг|mg|мл|ml|гр?|g)(?![a-zа-я]))/,
  // `20's`, `20б.`, `20т.`, `20 x`
  /(?<!\d[.,]?)(\d+)(?: ?(?:['’`]s|б\.?|[xх])|s|[ткп]\.?)(?=$| \D*$)/,
  // `20МГ 20` does not say its strength twice.
  /(?<=(?<![\d.,])(\d+) ?(?:мг|mg)\D*[ (])\1(?=\)?$)/,
  // `20 таблетки`, but not the strength in `АЦЦ 200 САШЕ 20`.
  new RegExp(
    String.raw`(?<!\d[.,]?|\/)(1?\d?\d) ?(?=${PIECES})(?!\D*\1 ?(?:мг|mg))(?!.*[ (]\d+\)?(?: [а-я]{4}|$))`,
  ),
];

// `500МГ 3 Х 10`, `Х 2х10`, `2 бл. х 10`. With nothing before it, the 5 of `5 Х 30` may be a strength.
const BLISTERS = new RegExp(
  String.raw`(?:(?<=\d.*)(?<![\d/+] ?[/+] ?|[\d/+]|\d[.,]|[a-zа-я] ?[/+] )|(?<=(?<![a-zа-я])[xх*] ?)|(?<![\d/]|\d[.,])(?=\d+ ?бл|\d[xх]\d+ ?${PIECES}|[13] ?[xх] ?21(?!\d)))([1-9]|1[0-4])(?: ?бл[а-я]*\.?)? ?(?:[xх×*]|по) ?(\d+)${NO_UNIT_NEXT}`,
);
const COUNT_BEFORE_VOLUME =
  /(?<=(?:мл|ml|амп|ампули|фл|саше|пенфил|писалки|патрони)\.? )(\d+) ?[xх] ?(?=[\d.,]+ ?(?:мл|ml))/;
// `ГЕЛ 2 Х 100Г`
const FEW_TUBES =
  /(?<=[a-zа-я%]\.? )([23]) ?[xх] ?(?=\d\d+ ?(?:мл|ml|гр?|g)(?![a-zа-я]))/;

// `Х12+4`, `12табл. + 4капс.`, `ТАБЛ/КАПС12/4`
const TWO_COUNTS = new RegExp(
  String.raw`(?<!\d[.,]?|\/)(\d+)(?: ?(?:${PIECES}\.?|бр\.?)? ?\+ ?(?:${PIECES}[. ]*[xх]? ?)?|(?<=табл?\.? ?[xх] ?\d+) капс\.? ?[xх] ?|(?<=табл?\.?\/капс\.? ?\d+)\/)(\d+)(?![\d.,]* ?(?:[мmг%/+]|игл))`,
);

/**
 * The numbers of pieces that a tidy text states, and the text without them. `isSum` marks
 * `12+4`, which is a gift or a day-and-night pack. `isMultiplied` marks `2х14`.
 */
export const readCounts = text => {
  const counts = [];
  const takeCount = (_, count) => {
    counts.push(Number(count));
    return ' x ';
  };
  const summed = text.replace(
    TWO_COUNTS,
    (_, first, second) => ` x ${Number(first) + Number(second)} `,
  );
  const multiplied = summed.replace(
    BLISTERS,
    (_, blisters, each) => ` x ${blisters * each} `,
  );
  const plain = multiplied
    .replace(COUNT_BEFORE_VOLUME, '$1 бр ')
    .replace(FEW_TUBES, '$1 бр ')
    .replace(/(?<=мл\.? )\//g, ' ')
    .replace(COUNT, takeCount)
    .replace(COUNT_IN_PIECES, takeCount);
  const rest = RARER_COUNTS.reduce(
    (left, count) =>
      counts.length > 0 ? left : left.replace(count, takeCount),
    plain,
  );
  return {
    counts: [...new Set(counts)],
    rest,
    isSum: summed !== text,
    isMultiplied: multiplied !== summed,
  };
};

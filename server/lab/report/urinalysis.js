import { foldText } from '@neven/domain/text/fold';

/** A test for a name that is wholly one of `names`, give or take a code or a translation after it. */
const isOneOf = names => {
  const choices = names
    .trim()
    .split(/\s+/)
    .join('|')
    .replaceAll('*', '\\p{L}*')
    .replaceAll('_', '\\.? ?');
  const pattern = new RegExp(
    String.raw`^(?:${choices})\.?(?: ?\([\p{L} ]+\)| ?/ ?\p{L}+)?[ :=-]*$`,
    'u',
  );
  return text => pattern.test(foldText(text));
};

export const namesSediment = isOneOf('седимент sediment');

export const namesUrineOnlyTest = isOneOf(`
  (спец*|отн*)_(тегло|плътност) уробилиноген нитрити цвят прозрачност мътност седимент слуз
  (плоски_|кръгли_|преходни_|бъбречни_)?епит*(_кл*)? (хиалинни_|гранулирани_)?цилиндри кристали соли бактерии
  specific_gravity urobilinogen nitrites? colou?r clarity turbidity sediment mucus
  (squamous_)?epithelial_cells (hyaline_|granular_)?casts crystals bacteria
`);

/** Blood has these too, but only a strip dipped in urine gives them as a sign or a `negative`. */
export const namesStripTest = isOneOf(`
  белтък протеин албумин глюкоза захар билирубин кетони кетотела кетонни_тела ацетон кръв хемоглобин
  protein glucose bilirubin ketones? blood h[ae]+moglobin
`);

export const namesSedimentCells = isOneOf(
  'левк(оцити)? еритр(оцити)? leu[ck]ocytes erythrocytes wbc rbc (white|red)_(blood_)?cells',
);

export const namesUrinalysisTest = text =>
  [namesUrineOnlyTest, namesStripTest, namesSedimentCells].some(test =>
    test(text),
  );

const opensWith = pattern => text => pattern.test(foldText(text));

export const isStripResult = opensWith(
  /^(\(?(\++|\+\/-|\d\+)\)?( |$)|\(-\)|(отр|пол|neg|pos)(?!\p{L})|отрицател|положител|негатив|позитив|следи|negativ|positiv|trace)/u,
);

/** These words also grade risks and ranges, so they make a result only beside a name. */
export const isAmount = opensWith(
  /^(единичн|масов|много(?!.*(висок|нис))|множество|малко|оскъдн|умерен[ои]( кол|$)|изобил|обилн|редки|рядко|покрива|цялото поле|липсва|отсъства|няма|не с[еа] |(few|many|rare|occasional|numerous|scanty|none|nil|absent|not (seen|found|detected))\b|moderate$)/u,
);

const COUNT = String.raw`(?:до |над |[<>] ?)?\d{1,3}(?: ?- ?\d{1,3}){0,2}`;

/** `2-3 в зр. поле`, `до 5 левкоцита на поле` and `0-2/HPF`. */
export const isFieldCount = opensWith(
  new RegExp(
    String.raw`^${COUNT}(?: \p{L}+\.?)?(?: (?:в|на|per) | ?/ ?)(?:зр|пол|препарат|[hl]pf|field)`,
    'u',
  ),
);

/** `2-3` and `8-10 свежи`, which outside a urine test may be a range. */
export const isBareCount = opensWith(
  /^\d{1,3}( ?- ?\d{1,3}){1,2}( [а-я]{2,}[.,]*( |$)|$)/u,
);

export const isFinding = text =>
  [isStripResult, isAmount, isFieldCount].some(test => test(text));

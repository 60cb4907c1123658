import { foldText } from '@neven/domain/text/fold';

/** A test for text with a word that starts as one of `stems`. A final `$` in a stem ends the word. */
export const hasWord = stems => {
  const choices = stems
    .trim()
    .split(/\s+/)
    .map(stem => stem.replace(/\$$/, '(?!\\p{L})').replaceAll('_', '\\s*'));
  const pattern = new RegExp(`(?<!\\p{L})(?:${choices.join('|')})`, 'u');
  return text => pattern.test(foldText(text));
};

export const isWordResult = hasWord(`
  отрицател положител отр$ пол$ негатив позитив нереактив реактив(ен|на|но)(?!.*(прот|белт))
  следи липсва няма$ нормал норма$ неувелич увелич единичн масово бист(ър|ра) мът(ен|на) жълт сламен
  не_се$ б\\._о$ без_особен граничен хемолиз липеми недостатъчен предстои очаква в_процес
  neg$ negativ pos$ positiv non-?reactive reactive(?!.*prot) trace norm$ normal$ absent present$
  detected clear$ cloudy yellow few$ pending awaited to_follow in_progress h[ae]+moly[sz]ed borderline equivocal
`);

export const isVerdict = text =>
  /^(normal|ok|нормал\S*|в норма(та)?|(with)?in range)$/i.test(text);

export const namesOtherFluid = hasWord(`
  урин седимент(?!аци) диурез ликвор фецес фекал изпражн слюнк еякулат сперм пунктат
  urin sediment$ csf$ stool f[ae]+ces f[ae]+cal saliva semen
`);

export const namesBlood = hasWord('серум плазм кръв serum plasma blood edta');

const ADDITIVE = String.raw`(?:[kк][23]\W?)?(?:edta|едта)|(?:na-?)?(?:цитрат|citrate)|(?:li-?)?(?:хепарин|heparin)|naf|24\s?[чh]\.?`;
const MATERIAL = String.raw`\(?(?:(?:пълна|вен(?:озна|\.)|капилярна|цитратна|сутрешна|whole|venous|citrated|${ADDITIVE})[\s-]*)?(?:серум|плазма|кръв|урина|ликвор|фецес|слюнка|serum|plasma|blood|urine)(?:,?\s*(?:с |\()?(?:${ADDITIVE}))?\)?`;
const ONLY_MATERIAL = new RegExp(`^${MATERIAL}$`);
const CAPTION = new RegExp(
  `^(${MATERIAL}( \\S+)? ?[,;·•/]|\\(?(метод|материал|апарат|анализатор|method|specimen|analy[sz]er)(?!\\p{L}))`,
  'u',
);

export const isMaterial = text => ONLY_MATERIAL.test(foldText(text));

/** A line under a test's name that gives its material or method. */
export const isCaption = text => CAPTION.test(foldText(text));

export const namesPatient = hasWord(
  'пациент име$ имена презиме фамилия patient name$ surname',
);

/** Labels of a letterhead, a signature or a footer. What follows them is never a result. */
export const isPaperwork = hasWord(`
  пациент име$ имена презиме фамилия егн лнч уин$ рзи$ лекар д-р доктор лаборант възраст години
  пол: роден раждан адрес ул$ бул$ гр\\. тел$ телефон факс страниц стр$ дата номер № баркод заявк
  направлен подпис валидир отпечат извършил изготвил назначил визита ид$ цена сума лв$
  проверил одобрил утвърдил оператор approved verified operator technician
  patient name$ surname egn$ id$ doctor dr$ physician age$ sex$ gender born birth dob$ address
  phone tel$ fax$ page$ date$ no\\. barcode order signed validated printed accession mr$ mrs$ ms$
`);

export const DATE = new RegExp(
  String.raw`(?<!\d[.,]?)(?:(\d{1,2})\s?[./-]\s?(\d{1,2})\s?[./-]\s?((?:19|20)\d\d)|(\d\d)[.,](\d\d)[.,](20\d\d)` +
    String.raw`|(\d\d)[./](\d\d)[./](\d\d)|((?:19|20)\d\d)[./-](\d\d)[./-](\d\d))(?!\d(?!\d?:\d\d)|[.,]\d)`,
);

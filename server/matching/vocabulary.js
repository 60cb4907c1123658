import { soundOf } from '@neven/domain/text/sound';

/** Words that tell no two products apart. */
export const FILLER_WORD =
  /^(за|с|със|и|в|се|от|при|for|with|and|of|the|x|х|бр|оп|опак.*|кутия|нов[аои]?|film|coated|предв|предварително|напълн.*|филм|филмир.*|обв.*|меки|мек|твърди|перор.*|орал.*|туба|блистер|доз|otc|отс|стом|стомашно|уст|уста|устата|устна|устойч.*|лигавица|кожа|дерм|дермален|промо|отпад.*|формула|лечеб.*|безцветен|обезбол.*|тривал.*|рект|ректал.*|бутилка|пер|освоб.*|тв|твърда|вкус|flavou?r)$/;

// Each line is one meaning, in the spellings of shops and of both registers.
const VARIANTS =
  `kids kid children child деца детски детска детско pediatric дет кидс кид
  junior юноши джуниър джуниор юниор
  baby бебе бебета бейби кърмачета
  adults adult възрастни възр
  orange портокал ориндж
  strawberry ягода
  lemon лимон
  honey мед
  mint peppermint мента минт ментови
  menthol ментол
  cherry череша
  raspberry малина
  blackcurrant касис
  eucalyptus евкалипт
  berries berry плодове плод
  sugar захар
  free без
  night нощ найт
  day ден дей
  cold колд простуда настинка
  hot хот
  vitamin витамин вит
  c ц
  forte форте форт
  max макс
  plus плюс
  duo дуо
  extra екстра
  express експрес
  rapid рапид
  ultra ултра
  complex комплекс
  intensive интензив
  liquid ликвид ликуид
  cough кашлица
  spiritus спирт
  aethylicus етилов
  oleum масло
  h часа`
    .split('\n')
    .map(line => line.trim().split(' '));

const meaningByWord = new Map(
  VARIANTS.flatMap(words => words.map(word => [word, soundOf(words[0])])),
);

/** The meaning of a word that marks a variant, such as `деца` or `kids`. */
export const variantOf = word => meaningByWord.get(word);

/** English names come in several spellings: Еликвис and Еликуис, Ексфордж and Ексфорж. */
export const looseSoundOf = word =>
  soundOf(word)
    .replaceAll('dJ', 'J')
    .replaceAll('neur', 'nevr')
    .replace(/ku(?=[aei])/g, 'kv');

/** Equal for words that shops and registers use for one thing. */
export const meaningOf = word =>
  variantOf(word) ?? looseSoundOf(word.replace(/(?<=.{3}о[лр])ови?$/, ''));

/** Meanings that always make another product, whether or not the registers have it. */
export const VARIANT_MEANINGS = new Set(meaningByWord.values());

// The registers' Cyrillic names spell H as Н, which sounds as `n`.
const ADDED_INGREDIENT =
  /^(plus|duo|trio|ko|[hn][ld]?|hkt|hCt|am|komp|kombi|kompleks|konti|miks)$/;

/** A shop may shorten a name, but never writes Lorista for Lorista H, or Aspirin for Aspirin Ultra. */
export const isNeverOmitted = ({ meaning }, { rxRequired }) =>
  /^(ultra|ekstra)$/.test(meaning) ||
  (rxRequired && ADDED_INGREDIENT.test(meaning));

const AUDIENCES = new Map([
  [meaningOf('adults'), 'adults'],
  ...['kids', 'junior', 'baby'].map(word => [meaningOf(word), 'children']),
]);

export const audienceOf = word => AUDIENCES.get(word.meaning);

/** Abbreviations, and everyday names of what pharmacies once mixed themselves. */
export const PHRASES = [
  ['сф|соф', 'софарма'],
  ['гф', 'гален фарма'],
  ['тф', 'тева'],
  ['щада', 'стада'],
  ['danhson', 'дансон'],
  ['(тетра )?четиривал[а-я]*', 'тетра'],
  ['инс', 'инсулин'],
  // Latin marks, typed with the Cyrillic letters that look like them.
  ['хr|хр|xp', 'xr'],
  ['[cс][hн]', 'ch'],
  ['нст|хст|хцт', 'hct'],
  ['брий?зх(ейлър|алер)', 'breezhaler'],
  ['ий?зих(ейлър|алер)', 'easyhaler'],
  ['турб[уо]х(ейлър|алер)', 'турбухалер'],
  ['ш н', 'шампоан'],
  ['б м', 'балсам'],
  ['чф', 'чайкафарма'],
  ['вкус на', ''],
  ['олинт( хидра)? (на|ha)( хидра)?', 'олинт хидра'],
  ['кислородна вода', 'водороден пероксид'],
  [
    'йод(ова|на)? тинктура|тинктура йоди?|етанолов разтвор на йод|iodi spirituosa',
    'йод',
  ],
  ['горски плод(ове)?|berry fruit|mixed berries', 'плодове'],
  ['(гореща|топла) напитка|hot drink|хот дринк', 'хотдринк'],
].map(([phrase, words]) => [new RegExp(`(?<!\\S)(?:${phrase})(?!\\S)`), words]);

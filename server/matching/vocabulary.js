import { soundOf } from '@neven/domain/text/sound';

const FILLERS = [
  'за|с|със|и|в|във|се|от|на|при|против|срещу|for|with|and|of|the|in|x|х',
  // Packaging.
  'blisters?|bottle|бр|броя|бройки|оп|опак.*|кут|кутия|туба|бл|блистер[аи]?|бутилка|буркан|стъкл.*|пластм.*|pvc|помпа|дозатор|диспенсер|дозиращ[а]?|дозиран|доз|апликатор|капкомер|капачка|мерителна|чашка|лъжичка|предв|предварително|нап|напълн.*|еднокр.*|кашон|разтворител|pre|filled|prefilled',
  // What most forms are.
  'fc|film|coated|hard|soft|gastro|resistant|release|oral|os|obd|gr|ns|cutaneous|medicated|compressed|фил|филм|филмир.*|обв.*|меки|мек|мека|течни|тв|твърд[аи]?|желатинови|прес|пресов.*|пер|перор.*|орал.*|стом|стомаш|стомашно(уст.*)?|гастрорез.*|ентеросолв.*|уст|уста|устата|устна|устойч.*|лигавица|кожа|кож(ен|н[аи])|дентален|венци|дерм|дермал|дермал(ен|н[аио])|рект|ректал.*|осв|освоб.*|приложение|употреба|впр|впръс.*|външн[оа]',
  // Praise.
  'нов[аои]?|new|формула|леч|лечеб.*|медицински|безцветен|обезбол.*|болкоуспок.*|противо(възп|гъб|алерг|вирус|кашл).*|антисептич.*|отхрачващ.*|слабителн.*|хомеопат.*|тривал.*|действие|action|екшън|вкус|аромат|flavou?r',
  // Where it was made.
  'бг|bg|българия|германия|полша|унгария|чехия|словения|словакия|франция|италия|испания|австрия|швейцария|гърция|румъния|турция|англия|белгия|македония|сърбия|индия|кипър',
  // Marks of supply and of trade.
  'otc|отс|rx|блп|лп|нзок|зк|кзп|лекарство|промо|промоция|promo|акция|оферта|намаление|отпад.*|спрян|внос|каса|брошура|витрина|хладилник|липсва|фьоникс|phoenix|стинг|фармнет|трейдинг|оод|еоод|еад|ltd|gmbh',
];

/** Words that tell no two products apart. */
export const FILLER_WORD = new RegExp(`^(${FILLERS.join('|')})$`);

/** A substance's salt, in Bulgarian or in pharmacists' Latin. */
export const SALT =
  /^((хидрохлор|hydrochlor)[a-zа-я]*|hcl|хидрохл|сулф|сулфат|натрий|na|малеат|тартрат|бе[зс]илат|фумарат)$/;

/** Words of the supplements, devices and cosmetics that share a brand with a medicine. */
export const NOT_MEDICINE =
  /^(добавка|хд|изделие|козмет.*|кеъ?р|care|херба[л]?|herbal?|натурал?|natural?|фито|ветеринар.*)$/;

// Each line is one meaning, in the spellings of shops and of both registers.
const VARIANTS =
  `kids kid children child деца детски детска детско pediatric педиатрик педиатричен дет дец кидс кид
  junior юноши джуниър джуниор юниор
  baby бебе бебета бейби кърмачета
  adults adult възрастни възр
  orange портокал ориндж
  strawberry ягода
  lemon лимон
  honey мед
  mint peppermint menta мента минт ментови
  menthol ментол
  cherry череша вишна
  raspberry малина
  blackcurrant касис
  eucalyptus евкалипт
  sage салвия
  ivy бръшлян hedera hederae
  classic класик класически оригинал оригинален ориджинал original обикновен обикновени
  berries berry плодове плод горски
  sugar захар
  free без
  night нощ найт
  day ден дей
  cold колд простуда настинка
  hot хот
  double двойно дабъл
  vitamin витамин вит
  c ц
  forte форте форт
  max макс мах
  plus плюс
  duo дуо
  extra екстра
  express експрес
  rapid рапид
  ultra ултра
  complex комплекс компл
  intensive интензив intense интенз интенс
  liquid ликвид ликуид
  cough кашлица
  spiritus спирт spir
  aethylicus етилов vini
  oleum масло ol
  h часа`
    .split('\n')
    .map(line => line.trim().split(' '));

const meaningByWord = new Map(
  VARIANTS.flatMap(words => words.map(word => [word, soundOf(words[0])])),
);

export const VARIANT_WORDS = [...meaningByWord.keys()];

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
  variantOf(word) ?? looseSoundOf(word.replace(/(?<=.{3}о[лр])ов[аи]?$/, ''));

/** Meanings that always make another product, whether or not the registers have it. */
export const VARIANT_MEANINGS = new Set(meaningByWord.values());

// The registers' Cyrillic names spell H as Н, which sounds as `n`.
const ADDED_INGREDIENT =
  /^(plus|duo|trio|ko|[hn][ld]?|hkt|hCt|am|komp|kombi|kompleks|konti|miks)$/;

/** A shop may shorten a name, but never writes Lorista for Lorista H, or Aspirin for Aspirin Ultra. */
export const isNeverOmitted = ({ meaning }, { rxRequired }) =>
  /^(ultra|ekstra)$/.test(meaning) ||
  (rxRequired && ADDED_INGREDIENT.test(meaning));

// Menthol is left out, as it is also an ingredient that makes another product.
const FLAVOURS = new Set(
  'orange strawberry lemon honey mint cherry raspberry blackcurrant berries'
    .split(' ')
    .map(meaningOf),
);

const SUGAR_FREE = ['sugar', 'free'].map(meaningOf);

export const isSugarFree = word => SUGAR_FREE.includes(word.meaning);

export const isFlavour = word => FLAVOURS.has(word.meaning);

const PLAIN_KINDS = ['emulgel', 'liquid', 'classic'].map(meaningOf);

const STRONGER_KINDS = ['forte', 'max', 'double', 'intensive'].map(meaningOf);

export const marksStrongerKind = word => STRONGER_KINDS.includes(word.meaning);

export const isOftenOmitted = word =>
  isFlavour(word) || PLAIN_KINDS.includes(word.meaning);

const INHALERS = 'turbuhaler diskus easyhaler nexthaler forspiro'
  .split(' ')
  .map(meaningOf);

export const isInhaler = word => INHALERS.includes(word.meaning);

const AUDIENCES = new Map([
  [meaningOf('adults'), 'adults'],
  ...['kids', 'junior', 'baby'].map(word => [meaningOf(word), 'children']),
]);

export const audienceOf = word => AUDIENCES.get(word.meaning);

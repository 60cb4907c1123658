import { soundOf } from '@neven/domain/text/sound';

const LIQUID =
  /solution|suspension|syrup|drop|liquid|emulsion|oil|tincture|wash/;

/**
 * How shops abbreviate forms: `[word, fits, tolerated]`. `fits` and `tolerated` are patterns
 * for a register's form; shops often call a capsule a tablet.
 */
export const FORM_WORDS = [
  [
    /^(тб|тбл|таб|табл|таблет.*|tabl?|tbl|tablets?|др|драж.*)$/,
    /tablet|lozenge|pastille/,
    /capsule|lyophilisate/,
  ],
  [/^(капс.*|кпс|caps.*)$/, /capsule/, /tablet/],
  [
    /^(еф|ефф|ефер.*|eff?|разтворим.*)$/,
    /effervescent|soluble/,
    /granule|powder/,
  ],
  [/^(смуч.*|паст|пастил.*|бонбони)$/, /lozenge|pastille/, /tablet|paste/],
  [/^(дъвч.*|дъвк.*)$/, /chew/, /tablet/],
  [/^(дисп.*|ородисп.*)$/, /dispersible/],
  [
    /^(саш.*|сах|пак|пакетчета|пр|прах.*|пулв.*|плв|гран.*)$/,
    /powder|granule|sachet/,
    /oral|syrup|tea/,
  ],
  [/^(сир|сироп|syrup)$/, /syrup|oral.*(solution|suspension)|liquid oral/],
  [/^(сусп.*|susp)$/, /suspension/, LIQUID],
  [
    /^(сол|солуцио|разтвор|разт|разтв|рр|sol|течност)$/,
    /solution|liquid|drop/,
    LIQUID,
  ],
  [/^(капки|гут|гутае)$/, /drop/, /solution/],
  [/^(амп.*|инж.*|шпр.*|спринцовка|amp)$/, /injection|infusion/, /solution/],
  [/^(спр|спрей|spray|аер.*)$/, /spray|pressurised/],
  [/^(гел|gel)$/, /gel/],
  [/^(крем|cream)$/, /cream/],
  [/^(унг.*|маз|мехлем)$/, /ointment/, /cream/],
  [/^(паста)$/, /paste/],
  [/^(суп|супп|супоз.*|свещи.*)$/, /suppository/, /pessary|vaginal/],
  [/^(ваг|вагин.*|овул.*|глоб|глобули|песари)$/, /vaginal|pessary/],
  [/^(нос|наз|назал|назал[ен]+|назални)$/, /nasal/],
  [/^(очи|очн[аи]|очен|колир|офт.*)$/, /eye/],
  [/^(уши|ушни)$/, /ear/],
  [/^(гърло)$/, /oromucosal|lozenge/, /spray/],
  [/^(шамп.*)$/, /shampoo/],
  [/^(пласт.*)$/, /patch|plaster/],
  [/^(лак)$/, /lacquer/],
  [/^(пудра)$/, /powder/],
  [/^(чай)$/, /tea/],
  [/^(емулс.*)$/, /emulsion/, LIQUID],
].map(([word, fits, tolerated]) => ({ word, fits, tolerated }));

/** Words that tell no two products apart. */
export const FILLER_WORD =
  /^(за|с|със|и|на|в|от|при|for|with|and|of|the|x|х|бр|оп|опак.*|кутия|нов[аои]?|филм.*|обв.*|меки|мек|твърди|перор.*|орал.*|фл|флак.*|туба|блистер|доз|otc|отс|стом.*|уст.*|дерм|дермален|промо|отпада|вкус|flavou?r)$/;

// Each line is one meaning, in the spellings of shops and of both registers.
const VARIANTS = `kids kid children child деца детски детска дет кидс
  junior юноши джуниър джуниор юниор
  baby бебе бебета бейби
  adults adult възрастни възр
  orange портокал ориндж
  strawberry ягода
  lemon лимон
  honey мед
  mint peppermint мента минт
  menthol ментол
  cherry череша
  raspberry малина
  blackcurrant касис
  eucalyptus евкалипт
  berries плодове
  sugar захар
  free без
  night нощ найт
  day ден дей
  cold колд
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
  spiritus спирт
  aethylicus етилов
  oleum масло
  h часа`
  .split('\n')
  .map(line => line.trim().split(' '));

const meaningByWord = new Map(
  VARIANTS.flatMap(words => words.map(word => [word, soundOf(words[0])])),
);

/** Equal for words that shops and registers use for one thing. */
export const meaningOf = word => meaningByWord.get(word) ?? soundOf(word);

/** Meanings that always make another product, whether or not the registers have it. */
export const VARIANT_MEANINGS = new Set(meaningByWord.values());

export const COMPANY_ABBREVIATIONS = new Map([
  ['сф', ['софарма']],
  ['соф', ['софарма']],
  ['гф', ['гален', 'фарма']],
  ['чф', ['чайкафарма']],
]);

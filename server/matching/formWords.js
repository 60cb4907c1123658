const LIQUID =
  /solution|suspension|syrup|drop|liquid|emulsion|oil|tincture|wash/;

/**
 * How shops abbreviate forms: `[word, fits, tolerated, units]`. `fits` and `tolerated` are patterns
 * for a register's form; shops often call a capsule a tablet. `units` is one for the pack's unit.
 */
export const FORM_WORDS = [
  [
    /^(тб|тбл|таб|табл|тавл|таблет.*|tabl?|tabs|tbl?|tablets?|филмтабл.*|др|драж.*|drag)$/,
    /tablet|lozenge|pastille/,
    /capsule|lyophilisate/,
  ],
  [/^(капс|капсул.*|кпс|caps|capsules?)$/, /capsule/, /tablet/],
  [
    /^(еф|ефф|ефер|еферв.*|ефв|eff?|разтворим.*)$/,
    /effervescent|soluble/,
    /granule|powder/,
  ],
  [/^(смуч.*|паст|пастил.*|бонбони)$/, /lozenge|pastille/, /tablet|paste/],
  [/^(дъвч.*|дъвк.*)$/, /chew/, /tablet/],
  [/^(дисп.*|ородисп.*|одт|odt)$/, /dispersible|lyophilisate/],
  [/^(ретард|retard|удълж.*)$/, /prolonged|modified/],
  [/^(фл|флак|флакони?)$/, /^(?!.*(tablet|capsule))/, /tablet|capsule/],
  [
    /^(саш.*|сах|стик|пак|пакетчета|пр|прах|прахове|прахчета|пулв.*|плв|гран|гранул.*|sachets?)$/,
    /powder|granule|sachet/,
    /oral|syrup|tea|pillule/,
  ],
  // A potency such as `9 CH` marks homeopathic pillules.
  [/^(пилули|pillules|ch)$/, /pillule/],
  [/^(сир|сироп|syrup)$/, /syrup|oral.*(solution|suspension)|liquid oral/],
  [/^(сусп.*|susp)$/, /suspension/, LIQUID],
  [
    /^(сол|солуцио|разтвор|разт|разтв|рр|sol|течност|solution?)$/,
    /solution|liquid|drop|wash/,
    LIQUID,
  ],
  [/^(капки|drops|гут|гутае)$/, /drop/, /solution/],
  [
    /^(амп|ампул.*|инж|инжекц.*|инф|инфуз.*|шпр|шприц|спринц.*|банка|pfs|amp|inj)$/,
    /injection|infusion/,
    /solution|nebuli/,
  ],
  [
    /^(писалк[аи]|пис|солостар|solostar|флекстъч|flextouch|к[ув]икпен|kwikpen)$/,
    /injection/,
    undefined,
    /pen|dose/,
  ],
  [/^(патрони?|пълнители?)$/, /injection/, undefined, /cartridge|piece|ml/],
  [/^(инх|инхал|инхалац.*|inh)$/, /inhal|nebuli/],
  [/^кап$/, /drop|capsule/],
  [/^(пяна)$/, /foam/],
  [/^(спр|спрей|шпрей|spray|аер|аерозол)$/, /spray|pressurised/],
  [/^(гел|gel)$/, /gel/],
  [/^(крем|cream)$/, /cream/],
  [/^(унг.*|маз|мехлем|ung|ointment)$/, /ointment/, /cream/],
  [/^(паста)$/, /paste/],
  [/^(суп|супп|супоз.*|свещи.*|supp)$/, /suppository/, /pessary|vaginal/],
  [/^(ваг|вагин.*|овул.*|глоб|глобули|песари)$/, /vaginal|pessary/],
  [/^(нос|наз|назал|назал[ен]+|назални)$/, /nasal/],
  [/^(очи|очн[аи]|очен|колир|офт|офталм.*)$/, /eye/],
  [/^(уши|ушни)$/, /\bear/],
  [/^(гърло)$/, /oromucosal|lozenge/, /spray/],
  [/^(шамп.*)$/, /shampoo/],
  [/^(пласт.*)$/, /patch|plaster/],
  [/^(лак)$/, /lacquer/],
  [/^(пудра)$/, /powder/],
  [/^(чай)$/, /tea/],
  [/^(емулс.*)$/, /emulsion/, LIQUID],
].map(([word, fits, tolerated, units]) => ({ word, fits, tolerated, units }));

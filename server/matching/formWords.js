const LIQUID =
  /solution|suspension|syrup|drop|liquid|emulsion|oil|tincture|wash/;

/**
 * How shops abbreviate forms: `[word, fits, tolerated, units]`. `fits` and `tolerated` are patterns
 * for a register's form; shops often call a capsule a tablet. `units` is one for the pack's unit.
 */
export const FORM_WORDS = [
  [
    /^(тб|тбл|таб|табл|тавл|таблет.*|tabl?|tabs|tbl?|tablet[a-z]*|филмтаб.*|фтб|фтбл|фтабл?|др|драж.*|drag)$/,
    /tablet|lozenge|pastille/,
    /capsule|lyophilisate/,
  ],
  [
    /^(капс|капсул.*|софтгел|кпс|[ck]aps|cps|[ck]apsul[a-z]*)$/,
    /capsule/,
    /tablet/,
  ],
  [
    /^(еф|ефф|еф+ер|еф+ерв.*|ефв|eff?|efferv[a-z]*|разтворим.*|шумящ.*)$/,
    /effervescent|soluble/,
    /granule|powder/,
  ],
  [
    /^(смуч.*|паст|пастил.*|бонбони|lozenges?|pastilles?)$/,
    /lozenge|pastille/,
    /tablet|paste/,
  ],
  [/^(дъвч.*|дъвк.*|chewable)$/, /chew/, /tablet/],
  [
    /^(дисп|диспер.*|ородисп.*|лингвал.*|одт|odt|(oro)?dispersible)$/,
    /dispersible|lyophilisate/,
  ],
  [
    /^(ретард|рет|retard|уд|удълж?|удължен.*|изм|измен.*|prolonged|modified)$/,
    /prolonged|modified/,
  ],
  [
    /^(фл|флак|флакон[аи]?|vials?)$/,
    /^(?!.*(tablet|capsule))/,
    /tablet|capsule/,
  ],
  [
    /^(саш.*|сах|стик|пак|пакетчета|пр|прах|прахове|прахчета|пулв.*|плв|гран|гранул.*|sachets?|sashe[a-z]*|powder|pulv|granules)$/,
    /powder|granule|sachet/,
    /oral|syrup|tea|pillule/,
  ],
  // A potency such as `9 CH` marks homeopathic pillules.
  [/^(пилули|pillules|ch)$/, /pillule/],
  [
    /^(сир|сироп.*|s[iy]r|s[iy]r[ou]p)$/,
    /syrup|oral.*(solution|suspension)|liquid oral/,
  ],
  [/^(сус|сусп.*|susp[a-z]*)$/, /suspension/, LIQUID],
  [
    /^(сол|солуц.*|раз|разтвор|разт|разтв|рр|sol|течност|solution?)$/,
    /solution|liquid|drop|wash/,
    LIQUID,
  ],
  [/^(капки|kapki|drops|gtt|гут|гутае)$/, /drop/, /solution/],
  [
    /^(амп|ампул.*|инж|инжекц.*|инф|инфуз.*|шпр|шприц|спринц.*|банка|pfs|amp|ampoules?|inj|injection|infusion)$/,
    /injection|infusion/,
    /solution|nebuli/,
  ],
  [
    /^(писалк[аи]|пис|pens?|солостар|solostar|флекстъч|flextouch|к[ув]икпен|kwikpen)$/,
    /injection/,
    undefined,
    /pen|dose/,
  ],
  [
    /^(патрони?|пълнител[ия]?|картридж.*|cartridges?)$/,
    /injection/,
    undefined,
    /cartridge|piece|ml/,
  ],
  [
    /^(инх|инхал|инхала[цт].*|инхалир.*|небул.*|inh|inhalation)$/,
    /inhal|nebuli/,
  ],
  [/^(кап|cap)$/, /drop|capsule/],
  [/^((микро)?клизм[аи])$/, /rectal/],
  [/^(пяна)$/, /foam/],
  [/^(спр|спрей|шпрей|spr[ae]y|аер|аероз.*)$/, /spray|pressurised/],
  [/^(гел|липогел|gel)$/, /gel/],
  [/^(крем|кр|cream|[ck]rem)$/, /cream/],
  [/^(унг.*|маз|мехлем|ungv?|maz|ointment)$/, /ointment/, /cream/],
  [/^(паста)$/, /paste/],
  [
    /^(суп|супп|супоз.*|свещи.*|supp?|suppositor[a-z]*)$/,
    /suppository/,
    /pessary|vaginal/,
  ],
  [
    /^(ваг|вагин.*|овул.*|глоб|глобули|песар.*|vag|vaginal)$/,
    /vaginal|pessary/,
  ],
  [/^(нос|наз|назал|назал[ен]+|назални|nasal)$/, /nasal/],
  [/^(очи|очн[аи]|очен|колир|офт|офталм.*|eye)$/, /eye/],
  [/^(уши|ушни|ear)$/, /\bear/],
  [/^(гърло)$/, /oromucosal|lozenge/, /spray/],
  [/^(шамп.*|shampoo)$/, /shampoo/],
  [/^(плас|пласт|пластир.*|plasters?|patch(es)?)$/, /patch|plaster/],
  [/^(лак)$/, /lacquer/],
  [/^(пудра)$/, /powder/],
  [/^(чай)$/, /tea/],
  [/^(емулс.*)$/, /emulsion/, LIQUID],
].map(([word, fits, tolerated, units]) => ({ word, fits, tolerated, units }));

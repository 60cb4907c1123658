const LIQUID =
  /solution|suspension|syrup|drop|liquid|emulsion|oil|tincture|wash/;

/** The spellings that a mistyped form is put right to. */
export const COMMON_FORM_WORDS =
  'таблетки капсули дражета сашета ампули пастили супозитории суспензия разтвор шампоан унгвент ефервесцентни филмирани'.split(
    ' ',
  );

/**
 * How shops abbreviate forms: `[word, fits, tolerated, units]`. `fits` and `tolerated` are patterns
 * for a register's form; shops often call a capsule a tablet. `units` is one for the pack's unit.
 */
export const FORM_WORDS = [
  [
    /^(тб|тбл|таб|табл|тавл|таблет.*|tabl?|tabs|tbl?|tablet[a-z]*|филмтаб.*|фтб|фтбл|фтабл?|др|драж.*|drag[a-z]*|drg|fct|compr)$/,
    /tablet|lozenge|pastille/,
    /capsule|lyophilisate|pessary/,
  ],
  [
    /^(капс|капсул.*|софтгел|softgels?|кпс|[ck]aps|cps|[ck]apsul[a-z]*)$/,
    /capsule/,
    /tablet/,
  ],
  [
    /^(еф|ефф|еф+ер|еф+ерв.*|ефв|eff?|eff?er|eff?erv[a-z]*|solub[a-z]*|сол[иую]б[а-я]*|разтворим.*|шумящ.*)$/,
    /effervescent|soluble/,
    /granule|powder/,
  ],
  [
    /^(смуч.*|паст|пастил.*|бонбони|loz|lozenges?|past|pastill?[a-z]*)$/,
    /lozenge|pastille/,
    /tablet|paste/,
  ],
  [/^(дъвч.*|дъвк.*|chew|chewable)$/, /chew/, /tablet/],
  [
    /^(дисп|диспер.*|оро|ородисп.*|лингвал.*|одт|odt|(oro)?dispersible)$/,
    /dispersible|lyophilisate/,
  ],
  [
    /^(ретард|рет|ret|retard|уд|удълж?|удължен.*|изм|измен.*|prolonged|modified)$/,
    /prolonged|modified/,
  ],
  [
    /^(фл|флак|флакон[аи]?|vials?)$/,
    /^(?!.*(tablet|capsule))/,
    /tablet|capsule/,
  ],
  [
    /^(саш.*|сах|стик|пак|пакет(чета|и)|пр|прах|прахове|прахчета|пулв.*|плв|гр|гран|гранул.*|sach|sachets?|sashe[a-z]*|powder|plv|pulv|pulvis|gran|granul[a-z]*)$/,
    /powder|granule|sachet/,
    /oral|syrup|tea|pillule/,
  ],
  // A potency such as `9 CH` marks homeopathic pillules.
  [/^(пилули|pillules|ch)$/, /pillule/],
  [
    /^(сир|сироп.*|s[iy]r|s[iy]r[ou]p|s[iy]rupus)$/,
    /syrup|^(?!.*(powder|granule).*(solution|sachet)).*oral.*(solution|suspension)|liquid oral/,
  ],
  [/^(сус|сусп.*|susp[a-z]*)$/, /suspension/, LIQUID],
  [
    /^(сол|солуц.*|раз|разтвор|разт|разтв|рр|sol|течност|solutio|solution)$/,
    /^(?!.*spray).*(solution|liquid|drop|wash)/,
    LIQUID,
  ],
  [
    /^(капки|kap|kapki|drops|gtt|guttae|гут|гута?е)$/,
    /drop/,
    /^(?!.*(spray|powder|granule)).*solution|^oral (suspension|emulsion)/,
  ],
  [
    /^(амп|ампул.*|инж|инжекц.*|инф|инфуз.*|шпр|шприц|банка|amp|ampoules?|inj|injection|infusion)$/,
    /injection|infusion/,
    /solution|nebuli|implant/,
  ],
  [/^(спринц.*|pfs)$/, /injection|infusion/, /solution|implant/, /^(?!pen)/],
  [
    /^((моно)?дози)$/,
    /^(?!.*(injection|tablet))/,
    undefined,
    /piece|sachet|dose/,
  ],
  [
    /^(писалк[аи]|пис|pens?|солостар|solostar|флекстъч|flextouch|к(у|в|иу)и?кпен|kwikpen)$/,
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
    /^(инх|инхал|инхал[ае][цтр].*|инхалир.*|небул.*|inh|inhalation|inhaler)$/,
    /inhal|nebuli/,
  ],
  [/^(кап|cap)$/, /drop|capsule/],
  [/^((микро)?клизм[аи]|[ck]l[iy]sma|enema)$/, /rectal/],
  [/^(гаргара|изплакване|жабурене)$/, /wash|gargle|oromucosal.*solution/],
  [/^(пяна)$/, /foam/],
  [/^(спр|спрей|шпрей|spr|spr[ae]y|аер|аероз.*)$/, /spray|pressurised/],
  [/^(гел|липогел|gel)$/, /gel/],
  [/^(крем|кр|cream|[ck]rem[ae]?)$/, /cream/, /ointment/],
  [
    /^(унг|унг[ву].*|маз|мехлем|балсам|ung[a-z]*|maz|oint|ointment)$/,
    /ointment/,
    /cream|paste/,
  ],
  [/^(лосион)$/, /cutaneous.*(solution|emulsion|suspension)/],
  [/^(паста)$/, /paste/, /ointment/],
  [
    /^(суп|супп|супоз.*|свещи.*|supp?|suppositor[a-z]*)$/,
    /suppository/,
    /pessary|vaginal/,
  ],
  [
    /^(ваг|вагин.*|ов|овул.*|глоб|глобули|песар.*|vag|vaginal)$/,
    /vaginal|pessary/,
  ],
  [/^(нос|наз|назал|назал[ен]+|назални|nas|nasal)$/, /nasal/],
  [
    /^(очи|очн[аи]|очен|кол|колир|офт|офталм.*|eye|coll|collyr[a-z]*|o(ph|f)th?|o(ph|f)th?alm[a-z]*)$/,
    /eye/,
  ],
  [/^(уши|ушни|ear|auric[a-z]*|otic)$/, /\bear/],
  [/^(гърло)$/, /oromucosal|lozenge/, /spray/],
  [/^(шамп.*|shampoo)$/, /shampoo/],
  [/^(плас|пласт|пластир.*|лепенк[аи]|plasters?|patch(es)?)$/, /patch|plaster/],
  [/^(лак)$/, /lacquer/],
  [/^(пудра)$/, /powder/],
  [/^(чай)$/, /tea/],
  [/^(емулс.*)$/, /emulsion/, LIQUID],
].map(([word, fits, tolerated, units]) => ({ word, fits, tolerated, units }));

/** Beginnings of words that turn one test into another. A name with one left over is no marker's. */
export const MODIFIERS = `свобод директ индирект конюгир неконюгир йониз анти съотнош отнош индекс
  клирънс мин час след натовар постпранд фракц изоензим насищ сатур незрел атипич реактивни пръчк
  рецептор огтт профил free direct indirect conjug unconjug ioni anti ratio index clearance min
  hour after post load fraction isoenz satur immature atypic band receptor ogtt non igg igm iga ige`;

/** Words of tests and samples that we have no marker for. Knowing them keeps them from passing for slips. */
export const OTHER_TEST_WORDS = `
  урина урин асцит асцитна плеврален перитонеален перикарден синовиален ставна излив течност дрен
  дренаж диализат пот потен храчка секрет назален лаваж коса косъм мляко мозък пъпна амниотична
  семенна сок камък конкремент urine ascites ascitic pleural peritoneal pericardial synovial effusion
  fluid drain dialysate sweat sputum nasal lavage hair milk marrow cord amniotic seminal stone

  коригиран корекция corrected adjusted corr костен кост bone чревна intestinal плацентарна placental
  чернодробна liver кисела слюнчена salivary бионаличен биоактивен биодостъпен bioavailable мономерен
  monomeric макро macro peg пег преципитация recovery окислен оксидиран oxidized oxidised ox малки
  small dense ремнантен остатъчен remnant комплексиран complexed секреторен secretory подклас subclass
  специфичен алерген allergen интрацелуларен вътреклетъчен intracellular делта delta хипохромни
  hypochromic хиперхромни ретикулирани reticulated фрагментирани хелпери helper супресори цитотоксични
  агрегация aggregation екскреция excretion контрола control нормална normal хранене обяд вечеря закуска
  meal lunch dinner breakfast prandial кзп стимулация stimulated супресия suppression дексаметазон
  dexamethasone синактен synacthen trh mom мом риск risk предишен previous епоксид epoxide
  ген gene мутация mutation генотип genotype полиморфизъм rna рнк pcr core eag cd nk hla oclock нощна big биг
  юни juvenile естерифициран интраеритроцитен комплексен фагоцитоза дисморфни dysmorphic

  кортизон cortisone хомоцистин homocystine дигитоксин digitoxin креатин creatine естриол estriol
  естрон estrone андростерон androsterone андростендиол androstenediol прегненолон pregnenolone
  проинсулин proinsulin макропролактин macroprolactin микроалбумин microalbumin метхемоглобин
  methemoglobin оксихемоглобин oxyhemoglobin methb cohb hhb hbc hbe hbd малат malate миелопероксидаза myeloperoxidase hbeag ssdna quicki idl хром chromium
  лактоза lactose галактоза galactose фруктоза fructose глюкагон glucagon алдолаза aldolase цистин
  cystine цистеин cysteine тромбопоетин thrombopoietin калпротектин calprotectin лактоферин
  lactoferrin макроглобулин macroglobulin криоглобулини cryoglobulins парапротеин paraprotein
  окскарбазепин oxcarbazepine осмоларитет osmolarity миелоцити myelocytes промоноцити promonocytes
  пролимфоцити prolymphocytes лимфобласти lymphoblasts монобласти monoblasts бласти blasts микроцити
  microcytes макроцити macrocytes плазмоцити уробилин urobilin фибрин fibrin манган manganese
`;

/** Other tests whose every word is also in one of our names. */
export const OTHER_TEST_NAMES = [
  /(?<!\p{L})(?:[bвtт][- ]лимф|t[- ]lymph|[mм][- ](?:протеин|protein))/iu,
  /hdl.*\/\s*(?:общ|total|tc)|(?:non|не)-?\s?hdl(?:-c)?\s*\/\s*hdl|hdl-?[23]/i,
  /(?:бета|beta|β)[- ]?[12][- ]*(?:глобул|globul)/i,
  /(?:глюкоза|захар|glucose|инсулин|insulin)\W+i{2,3}\W*$/i,
  /(?:apo|апо).*[bв]\s*\/\s*(?:apo|апо).*[aа]\W?[1i]/i,
  /(?:ck|cpk|кфк|киназа|kinase)\W*(?:mm|мм|bb|вв)\W*$/i,
  /(?:витамин|vitamin|vit\.?) [dд]\s?2$/i,
  /(?:хемоглобин|ha?emoglobin)\W+hbs\W*$/i,
];

/** Markers whose name with one more word is often another test, as in `ALP (bone)`. */
export const MARKERS_WITH_KIN = new Set(
  `haemoglobin neutrophils_pct monocytes_pct basophils_pct lipase lymphocytes_pct lymphocytes_abs eosinophils_pct reticulocytes_pct glucose insulin
  c_peptide cholesterol hdl ldl alp ldh ck amylase total_protein albumin globulins calcium magnesium
  folate testosterone cortisol prolactin growth_hormone psa hcg`.split(/\s+/),
);

/** Beside any word at all, these are antibodies to it: `IgE (котка)`. */
export const ANTIBODY_CLASSES = new Set(['iga', 'igg', 'igm', 'ige']);

export default {
  wbc: {
    names:
      'Левкоцити; White blood cells; WBC; Leu; Leuc; Leuk; Leucocytes; Leukocytes; White cell count; White blood cell; Бели кръвни клетки; Левк; Лев',
    units: { '10^9/L': 1 },
    plausible: [0.1, 200],
    bg: 'Броят на белите кръвни клетки. Те са част от имунната система и пазят тялото от инфекции.',
    en: 'The number of white blood cells. They are part of the immune system and defend the body against infection.',
  },
  neutrophils_pct: {
    names:
      'Неутрофили %; Neutrophils %; NEU; NEUT; NE; Неутрофилни гранулоцити; Neutro',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Делът на неутрофилите сред белите кръвни клетки. Те първи реагират на бактерии и на увреждане на тъканите.',
    en: 'The share of white cells that are neutrophils. They are the first to respond to bacteria and to tissue damage.',
  },
  neutrophils_abs: {
    names:
      'Неутрофили, брой; Neutrophil count; Neutrophils; NEU; NEUT; NE; ANC; Неутрофилни гранулоцити; Neutro',
    units: { '10^9/L': 1 },
    plausible: [0, 100],
    bg: 'Броят на неутрофилите, най-многобройните бели кръвни клетки. Те поглъщат и унищожават бактерии.',
    en: 'The number of neutrophils, the most common white cells. They engulf and destroy bacteria.',
  },
  lymphocytes_pct: {
    names: 'Лимфоцити %; Lymphocytes %; LYM; LYMPH; LY; Lympho; Лимф',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Делът на лимфоцитите сред белите кръвни клетки. Те разпознават вируси и произвеждат антитела.',
    en: 'The share of white cells that are lymphocytes. They recognise viruses and make antibodies.',
  },
  lymphocytes_abs: {
    names:
      'Лимфоцити, брой; Lymphocyte count; Lymphocytes; LYM; LYMPH; LY; Lympho; Лимф',
    units: { '10^9/L': 1 },
    plausible: [0, 100],
    bg: 'Броят на лимфоцитите в кръвта. Тези клетки носят имунната памет за прекарани инфекции и ваксини.',
    en: 'The number of lymphocytes in the blood. These cells carry the immune memory of past infections and vaccines.',
  },
  monocytes_pct: {
    names: 'Моноцити %; Monocytes %; MONO; MON; MO',
    units: { '%': 1 },
    plausible: [0, 70],
    bg: 'Делът на моноцитите сред белите кръвни клетки. Те почистват тъканите от микроби и увредени клетки.',
    en: 'The share of white cells that are monocytes. They clear microbes and damaged cells from the tissues.',
  },
  monocytes_abs: {
    names: 'Моноцити, брой; Monocyte count; Monocytes; MONO; MON; MO',
    units: { '10^9/L': 1 },
    plausible: [0, 20],
    bg: 'Броят на моноцитите, най-едрите бели кръвни клетки. Те преминават в тъканите и участват във възстановяването им.',
    en: 'The number of monocytes, the largest white cells. They move into the tissues and take part in their repair.',
  },
  eosinophils_pct: {
    names: 'Еозинофили %; Eosinophils %; EOS; EO; Еозинофилни гранулоцити',
    units: { '%': 1 },
    plausible: [0, 80],
    bg: 'Делът на еозинофилите сред белите кръвни клетки. Те участват в алергичните реакции и в защитата от паразити.',
    en: 'The share of white cells that are eosinophils. They take part in allergic reactions and in defence against parasites.',
  },
  eosinophils_abs: {
    names:
      'Еозинофили, брой; Eosinophil count; Eosinophils; EOS; EO; Еозинофилни гранулоцити',
    units: { '10^9/L': 1 },
    plausible: [0, 20],
    bg: 'Броят на еозинофилите в кръвта. Тези бели кръвни клетки участват в алергичните реакции и в защитата от паразити.',
    en: 'The number of eosinophils in the blood. These white cells take part in allergic reactions and in defence against parasites.',
  },
  basophils_pct: {
    names: 'Базофили %; Basophils %; BASO; BAS; BA; Базофилни гранулоцити',
    units: { '%': 1 },
    plausible: [0, 25],
    bg: 'Делът на базофилите, най-редките бели кръвни клетки. Те отделят хистамин при имунни реакции.',
    en: 'The share of basophils, the rarest white cells. They release histamine during immune reactions.',
  },
  basophils_abs: {
    names:
      'Базофили, брой; Basophil count; Basophils; BASO; BAS; BA; Базофилни гранулоцити',
    units: { '10^9/L': 1 },
    plausible: [0, 5],
    bg: 'Броят на базофилите в кръвта. Тези редки бели кръвни клетки отделят хистамин при имунни реакции.',
    en: 'The number of basophils in the blood. These rare white cells release histamine during immune reactions.',
  },
  granulocytes_pct: {
    names: 'Гранулоцити %; Granulocytes %; GRAN; GRA; GR; Гран',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Общият дял на неутрофилите, еозинофилите и базофилите. Някои апарати ги броят заедно.',
    en: 'The combined share of neutrophils, eosinophils and basophils. Some analysers count them together.',
  },
  granulocytes_abs: {
    names:
      'Гранулоцити, брой; Granulocyte count; Granulocytes; GRAN; GRA; GR; Гран',
    units: { '10^9/L': 1 },
    plausible: [0, 100],
    bg: 'Общият брой на неутрофилите, еозинофилите и базофилите. По-голямата част от тях са неутрофили.',
    en: 'The combined number of neutrophils, eosinophils and basophils. Most of them are neutrophils.',
  },
  mid_cells_pct: {
    names: 'Средни клетки %; Mid-sized cells %; MID; MXD',
    units: { '%': 1 },
    plausible: [0, 70],
    bg: 'Делът на белите кръвни клетки със среден размер. Апаратът събира тук моноцитите, еозинофилите и базофилите.',
    en: 'The share of white cells of middle size. The analyser groups monocytes, eosinophils and basophils here.',
  },
  mid_cells_abs: {
    names: 'Средни клетки, брой; Mid-sized cell count; MID; MXD',
    units: { '10^9/L': 1 },
    plausible: [0, 20],
    bg: 'Броят на белите кръвни клетки със среден размер. Апаратът събира тук моноцитите, еозинофилите и базофилите.',
    en: 'The number of white cells of middle size. The analyser groups monocytes, eosinophils and basophils here.',
  },
  immature_granulocytes_pct: {
    names: 'Незрели гранулоцити %; Immature granulocytes %; IG; IMG',
    units: { '%': 1 },
    plausible: [0, 50],
    bg: 'Делът на белите кръвни клетки, напуснали костния мозък преди да узреят. Отразява колко усилено работи той.',
    en: 'The share of white cells that left the bone marrow before maturing. It reflects how hard the marrow is working.',
  },
  immature_granulocytes_abs: {
    names:
      'Незрели гранулоцити, брой; Immature granulocyte count; Immature granulocytes; IG; IMG',
    units: { '10^9/L': 1 },
    plausible: [0, 30],
    bg: 'Броят на младите гранулоцити в кръвта. Обикновено те остават в костния мозък, докато узреят.',
    en: 'The number of young granulocytes in the blood. They usually stay in the bone marrow until they mature.',
  },
  band_neutrophils_pct: {
    names:
      'Пръчкоядрени неутрофили; Band neutrophils; Пръчкоядрени; Пръчкоядрени гранулоцити; St; Stab; Bands',
    units: { '%': 1 },
    plausible: [0, 70],
    bg: 'Делът на младите неутрофили с още неразделено ядро. Броят се под микроскоп в кръвна натривка.',
    en: 'The share of young neutrophils whose nucleus is not yet divided. They are counted on a blood smear.',
  },
  segmented_neutrophils_pct: {
    names:
      'Сегментоядрени неутрофили; Segmented neutrophils; Сегментоядрени; Сегментоядрени гранулоцити; Sg; Seg',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Делът на зрелите неутрофили сред белите кръвни клетки. Броят се под микроскоп в кръвна натривка.',
    en: 'The share of white cells that are mature neutrophils. They are counted on a blood smear.',
  },
  atypical_lymphocytes_pct: {
    names: 'Атипични лимфоцити; Atypical lymphocytes; Реактивни лимфоцити; ALY',
    units: { '%': 1 },
    plausible: [0, 80],
    bg: 'Делът на лимфоцитите с променен размер или форма. Така изглеждат те, когато имунната система ги е задействала.',
    en: 'The share of lymphocytes with a changed size or shape. They look this way when the immune system has activated them.',
  },
};

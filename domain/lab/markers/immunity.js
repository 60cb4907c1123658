export default {
  crp: {
    names:
      'C-реактивен протеин (CRP); C-reactive protein (CRP); Ц-реактивен протеин; C-реактивен белтък; ЦРП; СРП',
    units: { 'mg/L': 1 },
    plausible: [0, 600],
    bg: 'Белтък, който черният дроб отделя при възпаление. Променя се за часове, но не показва къде е причината.',
    en: 'A protein that the liver releases during inflammation. It changes within hours, but does not show where the cause is.',
  },
  hs_crp: {
    names:
      'Високочувствителен CRP; High-sensitivity CRP; hs-CRP; Високочувствителен C-реактивен протеин; High-sensitivity C-reactive protein',
    units: { 'mg/L': 1 },
    plausible: [0, 300],
    bg: 'C-реактивен протеин, измерен с метод за много ниски нива. Улавя слабо, продължително възпаление.',
    en: 'C-reactive protein, measured by a method for very low levels. It picks up slight, lasting inflammation.',
  },
  procalcitonin: {
    names: 'Прокалцитонин; Procalcitonin; PCT',
    units: { 'ng/mL': 1 },
    plausible: [0, 1000],
    bg: 'Предшественик на хормона калцитонин. Тъканите го отделят при силен имунен отговор, особено към бактерии.',
    en: 'A precursor of the hormone calcitonin. Tissues release it in a strong immune response, especially to bacteria.',
  },
  il6: {
    names: 'Интерлевкин 6; Interleukin 6; IL-6',
    units: { 'pg/mL': 1 },
    plausible: [0, 50000],
    bg: 'Сигнално вещество на имунната система. То е сред първите, които се отделят при възпаление.',
    en: 'A signalling substance of the immune system. It is among the first released in inflammation.',
  },
  rheumatoid_factor: {
    names: 'Ревматоиден фактор; Rheumatoid factor; RF; РФ',
    units: { 'IU/mL': 1 },
    plausible: [0, 5000],
    bg: 'Антитяло, насочено срещу други антитела на тялото. Среща се и при здрави хора, особено в напреднала възраст.',
    en: "An antibody directed against the body's other antibodies. Healthy people can have it too, especially in later life.",
  },
  aso: {
    names:
      'Антистрептолизин O (ASO); Antistreptolysin O (ASO); ASLO; ASL; Антистрептолизинов титър; Антистрептолизин; AST-O; Антистрептолизинов титър AST',
    units: { 'IU/mL': 1 },
    plausible: [0, 6000],
    bg: 'Антитела срещу вещество, което стрептококите отделят. Остават в кръвта месеци след среща с тези бактерии.',
    en: 'Antibodies against a substance that streptococci release. They stay in the blood for months after contact with these bacteria.',
  },
  anti_ccp: {
    names:
      'Anti-CCP антитела; Anti-CCP antibodies; Anti-CCP; Анти-CCP; ACCP; ACPA',
    units: { 'U/mL': 1 },
    plausible: [0, 5000],
    bg: 'Антитела срещу видоизменени собствени белтъци. Изследват се при изясняване на оплаквания от ставите.',
    en: 'Antibodies against altered proteins of the body itself. They are tested when joint complaints are looked into.',
  },
  ana: {
    names:
      'Антинуклеарни антитела (ANA); Antinuclear antibodies (ANA); АНА; ANA screen; ANA скрининг',
    units: { '': 1, index: 1, ratio: 1 },
    plausible: [0, 100],
    bg: 'Антитела срещу части от клетъчното ядро. В малки количества се срещат и при здрави хора.',
    en: 'Antibodies against parts of the cell nucleus. Small amounts are also found in healthy people.',
  },
  anti_dsdna: {
    names:
      'Антитела срещу двойноверижна ДНК; Anti-dsDNA antibodies; Anti-dsDNA; dsDNA',
    units: { 'IU/mL': 1 },
    plausible: [0, 5000],
    bg: 'Антитела срещу собствената ДНК на тялото. Те са един от видовете антинуклеарни антитела.',
    en: "Antibodies against the body's own DNA. They are one kind of antinuclear antibody.",
  },
  anti_ttg_iga: {
    names:
      'Антитела срещу тъканна трансглутаминаза IgA; Tissue transglutaminase IgA; Anti-tTG IgA; tTG IgA',
    units: { 'U/mL': 1 },
    plausible: [0, 5000],
    bg: 'Антитела срещу ензим в стената на червата. Отразяват имунната реакция към глутена в храната.',
    en: 'Antibodies against an enzyme in the gut wall. They reflect the immune reaction to gluten in food.',
  },
  iga: {
    names: 'Имуноглобулин A; Immunoglobulin A; IgA',
    units: { 'g/L': 1 },
    plausible: [0, 80],
    bg: 'Антителата, които пазят лигавиците на дихателните пътища и червата. Измерва се общото им количество.',
    en: 'The antibodies that guard the linings of the airways and gut. Their total amount is measured.',
  },
  igg: {
    names: 'Имуноглобулин G; Immunoglobulin G; IgG; Имуноглобулин Г',
    units: { 'g/L': 1 },
    plausible: [0, 120],
    bg: 'Най-многобройните антитела в кръвта. Те носят дълготрайната защита след инфекция или ваксина.',
    en: 'The most plentiful antibodies in blood. They give lasting protection after an infection or a vaccine.',
  },
  igm: {
    names: 'Имуноглобулин M; Immunoglobulin M; IgM',
    units: { 'g/L': 1 },
    plausible: [0, 80],
    bg: 'Антителата, които се образуват първи при нова инфекция. Измерва се общото им количество.',
    en: 'The antibodies made first in a new infection. Their total amount is measured.',
  },
  ige: {
    names: 'Имуноглобулин E; Immunoglobulin E; IgE',
    units: { 'IU/mL': 1, 'ng/mL': 0.4167 },
    plausible: [0, 30000],
    bg: 'Антителата, които участват в алергиите и в защитата от паразити. Общото им количество не показва към какво са насочени.',
    en: 'The antibodies involved in allergy and in defence against parasites. Their total does not show what they are aimed at.',
  },
  complement_c3: {
    names: 'Комплемент C3; Complement C3; C3; C3c',
    units: { 'g/L': 1 },
    plausible: [0, 5],
    bg: 'Най-застъпеният белтък от системата на комплемента. Тя помага на антителата да унищожават микроби.',
    en: 'The most plentiful protein of the complement system. That system helps antibodies destroy microbes.',
  },
  complement_c4: {
    names: 'Комплемент C4; Complement C4; C4',
    units: { 'g/L': 1 },
    plausible: [0, 2],
    bg: 'Белтък от системата на комплемента, част от вродения имунитет. Изразходва се, когато тя е задействана.',
    en: 'A protein of the complement system, part of innate immunity. It is used up when that system is active.',
  },
  hbsag: {
    names:
      'HBsAg; HBsAg; HBs Ag; Австралийски антиген; Хепатит B повърхностен антиген; Hepatitis B surface antigen',
    units: { '': 1, 'S/CO': 1, COI: 1, index: 1 },
    plausible: [0, 20000],
    bg: 'Белтък от обвивката на вируса на хепатит B. Изследването търси дали той присъства в кръвта.',
    en: 'A protein from the coat of the hepatitis B virus. The test looks for it in the blood.',
  },
  anti_hbs: {
    names: 'Anti-HBs антитела; Anti-HBs antibodies; Anti-HBs; Анти-HBs; HBsAb',
    units: { 'IU/L': 1 },
    plausible: [0, 100000],
    bg: 'Антитела срещу обвивката на вируса на хепатит B. Образуват се след ваксина или след среща с вируса.',
    en: 'Antibodies against the coat of the hepatitis B virus. They form after vaccination or contact with the virus.',
  },
  anti_hcv: {
    names: 'Anti-HCV антитела; Anti-HCV antibodies; Anti-HCV; Анти-HCV; HCV Ab',
    units: { '': 1, 'S/CO': 1, COI: 1, index: 1 },
    plausible: [0, 500],
    bg: 'Антитела срещу вируса на хепатит C. Това е пресяващо изследване, което не различава минала от настояща среща с вируса.',
    en: 'Antibodies against the hepatitis C virus. It is a screening test that cannot tell past contact from present.',
  },
};

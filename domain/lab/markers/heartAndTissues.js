export default {
  ck: {
    names:
      'Креатинкиназа (CK); Creatine kinase (CK); CPK; КФК; КК; Креатин киназа; Креатинфосфокиназа; Creatine phosphokinase',
    units: { 'U/L': 1, 'µkat/L': 60 },
    plausible: [3, 100000],
    bg: 'Ензим, който осигурява енергия на мускулите. Излиза в кръвта и след тежко физическо натоварване.',
    en: 'An enzyme that supplies muscles with energy. It also enters the blood after hard exercise.',
  },
  ck_mb: {
    names:
      'Креатинкиназа MB (CK-MB); Creatine kinase MB (CK-MB); CPK-MB; КФК-МВ; КК-МВ; КК-МБ; Креатинкиназа MB фракция',
    units: { 'U/L': 1, 'µkat/L': 60 },
    plausible: [0, 3000],
    bg: 'Формата на креатинкиназата, която се намира най-вече в сърдечния мускул. Тук е измерена активността ѝ.',
    en: 'The form of creatine kinase found mostly in heart muscle. Here its activity is measured.',
  },
  ck_mb_mass: {
    names: 'CK-MB, маса; CK-MB mass; CK-MB; Креатинкиназа MB',
    units: { 'ng/mL': 1 },
    plausible: [0, 600],
    bg: 'Формата на креатинкиназата, която се намира най-вече в сърдечния мускул. Тук е измерено количеството ѝ.',
    en: 'The form of creatine kinase found mostly in heart muscle. Here its amount is measured.',
  },
  troponin_i: {
    names:
      'Тропонин I; Troponin I; TnI; cTnI; hs-TnI; hs-cTnI; Високочувствителен тропонин I',
    units: { 'ng/L': 1 },
    plausible: [0, 500000],
    bg: 'Белтък от клетките на сърдечния мускул. Лекарят го тълкува заедно с оплакванията и с промяната му във времето.',
    en: 'A protein from heart muscle cells. A doctor reads it together with symptoms and its change over time.',
  },
  troponin_t: {
    names:
      'Тропонин T; Troponin T; TnT; cTnT; hs-TnT; hs-cTnT; Високочувствителен тропонин T',
    units: { 'ng/L': 1 },
    plausible: [0, 100000],
    bg: 'Белтък, който участва в съкращението на сърдечния мускул. Стойностите му не са сравними с тези на тропонин I.',
    en: 'A protein involved in the contraction of heart muscle. Its values cannot be compared with those of troponin I.',
  },
  myoglobin: {
    names: 'Миоглобин; Myoglobin; MYO',
    units: { 'ng/mL': 1 },
    plausible: [1, 50000],
    bg: 'Белтъкът, който съхранява кислород в мускулите. Попада в кръвта от скелетните мускули и от сърцето.',
    en: 'The protein that stores oxygen in muscle. It enters the blood from skeletal muscle and from the heart.',
  },
  nt_probnp: {
    names: 'NT-proBNP; NT-proBNP; proBNP; NT-pro BNP',
    units: { 'pg/mL': 1, 'pmol/L': 8.457 },
    plausible: [1, 70000],
    bg: 'Частица, която сърцето отделя, когато стените му се разтягат. Зависи и от възрастта и от бъбреците.',
    en: 'A fragment that the heart releases when its walls are stretched. It also depends on age and on the kidneys.',
  },
  bnp: {
    names: 'Натриуретичен пептид тип B (BNP); B-type natriuretic peptide (BNP)',
    units: { 'pg/mL': 1, 'pmol/L': 3.46 },
    plausible: [1, 10000],
    bg: 'Хормон, който сърцето отделя при натоварване. Помага на бъбреците да извеждат сол и вода.',
    en: 'A hormone that the heart releases under load. It helps the kidneys remove salt and water.',
  },
  psa: {
    names:
      'Простатно-специфичен антиген (PSA); Prostate-specific antigen (PSA); tPSA; ПСА; Простатен специфичен антиген; Простатоспецифичен антиген',
    units: { 'ng/mL': 1 },
    plausible: [0, 5000],
    bg: 'Белтък, който се произвежда от простатата. Зависи от възрастта, от размера на жлезата и от скорошното ѝ дразнене.',
    en: "A protein made by the prostate. It depends on age, the gland's size and any recent irritation of it.",
  },
  psa_free: {
    names:
      'Свободен PSA; Free PSA; fPSA; Свободен ПСА; Свободен простатно-специфичен антиген',
    units: { 'ng/mL': 1 },
    plausible: [0, 100],
    bg: 'Частта от PSA, която не е свързана с белтъци. Разглежда се като дял от общия PSA.',
    en: 'The part of PSA that is not bound to proteins. It is read as a share of total PSA.',
  },
  psa_ratio: {
    names:
      'Съотношение свободен/общ PSA; Free/total PSA ratio; fPSA/tPSA; fPSA/PSA; PSA ratio; Free PSA; Свободен PSA',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Каква част от общия PSA е свободна. Допълва стойността на общия PSA.',
    en: 'The share of total PSA that is free. It adds to the total PSA value.',
  },
  cea: {
    names:
      'Карциноембрионален антиген (CEA); Carcinoembryonic antigen (CEA); КЕА',
    units: { 'ng/mL': 1 },
    plausible: [0, 10000],
    bg: 'Белтък, който при възрастни се образува в малки количества. Влияе се от тютюнопушене и служи най-вече за проследяване във времето.',
    en: 'A protein that adults make in small amounts. Smoking affects it, and it serves mostly for follow-up over time.',
  },
  afp: {
    names:
      'Алфа-фетопротеин (AFP); Alpha-fetoprotein (AFP); АФП; Alpha фетопротеин',
    units: { 'ng/mL': 1, 'IU/mL': 1.21 },
    plausible: [0, 100000],
    bg: 'Белтък, който се образува главно в черния дроб на плода. При бременност естествено се покачва.',
    en: 'A protein made mainly in the liver before birth. It rises naturally in pregnancy.',
  },
  ca_125: {
    names: 'CA 125; CA 125; Туморен маркер CA 125',
    units: { 'U/mL': 1 },
    plausible: [0, 30000],
    bg: 'Белтък от обвивките на органите в корема и таза. Мени се и при менструация и бременност и сам по себе си не дава диагноза.',
    en: 'A protein from the linings of organs in the abdomen and pelvis. It also changes with periods and pregnancy, and gives no diagnosis by itself.',
  },
  ca_15_3: {
    names: 'CA 15-3; CA 15-3; Туморен маркер CA 15-3',
    units: { 'U/mL': 1 },
    plausible: [0, 10000],
    bg: 'Белтък от повърхността на жлезисти клетки, включително в гърдата. Служи за проследяване и сам по себе си не дава диагноза.',
    en: 'A protein from the surface of gland cells, including in the breast. It serves for follow-up and gives no diagnosis by itself.',
  },
  ca_19_9: {
    names: 'CA 19-9; CA 19-9; Туморен маркер CA 19-9',
    units: { 'U/mL': 1 },
    plausible: [0, 100000],
    bg: 'Вещество от клетките на задстомашната жлеза и жлъчните пътища. Служи за проследяване и само по себе си не дава диагноза.',
    en: 'A substance from cells of the pancreas and bile ducts. It serves for follow-up and gives no diagnosis by itself.',
  },
  ca_72_4: {
    names: 'CA 72-4; CA 72-4; Туморен маркер CA 72-4',
    units: { 'U/mL': 1 },
    plausible: [0, 3000],
    bg: 'Белтък от клетки на храносмилателната система. Служи за проследяване и сам по себе си не дава диагноза.',
    en: 'A protein from cells of the digestive tract. It serves for follow-up and gives no diagnosis by itself.',
  },
  he4: {
    names: 'HE4; HE4; Човешки епидидимален протеин 4',
    units: { 'pmol/L': 1 },
    plausible: [5, 15000],
    bg: 'Белтък от клетките на половите и дихателните пътища. Разглежда се заедно с CA 125 и зависи от възрастта и бъбреците.',
    en: 'A protein from cells of the reproductive tract and airways. It is read with CA 125 and depends on age and the kidneys.',
  },
  cyfra_21_1: {
    names: 'CYFRA 21-1; CYFRA 21-1; CYFRA',
    units: { 'ng/mL': 1 },
    plausible: [0, 1000],
    bg: 'Частица от белтък, който изгражда покривните клетки, включително в белите дробове. Служи най-вече за проследяване във времето.',
    en: 'A fragment of a protein that builds lining cells, including in the lungs. It serves mostly for follow-up over time.',
  },
  nse: {
    names: 'Неврон-специфична енолаза (NSE); Neuron-specific enolase (NSE)',
    units: { 'ng/mL': 1 },
    plausible: [0, 2000],
    bg: 'Ензим от нервните и някои хормонални клетки. Влияе се и от разрушени червени кръвни клетки в пробата.',
    en: 'An enzyme from nerve cells and some hormone-making cells. Broken red cells in the sample affect it too.',
  },
  s100: {
    names: 'Протеин S100; S100 protein; S100',
    units: { 'µg/L': 1 },
    plausible: [0, 50],
    bg: 'Белтък от клетки на нервната система и от пигментните клетки на кожата. Служи най-вече за проследяване във времето.',
    en: "A protein from cells of the nervous system and the skin's pigment cells. It serves mostly for follow-up over time.",
  },
  beta2_microglobulin: {
    names:
      'Бета-2 микроглобулин; Beta-2 microglobulin; B2M; Beta 2 микроглобулин',
    units: { 'mg/L': 1 },
    plausible: [0.1, 80],
    bg: 'Малък белтък от повърхността на почти всички клетки. Зависи от обновяването им и от работата на бъбреците.',
    en: 'A small protein from the surface of nearly all cells. It depends on their turnover and on kidney function.',
  },
  lithium: {
    names: 'Литий; Lithium; Li',
    units: { 'mmol/L': 1, 'mEq/L': 1 },
    plausible: [0, 6],
    bg: 'Нивото на лекарството литий в кръвта. Зависи от времето след последния прием.',
    en: 'The level of the medicine lithium in the blood. It depends on the time since it was last taken.',
  },
  valproate: {
    names: 'Валпроева киселина; Valproic acid; Валпроат; Valproate; VPA',
    units: { 'mg/L': 1, 'µmol/L': 0.1442 },
    plausible: [0, 500],
    bg: 'Нивото на лекарството валпроат в кръвта. Зависи от времето след последния прием.',
    en: 'The level of the medicine valproate in the blood. It depends on the time since it was last taken.',
  },
  carbamazepine: {
    names: 'Карбамазепин; Carbamazepine',
    units: { 'mg/L': 1, 'µmol/L': 0.2363 },
    plausible: [0, 60],
    bg: 'Нивото на лекарството карбамазепин в кръвта. Зависи от времето след последния прием и от други лекарства.',
    en: 'The level of the medicine carbamazepine in the blood. It depends on the time since it was last taken and on other medicines.',
  },
  digoxin: {
    names: 'Дигоксин; Digoxin',
    units: { 'ng/mL': 1, 'nmol/L': 0.781 },
    plausible: [0, 15],
    bg: 'Нивото на лекарството дигоксин в кръвта. Зависи от времето след последния прием и от бъбреците.',
    en: 'The level of the medicine digoxin in the blood. It depends on the time since it was last taken and on the kidneys.',
  },
};

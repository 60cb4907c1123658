export default {
  glucose: {
    names: 'Глюкоза; Glucose; GLU; GLUC; Кръвна захар; Кр. захар; Blood sugar',
    units: { 'mmol/L': 1, 'mg/dL': 0.05551 },
    plausible: [1, 45],
    bg: 'Захарта в кръвта, основният източник на енергия за клетките. Стойността зависи от това кога сте се хранили.',
    en: "The sugar in the blood, the cells' main source of energy. The value depends on when you last ate.",
  },
  glucose_60: {
    names:
      'Глюкоза на 60-ата минута; Glucose at 60 minutes; Глюкоза 60 мин; Glucose 60 min; Кръвна захар 60 мин; Глюкоза 1 час',
    units: { 'mmol/L': 1, 'mg/dL': 0.05551 },
    plausible: [1, 45],
    bg: 'Кръвната захар един час след изпиване на разтвор с глюкоза. Показва колко се покачва тя след натоварване.',
    en: 'Blood sugar one hour after a glucose drink. It shows how far sugar rises after a load.',
  },
  glucose_120: {
    names:
      'Глюкоза на 120-ата минута; Glucose at 120 minutes; Глюкоза 120 мин; Glucose 120 min; Кръвна захар 120 мин; Глюкоза 2 час',
    units: { 'mmol/L': 1, 'mg/dL': 0.05551 },
    plausible: [1, 45],
    bg: 'Кръвната захар два часа след изпиване на разтвор с глюкоза. Показва колко бързо тялото я усвоява.',
    en: 'Blood sugar two hours after a glucose drink. It shows how quickly the body takes sugar up.',
  },
  hba1c: {
    names:
      'Гликиран хемоглобин (HbA1c); Glycated haemoglobin (HbA1c); Гликозилиран хемоглобин; Хемоглобин A1c; Hemoglobin A1c; HbA1c DCCT; HbA1c NGSP; A1c',
    units: { '%': 1 },
    plausible: [2.5, 20],
    bg: 'Делът на хемоглобина, свързан със захар. Отразява средната кръвна захар през последните два-три месеца.',
    en: 'The share of haemoglobin with sugar attached. It reflects average blood sugar over the last two to three months.',
  },
  hba1c_ifcc: {
    names:
      'Гликиран хемоглобин (HbA1c IFCC); Glycated haemoglobin (HbA1c IFCC); HbA1c; Гликозилиран хемоглобин; Хемоглобин A1c; Hemoglobin A1c',
    units: { 'mmol/mol': 1 },
    plausible: [8, 200],
    bg: 'Гликираният хемоглобин по международната скала, в mmol/mol. Отразява средната кръвна захар за два-три месеца, но числото е различно от процента.',
    en: 'Glycated haemoglobin on the international scale, in mmol/mol. It reflects average blood sugar over two to three months, but the number differs from the percentage.',
  },
  fructosamine: {
    names: 'Фруктозамин; Fructosamine',
    units: { 'µmol/L': 1 },
    plausible: [80, 1200],
    bg: 'Белтъци в кръвта, свързани със захар. Отразяват средната кръвна захар през последните две-три седмици.',
    en: 'Blood proteins with sugar attached. They reflect average blood sugar over the last two to three weeks.',
  },
  insulin: {
    names: 'Инсулин; Insulin; IRI; INS; Имунореактивен инсулин',
    units: { 'mIU/L': 1, 'pmol/L': 0.144 },
    plausible: [0, 1000],
    bg: 'Хормон на задстомашната жлеза, който вкарва глюкозата в клетките. Нивото му се покачва след хранене.',
    en: 'A hormone of the pancreas that moves glucose into cells. Its level rises after a meal.',
  },
  c_peptide: {
    names: 'C-пептид; C-peptide',
    units: { 'ng/mL': 1, 'nmol/L': 3.02 },
    plausible: [0, 50],
    bg: 'Отделя се заедно с инсулина и в същото количество. Показва колко собствен инсулин произвежда тялото.',
    en: 'It is released together with insulin, in equal amount. It shows how much insulin the body makes itself.',
  },
  homa_ir: {
    names:
      'HOMA индекс; HOMA-IR; HOMA; HOMA index; Индекс на инсулинова резистентност',
    units: { '': 1, index: 1 },
    plausible: [0, 100],
    bg: 'Изчислява се от глюкозата и инсулина на гладно. Дава оценка доколко тъканите откликват на инсулина.',
    en: 'It is calculated from fasting glucose and insulin. It estimates how well the tissues respond to insulin.',
  },
  lactate: {
    names: 'Лактат; Lactate; Млечна киселина; Lactic acid; LAC',
    units: { 'mmol/L': 1, 'mg/dL': 0.111 },
    plausible: [0.1, 30],
    bg: 'Образува се, когато клетките добиват енергия с малко кислород. Покачва се и след физическо усилие.',
    en: 'It forms when cells make energy with little oxygen. It also rises after exercise.',
  },
  cholesterol: {
    names:
      'Общ холестерол; Total cholesterol; CHOL; TC; T CHOL; Холестерин; Хол',
    units: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    plausible: [0.5, 25],
    bg: 'Целият холестерол, пренасян в кръвта. Тялото го използва за клетъчни мембрани, хормони и витамин D.',
    en: 'All the cholesterol carried in the blood. The body uses it for cell membranes, hormones and vitamin D.',
  },
  hdl: {
    names:
      'HDL-холестерол; HDL cholesterol; HDL; HDL-C; HDL-chol; ХДЛ; Липопротеини с висока плътност; High density lipoprotein; HDL директен; HDL direct',
    units: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    plausible: [0.1, 6],
    bg: 'Холестеролът в частиците, които го връщат от тъканите към черния дроб. Често го наричат „добър“ холестерол.',
    en: 'The cholesterol in particles that return it from the tissues to the liver. It is often called “good” cholesterol.',
  },
  ldl: {
    names:
      'LDL-холестерол; LDL cholesterol; LDL; LDL-C; LDL-chol; ЛДЛ; Липопротеини с ниска плътност; Low density lipoprotein; LDL директен; LDL direct',
    units: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    plausible: [0.05, 20],
    bg: 'Холестеролът в частиците, които го разнасят към тъканите. Наричат го „лош“, защото може да се отлага в стените на съдовете.',
    en: 'The cholesterol in particles that deliver it to the tissues. It is called “bad” because it can settle in vessel walls.',
  },
  vldl: {
    names:
      'VLDL-холестерол; VLDL cholesterol; VLDL; VLDL-C; Липопротеини с много ниска плътност',
    units: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    plausible: [0, 15],
    bg: 'Холестеролът в частиците, които пренасят предимно триглицериди. Обикновено се изчислява от триглицеридите.',
    en: 'The cholesterol in particles that mainly carry triglycerides. It is usually calculated from triglycerides.',
  },
  non_hdl: {
    names:
      'Non-HDL холестерол; Non-HDL cholesterol; Non-HDL; Non-HDL-C; Не-HDL холестерол',
    units: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    plausible: [0.2, 25],
    bg: 'Общият холестерол без HDL-холестерола. Обединява всички частици, които могат да се отлагат в съдовете.',
    en: 'Total cholesterol minus HDL cholesterol. It sums all the particles that can settle in blood vessels.',
  },
  triglycerides: {
    names:
      'Триглицериди; Triglycerides; TG; TRIG; TGL; ТГ; Триацилглицероли; 3-глицериди',
    units: { 'mmol/L': 1, 'mg/dL': 0.01129 },
    plausible: [0.05, 50],
    bg: 'Мазнините, в които тялото пренася и складира енергия. Силно зависят от последното хранене.',
    en: 'The fats in which the body carries and stores energy. They depend strongly on the last meal.',
  },
  cholesterol_hdl_ratio: {
    names:
      'Съотношение холестерол/HDL; Cholesterol/HDL ratio; Холестерол/HDL; Cholesterol/HDL; CHOL/HDL; TC/HDL',
    units: { '': 1, ratio: 1, index: 1 },
    plausible: [1, 30],
    bg: 'Общият холестерол, разделен на HDL-холестерола. Обобщава липидния профил с едно число.',
    en: 'Total cholesterol divided by HDL cholesterol. It sums up the lipid profile in one number.',
  },
  ldl_hdl_ratio: {
    names: 'Съотношение LDL/HDL; LDL/HDL ratio; LDL/HDL',
    units: { '': 1, ratio: 1, index: 1 },
    plausible: [0.1, 20],
    bg: 'LDL-холестеролът, разделен на HDL-холестерола. Показва равновесието между двата вида частици.',
    en: 'LDL cholesterol divided by HDL cholesterol. It shows the balance between the two kinds of particle.',
  },
  apo_a1: {
    names: 'Аполипопротеин A1; Apolipoprotein A1; Apo A1; Apo A-I; Апо А1',
    units: { 'g/L': 1 },
    plausible: [0.1, 4],
    bg: 'Основният белтък на HDL-частиците. Помага холестеролът да се извежда от тъканите.',
    en: 'The main protein of HDL particles. It helps carry cholesterol away from the tissues.',
  },
  apo_b: {
    names: 'Аполипопротеин B; Apolipoprotein B; Apo B; Апо В',
    units: { 'g/L': 1 },
    plausible: [0.1, 5],
    bg: 'Основният белтък на LDL и сродните им частици. Всяка носи по една молекула, затова той отразява броя им.',
    en: 'The main protein of LDL and related particles. Each carries one molecule, so it reflects their number.',
  },
  lipoprotein_a: {
    names: 'Липопротеин(а); Lipoprotein(a); Lp(a)',
    units: { 'mg/dL': 1 },
    plausible: [0, 500],
    bg: 'Частица, подобна на LDL, измерена по маса. Нивото ѝ се определя най-вече от гените.',
    en: 'A particle similar to LDL, measured by mass. Its level is set mostly by genes.',
  },
  lipoprotein_a_molar: {
    names:
      'Липопротеин(а), частици; Lipoprotein(a) particles; Липопротеин(а); Lipoprotein(a); Lp(a)',
    units: { 'nmol/L': 1 },
    plausible: [0, 1200],
    bg: 'Липопротеин(а), измерен по брой частици. Не се преизчислява точно в маса, защото частиците са различно големи.',
    en: 'Lipoprotein(a), measured by the number of particles. It does not convert exactly to mass, because the particles vary in size.',
  },
  homocysteine: {
    names: 'Хомоцистеин; Homocysteine; HCY',
    units: { 'µmol/L': 1 },
    plausible: [1, 300],
    bg: 'Аминокиселина, която се образува при обмяната на белтъците. За разграждането ѝ са нужни фолат и витамините B6 и B12.',
    en: 'An amino acid formed as the body processes protein. Folate and vitamins B6 and B12 are needed to break it down.',
  },
  leptin: {
    names: 'Лептин; Leptin',
    units: { 'ng/mL': 1 },
    plausible: [0, 300],
    bg: 'Хормон, който се отделя от мастната тъкан. Съобщава на мозъка колко са енергийните запаси.',
    en: 'A hormone released by fat tissue. It tells the brain how large the energy stores are.',
  },
};

export default {
  rbc: {
    names:
      'Еритроцити; Red blood cells; RBC; Ery; Er; Erythrocytes; Red cell count; Червени кръвни клетки; Ер; Еритр',
    units: { '10^12/L': 1 },
    plausible: [1, 9],
    bg: 'Броят на червените кръвни клетки. Те пренасят кислород от белите дробове до тъканите.',
    en: 'The number of red blood cells. They carry oxygen from the lungs to the tissues.',
  },
  haemoglobin: {
    names: 'Хемоглобин; Haemoglobin; Hemoglobin; HGB; Hb; Хб; Хгб',
    units: { 'g/L': 1, 'mmol/L': 16.114 },
    plausible: [30, 250],
    bg: 'Белтъкът в червените кръвни клетки, който свързва кислорода. Показва колко кислород може да пренася кръвта.',
    en: 'The protein in red blood cells that binds oxygen. It shows how much oxygen the blood can carry.',
  },
  haematocrit: {
    names:
      'Хематокрит; Haematocrit; Hematocrit; HCT; Ht; PCV; Packed cell volume; Хт; Хкт',
    units: { 'L/L': 1, '%': 0.01 },
    plausible: [0.1, 0.75],
    bg: 'Каква част от обема на кръвта заемат червените кръвни клетки. Зависи от броя и размера им и от течностите в тялото.',
    en: "The share of the blood's volume that red cells take up. It depends on their number and size, and on the body's fluids.",
  },
  mcv: {
    names:
      'Среден обем на еритроцитите (MCV); Mean cell volume (MCV); Среден еритроцитен обем; Среден обем на Ер; Mean corpuscular volume',
    units: { fL: 1 },
    plausible: [45, 150],
    bg: 'Средният размер на една червена кръвна клетка. Разглежда се заедно с хемоглобина, желязото и витамин B12.',
    en: 'The average size of one red blood cell. It is read together with haemoglobin, iron and vitamin B12.',
  },
  mch: {
    names:
      'Средно съдържание на хемоглобин (MCH); Mean cell haemoglobin (MCH); Средно съдържание на Hb; Средно хемоглобиново съдържание; Средно съдържание на хемоглобин в еритроцитите; Средно съдържание на хемоглобин в еритроцита; Средно количество хемоглобин; Mean corpuscular hemoglobin',
    units: { pg: 1, fmol: 16.114 },
    plausible: [10, 55],
    bg: 'Колко хемоглобин съдържа средно една червена кръвна клетка. Изчислява се от хемоглобина и броя на еритроцитите.',
    en: 'How much haemoglobin one red cell holds on average. It is calculated from haemoglobin and the red cell count.',
  },
  mchc: {
    names:
      'Средна концентрация на хемоглобин (MCHC); Mean cell haemoglobin concentration (MCHC); Средна концентрация на Hb; Средна хемоглобинова концентрация; Средна концентрация на хемоглобин в еритроцитите; Mean corpuscular hemoglobin concentration',
    units: { 'g/L': 1, 'mmol/L': 16.114 },
    plausible: [200, 450],
    bg: 'Колко плътно са запълнени червените кръвни клетки с хемоглобин. Изчислява се от хемоглобина и хематокрита.',
    en: 'How densely red cells are filled with haemoglobin. It is calculated from haemoglobin and haematocrit.',
  },
  rdw: {
    names:
      'Еритроцитна анизоцитоза (RDW); Red cell distribution width (RDW); RDW-CV; Ширина на разпределение на еритроцитите; Ширина на еритроцитното разпределение',
    units: { '%': 1 },
    plausible: [7, 40],
    bg: 'Доколко червените кръвни клетки се различават по размер. По-голямо число означава по-разнородни клетки.',
    en: 'How much red blood cells differ in size. A larger number means less uniform cells.',
  },
  rdw_sd: {
    names:
      'Еритроцитна анизоцитоза (RDW-SD); Red cell distribution width (RDW-SD); RDW; Ширина на разпределение на еритроцитите',
    units: { fL: 1 },
    plausible: [20, 120],
    bg: 'Разликата в размера между малките и големите червени кръвни клетки. Дава се като обем, а не като процент.',
    en: 'The spread in size between small and large red blood cells. It is given as a volume rather than a percentage.',
  },
  reticulocytes_pct: {
    names: 'Ретикулоцити %; Reticulocytes %; RET; Retic',
    units: { '%': 1, '‰': 0.1 },
    plausible: [0, 30],
    bg: 'Делът на младите червени кръвни клетки. Показва колко активно костният мозък произвежда нови.',
    en: 'The share of red blood cells that are young. It shows how actively the bone marrow makes new ones.',
  },
  reticulocytes_abs: {
    names: 'Ретикулоцити, брой; Reticulocyte count; Reticulocytes; RET; Retic',
    units: { '10^9/L': 1 },
    plausible: [1, 900],
    bg: 'Броят на младите червени кръвни клетки. Те узряват за ден-два, след като напуснат костния мозък.',
    en: 'The number of young red blood cells. They mature within a day or two of leaving the bone marrow.',
  },
  reticulocyte_haemoglobin: {
    names: 'Хемоглобин в ретикулоцитите; Reticulocyte haemoglobin; RET-He; CHr',
    units: { pg: 1 },
    plausible: [10, 55],
    bg: 'Колко хемоглобин има в най-младите червени кръвни клетки. Отразява желязото, достъпно през последните дни.',
    en: 'How much haemoglobin the youngest red cells hold. It reflects the iron available over the last few days.',
  },
  nrbc_pct: {
    names:
      'Еритробласти %; Nucleated red cells %; NRBC; Нормобласти; Ядрени еритроцити',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Незрели червени кръвни клетки с ядро, на сто левкоцита. Обикновено те остават в костния мозък, докато узреят.',
    en: 'Immature red cells with a nucleus, per hundred white cells. They usually stay in the bone marrow until they mature.',
  },
  nrbc_abs: {
    names:
      'Еритробласти, брой; Nucleated red cell count; NRBC; Нормобласти; Ядрени еритроцити; Nucleated red cells',
    units: { '10^9/L': 1 },
    plausible: [0, 50],
    bg: 'Броят на незрелите червени кръвни клетки, които още имат ядро. Апаратът ги брои отделно от левкоцитите.',
    en: 'The number of immature red cells that still have a nucleus. The analyser counts them apart from white cells.',
  },
  esr: {
    names:
      'СУЕ; Erythrocyte sedimentation rate (ESR); ERS; Скорост на утаяване на еритроцитите; Утайка; Sed rate; Sedimentation rate',
    units: { 'mm/h': 1 },
    plausible: [0, 160],
    bg: 'Колко бързо червените кръвни клетки се утаяват в епруветка. Това е общ показател за възпаление, който зависи и от възрастта и пола.',
    en: 'How fast red blood cells settle in a tube. It is a general measure of inflammation that also varies with age and sex.',
  },
  haemoglobin_a2: {
    names: 'Хемоглобин A2; Haemoglobin A2; HbA2',
    units: { '%': 1 },
    plausible: [0, 15],
    bg: 'Делът на една от по-редките форми на хемоглобина при възрастни. Измерва се, когато се изследват видовете хемоглобин.',
    en: 'The share of a minor adult form of haemoglobin. It is measured when the types of haemoglobin are studied.',
  },
  haemoglobin_f: {
    names:
      'Фетален хемоглобин; Fetal haemoglobin; HbF; Хемоглобин F; Haemoglobin F',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Делът на хемоглобина, който преобладава преди раждането. През първата година той почти изцяло се заменя с този на възрастните.',
    en: 'The share of the haemoglobin that dominates before birth. Adult haemoglobin replaces nearly all of it in the first year.',
  },
  haptoglobin: {
    names: 'Хаптоглобин; Haptoglobin; HPT',
    units: { 'g/L': 1 },
    plausible: [0, 10],
    bg: 'Белтък, който улавя хемоглобина, излязъл от червените кръвни клетки. Произвежда се в черния дроб.',
    en: 'A protein that captures haemoglobin released from red cells. It is made in the liver.',
  },
  erythropoietin: {
    names: 'Еритропоетин; Erythropoietin; EPO',
    units: { 'U/L': 1 },
    plausible: [0, 5000],
    bg: 'Хормон, който се образува в бъбреците. Той подтиква костния мозък да произвежда червени кръвни клетки.',
    en: 'A hormone made in the kidneys. It prompts the bone marrow to produce red blood cells.',
  },
};

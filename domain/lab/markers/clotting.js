export default {
  platelets: {
    names:
      'Тромбоцити; Platelets; PLT; Thr; Tr; Thrombocytes; Platelet count; Тр; Тромб',
    units: { '10^9/L': 1 },
    plausible: [3, 2000],
    bg: 'Броят на кръвните плочици. Те се слепват на мястото на нараняване и спират кървенето.',
    en: 'The number of platelets. They stick together at an injury and stop the bleeding.',
  },
  mpv: {
    names:
      'Среден обем на тромбоцитите (MPV); Mean platelet volume (MPV); Среден тромбоцитен обем',
    units: { fL: 1 },
    plausible: [4, 20],
    bg: 'Средният размер на един тромбоцит. Младите тромбоцити са по-едри от старите.',
    en: 'The average size of one platelet. Young platelets are larger than old ones.',
  },
  pdw: {
    names:
      'Тромбоцитна анизоцитоза (PDW); Platelet distribution width (PDW); PDW-CV; Ширина на разпределение на тромбоцитите',
    units: { '%': 1 },
    plausible: [5, 90],
    bg: 'Доколко тромбоцитите се различават по размер. Разглежда се заедно с броя и средния им обем.',
    en: 'How much platelets differ in size. It is read together with their number and mean volume.',
  },
  pdw_sd: {
    names:
      'Тромбоцитна анизоцитоза (PDW-SD); Platelet distribution width (PDW-SD); PDW; Ширина на разпределение на тромбоцитите',
    units: { fL: 1 },
    plausible: [4, 40],
    bg: 'Разликата в размера между малките и големите тромбоцити. Дава се като обем, а не като процент.',
    en: 'The spread in size between small and large platelets. It is given as a volume rather than a percentage.',
  },
  plateletcrit: {
    names:
      'Тромбокрит; Plateletcrit; PCT; Тромбоцитокрит; Тромбоцитен хематокрит',
    units: { '%': 1 },
    plausible: [0, 2],
    bg: 'Каква част от обема на кръвта заемат тромбоцитите. Изчислява се от броя и средния им обем.',
    en: "The share of the blood's volume that platelets take up. It is calculated from their number and mean volume.",
  },
  large_platelets_pct: {
    names:
      'Големи тромбоцити % (P-LCR); Large platelets % (P-LCR); Platelet large cell ratio',
    units: { '%': 1 },
    plausible: [0, 90],
    bg: 'Делът на едрите тромбоцити. Обикновено това са най-младите от тях.',
    en: 'The share of platelets that are large. These are usually the youngest ones.',
  },
  large_platelets_abs: {
    names: 'Големи тромбоцити, брой (P-LCC); Large platelet count (P-LCC)',
    units: { '10^9/L': 1 },
    plausible: [0, 600],
    bg: 'Броят на едрите тромбоцити. Отразява колко нови тромбоцити отделя костният мозък.',
    en: 'The number of large platelets. It reflects how many new platelets the bone marrow releases.',
  },
  prothrombin_time: {
    names:
      'Протромбиново време; Prothrombin time; PT; ПВ; Протромбиново време сек; PT sec',
    units: { s: 1 },
    plausible: [6, 150],
    bg: 'За колко секунди се съсирва плазмата след добавяне на реактив. Проверява няколко фактора на съсирването, които черният дроб произвежда.',
    en: 'How many seconds plasma takes to clot after a reagent is added. It tests several clotting factors made by the liver.',
  },
  prothrombin_pct: {
    names:
      'Протромбинова активност; Prothrombin activity; Протромбиново време; Протромбинов индекс; Prothrombin time; PT; Quick; ПВ',
    units: { '%': 1 },
    plausible: [3, 200],
    bg: 'Протромбиновото време, изразено като процент от стандартна плазма. По-малък процент означава по-бавно съсирване.',
    en: 'Prothrombin time as a percentage of a standard plasma. A lower percentage means slower clotting.',
  },
  inr: {
    names:
      'INR; INR; Протромбиново време INR; Prothrombin time INR; PT INR; International normalized ratio; Международно нормализирано отношение',
    units: { '': 1, INR: 1, ratio: 1 },
    plausible: [0.5, 15],
    bg: 'Протромбиновото време, преизчислено така, че да е сравнимо между лаборатории. По-голямо число означава по-бавно съсирване.',
    en: 'Prothrombin time, scaled so that labs can be compared. A larger number means slower clotting.',
  },
  aptt: {
    names:
      'Активирано парциално тромбопластиново време (aPTT); Activated partial thromboplastin time (aPTT); АПТТ; аПТВ; ККВ; Каолин-кефалиново време; PTT',
    units: { s: 1 },
    plausible: [12, 250],
    bg: 'За колко секунди се съсирва плазмата по така наречения вътрешен път. Допълва протромбиновото време.',
    en: 'How many seconds plasma takes to clot by the so-called intrinsic pathway. It complements prothrombin time.',
  },
  thrombin_time: {
    names: 'Тромбиново време; Thrombin time; TT',
    units: { s: 1 },
    plausible: [7, 200],
    bg: 'Измерва последната стъпка на съсирването. В нея фибриногенът се превръща във фибрин.',
    en: 'It times the last step of clotting. In that step fibrinogen turns into fibrin.',
  },
  fibrinogen: {
    names: 'Фибриноген; Fibrinogen; FIB; FBG',
    units: { 'g/L': 1 },
    plausible: [0.2, 15],
    bg: 'Белтъкът, от който се изгражда кръвният съсирек. Произвежда се в черния дроб и се променя и при възпаление.',
    en: 'The protein from which a blood clot is built. It is made in the liver and also changes with inflammation.',
  },
  d_dimer: {
    names: 'D-димер; D-dimer; Д-димер; Д-димери; D-димери',
    units: { 'mg/L': 1 },
    plausible: [0, 100],
    bg: 'Частица, която остава след разграждането на съсирек. Показва доколко в тялото се образуват и разтварят съсиреци.',
    en: 'A fragment left when a clot breaks down. It shows how much clot the body is forming and dissolving.',
  },
  antithrombin: {
    names:
      'Антитромбин III; Antithrombin III; AT III; Антитромбин; Antithrombin',
    units: { '%': 1 },
    plausible: [5, 200],
    bg: 'Белтък, който ограничава съсирването на кръвта. Измерва се активността му спрямо стандартна плазма.',
    en: 'A protein that limits blood clotting. Its activity is measured against a standard plasma.',
  },
  protein_c: {
    names: 'Протеин C; Protein C',
    units: { '%': 1 },
    plausible: [1, 250],
    bg: 'Една от естествените спирачки на съсирването. Образува се в черния дроб с помощта на витамин K.',
    en: 'One of the natural brakes on clotting. The liver makes it with the help of vitamin K.',
  },
  protein_s: {
    names: 'Протеин S; Protein S; Свободен протеин S; Free protein S',
    units: { '%': 1 },
    plausible: [1, 250],
    bg: 'Белтък, който помага на протеин C да ограничава съсирването. Зависи от витамин K и от половите хормони.',
    en: 'A protein that helps protein C limit clotting. It depends on vitamin K and on sex hormones.',
  },
  bleeding_time: {
    names: 'Време на кървене; Bleeding time',
    units: { s: 1, min: 60 },
    plausible: [20, 1800],
    bg: 'За колко време спира кървенето от малко убождане. Зависи от тромбоцитите и от малките съдове.',
    en: 'How long a small prick takes to stop bleeding. It depends on platelets and small blood vessels.',
  },
  clotting_time: {
    names: 'Време на съсирване; Clotting time',
    units: { s: 1, min: 60 },
    plausible: [60, 2400],
    bg: 'За колко време се съсирва капка кръв извън тялото. Това е груба обща проверка на съсирването.',
    en: 'How long a drop of blood takes to clot outside the body. It is a rough overall check of clotting.',
  },
};

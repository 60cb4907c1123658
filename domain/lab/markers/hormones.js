export default {
  lh: {
    names:
      'Лутеинизиращ хормон (LH); Luteinising hormone (LH); ЛХ; Luteinizing hormone',
    units: { 'IU/L': 1 },
    plausible: [0, 250],
    bg: 'Хормон на хипофизата, който предизвиква овулацията и образуването на тестостерон. При жените се мени през цикъла.',
    en: 'A pituitary hormone that triggers ovulation and the making of testosterone. In women it changes through the cycle.',
  },
  fsh: {
    names:
      'Фоликулостимулиращ хормон (FSH); Follicle-stimulating hormone (FSH); ФСХ; Фоликуло-стимулиращ хормон',
    units: { 'IU/L': 1 },
    plausible: [0, 250],
    bg: 'Хормон на хипофизата, нужен за узряването на яйцеклетките и сперматозоидите. При жените зависи от цикъла и възрастта.',
    en: 'A pituitary hormone needed for eggs and sperm to mature. In women it depends on the cycle and on age.',
  },
  prolactin: {
    names: 'Пролактин; Prolactin; PRL; PROL',
    units: { 'mIU/L': 1, 'ng/mL': 21.2 },
    plausible: [5, 50000],
    bg: 'Хормон на хипофизата, който подготвя гърдите за кърмене. Влияе се от сън, стрес и някои лекарства.',
    en: 'A pituitary hormone that prepares the breasts for feeding. Sleep, stress and some medicines affect it.',
  },
  estradiol: {
    names:
      'Естрадиол; Oestradiol; Estradiol; E2; 17-beta естрадиол; 17-бета естрадиол',
    units: { 'pmol/L': 1, 'pg/mL': 3.671 },
    plausible: [0, 100000],
    bg: 'Основният женски полов хормон, който в малки количества имат и мъжете. Мени се силно през менструалния цикъл.',
    en: 'The main female sex hormone, which men also have in small amounts. It changes greatly through the menstrual cycle.',
  },
  progesterone: {
    names: 'Прогестерон; Progesterone; PROG; PRG',
    units: { 'nmol/L': 1, 'ng/mL': 3.18 },
    plausible: [0, 1500],
    bg: 'Хормон, който подготвя матката за бременност. Покачва се след овулацията.',
    en: 'A hormone that prepares the womb for pregnancy. It rises after ovulation.',
  },
  hydroxyprogesterone: {
    names:
      '17-OH прогестерон; 17-OH progesterone; 17-OHP; 17-хидроксипрогестерон; 17-hydroxyprogesterone',
    units: { 'ng/mL': 1, 'nmol/L': 0.3305 },
    plausible: [0, 300],
    bg: 'Междинно вещество при образуването на кортизол. Идва от надбъбречните и половите жлези.',
    en: 'An intermediate in the making of cortisol. It comes from the adrenal and sex glands.',
  },
  testosterone: {
    names: 'Тестостерон; Testosterone; TESTO',
    units: { 'nmol/L': 1, 'ng/mL': 3.467 },
    plausible: [0, 120],
    bg: 'Основният мъжки полов хормон, който в малки количества имат и жените. Най-висок е сутрин.',
    en: 'The main male sex hormone, which women also have in small amounts. It is highest in the morning.',
  },
  testosterone_free: {
    names: 'Свободен тестостерон; Free testosterone',
    units: { 'pg/mL': 1, 'pmol/L': 0.2884 },
    plausible: [0, 1000],
    bg: 'Тестостеронът, който не е свързан с белтъци. Това е частта, която действа на тъканите.',
    en: 'The testosterone that is not bound to proteins. It is the part that acts on the tissues.',
  },
  shbg: {
    names:
      'Глобулин, свързващ половите хормони (SHBG); Sex hormone-binding globulin (SHBG); Секс-хормон свързващ глобулин',
    units: { 'nmol/L': 1 },
    plausible: [1, 800],
    bg: 'Белтък, който пренася тестостерона и естрадиола. От него зависи каква част от тях е свободна.',
    en: 'A protein that carries testosterone and oestradiol. It determines how much of them is free.',
  },
  free_androgen_index: {
    names: 'Свободен андрогенен индекс (FAI); Free androgen index (FAI)',
    units: { '%': 1, '': 1, index: 1 },
    plausible: [0, 400],
    bg: 'Съотношението между тестостерона и SHBG. Дава оценка за активния тестостерон.',
    en: 'The ratio of testosterone to SHBG. It estimates how much testosterone is active.',
  },
  dhea_s: {
    names:
      'DHEA-S; DHEA-S; ДХЕА-С; DHEA-SO4; Дехидроепиандростерон сулфат; Dehydroepiandrosterone sulfate',
    units: { 'µmol/L': 1, 'µg/dL': 0.02714 },
    plausible: [0, 50],
    bg: 'Хормон на надбъбречните жлези, от който се образуват полови хормони. Намалява с възрастта.',
    en: 'An adrenal hormone from which sex hormones are made. It declines with age.',
  },
  androstenedione: {
    names: 'Андростендион; Androstenedione',
    units: { 'ng/mL': 1, 'nmol/L': 0.2864 },
    plausible: [0, 50],
    bg: 'Предшественик на тестостерона и естрогените. Идва от надбъбречните и половите жлези.',
    en: 'A precursor of testosterone and oestrogens. It comes from the adrenal and sex glands.',
  },
  dht: {
    names: 'Дихидротестостерон (DHT); Dihydrotestosterone (DHT)',
    units: { 'pg/mL': 1, 'nmol/L': 290.4 },
    plausible: [0, 5000],
    bg: 'По-силна форма на тестостерона, която се образува в тъканите. Действа на кожата, космите и простатата.',
    en: 'A stronger form of testosterone, made in the tissues. It acts on the skin, hair and prostate.',
  },
  amh: {
    names:
      'Анти-Мюлеров хормон (AMH); Anti-Müllerian hormone (AMH); АМХ; Антимюлеров хормон',
    units: { 'ng/mL': 1, 'pmol/L': 0.14 },
    plausible: [0, 300],
    bg: 'При жените този хормон идва от малките фоликули в яйчниците. Отразява броя им и намалява с възрастта.',
    en: 'In women this hormone comes from the small follicles in the ovaries. It reflects their number and declines with age.',
  },
  inhibin_b: {
    names: 'Инхибин B; Inhibin B',
    units: { 'pg/mL': 1 },
    plausible: [0, 1500],
    bg: 'Хормон от яйчниците или тестисите. Потиска отделянето на FSH.',
    en: 'A hormone from the ovaries or testes. It holds back the release of FSH.',
  },
  hcg: {
    names:
      'Човешки хорионгонадотропин (hCG); Human chorionic gonadotropin (hCG); Beta-hCG; Бета-ЧХГ; ЧХГ; bHCG; Хорионгонадотропин',
    units: { 'IU/L': 1 },
    plausible: [0, 500000],
    bg: 'Хормон, който плацентата отделя по време на бременност. През първите седмици нараства много бързо.',
    en: 'A hormone that the placenta releases in pregnancy. It rises very fast in the first weeks.',
  },
  papp_a: {
    names: 'PAPP-A; PAPP-A',
    units: { 'IU/L': 1 },
    plausible: [0, 100],
    bg: 'Белтък, който се произвежда от плацентата. Тълкува се само заедно със срока на бременността и други показатели.',
    en: 'A protein made by the placenta. It is read only together with the stage of pregnancy and other measures.',
  },
  cortisol: {
    names: 'Кортизол; Cortisol; CORT; Кортизол сутрин',
    units: { 'nmol/L': 1, 'µg/dL': 27.59 },
    plausible: [1, 4000],
    bg: 'Хормон на надбъбречните жлези, който регулира обмяната и отговора на стрес. Най-висок е сутрин и най-нисък около полунощ.',
    en: 'An adrenal hormone that regulates metabolism and the response to stress. It is highest in the morning and lowest near midnight.',
  },
  acth: {
    names:
      'Адренокортикотропен хормон (ACTH); Adrenocorticotropic hormone (ACTH); АКТХ',
    units: { 'pg/mL': 1, 'pmol/L': 4.541 },
    plausible: [0, 3000],
    bg: 'Хормон на хипофизата, който подтиква отделянето на кортизол. Мени се през денонощието.',
    en: 'A pituitary hormone that prompts the release of cortisol. It changes through the day and night.',
  },
  aldosterone: {
    names: 'Алдостерон; Aldosterone',
    units: { 'pg/mL': 1, 'pmol/L': 0.3604 },
    plausible: [1, 3000],
    bg: 'Хормон на надбъбречните жлези, който регулира натрия, калия и кръвното налягане. Зависи от положението на тялото и от солта в храната.',
    en: 'An adrenal hormone that regulates sodium, potassium and blood pressure. It depends on posture and on salt intake.',
  },
  renin: {
    names: 'Ренин; Renin; Директен ренин; Direct renin',
    units: { 'mIU/L': 1 },
    plausible: [0, 5000],
    bg: 'Ензим от бъбреците, който участва в контрола на кръвното налягане. Разглежда се заедно с алдостерона.',
    en: 'An enzyme from the kidneys that helps control blood pressure. It is read together with aldosterone.',
  },
  growth_hormone: {
    names:
      'Растежен хормон; Growth hormone; GH; hGH; STH; СТХ; Соматотропен хормон; Соматотропин',
    units: { 'ng/mL': 1, 'mIU/L': 0.333 },
    plausible: [0, 200],
    bg: 'Хормон на хипофизата, който управлява растежа и обмяната. Отделя се на тласъци, най-вече по време на сън.',
    en: 'A pituitary hormone that governs growth and metabolism. It is released in bursts, mostly during sleep.',
  },
  igf1: {
    names:
      'Инсулиноподобен растежен фактор 1 (IGF-1); Insulin-like growth factor 1 (IGF-1); Соматомедин C; IGF-I',
    units: { 'ng/mL': 1, 'nmol/L': 7.649 },
    plausible: [5, 2000],
    bg: 'Образува се в черния дроб под действието на растежния хормон. Отразява средното му ниво и зависи от възрастта.',
    en: "The liver makes it in response to growth hormone. It reflects that hormone's average level and depends on age.",
  },
  gastrin: {
    names: 'Гастрин; Gastrin',
    units: { 'pg/mL': 1, 'pmol/L': 2.1 },
    plausible: [1, 20000],
    bg: 'Хормон, който подтиква стомаха да отделя киселина. Влияе се от храна и от лекарства за стомаха.',
    en: 'A hormone that prompts the stomach to release acid. Food and stomach medicines affect it.',
  },
};

export default {
  tsh: {
    names:
      'Тиреотропен хормон (TSH); Thyroid-stimulating hormone (TSH); ТСХ; ТТХ; Тиреостимулиращ хормон; Тиреоид-стимулиращ хормон; Тиреотропин; Thyrotropin; hTSH; TSH 3rd generation; TSH ultrasensitive; TSH ултрасензитивен',
    units: { 'mIU/L': 1 },
    plausible: [0, 300],
    bg: 'Хормон на хипофизата, който управлява щитовидната жлеза. Той е основният показател за работата ѝ.',
    en: 'A pituitary hormone that controls the thyroid gland. It is the main measure of how the thyroid is working.',
  },
  ft4: {
    names:
      'Свободен тироксин (fT4); Free thyroxine (fT4); Свободен T4; Free T4; ФТ4',
    units: { 'pmol/L': 1, 'ng/dL': 12.87 },
    plausible: [0.5, 130],
    bg: 'Главният хормон на щитовидната жлеза, в частта му, която не е свързана с белтъци. Определя темпото на обмяната.',
    en: "The thyroid's main hormone, in the part not bound to proteins. It sets the pace of metabolism.",
  },
  ft3: {
    names:
      'Свободен трийодтиронин (fT3); Free triiodothyronine (fT3); Свободен T3; Free T3; ФТ3',
    units: { 'pmol/L': 1, 'pg/mL': 1.536 },
    plausible: [0.4, 50],
    bg: 'По-активният от двата хормона на щитовидната жлеза, в свободната му част. Повечето от него се образува от тироксина в тъканите.',
    en: 'The more active of the two thyroid hormones, in its free part. Most of it is made from thyroxine in the tissues.',
  },
  t4_total: {
    names: 'Общ тироксин (T4); Total thyroxine (T4); TT4',
    units: { 'nmol/L': 1, 'µg/dL': 12.87 },
    plausible: [3, 450],
    bg: 'Целият тироксин в кръвта, свободен и свързан. Зависи и от количеството на преносните белтъци.',
    en: 'All the thyroxine in blood, free and bound. It also depends on the amount of carrier proteins.',
  },
  t3_total: {
    names: 'Общ трийодтиронин (T3); Total triiodothyronine (T3); TT3',
    units: { 'nmol/L': 1, 'ng/mL': 1.536 },
    plausible: [0.1, 15],
    bg: 'Целият трийодтиронин в кръвта, свободен и свързан. Това е по-активният хормон на щитовидната жлеза.',
    en: 'All the triiodothyronine in blood, free and bound. It is the more active thyroid hormone.',
  },
  reverse_t3: {
    names: 'Обратен T3; Reverse T3; rT3; Реверсивен T3',
    units: { 'ng/dL': 1, 'nmol/L': 65.1 },
    plausible: [1, 200],
    bg: 'Неактивна форма, в която тялото превръща част от тироксина. Така то ограничава действието му.',
    en: "An inactive form into which the body turns some thyroxine. This limits the hormone's effect.",
  },
  anti_tpo: {
    names:
      'Антитела срещу тиреоидна пероксидаза (anti-TPO); Thyroid peroxidase antibodies (anti-TPO); MAT; TPO Ab; A-TPO; Анти-TPO; Анти-ТПО; Микрозомални антитела; TPO',
    units: { 'IU/mL': 1 },
    plausible: [0, 15000],
    bg: 'Антитела срещу ензим на щитовидната жлеза. Показват дали имунната система реагира на жлезата.',
    en: 'Antibodies against an enzyme of the thyroid. They show whether the immune system reacts to the gland.',
  },
  anti_tg: {
    names:
      'Антитела срещу тиреоглобулин (anti-Tg); Thyroglobulin antibodies (anti-Tg); TAT; Tg Ab; A-TG; Анти-Tg; Анти-ТГ; Тиреоглобулинови антитела; Антитиреоглобулинови антитела',
    units: { 'IU/mL': 1 },
    plausible: [0, 15000],
    bg: 'Антитела срещу белтъка, от който щитовидната жлеза прави хормоните си. Разглеждат се заедно с anti-TPO.',
    en: 'Antibodies against the protein from which the thyroid makes its hormones. They are read together with anti-TPO.',
  },
  trab: {
    names:
      'Антитела срещу TSH-рецептора (TRAb); TSH receptor antibodies (TRAb); TSH-рецепторни антитела; Anti-TSHR; ТРАК',
    units: { 'IU/L': 1 },
    plausible: [0, 400],
    bg: 'Антитела срещу рецептора, чрез който TSH управлява щитовидната жлеза. Те могат да я подтикват или да я потискат.',
    en: 'Antibodies against the receptor through which TSH controls the thyroid. They can stimulate or block it.',
  },
  thyroglobulin: {
    names: 'Тиреоглобулин; Thyroglobulin; Tg; hTg',
    units: { 'ng/mL': 1 },
    plausible: [0, 10000],
    bg: 'Белтък, който се произвежда само от щитовидната жлеза. Отразява количеството и активността на тъканта ѝ.',
    en: 'A protein made only by the thyroid. It reflects the amount and activity of thyroid tissue.',
  },
  calcitonin: {
    names: 'Калцитонин; Calcitonin',
    units: { 'pg/mL': 1, 'pmol/L': 3.42 },
    plausible: [0, 20000],
    bg: 'Хормон от така наречените C-клетки на щитовидната жлеза. Участва в обмяната на калция.',
    en: "A hormone from the thyroid's so-called C cells. It takes part in handling calcium.",
  },
  pth: {
    names:
      'Паратхормон (PTH); Parathyroid hormone (PTH); iPTH; ПТХ; Паратиреоиден хормон; Интактен паратхормон; Intact PTH; Parathormone',
    units: { 'pg/mL': 1, 'pmol/L': 9.43 },
    plausible: [1, 4000],
    bg: 'Хормон на околощитовидните жлези. Регулира калция и фосфора чрез костите, бъбреците и витамин D.',
    en: 'A hormone of the parathyroid glands. It regulates calcium and phosphate through the bones, kidneys and vitamin D.',
  },
  osteocalcin: {
    names: 'Остеокалцин; Osteocalcin; N-MID остеокалцин',
    units: { 'ng/mL': 1 },
    plausible: [0, 400],
    bg: 'Белтък от клетките, които изграждат кост. Отразява колко бързо се обновяват костите.',
    en: 'A protein from the cells that build bone. It reflects how fast bone is being renewed.',
  },
  beta_ctx: {
    names:
      'Бета-CrossLaps; Beta-CrossLaps; Beta-CTx; CTX; CrossLaps; Бета крослапс',
    units: { 'ng/mL': 1 },
    plausible: [0, 8],
    bg: 'Частица от колагена, която се отделя при разграждане на кост. Нивото ѝ е най-високо сутрин.',
    en: 'A fragment of collagen released when bone is broken down. Its level is highest in the morning.',
  },
  p1np: {
    names: 'P1NP; P1NP; PINP; tP1NP',
    units: { 'ng/mL': 1 },
    plausible: [2, 2000],
    bg: 'Частица, която се отделя при образуване на костен колаген. Отразява изграждането на нова кост.',
    en: 'A fragment released when bone collagen is made. It reflects the building of new bone.',
  },
};

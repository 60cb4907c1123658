export default {
  iron: {
    names: 'Желязо; Iron; Fe',
    units: { 'µmol/L': 1, 'µg/dL': 0.1791 },
    plausible: [0.5, 120],
    bg: 'Желязото, което се пренася в кръвта в момента. Нужно е за хемоглобина и се мени през деня.',
    en: 'The iron being carried in the blood at the moment. It is needed for haemoglobin and varies through the day.',
  },
  tibc: {
    names:
      'Желязосвързващ капацитет (ЖСК); Total iron-binding capacity (TIBC); ТЖСК; Желязо-свързващ капацитет',
    units: { 'µmol/L': 1, 'µg/dL': 0.1791 },
    plausible: [10, 160],
    bg: 'Колко желязо най-много може да пренесе кръвта. Зависи от количеството трансферин.',
    en: 'The most iron that the blood can carry. It depends on the amount of transferrin.',
  },
  uibc: {
    names:
      'Свободен желязосвързващ капацитет; Unsaturated iron-binding capacity (UIBC); Свободен ЖСК; Латентен ЖСК; ЛЖСК; Ненаситен ЖСК',
    units: { 'µmol/L': 1, 'µg/dL': 0.1791 },
    plausible: [0, 140],
    bg: 'Колко още желязо може да поеме кръвта. Това е незаетата част от трансферина.',
    en: 'How much more iron the blood could take up. It is the unoccupied part of transferrin.',
  },
  transferrin: {
    names: 'Трансферин; Transferrin; TRF',
    units: { 'g/L': 1 },
    plausible: [0.3, 8],
    bg: 'Белтъкът, който пренася желязото в кръвта. Произвежда се в черния дроб.',
    en: 'The protein that carries iron in the blood. It is made in the liver.',
  },
  transferrin_saturation: {
    names:
      'Насищане на трансферина; Transferrin saturation; TSAT; Сатурация на трансферин; Трансферинова сатурация; Сатурация на трансферина',
    units: { '%': 1 },
    plausible: [0, 100],
    bg: 'Каква част от трансферина е заета с желязо. Показва колко желязо е на разположение на тъканите.',
    en: 'The share of transferrin that is loaded with iron. It shows how much iron is available to the tissues.',
  },
  transferrin_receptor: {
    names:
      'Разтворим трансферинов рецептор; Soluble transferrin receptor; sTfR',
    units: { 'mg/L': 1 },
    plausible: [0.1, 50],
    bg: 'Част от рецептора, с който клетките поемат желязо. Отразява нуждата им от желязо.',
    en: 'A piece of the receptor by which cells take in iron. It reflects their need for iron.',
  },
  ferritin: {
    names: 'Феритин; Ferritin; FERR; FER',
    units: { 'ng/mL': 1, 'pmol/L': 0.445 },
    plausible: [0.3, 20000],
    bg: 'Белтъкът, в който тялото складира желязо. Отразява запасите от желязо, но се влияе и от възпаление.',
    en: 'The protein in which the body stores iron. It reflects iron stores, but inflammation affects it too.',
  },
  vitamin_b12: {
    names:
      'Витамин B12; Vitamin B12; B12; Vit B12; Кобаламин; Cobalamin; Цианокобаламин; Витамин Б12',
    units: { 'pg/mL': 1, 'pmol/L': 1.355 },
    plausible: [20, 6000],
    bg: 'Витамин, нужен за кръвотворенето и за нервите. Набавя се от храни с животински произход.',
    en: 'A vitamin needed for making blood and for the nerves. It comes from foods of animal origin.',
  },
  active_b12: {
    names:
      'Активен витамин B12; Active vitamin B12; Холотранскобаламин; Holotranscobalamin; Active B12; Активен B12; Holo TC',
    units: { 'pmol/L': 1 },
    plausible: [1, 600],
    bg: 'Частта от витамин B12, която клетките могат да поемат. Тя е свързана с белтъка транскобаламин.',
    en: 'The part of vitamin B12 that cells can take up. It is bound to the protein transcobalamin.',
  },
  folate: {
    names:
      'Фолиева киселина; Folate; Folic acid; Фолат; Фолати; FOL; Витамин B9; Vitamin B9; Фолиева к-на',
    units: { 'ng/mL': 1, 'nmol/L': 0.4413 },
    plausible: [0.2, 100],
    bg: 'Витамин от група B, нужен за деленето на клетките и за кръвотворенето. Съдържа се в листните зеленчуци и бобовите храни.',
    en: 'A B vitamin needed for cell division and for making blood. It is found in leafy vegetables and pulses.',
  },
  vitamin_d: {
    names:
      'Витамин D; Vitamin D; 25-OH D; 25-OH витамин D3; 25-OH Vitamin D3; Vit D; Витамин Д; 25-хидроксивитамин D; 25-хидрокси витамин D; 25-hydroxyvitamin D; 25-hydroxy vitamin D; Калцидиол',
    units: { 'ng/mL': 1, 'nmol/L': 0.4006 },
    plausible: [1, 250],
    bg: 'Запасната форма на витамин D, който помага за усвояването на калция. Образува се в кожата на слънце, затова се мени със сезоните.',
    en: 'The storage form of vitamin D, which helps absorb calcium. The skin makes it in sunlight, so it changes with the seasons.',
  },
  calcitriol: {
    names:
      'Калцитриол; Calcitriol; 1,25-дихидроксивитамин D; 1,25-dihydroxyvitamin D; 1,25-OH 2 витамин D; 1,25-OH 2 vitamin D',
    units: { 'pg/mL': 1, 'pmol/L': 0.4166 },
    plausible: [2, 300],
    bg: 'Активната форма на витамин D. Образува се в бъбреците според нуждата от калций.',
    en: 'The active form of vitamin D. The kidneys make it according to the need for calcium.',
  },
  vitamin_a: {
    names: 'Витамин A; Vitamin A; Ретинол; Retinol',
    units: { 'µmol/L': 1, 'mg/L': 3.491 },
    plausible: [0.05, 12],
    bg: 'Мастноразтворим витамин, нужен за зрението, кожата и имунитета. Складира се в черния дроб.',
    en: 'A fat-soluble vitamin needed for sight, skin and immunity. It is stored in the liver.',
  },
  vitamin_e: {
    names: 'Витамин E; Vitamin E; Токоферол; Tocopherol',
    units: { 'µmol/L': 1, 'mg/L': 2.322 },
    plausible: [1, 150],
    bg: 'Мастноразтворим витамин, който пази клетките от окисление. Пренася се в кръвта заедно с мазнините.',
    en: 'A fat-soluble vitamin that protects cells from oxidation. It travels in the blood with fats.',
  },
  vitamin_b1: {
    names: 'Витамин B1; Vitamin B1; Тиамин; Thiamine',
    units: { 'nmol/L': 1, 'µg/L': 2.357 },
    plausible: [5, 1500],
    bg: 'Витамин, с който клетките добиват енергия от въглехидратите. Важен е за нервите и сърцето.',
    en: 'A vitamin with which cells get energy from carbohydrates. It matters to the nerves and the heart.',
  },
  vitamin_b6: {
    names: 'Витамин B6; Vitamin B6; Пиридоксин; Pyridoxine; Пиридоксал фосфат',
    units: { 'nmol/L': 1, 'µg/L': 4.046 },
    plausible: [1, 3000],
    bg: 'Витамин, който участва в обмяната на белтъците. Нужен е и за нервите и за образуването на хемоглобин.',
    en: 'A vitamin that takes part in processing protein. It is also needed for the nerves and for making haemoglobin.',
  },
  vitamin_c: {
    names: 'Витамин C; Vitamin C; Аскорбинова киселина; Ascorbic acid',
    units: { 'mg/L': 1, 'µmol/L': 0.1761 },
    plausible: [0, 100],
    bg: 'Водоразтворим витамин, нужен за колагена и за усвояването на желязото. Нивото му отразява скорошния прием.',
    en: 'A water-soluble vitamin needed for collagen and for absorbing iron. Its level reflects recent intake.',
  },
  zinc: {
    names: 'Цинк; Zinc; Zn',
    units: { 'µmol/L': 1, 'µg/dL': 0.153 },
    plausible: [1, 80],
    bg: 'Микроелемент, нужен за стотици ензими. Участва в имунитета и в зарастването на рани.',
    en: 'A trace element needed by hundreds of enzymes. It takes part in immunity and wound healing.',
  },
  copper: {
    names: 'Мед; Copper; Cu',
    units: { 'µmol/L': 1, 'µg/dL': 0.1574 },
    plausible: [0.5, 90],
    bg: 'Микроелемент, който участва в обмяната на желязото и в работата на нервите. В кръвта се пренася от церулоплазмина.',
    en: 'A trace element involved in handling iron and in nerve function. In blood it is carried by caeruloplasmin.',
  },
  selenium: {
    names: 'Селен; Selenium; Se',
    units: { 'µg/L': 1, 'µmol/L': 78.97 },
    plausible: [5, 1000],
    bg: 'Микроелемент, който помага да се пазят клетките от окисление. Нужен е и на щитовидната жлеза.',
    en: 'A trace element that helps protect cells from oxidation. The thyroid needs it too.',
  },
  lead: {
    names: 'Олово; Lead; Pb',
    units: { 'µg/L': 1, 'µmol/L': 207.2 },
    plausible: [0, 2000],
    bg: 'Тежък метал, от който тялото няма нужда. Нивото му отразява излагането на олово от околната и работната среда.',
    en: 'A heavy metal that the body has no use for. Its level reflects exposure at home, outdoors and at work.',
  },
};

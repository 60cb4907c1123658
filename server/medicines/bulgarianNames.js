import { soundOf } from '@neven/domain/text/sound';
import { addTo, commonest } from '../collections.js';

// No register has EU-authorised medicines in Cyrillic. These are the common ones, as pharmacies write them.
const SPELLINGS =
  `abasaglar Абасаглар, abilify Абилифай, actelsar Актелсар, actrapid Актрапид, adenuric Аденурик,
  aerinaze Аеринейз, aerius Аериус, aldara Алдара, anoro Аноро, apidra Апидра, avamys Авамис, axura Аксура,
  azarga Азарга, azopt Азопт, betmiga Бетмига, bexsero Бексеро, bonviva Бонвива, breezhaler Бризхалер,
  brilique Брилик, brintellix Бринтеликс, briviact Бривиакт, corlentor Корлентор, drovelis Дровелис,
  duoplavin Дуоплавин, duoresp Дуоресп, duotrav Дуотрав, edarbi Едарби, efient Ефиент, eliquis Еликвис,
  ellipta Елипта, enbrel Енбрел, entresto Ентресто, eucreas Еукреас, exforge Ексфордж, fiasp Фиасп,
  forxiga Форксига, fosavance Фозаванс, galvus Галвус, ganfort Ганфорт, gardasil Гардазил, glyxambi Гликсамби,
  humalog Хумалог, humira Хумира, insulatard Инсулатард, invega Инвега, invokana Инвокана, janumet Янумет,
  januvia Янувия, jardiance Джардинс, jentadueto Джентадуето, kerendia Керендия, kwikpen Квикпен, lantus Лантус,
  latuda Латуда, levemir Левемир, lumigan Лумиган, lyrica Лирика, micardis Микардис, micardisplus МикардисПлюс,
  mirapexin Мирапексин, mix Микс, mixtard Микстард, mounjaro Мунджаро, multaq Мултак, mysimba Мисимба,
  nevanac Неванак, novomix Новомикс, novorapid Новорапид, opatanol Опатанол, ovitrelle Овитрел, ozempic Оземпик,
  penfil Пенфил, penfill Пенфил, pradaxa Прадакса, prevenar Превенар, prolia Пролиа, protopic Протопик,
  ranexa Ранекса, reagila Реагила, relvar Релвар, rotarix Ротарикс, rotateq Ротатек, rybelsus Рибелсус,
  saxenda Саксенда, simbrinza Симбринза, spiromax Спиромакс, stalevo Сталево, synjardy Синджарди, tamiflu Тамифлу,
  tolucombi Толукомби, tolura Толура, toujeo Тужео, trajenta Тражента, travatan Траватан, trelegy Треледжи,
  tresiba Тресиба, trimbow Тримбоу, trulicity Трулисити, twynsta Туинста, ultibro Ултибро, urorec Урорек,
  valdoxan Валдоксан, viagra Виагра, vipidia Випидия, vizarsin Визарсин, wegovy Вегови, xarelto Ксарелто,
  xenical Ксеникал, xigduo Ксигдуо, xultophy Ксултофи, zoely Зоели, zyllt Зилт`
    .split(',')
    .map(pair => pair.trim().split(' '));

const KEPT_AS_IT_IS = /^([A-Z]{1,3}|\d+)$/;

/**
 * Gives a function that writes a trade name in Cyrillic, or null unless every word is known.
 * `named` are the `{name, nameBg}` that teach it substances' and makers' names.
 */
export const createNameSpeller = named => {
  const seen = new Map();
  for (const [name, nameBg] of new Map(
    named.map(each => [each.name, each.nameBg]),
  )) {
    const spellings = nameBg?.split(' ') ?? [];
    name
      .toLowerCase()
      .split(' ')
      .forEach((word, at) => {
        if (soundOf(word) === soundOf(spellings[at]?.toLowerCase() ?? '')) {
          addTo(seen, word, spellings[at]);
        }
      });
  }
  const spellingByWord = new Map([
    ...[...seen].map(([word, spellings]) => [word, commonest(spellings)]),
    ...SPELLINGS,
  ]);
  return name => {
    const words = name
      .split(' ')
      .map((word, at) =>
        at > 0 && KEPT_AS_IT_IS.test(word)
          ? word
          : spellingByWord.get(word.toLowerCase()),
      );
    return words.every(Boolean) ? words.join(' ') : null;
  };
};

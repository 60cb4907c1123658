import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testRules } from '../../test/support/matchingRules.js';
import { productsOf } from '../../test/support/products.js';
import { holds } from '../../test/support/property.js';
import { createMatcher } from './createMatcher.js';

const match = await createMatcher(
  productsOf(`
    Tempolgin|Темполгин|Metamizole, Triacetonamine|N02BB72|tablet|500 mg/20 mg|8;10;20|Софарма АД
    Mukolid|Муколид|Acetylcysteine|R05CB01|powder for oral solution|200 mg|20
    Mukolid|Муколид|Acetylcysteine|R05CB01|syrup|20 mg/ml|1 of 200 ml
    Tussolan|Тусолан|Ambroxol|R05CB06|syrup|15 mg/5 ml|1 of 100 ml
    Tussolan|Тусолан|Ambroxol|R05CB06|syrup|30 mg/5 ml|1 of 100 ml
    Bronchal|Бронхал|Thyme|R05CA10|syrup|5 g/100 g|1 of 130 g
    Rinolin|Ринолин|Xylometazoline|R01AA07|nasal spray, solution|0.1%|1 of 10 ml
    Rinolin|Ринолин|Xylometazoline|R01AA07|nasal drops, solution|0.05%|1 of 10 ml
    Sprayol|Спрейол|Oxymetazoline|R01AA05|nasal spray, solution|0.05%|1 of 15 ml
    Nasomet|Назомет|Mometasone|R01AD09|nasal spray, suspension|50 µg/dose|1 of 10 g;1 of 18 g
    Profenal|Профенал|Ibuprofen|M01AE01|coated tablet|200 mg|10|Рекит ООД
    Profenal Express|Профенал Експрес|Ibuprofen|M01AE01|capsule, soft|200 mg|10|Рекит ООД
    Profenal Express Forte|Профенал Експрес Форте|Ibuprofen|M01AE01|capsule, soft|400 mg|10;20|Беста Мед ЕООД
    Profenal Express Forte Compact|Профенал Експрес Форте Компакт|Ibuprofen|M01AE01|capsule, soft|400 mg|20|Рекит ООД
    Gripal Junior|Грипал Джуниър|Paracetamol|N02BE51|powder for oral solution|300 mg|10
    Gripal Max|Грипал Макс|Paracetamol|N02BE51|powder for oral solution|1000 mg|10
    Gripal Hot Lemon|Грипал Хот Лимон|Paracetamol|N02BE51|powder for oral solution|750 mg|10
    Faringal|Фарингал|Benzydamine|R02AX03|lozenge|3 mg|20
    Faringal sugar free|Фарингал без захар|Benzydamine|R02AX03|lozenge|3 mg|20
    Laxidol|Лаксидол|Bisacodyl|A06AB02|tablet|5 mg|30
    Laxidol Pico|Лаксидол Пико|Sodium picosulfate|A06AB08|oral drops, solution|7.5 mg/ml|1 of 15 ml
    Artrolat|Артролат|Salicylic acid|M02AC|gel||1 of 50 g
    Artrolat Intense|Артролат Интенз|Diclofenac|M02AA15|gel|2.32%|1 of 50 g
    Finalin|Финалин|Nonivamide|M02AC|ointment|4 mg/g|1 of 20 g;1 of 25 g
    Meloxan|Мелоксан|Meloxicam|M01AC06|tablet|15 mg|10
    Meloxan|Мелоксан|Meloxicam|M01AC06|solution for injection|15 mg/1.5 ml|10 of 1.5 ml
    Allegra|Алегра|Fexofenadine|R06AX26|tablet|120 mg|10
    No-Spa Max|Но-Шпа Макс|Drotaverine|A03AD02|tablet|80 mg|24
    Bromhexin Actavis|Бромхексин Актавис|Bromhexine|R05CB02|tablet|8 mg|20|Тева Фарма ЕАД
    Bromhexin Pharma|Бромхексин Фарма|Bromhexine|R05CB02|tablet|8 mg|20|Фарма АД
    Nebivolol Actavis|Небиволол Актавис|Nebivolol|C07AB12|tablet|5 mg|30|Тева Фарма ЕАД
    Nebivolol Teva|Небиволол Тева|Nebivolol|C07AB12|tablet|5 mg|30|Teva B.V.
    Spiritus Camphorae Chemax Pharma||Camphor|M02AX10|cutaneous solution|10%|1 of 100 ml|Химакс Фарма ЕООД
    Rivanol VT|Риванол ВТ|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Софарма АД
    Rivanol Flo|Риванол Фло|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Флора ЕООД`),
);

const TEMPOLGIN = 'Tempolgin 500 mg/20 mg';
const WEAK_SYRUP = 'Tussolan 15 mg/5 ml/1x100';
const STRONG_SYRUP = 'Tussolan 30 mg/5 ml/1x100';
const FINALIN = 'Finalin 4 mg/g/1x20';

testRules(match, {
  'a lone number is the size, unless it is also the strength of a rival': {
    'темполгин 20': `${TEMPOLGIN}/20`,
    'ТЕМПОЛГИН 500МГ 8': `${TEMPOLGIN}/8`,
    'муколид 200': null,
    'муколид сироп 200': 'Mukolid 20 mg/ml/1x200',
  },
  'a number after the size is a note, and never a second size': {
    'ТЕМПОЛГИН Х 10 (25)': `${TEMPOLGIN}/10`,
    'ТЕМПОЛГИН Х 10 /1234/': `${TEMPOLGIN}/10`,
    'ТЕМПОЛГИН Х 10 Ш12': `${TEMPOLGIN}/10`,
    'ФИНАЛИН МАЗ 20Г (25)': FINALIN,
    'НЕБИВОЛОЛ ТЕВА Х 30 (25)': null,
  },
  'what is sold by the piece or in pairs is no pack': {
    'МУКОЛИД САШЕ Х 20 НА БРОЙ': null,
    'МУКОЛИД САШЕ Х 20 /1 САШЕ/': null,
    'ТЕМПОЛГИН Х 20 /БЛИСТЕР 10/': null,
    'ЛАКСИДОЛ БЛИСТЕР': null,
    'ФИНАЛИН МАЗ 2 Х 20Г': null,
  },
  "of two concentrations, the weaker is the children's": {
    'ТУСОЛАН ДЕТСКИ СИРОП': WEAK_SYRUP,
    'ТУСОЛАН СИРОП ВЪЗРАСТНИ 100МЛ': STRONG_SYRUP,
    'ТУСОЛАН СИРОП ДЕЦА 30МГ/5МЛ': STRONG_SYRUP,
    'ТУСОЛАН СИРОП 100МЛ': null,
  },
  'one word for children stands for another': {
    'ГРИПАЛ ЗА ДЕЦА САШЕ Х 10': 'Gripal Junior 300 mg/10',
  },
  "a syrup's spoon may be miswritten, and its weight given as a volume": {
    'ТУСОЛАН СИР 30/5 100МЛ': STRONG_SYRUP,
    'ТУСОЛАН СИР 15МГ/5МГ 100МЛ': WEAK_SYRUP,
    'ТУСОЛАН СИР 15МГ/МЛ 100МЛ': WEAK_SYRUP,
    'ТУСОЛАН СИР 15МГ/10МЛ 100МЛ': null,
    'БРОНХАЛ СИРОП 100МЛ': 'Bronchal 5 g/100 g/1x130',
    'БРОНХАЛ СИРОП 200МЛ': null,
  },
  "a nasal spray's puffs tell its bottle": {
    'НАЗОМЕТ 0.05% 140 ДОЗИ': 'Nasomet 50 µg/dose/1x18',
    'НАЗОМЕТ 60 ДОЗИ': 'Nasomet 50 µg/dose/1x10',
  },
  'a near form passes only where no product has the stated one': {
    'ФИНАЛИН КРЕМ 20Г': FINALIN,
    'ПРОФЕНАЛ КАПС 200МГ Х 10': null,
    'СПРЕЙОЛ СОЛ 15МЛ': 'Sprayol 0.05%/1x15',
    'СПРЕЙОЛ КАПКИ 15МЛ': null,
  },
  "a volume or a strength picks among a brand's products": {
    'ЛАКСИДОЛ 15МЛ': 'Laxidol Pico 7.5 mg/ml/1x15',
    'АРТРОЛАТ ГЕЛ 2.32% 50Г': 'Artrolat Intense 2.32%/1x50',
  },
  'a solution for the nose is drops before it is a spray': {
    'РИНОЛИН СОЛ 10МЛ': 'Rinolin 0.05%/1x10',
  },
  'ampoules are named as such': {
    'МЕЛОКСАН 15МГ Х 10': 'Meloxan 15 mg/10',
    'МЕЛОКСАН АМП 15МГ Х 10': 'Meloxan 15 mg/1.5 ml/10x1.5',
  },
  'a shortened name is the plainer of two of one strength': {
    'ПРОФЕНАЛ ЕКСПРЕС 400МГ Х 20': 'Profenal Express Forte 400 mg/20',
    'ГРИПАЛ САШЕ Х 10': null,
  },
  'an importer picks no variant': {
    'ПРОФЕНАЛ ЕКСПРЕС Х 10 БЕСТА МЕД': 'Profenal Express 200 mg/10',
  },
  "a small firm's name straight after a brand may be a variant": {
    'ЛАКСИДОЛ ФЛОРА Х 30': null,
    'ЛАКСИДОЛ ТЕВА Х 30': 'Laxidol 5 mg/30',
  },
  'a note may follow the size of a shortened name': {
    'ЛАКСИДОЛ КАПКИ 15МЛ КОШНИЦА': 'Laxidol Pico 7.5 mg/ml/1x15',
    'ЛАКСИДОЛ КАПКИ ФИБРИ 15МЛ': null,
  },
  'a flavour or "classic" may describe a product that is registered without': {
    'ГРИПАЛ МАКС ЛИМОН САШЕ Х 10': 'Gripal Max 1000 mg/10',
    'ФАРИНГАЛ КЛАСИК Х 20': 'Faringal 3 mg/20',
    'ФАРИНГАЛ СЪС ЗАХАР Х 20': 'Faringal 3 mg/20',
    'БРОНХАЛ СИРОП БЕЗ ЗАХАР 130Г': 'Bronchal 5 g/100 g/1x130',
  },
  'a herb may be named in Bulgarian, if the medicine has it': {
    'БРОНХАЛ СИРОП С МАЩЕРКА 130Г': 'Bronchal 5 g/100 g/1x130',
    'БРОНХАЛ СИРОП БРЪШЛЯН 130Г': null,
  },
  'a former name counts only in full': {
    'ТЕЛФАСТ 120МГ Х 10': 'Allegra 120 mg/10',
    'ТЕЛФАСТ 120МГ Х 10 ДЕКОНГ': null,
    'НО-ШПА ФОРТЕ Х 24': 'No-Spa Max 80 mg/24',
  },
  "a maker's other name stands for its mark, and the mark itself is better": {
    'БРОМХЕКСИН 8МГ Х 20 БАЛКАНФАРМА': 'Bromhexin Actavis 8 mg/20',
    'РИВАНОЛ 1:1000 100МЛ СОФАРМА': 'Rivanol VT 0.1%/1x100',
    'НЕБИВОЛОЛ ТЕВА 5МГ Х 30': 'Nebivolol Teva 5 mg/30',
    'БРОМХЕКСИН 8МГ Х 20 НИКСЕН ФАРМА': null,
  },
  'a brand may be cut at a full stop, or end as it sounds': {
    'ТЕМПОЛГ. ТАБЛ Х 20': `${TEMPOLGIN}/20`,
    'МУКОЛИТ СИРОП 200МЛ': 'Mukolid 20 mg/ml/1x200',
    'БРОМХ. 8МГ Х 20': null,
  },
  "pharmacists' Latin is read": {
    'Spir. camphoratus 100ml Chemax':
      'Spiritus Camphorae Chemax Pharma 10%/1x100',
    'Finalin unguentum 20,0': FINALIN,
    'Laxidol Pico gtt. per os 15ml': 'Laxidol Pico 7.5 mg/ml/1x15',
  },
});

test("no clerk's habit changes the count, or finds one that is not registered", () =>
  holds(
    fc.property(
      fc.constantFrom('', 'Я ', 'ZZ', '(П) ', 'НЕ! ', 'A123 ', '12-345 '),
      fc.constantFrom('ТЕМПОЛГИНтб', 'темполгин т.', 'Tempolgin drag.'),
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom('х#0', 'х#О', '#0т.', '#0тб', '#0S', '#0 др.'),
      fc.constantFrom(
        '',
        ' УНГАРИЯ',
        ' стара опаковка',
        ' ВИТРИНА',
        ' ДДС 20%',
        ' /2.66 €/',
        ' без отстъпка',
      ),
      (mark, name, tens, counted, note) => {
        const text = `${mark}${name} ${counted.replace('#', tens)}${note}`;
        assert.equal(
          match(text).packId,
          tens <= 2 ? `${TEMPOLGIN}/${tens}0` : null,
          text,
        );
      },
    ),
  ));

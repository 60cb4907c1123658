import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testRules } from '../../test/support/matchingRules.js';
import { productsOf } from '../../test/support/products.js';
import { holds } from '../../test/support/property.js';
import { createMatcher } from './createMatcher.js';

const products = productsOf(`
  Dolgin|Долгин|Metamizole sodium|N02BB02|film-coated tablet|500 mg|10;20;100|Софарма АД
  Dolgin Forte|Долгин Форте|Metamizole sodium|N02BB02|tablet|1000 mg|10;20|Софарма АД
  Ranselex|Ранселекс|Celecoxib|M01AH01|capsule|200 mg|10;30
  Tussolan|Тусолан|Ambroxol|R05CB06|syrup|15 mg/5 ml|1 of 100 ml
  Rinolin|Ринолин|Xylometazoline|R01AA07|nasal spray, solution|0.1%|1 of 10 ml
  Faringal Lemon|Фарингал Лимон|Benzydamine|R02AX03|lozenge|3 mg|20
  Faringal|Фарингал|Benzydamine|R02AX03|lozenge|3 mg|20
  Faringal Intense|Фарингал Интенз|Flurbiprofen|R02AX01|lozenge|8.75 mg|16
  Gripan Day and Night|Грипан Ден и Нощ|Paracetamol|N02BE51|tablet|500 mg|16
  Famotidine Sopharma|Фамотидин Софарма|Famotidine|A02BA03|tablet|20 mg|30|Софарма АД
  Famotidine Alkaloid|Фамотидин Алкалоид|Famotidine|A02BA03|tablet|20 mg|30|Алкалоид ЕООД
  Rivanol Kupro|Риванол Купро|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 50 ml|Купро ЕООД
  Rivanol VT|Риванол ВТ|Ethacridine|D08AA01|cutaneous solution|0.1%|1 of 100 ml|Софарма АД
  Ibuprofen|Ибупрофен|Ibuprofen|M01AE01|tablet|200 mg|10
  Otolin|Отолин|Phenazone, Lidocaine|S02DA30|ear drops, solution|4 g/100 g + 1 g/100 g|1 of 15 ml
  Memorin|Меморин|Donepezil|N06DA02|film-coated tablet|5 mg|28
  Memorin ODT|Меморин ОДТ|Donepezil|N06DA02|orodispersible tablet|5 mg|28
  Olmetan A|Олметан А|Olmesartan, Amlodipine|C09DB02|tablet|20 mg/5 mg|30
  Deep Relief|Дийп Рилийф|Ibuprofen|M02AA13|gel|5%|1 of 50 g
  Silicea D6|Силицеа D6|Silicea||tablet||80`);
const match = await createMatcher(products);

const DOLGIN_20 = 'Dolgin 500 mg/20';
const TUSSOLAN = 'Tussolan 15 mg/5 ml/1x100';
const OTOLIN = 'Otolin 4 g/100 g + 1 g/100 g/1x15';

const RULES = {
  'blisters are multiplied, unless the figure may be a strength': {
    'ДОЛГИН 500МГ 2 х 10': DOLGIN_20,
    'ДОЛГИН ТАБЛ 2 бл. х 10': DOLGIN_20,
    'ДОЛГИН 500МГ х 20 (2х10)': DOLGIN_20,
    'ДОЛГИН 500МГ 3 х 10': null,
    'МЕМОРИН ТАБЛ 5 Х 28': 'Memorin 5 mg/28',
  },
  'a bare number is a count where it cannot be the strength': {
    'ФАМОТИДИН СОФАРМА 20МГ 20': null,
    'ДОЛГИН 500 ТАБЛ 20': DOLGIN_20,
    'ДОЛГИН 500МГ,20БР': DOLGIN_20,
  },
  'a sum is a gift, except in a day-and-night pack': {
    'ГРИПАН ДЕН И НОЩ Х12+4': 'Gripan Day and Night 500 mg/16',
    'ГРИПАН ДЕН И НОЩ 12табл. + 4табл.': 'Gripan Day and Night 500 mg/16',
    'ДОЛГИН 500МГ Х 10+10': null,
    'ДОЛГИН 500МГ Х 20 + ФАРИНГАЛ': null,
    'ДОЛГИН 500МГ Х 20 ПРОМО ПАКЕТ': null,
  },
  'a count at the end of a full field may be cut short': {
    'ДОЛГИН ФИЛМ. ТАБЛ. 500 МГ Х 10': null,
    'ДОЛГИН ФИЛМ. ТАБЛ. 500 МГ Х 20': DOLGIN_20,
    'ДОЛГИН ФИЛМ. ТАБЛ. 500МГ Х 10': 'Dolgin 500 mg/10',
  },
  'a purpose is passed over when it is an ailment, or the strength is given': {
    'Долгин при главоболие и зъбобол, 20 таблетки': DOLGIN_20,
    'Тусолан сироп за влажна кашлица 100 мл': TUSSOLAN,
    'Долгин при запушен нос 500 мг х 20': DOLGIN_20,
    'Долгин при настинка х 20': null,
    'Ринолин за татуировки спрей 10 мл': null,
  },
  "a flavour is passed over only where it is no brand's variant": {
    'ТУСОЛАН СИРОП С ВКУС НА МАЛИНА 100МЛ': TUSSOLAN,
    'ФАРИНГАЛ ТАБЛ С ВКУС НА МАЛИНА Х 20': null,
    'РИНОЛИН СПРЕЙ МЕНТОЛ 10МЛ': null,
  },
  "a brand's only syrup may be described as for children": {
    'ТУСОЛАН СИРОП ЗА ДЕЦА 100МЛ': TUSSOLAN,
    'ТУСОЛАН КИДС СИРОП 100МЛ': null,
  },
  'an unknown word needs figures that leave one product': {
    'РАНСЕЛЕКС КЛИНИКАЛ КАПС 200МГ Х 30': 'Ranselex 200 mg/30',
    'РАНСЕЛЕКС КЛИНИКАЛ КАПС Х 30': null,
    'ФАРИНГАЛ КЛИНИКАЛ 3МГ Х 20': null,
    'РИНОЛИН спрей БРИЙД 10МЛ': null,
    'ДОЛГИН Ф ТАБЛ Х 20': null,
  },
  "a brand's supplement is not its medicine": {
    'РАНСЕЛЕКС 200МГ Х 30 хранителна добавка': null,
    'РИНОЛИН спрей 0.1% КЕЪР 10МЛ': null,
  },
  'a former name may stand beside the present one, but a substance is no name':
    {
      'ЦЕЛЕБРАН/РАНСЕЛЕКС КАПС Х 30': 'Ranselex 200 mg/30',
      'РАНСЕЛЕКС капс.х30 /ЦЕЛЕБРАН форте капс.х30/': 'Ranselex 200 mg/30',
      'Dolgin Forte / ДОЛГИН ФОРТЕ Х 20': 'Dolgin Forte 1000 mg/20',
      'НОВОПРОФЕН /ИБУПРОФЕН/ 200МГ Х 10': null,
    },
  'a maker goes by its former names, and by no rival': {
    'ФАМОТИДИН 20МГ Х 30 МЕДИКА': 'Famotidine Sopharma 20 mg/30',
    'ФАМОТИДИН 20МГ Х 30 АКТАВИС': null,
    'РИВАНОЛ 0.1% 100МЛ КУПРО': null,
  },
  'a mistyped brand needs its size, and its strength if the ending differs': {
    'РАНСЛЕЕКС КАПС 200МГ Х 30': 'Ranselex 200 mg/30',
    'РАНЕЛЕКС КАПС 200МГ Х 30': 'Ranselex 200 mg/30',
    'РАНЕЛЕКС КАПС Х 30': 'Ranselex 200 mg/30',
    'РАНЕЛЕКС КАПС': null,
    'РАНСЕЛЕКСТ КАПС Х 30': null,
    'РАНСЕЛЕКСТ КАПС 200МГ Х 30': 'Ranselex 200 mg/30',
  },
  'later words have several spellings': {
    'ФАРИНГАЛ ИНТЕНЗИВ Х 16': 'Faringal Intense 8.75 mg/16',
    'ДИЙП РЕЛИЙВ ГЕЛ 50Г': 'Deep Relief 5%/1x50',
    'ТУСОЛАН ХИДРОХЛОРИК с-п 100 милилитра': TUSSOLAN,
  },
  'a liquid may be weighed, and its strength given in grams': {
    'ОТОЛИН 4Г/100Г + 1Г/100Г 15МЛ': OTOLIN,
    'ОТОЛИН 4Г/100Г + 2Г/100Г 15МЛ': null,
    'ОТОЛИН 16ГР': OTOLIN,
    'ОТОЛИН 16МЛ': OTOLIN,
    'ОТОЛИН 20МЛ': null,
    'ОТОЛИН 20ГР': null,
  },
  "a tablet's strength may be in bare grams, but is no concentration": {
    'ДОЛГИН ТАБЛ 0,5 Х 20': DOLGIN_20,
    'ДОЛГИН 500МГ/5МЛ Х 20': null,
  },
  "a name's form or second strength is not taken as omitted": {
    'МЕМОРИН ТАБЛ 5МГ Х 28': 'Memorin 5 mg/28',
    'МЕМОРИН ОДТ 5МГ Х 28': 'Memorin ODT 5 mg/28',
    'ОЛМЕТАН 20/5МГ Х 30': 'Olmetan A 20 mg/5 mg/30',
    'ОЛМЕТАН 20МГ Х 30': null,
  },
  'a decimal potency must agree': {
    'СИЛИЦЕА D6 ТАБЛ Х 80': 'Silicea D6/80',
    'СИЛИЦЕА 6 D3 ТАБЛ Х 80': null,
  },
};

testRules(match, RULES);

test("the words of a form must all fit one of the registers' forms", async () => {
  const matchMerged = await createMatcher(
    products.map(product => ({
      ...product,
      forms: [...product.forms, 'oral powder'],
    })),
  );
  assert.equal(matchMerged('ДОЛГИН ТАБЛ 500МГ Х 20').packId, DOLGIN_20);
  assert.equal(matchMerged('ДОЛГИН ЕФФ ТАБЛ 500МГ Х 20').packId, null);
});

test("no shop's style changes the pack, or finds one that is not registered", () =>
  holds(
    fc.property(
      fc.record({
        before: fc.constantFrom('', 'Rx ', '12. ', 'ТОП ЦЕНА ', 'Софарма '),
        brand: fc.constantFrom('ДОЛГИН', 'Dolgin®', 'ДOЛГИH', 'Долгин (OTC)'),
        purpose: fc.constantFrom('', ' при болка и висока температура,'),
        form: fc.constantFrom(
          'табл.',
          'ф.табл.',
          'т-ки',
          'film-coated tablets',
        ),
        strength: fc.constantFrom(250, 500),
        unit: fc.constantFrom('мг', ' mg', ' милиграма'),
        count: fc.constantFrom(20, 30, 100),
        counted: fc.constantFrom('N#', '№ #', "#'s", '# броя', '* #', 'оп.#'),
        after: fc.constantFrom(
          '',
          ' НЗОК',
          ' без рецепта',
          ' паралелен внос',
          ' (Metamizole)',
          ' 3800010641234',
          ' ср.год. 05/27',
          ' х 1 оп.',
        ),
      }),
      ({
        before,
        brand,
        purpose,
        form,
        strength,
        unit,
        count,
        counted,
        after,
      }) => {
        const text = `${before}${brand}${purpose} ${form} ${strength}${unit} ${counted.replace('#', count)}${after}`;
        assert.equal(
          match(text).packId,
          strength === 500 && count !== 30 ? `Dolgin 500 mg/${count}` : null,
          text,
        );
      },
    ),
  ));

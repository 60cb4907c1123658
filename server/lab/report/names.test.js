import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MARKERS, findMarker } from '@neven/domain/lab/lookup';
import fc from 'fast-check';
import { identify, usualUnitOf } from './identify.js';
import { ASIDES } from './nameAsides.js';
import { ANALYSER_CODES, SPELLINGS } from './nameSpellings.js';
import { isWholeName, namesMarker } from './names.js';

const codeOf = (name, unit, isScanned) =>
  identify({ name, unit, value: null, isScanned })?.marker.code ?? 'unknown';

/** Each line is `name | unit | code`. */
const assertReads = (table, modes = [false, true]) => {
  for (const line of table.trim().split('\n')) {
    const [name, unit, code] = line.split('|').map(cell => cell.trim());
    for (const isScanned of modes) {
      assert.equal(codeOf(name, unit, isScanned), code, `${name} ${isScanned}`);
    }
  }
};

test('a word stands for its synonyms, in either language', () =>
  assertReads(`
    Mean cell Hb conc. | g/L | mchc
    Среден корпускуларен обем | fL | mcv
    Ср. съдърж. на Hb в Er | pg | mch
    Антитела срещу HBsAg | IU/L | anti_hbs
    Свободен Т4 | pmol/L | ft4`));

test('endings, articles, shortening and the other alphabet change nothing', () =>
  assertReads(`
    Левкоцитен брой | G/l | wbc
    Ширина на тромбоцитното разпределение | % | pdw
    Концентрация на хемоглобина | g/l | haemoglobin
    Ср обем на еритр | fl | mcv
    Билирубин дир | umol/l | bilirubin_direct
    Holesterol | mmol/l | cholesterol
    Антитиреопероксидазни антитела | IU/ml | anti_tpo`));

test('methods, analysers, times and orders may stand around a name', () =>
  assertReads(`
    Клинично-химични изследвания за натрий | mmol/l | sodium
    Креатинин кинетичен Jaffe cobas | umol/l | creatinine
    Тромбоцити по Фонио | G/l | platelets
    Хемоглобин цианиден метод | g/l | haemoglobin
    AST (IFCC без P5P) 37°C | U/l | ast
    TSH 3-то поколение | mIU/l | tsh
    Кортизол 8:00 ч. | nmol/l | cortisol
    Прогестерон 21 ден | nmol/l | progesterone`));

test("an analyser's code counts only as it is printed", () => {
  for (const code of ANALYSER_CODES.keys()) {
    assert.ok(isWholeName(code), code);
  }
  assertReads(`
    CREJ2 | umol/l | creatinine
    CA2 | mmol/l | calcium
    Ca2+ | mmol/l | calcium_ionised
    TP2 | g/l | total_protein`);
  assert.equal(isWholeName('CHOL 2'), false);
});

test('a heading is no part of the name below it', () => {
  assert.equal(isWholeName('Клинична химия Глюкоза'), false);
  assert.equal(isWholeName('Лутеинизиращ хормон'), true);
});

test('a name with its result, a heading and a person are no names', () => {
  const results = ['TSH 3', 'Калций 2', 'Глюкоза - 120', 'Кортизол 8 H'];
  assert.deepEqual(results.filter(isWholeName), []);
  const others = ['Левкоцитна формула', 'Витамини', 'No.', 'Биляна', 'Захаров'];
  assert.deepEqual(others.filter(namesMarker), []);
});

test("an engine's look-alikes are mended in pictures only", () => {
  assertReads(
    `
    E0% | % | eosinophils_pct
    Витамин D (25-0H) | ng/ml | vitamin_d
    hs-Tnl - Тропонин 1 | ng/l | troponin_i
    Моп-HDL cholesterol | mmol/l | non_hdl
    Mean cell Hb сопс. | g/l | mchc
    Глюкоза 0 мин | mmol/l | glucose`,
    [true],
  );
  assert.equal(codeOf('E0%', '%', false), 'unknown');
});

test('a sure abbreviation with its unit needs no familiar description', () => {
  assertReads(`
    PDW тромбоцитна хистограма | % | pdw
    PDW тромбоцитна хистограма | | unknown
    Anti-MCV | U/ml | unknown`);
  assert.equal(namesMarker('MCV подсказва дефицит'), false);
});

test('a tolerance test goes by its time', () =>
  assertReads(`
    ОГТТ 0 мин | mmol/l | glucose
    ОГТТ - кр. захар 60-та минута /GLU 60/ | mmol/l | glucose_60
    Глюкоза на 2-ри час след 75 г глюкоза | mmol/l | glucose_120
    Глюкоза 120' | mmol/l | glucose_120
    Глюкоза 30 мин | mmol/l | unknown
    Глюкоза (ОГТТ) | mmol/l | unknown
    Глюкоза (22:00) | mmol/l | unknown
    Глюкоза 2 часа след хранене | mmol/l | unknown
    Инсулин 120 мин | mIU/l | unknown`));

test('a ratio is neither of its terms, nor its inverse', () =>
  assertReads(`
    Общ холестерол/HDL | | cholesterol_hdl_ratio
    LDL-холестерол/HDL-холестерол | | ldl_hdl_ratio
    HDL/LDL | | unknown
    HDL/общ холестерол | | unknown
    LH/FSH | | unknown
    TG/HDL | | unknown
    ApoB/ApoA1 | | unknown`));

test('a related test, another sample or another scale is never our marker', () => {
  assertReads(`
    Алкална фосфатаза (костна) | U/l | unknown
    Калций (коригиран) | mmol/l | unknown
    Магнезий (еритроцитен) | mmol/l | unknown
    Албумин (асцит) | g/l | unknown
    IgE (котка) | IU/ml | unknown
    B-лимфоцити | % | unknown
    Бета-2 глобулини | % | unknown
    Свободен бета-ЧХГ | IU/l | unknown
    Макропролактин | ng/ml | unknown
    Кортизон | ng/ml | unknown
    HBeAg | COI | unknown
    Витамин B2 | ug/l | unknown
    Витамин | ug/l | unknown
    Албумин | mg/l | unknown
    AFP | MoM | unknown
    Калций | mmol/mmol | unknown`);
  assertReads('Липаза (лизозомна) | U/l | unknown', [false]);
});

test('an unfamiliar word beside a name asks for a check', () => {
  const isAmbiguous = name =>
    identify({ name, unit: 'ng/ml', value: 40 }).isAmbiguous;
  assert.ok(isAmbiguous('Феритин (гликозен)'));
  assert.ok(!isAmbiguous('Феритин (ECLIA)'));
});

test("the reader's spellings belong to markers", () => {
  assert.deepEqual(
    Object.keys(SPELLINGS).filter(code => !findMarker(code)),
    [],
  );
});

const RUNS = { seed: 6, numRuns: 500 };
const ownName = fc
  .tuple(fc.constantFrom(...MARKERS), fc.nat(1))
  .map(([marker, language]) => ({ marker, name: marker.names[language] }));

test('capitals and an aside never turn a marker into another', () => {
  const aside = fc.constantFrom(...ASIDES.match(/\p{L}{5,}/gu));
  fc.assert(
    fc.property(ownName, aside, ({ marker, name }, word) => {
      const printed = `${name} (${word})`.toUpperCase();
      assert.equal(codeOf(printed, usualUnitOf(marker)), marker.code, printed);
    }),
    RUNS,
  );
});

test("another sample's word makes any marker unknown", () => {
  const sample = fc.constantFrom('асцит', 'плеврален излив', 'sweat', 'дрен');
  fc.assert(
    fc.property(ownName, sample, fc.boolean(), (own, words, isScanned) => {
      const printed = `${own.name} (${words})`;
      const unit = usualUnitOf(own.marker);
      assert.equal(codeOf(printed, unit, isScanned), 'unknown', printed);
    }),
    RUNS,
  );
});

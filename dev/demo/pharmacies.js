import { createRandom } from './random.js';
import { csvFile } from './tables.js';
import { DEMO_TOWNS } from './towns.js';

const PLANTS =
  'Липа Мента Бор Лайка Мащерка Бъз Шипка Глог Равнец Маточина Риган Здравец Иглика Кокиче Теменуга Синчец Метличина Детелина Ружа Люляк Явор Ясен Бреза Върба Дрян Кестен Хвойна Смрика Къпина Боровинка Босилек Анасон Кимион Тинтява Божур Минзухар'.split(
    ' ',
  );
const STREETS = [
  'бул. България',
  'бул. Христо Ботев',
  'бул. Васил Левски',
  'бул. Цар Освободител',
  'бул. Трети март',
  'бул. Съединение',
  'ул. Иван Вазов',
  'ул. Шипка',
  'ул. Оборище',
  'ул. Дунав',
  'ул. Рила',
  'ул. Пирин',
  'ул. Родопи',
  'ул. Марица',
  'ул. Стара планина',
  'ул. Средна гора',
  'ул. Отец Паисий',
  'ул. Хан Аспарух',
  'ул. Цар Симеон',
  'ул. Възраждане',
  'ул. Бузлуджа',
  'ул. Преслав',
  'ул. Плиска',
  'ул. Янтра',
];
const HOURS = [
  'Mo-Su 08:00-21:00',
  'Mo-Su 08:00-22:00',
  'Mo-Fr 08:00-20:00; Sa 09:00-18:00',
  'Mo-Fr 08:00-20:00; Sa-Su 09:00-18:00',
  'Mo-Fr 08:30-19:00; Sa 09:00-14:00',
  'Mo-Fr 08:30-12:30,14:00-19:30',
];
const KILOMETRES_PER_DEGREE = { lat: 111, lng: 82 };

// No real company's number starts with 9999.
export const DEMO_CHAINS = PLANTS.map((plant, at) => ({
  name: `Аптека ${plant}`,
  chain: `Аптеки ${plant}`,
  eik: String(999900001 + at),
}));

const placeIn = (town, random) => {
  const kilometres =
    Math.sqrt(town.thousands) * 0.2 * random.between(0, 1) ** 0.7;
  const angle = random.between(0, 2 * Math.PI);
  const coordinate = (axis, share, [lower, higher]) => {
    const isWet = town.water.includes(share < 0 ? lower : higher);
    return Number(
      (
        town[axis] +
        ((isWet ? -share : share) * kilometres) / KILOMETRES_PER_DEGREE[axis]
      ).toFixed(5),
    );
  };
  return {
    lat: coordinate('lat', Math.sin(angle), ['south', 'north']),
    lng: coordinate('lng', Math.cos(angle), ['west', 'east']),
  };
};

const inventHours = random => {
  if (random.chance(0.05)) {
    return '24/7';
  }
  return random.chance(0.05)
    ? random.pick(['', 'Mo-Su 08:00-02:00'])
    : random.pick(HOURS);
};

/** About `count` invented pharmacies, the same on every call, spread over the towns by population. */
export const inventPharmacies = (count = 4000) => {
  const random = createRandom('pharmacies');
  const population = DEMO_TOWNS.reduce((sum, town) => sum + town.thousands, 0);
  return DEMO_TOWNS.flatMap(town =>
    Array.from(
      { length: Math.round((count * town.thousands) / population) },
      (_, at) => ({
        ...random.pick(DEMO_CHAINS),
        ekatte: town.ekatte,
        address: `${STREETS[at % STREETS.length]} ${Math.floor(at / STREETS.length) * 3 + random.integer(1, 3)}`,
        ...placeIn(town, random),
        // No subscriber's number starts with 0 after the area code.
        phone: `+35920${random.integer(100000, 999999)}`,
        hours: inventHours(random),
        nhifContract: random.pick(['yes', 'yes', 'yes', 'no', '']),
        greenRx: random.pick(['yes', 'no', 'no', 'no', '']),
      }),
    ),
  );
};

export const pharmaciesFile = pharmacies =>
  csvFile('pharmacies.csv', pharmacies);

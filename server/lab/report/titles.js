import { hasWord } from './vocabulary.js';

const TITLES = Object.entries({
  previous: hasWord(
    'п.едиш п.едх преди$ пред\\. минал стар$ история previous prior earlier history last$ prev$',
  ),
  low: hasWord('мин$ минимум долна от$ min$ lower low$ from$'),
  high: hasWord('макс горна до$ max upper high$ to$'),
  range: hasWord(
    'реф норм граници интервал обхват очакван expected ref norm range interval',
  ),
  unit: hasWord('единиц мерн мярка м\\._ед ед$ ме$ дименси unit'),
  index: hasWord('№ no$ nr$ код$ code$ # loinc шифър'),
  value: hasWord(
    'резултат рез$ стойност текущ данни$ намерен измерен result value current data$ conc$',
  ),
  name: hasWord(
    'име$ тест изследван показател параметър анализ наименован (био)?маркер test analy parameter name$ investigation (bio)?marker item$',
  ),
  flag: hasWord('флаг откл статус оценка flag status'),
  other: hasWord(
    'метод материал апарат забележ коментар цена сума промяна разлика method material specimen comment price change delta',
  ),
});

/** What a column's title, or a label before a colon, says that it holds. */
export const roleOfTitle = text => TITLES.find(([, test]) => test(text))?.[0];

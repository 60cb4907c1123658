import { meaningOf } from './vocabulary.js';

/** Opens what a web shop says a medicine is for, or tastes of: `при болка и температура`. */
export const PURPOSE_WORD = /^(за|при|против|срещу|вкус)$/;

export const BODY_PART = /^(нос|гърло|очи|уши)$/;

/** What medicines treat, and the words that go with it in a title. Cosmetics of a brand have other purposes. */
const AILMENT =
  /^(бол(к|ез).*|(главо|зъбо)болие|мигрена|(висок|повишен|силн|силен|остр|остър|лек|умерен|хроничн)[аио]?|температура|треска|възпал.*|инфекц.*|облекч.*|лечение|симптом.*|спазми|колики|менструал.*|мускул.*|став(и|ите|н[аи])|гърба?|кръста|травми|ото[кц]и?|ревмат.*|хрема|запушен|синузит|ринит|сенна|алерги.*|сърбеж|суха|влажна|дразнеща|упорита|отхрачване|секрети?|бронхит|киселини|стомах.*|стомашни|рефлукс|газове|подуване|корема?|запек|диария|разстройство|гадене|повръщане|храносмилане|гъбич.*|херпес|хемороиди|разширени|вени|нос[а]?|гърло(то)?|очи(те)?|уши(те)?|кръвно|сърце(то)?|холестерол|диабет|астма|безсъние|подут|ухапван.*|нокти(те)?|пърхот|билков[аи]?|екстракт)$/;

/** What kind of medicine it is. */
export const KIND =
  /^(лаксатив|антихистамин.*|деконгестант|аналгетик|анестетик|антиацид|муколитик|антисептик|спазмолитик|бързодейст.*|хотдринк)$/;

// The registers name herbs in Latin or English.
const HERBS = [
  [/^мащерка$/, /thym/i],
  [/^бръшлян$/, /heder|ivy/i],
  [/^(живовл[ея]к|теснолист)$/, /plantag/i],
  [/^иглика$/, /primul/i],
  [/^ружа$/, /althae/i],
  [/^лавандула$/, /lavand/i],
];

export const isHerbOf = ({ text }, { name, substances }) =>
  HERBS.some(
    ([word, herb]) => word.test(text) && herb.test(`${name} ${substances}`),
  );

// These also name variants, so they are a mere purpose only on a medicine of their own class.
const ATC_BY_AILMENT = new Map([
  [meaningOf('cough'), /^R05/],
  [meaningOf('cold'), /^(R0|N02B[AE]5|M01AE5)/],
  [meaningOf('грип'), /^(R0|N02B[AE]5|M01AE5|J05)/],
]);

export const isColdOrCough = word => ATC_BY_AILMENT.has(word.meaning);

/** Whether the word only says what this product treats. */
export const isAilmentOf = (word, { atcCode }) =>
  ATC_BY_AILMENT.get(word.meaning)?.test(atcCode ?? '') ??
  AILMENT.test(word.text);

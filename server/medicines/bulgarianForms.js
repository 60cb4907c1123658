import { foldText } from '@neven/domain/text/fold';
import { formKey } from './forms.js';

// BDA's Bulgarian forms are index terms, often mistyped: "капсула, твърда", "суспенсия".
const FORMS = `tablet = таблетки
  film-coated tablet = филмирани таблетки
  coated tablet = обвити таблетки
  prolonged-release tablet = таблетки с удължено освобождаване
  modified-release tablet = таблетки с изменено освобождаване
  gastro-resistant tablet = стомашно-устойчиви таблетки
  effervescent tablet = ефервесцентни таблетки
  orodispersible tablet = таблетки, диспергиращи се в устата
  dispersible tablet = диспергиращи се таблетки
  soluble tablet = разтворими таблетки
  chewable tablet = таблетки за дъвчене
  sublingual tablet = сублингвални таблетки
  vaginal tablet = вагинални таблетки
  lozenge = таблетки за смучене
  compressed lozenge = пресовани таблетки за смучене
  pastille = пастили
  medicated chewing gum = лечебна дъвка
  capsule = капсули
  hard capsule = твърди капсули
  soft capsule = меки капсули
  chewable soft capsule = меки капсули за дъвчене
  gastro-resistant capsule = стомашно-устойчиви капсули
  gastro-resistant hard capsule = твърди стомашно-устойчиви капсули
  gastro-resistant soft capsule = меки стомашно-устойчиви капсули
  prolonged-release capsule = капсули с удължено освобождаване
  prolonged-release hard capsule = твърди капсули с удължено освобождаване
  modified-release capsule = капсули с изменено освобождаване
  modified-release hard capsule = твърди капсули с изменено освобождаване
  vaginal soft capsule = меки вагинални капсули
  vaginal hard capsule = твърди вагинални капсули
  suppository = супозитории
  pessary = песари
  coated granules = обвити гранули
  film-coated granules = филмирани гранули
  effervescent granules = ефервесцентни гранули
  gastro-resistant granules = стомашно-устойчиви гранули
  granules in capsules for opening = гранули в капсули за отваряне
  oral powder = перорален прах
  effervescent powder = ефервесцентен прах
  oral solution = перорален разтвор
  oral suspension = перорална суспензия
  oral gel = перорален гел
  oral drops, solution = перорални капки, разтвор
  oral drops, emulsion = перорални капки, емулсия
  oromucosal solution = разтвор за устна лигавица
  oromucosal spray, solution = спрей за устна лигавица
  sublingual spray, solution = сублингвален спрей, разтвор
  spray, solution = спрей, разтвор
  nasal spray = спрей за нос
  nasal spray, solution = спрей за нос, разтвор
  eye drops = капки за очи
  eye drops, solution = капки за очи, разтвор
  eye drops, emulsion = капки за очи, емулсия
  cutaneous solution = дермален разтвор
  cutaneous suspension = дермална суспензия
  cutaneous emulsion = дермална емулсия
  cutaneous foam = дермална пяна
  cutaneous powder = прах за кожа
  cutaneous spray, solution = спрей за кожа, разтвор
  cutaneous spray, suspension = спрей за кожа, суспензия
  transdermal patch = трансдермален пластир
  vaginal cream = вагинален крем
  vaginal solution = вагинален разтвор
  rectal cream = ректален крем
  rectal foam = ректална пяна
  rectal solution = ректален разтвор
  rectal suspension = ректална суспензия
  implant = имплантат
  inhalation powder, pre-dispensed = прах за инхалация, предварително дозиран
  inhalation powder, hard capsule = прах за инхалация, твърди капсули
  pressurised inhalation, solution = разтвор под налягане за инхалация
  pressurised inhalation, suspension = суспензия под налягане за инхалация
  solution for injection = инжекционен разтвор
  solution for infusion = инфузионен разтвор
  solution for injection/infusion = инжекционен/инфузионен разтвор
  suspension for injection = инжекционна суспензия
  emulsion for injection = инжекционна емулсия
  emulsion for infusion = инфузионна емулсия
  emulsion for injection/infusion = инжекционна/инфузионна емулсия
  powder for solution for injection = прах за инжекционен разтвор
  powder for solution for infusion = прах за инфузионен разтвор
  powder for solution for injection/infusion = прах за инжекционен/инфузионен разтвор
  powder for suspension for injection = прах за инжекционна суспензия
  powder for dispersion for infusion = прах за инфузионна дисперсия
  powder and solvent for suspension for injection = прах и разтворител за инжекционна суспензия
  concentrate for solution for injection = концентрат за инжекционен разтвор`;

const formByKey = new Map(
  FORMS.split('\n')
    .map(line => line.split(' = '))
    .map(([form, formBg]) => [formKey(form), formBg]),
);

/** A form as a leaflet writes it. A rare one keeps the register's words, if those are Bulgarian. */
export const bulgarianFormOf = (form, registerText) => {
  const written = foldText(registerText ?? '')
    .replaceAll('суспенсия', 'суспензия')
    .replace(/,(?=\S)/g, ', ')
    .replace(/\.$/, '');
  return (
    formByKey.get(formKey(form)) ?? (/[а-я]/.test(written) ? written : null)
  );
};

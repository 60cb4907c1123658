import { wordsOf } from '@neven/domain/text/fold';
import { figuresIn, strengthKey } from './quantities.js';
import { remembered } from './remembered.js';

const RESPELLINGS = {
  losenge: 'lozenge',
  suppositorie: 'suppository',
  pessarie: 'pessary',
  siringe: 'syringe',
  cutatenous: 'cutaneous',
  patche: 'patch',
  talet: 'tablet',
  tabl: 'tablet',
};
const FILLERS = new Set(['a', 'and', 'for', 'in', 'or']);

const formWords = form =>
  wordsOf(form)
    .filter(word => !FILLERS.has(word))
    .map(word => word.replace(/(?<![siua])s$/, ''))
    .map(word => (Object.hasOwn(RESPELLINGS, word) ? RESPELLINGS[word] : word));

/** Equal for `capsules, hard` and `Hard capsule`. */
export const formKey = remembered(form => formWords(form).sort().join(' '));

const FORM_WORD =
  /tablet|capsul|solution|suspension|powder|granule|syrup|drop|spray|gel\b|cream|ointment|lozenge|pastille|supposit|pessar|patch|plaster|pillul|emulsion|concentrate|shampoo|liquid|lyophil|inhalation|chewing.gum/i;

export const namesAForm = text => FORM_WORD.test(text);

/** Whether `form` has every word of `other`, as `eye drops, solution` has those of `eye drops`. */
export const includesForm = (form, other) =>
  formWords(other).every(word => formWords(form).includes(word));

const SETS_APART =
  /^(prolonged|modified|release|gastro|resistant|effervescent|(oro)?dispersible|chewable|sublingual|vaginal|soft|hard)$/;

/**
 * Like `formKey`, but plain, coated and film-coated tablets are one form. Where the
 * registers disagree, a word that sets the form apart counts if any of `otherForms` has it.
 */
export const interchangeableFormKey = (form, otherForms = []) => {
  const words = new Set([
    ...formWords(form),
    ...otherForms.flatMap(formWords).filter(word => SETS_APART.test(word)),
  ]);
  return [...words]
    .filter(word => !(words.has('tablet') && /^(film)?(coated)?$/.test(word)))
    .sort()
    .join(' ');
};

/** The millilitres of a syringe or vial whose strength is given whole, as in `15 mg/0.3 ml`. */
export const injectedVolumeOf = ({ strength, form }) => {
  const per = /injection|infusion/i.test(form) && figuresIn(strength)[0]?.per;
  return per?.unit === 'ml' && ![1, 100, 1000].includes(per.amount)
    ? per.amount
    : null;
};

/** Like `strengthKey`, but syringes of 10 mg/0.2 ml and 25 mg/0.5 ml differ. */
export const doseKey = product =>
  [strengthKey(product.strength), injectedVolumeOf(product)]
    .filter(Boolean)
    .join('/in ');

const UNIT_BY_FORM = [
  [/lozenge|pastille/, 'lozenge'],
  [/tablet/, 'tablet'],
  [/capsule/, 'capsule'],
  [/suppository/, 'suppository'],
  [/pessary|ovule/, 'pessary'],
  [/patch|plaster/, 'patch'],
  [/gum|film|implant/, 'piece'],
];

/** The unit of a form that comes in pieces. Null for liquids, powders and creams. */
export const pieceUnitOf = form => {
  const key = formKey(form);
  return UNIT_BY_FORM.find(([pattern]) => pattern.test(key))?.[1] ?? null;
};

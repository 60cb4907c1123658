import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { addTo, distinct, groupBy } from '../../collections.js';
import {
  doseKey,
  formKey,
  includesForm,
  pieceUnitOf,
} from '../../medicines/forms.js';
import { strengthKey } from '../../medicines/quantities.js';
import { remembered } from '../../medicines/remembered.js';

const nameKey = remembered(name => wordsOf(name).join(''));

/** Equal for rows of one product, whatever their register, container or importer. */
const descriptionKey = entry =>
  [nameKey(entry.name), formKey(entry.form), doseKey(entry)].join('|');

/** Where BDA gives no strength, only the registration tells Kreon 10 000 from Kreon 25 000. */
const signatureOf = entry =>
  descriptionKey(entry) +
  (entry.nationalNumber || entry.strength ? '' : entry.registration);

const leadingFigure = entry => strengthKey(entry.strength).split('/')[0];
const figuresKey = text => String(text.split('/').sort());

/** 70% is not 95%, whatever the registration number says. A lost decimal point is only a slip. */
const isOtherStrength = (...entries) => {
  const [first, second] = entries.map(({ strength }) =>
    /^[0.]*([\d.]*?)0*([a-z]*)$/.exec(strengthKey(strength)),
  );
  return (
    Boolean(first?.[1] && second?.[1]) &&
    first[2] === second[2] &&
    first[1].replace('.', '') !== second[1].replace('.', '')
  );
};

const strengthOf = entry => figuresKey(strengthKey(entry.strength));

/** Tablets against a liquid is a slip in the form only if both rows state the same strength. */
const isOtherForm = (a, b) =>
  pieceUnitOf(a.form) !== pieceUnitOf(b.form) &&
  !(a.strength && strengthOf(a) === strengthOf(b));

const longSounds = text =>
  wordsOf(text)
    .filter(word => word.length > 3)
    .map(word => soundOf(word).slice(0, 6));
const shareAWord = (a, b) =>
  longSounds(a).some(sound => longSounds(b).includes(sound));

/**
 * The BDA row that an NCPR row prices. The registers spell strengths differently and rename
 * products at different times, but one homeopathic registration covers dozens of remedies.
 */
const findAuthorised = (entry, authorised, siblings) => {
  const hasOneStrength = distinct(siblings.map(strengthOf)).length <= 1;
  const hasFewNames =
    distinct(siblings.map(sibling => nameKey(sibling.name))).length <= 3;
  const related = authorised.filter(
    other =>
      (nameKey(other.name) === nameKey(entry.name) &&
        !isOtherForm(other, entry)) ||
      (hasFewNames &&
        pieceUnitOf(other.form) === pieceUnitOf(entry.form) &&
        shareAWord(
          `${other.name} ${other.substance}`,
          `${entry.name} ${entry.substance}`,
        )),
  );
  const isOneProduct = distinct(related.map(signatureOf)).length === 1;
  return (
    related.find(other => signatureOf(other) === signatureOf(entry)) ??
    related.find(other => doseKey(other) === doseKey(entry)) ??
    related.find(
      other =>
        strengthOf(other) === strengthOf(entry) &&
        other.content?.amount === entry.content?.amount,
    ) ??
    related.find(other => strengthOf(other) === strengthOf(entry)) ??
    related.find(
      other =>
        isOneProduct &&
        !isOtherStrength(other, entry) &&
        (hasOneStrength ||
          !entry.strength ||
          parseFloat(other.strength) === parseFloat(entry.strength) ||
          leadingFigure(other) === leadingFigure(entry)),
    )
  );
};

/** NCPR may leave out the maker or the container, and so spell another product exactly. */
const isShortFor = (entry, other) =>
  nameKey(other.name).startsWith(nameKey(entry.name)) &&
  includesForm(other.form, entry.form) &&
  doseKey(other) === doseKey(entry);

const vialMilligramsOf = ({ strength }) =>
  Number(/\/ ?ml ?\([^)]*?(\d+) ?mg\)/.exec(strength)?.[1]);

/** `25 mg/ml (100 mg)` and `25 mg/ml (150 mg)` are two products. The smallest vial keeps BDA's rows. */
const splitByVial = group => {
  const least = Math.min(...distinct(group.priced.map(vialMilligramsOf)));
  const isLarger = entry => vialMilligramsOf(entry) > least;
  return [
    { ...group, priced: group.priced.filter(entry => !isLarger(entry)) },
    ...[...groupBy(group.priced.filter(isLarger), vialMilligramsOf)].map(
      ([milligrams, priced]) => ({
        signature: `${group.signature}/in ${milligrams} mg`,
        authorised: [],
        priced,
      }),
    ),
  ];
};

/** Sorts the registers' rows into products: `{authorised, priced}`, the BDA and NCPR rows of each. */
export const groupEntries = (authorised, priced) => {
  const authorisedByRegistration = groupBy(
    authorised,
    entry => entry.registration,
  );
  const pricedByRegistration = groupBy(priced, entry => entry.registration);
  const authorisedBySignature = groupBy(authorised, signatureOf);
  const pricedBySignature = new Map();
  for (const entry of priced) {
    const twin = findAuthorised(
      entry,
      authorisedByRegistration.get(entry.registration) ?? [],
      pricedByRegistration.get(entry.registration),
    );
    // A row that describes an authorised product exactly is that product, even under a mistyped registration number.
    const isTwin =
      twin &&
      (isShortFor(entry, twin) ||
        !authorisedBySignature.has(signatureOf(entry)));
    addTo(pricedBySignature, signatureOf(isTwin ? twin : entry), entry);
  }
  return distinct([
    ...authorisedBySignature.keys(),
    ...pricedBySignature.keys(),
  ])
    .sort()
    .flatMap(signature =>
      splitByVial({
        signature,
        authorised: authorisedBySignature.get(signature) ?? [],
        priced: pricedBySignature.get(signature) ?? [],
      }),
    );
};
